import type {FontMetrics} from '../../../model/mapFonts';
import {PartKind} from '../../../model/geometryParts';
import type {LabelRule, Style} from '../../../model/style';
import type {Point} from '../../../model/viewport';
import type {FeatureView} from '../FeatureView';
import {getOuterStrokeWidth, getScreenBox} from '../Painter';
import type {ScreenShape} from '../shapes/ScreenShape';
import {containsPoint, visitStations} from '../shapes/walkPaths';
import {layOutAlongLine, MeasuredLine} from './curvedLayout';
import {createTextMeasurer, layOutHorizontally, LINE_HEIGHT} from './textLayout';
import type {TextLayout, TextMeasurer} from './textLayout';

/** Labels anchored this far outside the viewport can still reach into it. */
export const LABEL_MARGIN_DP = 64;
const LINE_TOLERANCE_DP = 1;
/** A long line repeats its label at about this interval. */
const REPEAT_INTERVAL_DP = 320;
/** Where a label is tried along its stretch of a line, as fractions of that stretch. */
const STRETCH_OFFSETS = [0, -0.12, 0.12, -0.24, 0.24, -0.36, 0.36];
const SYMBOL_GAP_DP = 1;

export interface LabelCandidate {
  /** The same in every frame of one scale. */
  key: string;
  text: string;
  anchor: Point;
  /** The user placed the label, so it is drawn even where it collides. */
  isPinned: boolean;
  isAlongLine: boolean;
  /** Alternatives, best first. One that cannot be laid out returns null. */
  layouts: (() => TextLayout | null)[];
}

/** One layer's labels in one viewport. */
export interface LabelSource {
  layerId: string;
  view: FeatureView;
  rule: LabelRule;
  /** The layer default, whose symbol and line the labels keep clear of. */
  style: Style;
  /** By store index, for the features to label. */
  texts: Map<number, string>;
}

/** Returns the labels that a layer could draw, those of larger features first. */
export function listLabelCandidates(source: LabelSource, metrics: FontMetrics): LabelCandidate[] {
  const {view, rule, texts} = source;
  const {store} = view;
  const measurer = createTextMeasurer(metrics, rule);
  const getSizeRank = (index: number) => {
    const [minX, minY, maxX, maxY] = store.featureBounds.subarray(index * 4, index * 4 + 4);
    return Math.round(Math.log2(maxX - minX + (maxY - minY) + Number.MIN_VALUE) / 2);
  };
  return [...texts]
    .map(([index, text]) => ({index, text, sizeRank: getSizeRank(index)}))
    .sort((first, second) => second.sizeRank - first.sizeRank || first.index - second.index)
    .flatMap(({index, text}) => {
      const isLine = store.partKinds[store.partStarts[index]] === PartKind.line;
      const isPinned = Boolean(store.labelOverrides.get(index)?.position);
      return isLine && rule.placement !== 'center' && !isPinned
        ? listLineCandidates(source, index, text.replaceAll('\n', ' '), measurer)
        : listPointCandidates(source, index, text, measurer);
    });
}

function listPointCandidates(
  {layerId, view, rule, style}: LabelSource,
  index: number,
  text: string,
  measurer: TextMeasurer,
): LabelCandidate[] {
  const {store} = view;
  const position = store.labelOverrides.get(index)?.position;
  const anchor = view.projectPoint(...(position ?? view.getAnchor(index)));
  if (!containsPoint(getScreenBox(view.viewport, LABEL_MARGIN_DP), ...anchor)) {
    return [];
  }
  const isPoint = store.partKinds[store.partStarts[index]] === PartKind.point;
  const isAbove = rule.placement === 'above' || (rule.placement === 'along' && isPoint);
  const gap = isPoint ? style.symbol.size / 2 + SYMBOL_GAP_DP : 0;
  return [
    {
      key: `${layerId}/${store.featureIds[index]}`,
      text,
      anchor,
      isPinned: position !== undefined,
      isAlongLine: false,
      layouts: [
        () => layOutHorizontally(text, anchor, measurer, isAbove && !position ? gap : null),
      ],
    },
  ];
}

function listLineCandidates(
  {layerId, view, rule, style}: LabelSource,
  index: number,
  text: string,
  measurer: TextMeasurer,
): LabelCandidate[] {
  const width = measurer.measure(text);
  const aboveRise = (getOuterStrokeWidth(style.line) + rule.size * LINE_HEIGHT) / 2;
  const rise = rule.placement === 'above' ? aboveRise : 0;
  const candidates: LabelCandidate[] = [];
  let lineCount = 0;

  function addPath(shape: ScreenShape, pathIndex: number): void {
    const key = `${layerId}/${view.store.featureIds[index]}/${lineCount++}`;
    const line = new MeasuredLine(
      shape.coordinates.slice(shape.getPathStart(pathIndex), shape.pathEnds[pathIndex]),
    );
    if (line.length < width) {
      return;
    }
    const stretchCount = Math.floor(line.length / Math.max(REPEAT_INTERVAL_DP, 2 * width));
    const stretch = line.length / Math.max(1, stretchCount);
    const box = getScreenBox(view.viewport, LABEL_MARGIN_DP);
    visitStations(shape, pathIndex, stretch / 2, stretch, box, (x, y, _angle, distance) => {
      candidates.push({
        key: `${key}/${Math.floor(distance / stretch)}`,
        text,
        anchor: [x, y],
        isPinned: false,
        isAlongLine: true,
        layouts: STRETCH_OFFSETS.map(
          offset => () => layOutAlongLine(text, line, distance + offset * stretch, measurer, rise),
        ),
      });
    });
  }

  function addLine(shape: ScreenShape): void {
    for (let pathIndex = 0; pathIndex < shape.pathCount; pathIndex++) {
      addPath(shape, pathIndex);
    }
  }

  view.emitFeature(index, {addLine, addPolygon() {}, addPoint() {}}, null, LINE_TOLERANCE_DP);
  return candidates;
}
