import {formatNumber} from '../../../i18n';
import {GRID_MARGIN_DP} from '../../../model/reports/mapExtent';
import {convertPointsToDp} from '../../../model/reports/pageDrawing';
import type {Box} from '../../../model/reports/report';
import {getViewportBounds, mapToScreen, type Viewport} from '../../../model/viewport';
import {REPORT_COLORS} from '../../../theme/reportStyles';
import {createTextStyle, type Sketch} from './Sketch';

const LABEL_STYLE = createTextStyle(convertPointsToDp(6), {color: REPORT_COLORS.secondaryInk});
const MIN_SPACING_DP = 130;
const LINE_WIDTH_DP = 0.35;
const ROUND_FACTORS = [1, 2, 5, 10];
const MAX_LATITUDE = 90;

/** Returns the multiples within `min` to `max` of the first round interval from `minInterval`. */
function listGridValues(min: number, max: number, minInterval: number): number[] {
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval = magnitude * (ROUND_FACTORS.find(value => value * magnitude >= minInterval) ?? 1);
  const firstIndex = Math.ceil(min / interval);
  return Array.from(
    {length: Math.floor(max / interval) - firstIndex + 1},
    (_, index) => (firstIndex + index) * interval,
  );
}

/** Draws lines of round map coordinates over `box`, and their values on all four sides of it. */
export function drawGrid(sketch: Sketch, viewport: Viewport, box: Box): void {
  const {scale, projection} = viewport;
  const isGeographic = projection.crs.kind === 'geographic';
  const [minX, minY, maxX, maxY] = getViewportBounds(viewport);
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const labelOffset = GRID_MARGIN_DP / 2;
  const formatValue = (value: number) =>
    formatNumber(value, {maximumFractionDigits: 8}) + (isGeographic ? '°' : '');
  const fitsAt = (label: string, position: number, length: number) =>
    Math.min(position, length - position) >= sketch.measure(label, LABEL_STYLE) / 2;

  for (const value of listGridValues(minX, maxX, (MIN_SPACING_DP * scale) / projection.aspect)) {
    const x = box.x + mapToScreen(viewport, [value, minY])[0];
    const label = formatValue(isGeographic && value > 180 ? value - 360 : value);
    sketch.addLine([x, box.y], [x, bottom], REPORT_COLORS.grid, LINE_WIDTH_DP);
    if (fitsAt(label, x, sketch.width)) {
      sketch.addText(label, [x, box.y - labelOffset], LABEL_STYLE, 'center');
      sketch.addText(label, [x, bottom + labelOffset], LABEL_STYLE, 'center');
    }
  }
  const rowValues = listGridValues(minY, maxY, MIN_SPACING_DP * scale);
  for (const value of rowValues.filter(y => !isGeographic || Math.abs(y) <= MAX_LATITUDE)) {
    const y = box.y + mapToScreen(viewport, [minX, value])[1];
    const label = formatValue(value);
    sketch.addLine([box.x, y], [right, y], REPORT_COLORS.grid, LINE_WIDTH_DP);
    if (fitsAt(label, y, sketch.height)) {
      sketch.addVerticalText(label, [box.x - labelOffset, y], LABEL_STYLE);
      sketch.addVerticalText(label, [right + labelOffset, y], LABEL_STYLE);
    }
  }
}
