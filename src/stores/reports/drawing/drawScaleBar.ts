import {formatNumber, i18n} from '../../../i18n';
import {convertPointsToDp} from '../../../model/reports/pageDrawing';
import {getScaleBarLength} from '../../../model/scaleBar';
import {METERS_PER_KILOMETER} from '../../../model/units';
import type {Viewport} from '../../../model/viewport';
import {REPORT_COLORS} from '../../../theme/reportStyles';
import {createTextStyle, type Sketch} from './Sketch';

const {ink, paper} = REPORT_COLORS;
const LABEL_STYLE = createTextStyle(convertPointsToDp(7));
const RATIO_STYLE = createTextStyle(convertPointsToDp(9), {font: 'sans-bold'});
/** All in dp. The side margins hold the halves of the first and last labels. */
const BAR_HEIGHT = 7;
const ROW_HEIGHT = 20;
const SIDE_MARGIN = 20;
const MIN_LABEL_SPACING = 46;

export function formatScaleRatio(denominator: number): string {
  return `1:${formatNumber(denominator)}`;
}

/** Draws a round ground distance in alternating segments, under the ratio if there is one. */
export function drawScaleBar(sketch: Sketch, viewport: Viewport, denominator: number | null): void {
  const ratioHeight = denominator === null ? 0 : ROW_HEIGHT + BAR_HEIGHT / 2;
  const top = (sketch.height - ratioHeight - BAR_HEIGHT - ROW_HEIGHT) / 2;
  sketch.addBackground();
  if (denominator !== null) {
    const ratio = i18n.t('print.scale', {ns: 'reports', ratio: formatScaleRatio(denominator)});
    sketch.addText(ratio, [sketch.width / 2, top + ROW_HEIGHT / 2], RATIO_STYLE, 'center');
  }
  const length = getScaleBarLength(viewport, viewport.projection, sketch.width - 2 * SIDE_MARGIN);
  if (!length) {
    return;
  }
  const {meters, widthDp} = length;
  const segmentCount = meters.toExponential().startsWith('5') ? 5 : 4;
  const segmentWidth = widthDp / segmentCount;
  const [left, y] = [(sketch.width - widthDp) / 2, top + ratioHeight];
  const isInKilometers = meters > METERS_PER_KILOMETER;
  const total = isInKilometers ? meters / METERS_PER_KILOMETER : meters;
  const labelY = y + BAR_HEIGHT + ROW_HEIGHT / 2;
  const labelStep =
    [1, 2].find(step => segmentCount % step === 0 && step * segmentWidth >= MIN_LABEL_SPACING) ??
    segmentCount;
  for (let index = 0; index < segmentCount; index++) {
    const x = left + index * segmentWidth;
    sketch.addRectangle(
      {x, y, width: segmentWidth, height: BAR_HEIGHT},
      {fill: index % 2 === 0 ? ink : paper, stroke: ink},
    );
    if (index % labelStep === 0) {
      const label = formatNumber((total * index) / segmentCount);
      sketch.addText(label, [x, labelY], LABEL_STYLE, 'center');
    }
  }
  const totalLabel = i18n.t(isInKilometers ? 'kilometers' : 'meters', {ns: 'map', value: total});
  const totalX = Math.min(
    left + widthDp,
    sketch.width - sketch.measure(totalLabel, LABEL_STYLE) / 2,
  );
  sketch.addText(totalLabel, [totalX, labelY], LABEL_STYLE, 'center');
}
