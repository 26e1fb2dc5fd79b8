import {PATH_UNITS_PER_DP} from '../../../model/displayList';
import type {PathItem} from '../../../model/displayList';
import type {RenderTarget} from '../../../model/protocol/map';
import {
  getGraduatedSize,
  MAX_REFERENCE_SIZE_RATIO,
  THEME_OUTLINE_COLOR,
} from '../../../model/thematicLayer';
import type {BarsTheme, PiesTheme} from '../../../model/thematicLayer';
import type {Point} from '../../../model/viewport';
import {FeatureView} from '../FeatureView';
import type {FeatureSet} from '../FeatureView';
import {getScreenBox} from '../Painter';
import {PathBatches} from '../paths/PathBatches';
import {containsPoint} from '../shapes/walkPaths';
import {thinFeatures} from '../thinFeatures';
import {toNumber} from './themeData';
import type {ThemeData} from './themeData';

/** More charts than this in one view hide each other, so one per cell is drawn. */
const MAX_UNTHINNED_COUNT = 1000;
const MIN_THINNING_CELL_DP = 16;
const OUTLINE_WIDTH_DP = 0.7;
const BAR_WIDTH_RATIO = 0.2;
const MIN_BAR_WIDTH_DP = 4;
const MIN_BAR_HEIGHT_DP = 1;
const FULL_TURN = 2 * Math.PI;

interface Chart {
  anchor: Point;
  /** One for each series; NaN where it is null. */
  values: number[];
}

export function paintBars(
  target: RenderTarget,
  features: FeatureSet,
  theme: BarsTheme,
  data: ThemeData,
): PathItem[] {
  const {series, referenceValue, size} = theme;
  const barWidth = Math.max(MIN_BAR_WIDTH_DP, size * BAR_WIDTH_RATIO);
  const batches = new PathBatches<string>(target.viewport);
  // Charts are drawn from the top down, so that a lower one covers a higher one.
  const charts = listCharts(target, features, theme, data).sort(
    (first, second) => first.anchor[1] - second.anchor[1],
  );
  for (const {anchor, values} of charts) {
    values.forEach((value, seriesIndex) => {
      if (Number.isNaN(value)) {
        return;
      }
      const ratio = Math.min(MAX_REFERENCE_SIZE_RATIO, Math.abs(value) / referenceValue || 0);
      const height = Math.max(MIN_BAR_HEIGHT_DP, ratio * size);
      const left = anchor[0] + (seriesIndex - series.length / 2) * barWidth;
      const top = value < 0 ? anchor[1] : anchor[1] - height;
      const path = `M${formatPair(left, top)}h${toUnits(barWidth)}v${toUnits(height)}h${toUnits(
        -barWidth,
      )}z`;
      batches.add(series[seriesIndex].color, path, [left, top, left + barWidth, top + height]);
    });
  }
  return createChartItems(batches);
}

export function paintPies(
  target: RenderTarget,
  features: FeatureSet,
  theme: PiesTheme,
  data: ThemeData,
): PathItem[] {
  const {series, referenceValue, size} = theme;
  const batches = new PathBatches<string>(target.viewport);
  const pies = listCharts(target, features, theme, data)
    .map(({anchor, values}) => {
      const shares = values.map(value => (value > 0 ? value : 0));
      return {anchor, shares, total: shares.reduce((sum, share) => sum + share, 0)};
    })
    .sort((first, second) => second.total - first.total);
  for (const {anchor, shares, total} of pies) {
    const radius =
      (referenceValue === null ? size : getGraduatedSize(total, referenceValue, size)) / 2;
    const bounds = [anchor[0] - radius, anchor[1] - radius, anchor[0] + radius, anchor[1] + radius];
    let startAngle = 0;
    shares.forEach((share, seriesIndex) => {
      if (share > 0) {
        const sweep = (share / total) * FULL_TURN;
        batches.add(
          series[seriesIndex].color,
          formatSector(anchor, radius, startAngle, sweep),
          bounds,
        );
        startAngle += sweep;
      }
    });
  }
  return createChartItems(batches);
}

function listCharts(
  {viewport}: RenderTarget,
  features: FeatureSet,
  {size, series}: BarsTheme | PiesTheme,
  {columns}: ThemeData,
): Chart[] {
  const reach = size * Math.max(MAX_REFERENCE_SIZE_RATIO, (series.length * BAR_WIDTH_RATIO) / 2);
  const view = new FeatureView(features, viewport, reach);
  const box = getScreenBox(viewport, reach);
  return thinFeatures(view, MAX_UNTHINNED_COUNT, Math.max(MIN_THINNING_CELL_DP, size * 0.75))
    .map(index => ({
      anchor: view.projectPoint(...view.getAnchor(index)),
      values: columns.map(values => toNumber(values[index])),
    }))
    .filter(({anchor}) => containsPoint(box, ...anchor));
}

/** Angles are clockwise from the top, in radians. */
function formatSector([x, y]: Point, radius: number, startAngle: number, sweep: number): string {
  const formatRimPoint = (angle: number) =>
    formatPair(x + radius * Math.sin(angle), y - radius * Math.cos(angle));
  // An arc near a half turn has an ill-conditioned center, so each arc is a third of the sweep.
  const arcs = [1, 2, 3].map(
    third =>
      `A${formatPair(radius, radius)} 0 0 1 ${formatRimPoint(startAngle + (sweep * third) / 3)}`,
  );
  const center = sweep < FULL_TURN ? `L${formatPair(x, y)}` : '';
  return `M${formatRimPoint(startAngle)}${arcs.join('')}${center}z`;
}

function createChartItems({batches}: PathBatches<string>): PathItem[] {
  return batches.map(({key: color, paths}) => ({
    type: 'path',
    paths,
    fill: {color, opacity: 1},
    pattern: null,
    strokes: [{color: THEME_OUTLINE_COLOR, width: OUTLINE_WIDTH_DP, dash: null}],
  }));
}

function formatPair(x: number, y: number): string {
  return `${toUnits(x)} ${toUnits(y)}`;
}

function toUnits(dp: number): number {
  return Math.round(dp * PATH_UNITS_PER_DP);
}
