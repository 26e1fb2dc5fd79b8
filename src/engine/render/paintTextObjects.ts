import type {TextItem} from '../../model/displayList';
import type {TextObject} from '../../model/feature';
import type {RenderTarget} from '../../model/protocol/map';
import type {TextStyle} from '../../model/style';
import {RADIANS_PER_DEGREE} from '../../model/units';
import type {FeatureSet} from './FeatureView';
import {PATH_LIMITS} from './paintFeatures';
import {getScreenBox, roundToTenth} from './Painter';
import {ScreenProjector} from './projection/ScreenProjector';
import {containsPoint} from './shapes/walkPaths';

/** The font size as a fraction of the height of a line in the text box. */
const FONT_SIZE_RATIO = 0.8;
const MIN_FONT_SIZE_DP = 2;
const MAX_FONT_SIZE_DP = 1000;

/** Draws the text objects of a layer. Their size is in layer units, so they zoom with the map. */
export function paintTextObjects(
  {viewport, medium}: RenderTarget,
  {store, crs, mask}: FeatureSet,
  getTextStyle: (index: number) => TextStyle,
): TextItem[] {
  if (store.textObjects.size === 0) {
    return [];
  }
  const projector = new ScreenProjector(crs, viewport, 0);
  const itemsByKey = new Map<string, TextItem>();
  let textCount = 0;
  for (const [index, textObject] of store.textObjects) {
    const [sourceX, sourceY] = [store.featureBounds[index * 4], store.featureBounds[index * 4 + 1]];
    const {x, y, height, angle} = projectTextBox(projector, sourceX, sourceY, textObject);
    const lines = textObject.text.split('\n');
    const lineHeight = height / lines.length;
    const size = roundToTenth(lineHeight * FONT_SIZE_RATIO);
    // No character is wider than a line is high.
    const box = getScreenBox(viewport, height + lineHeight * textObject.text.length);
    const isLegible = size >= MIN_FONT_SIZE_DP && size <= MAX_FONT_SIZE_DP;
    if ((mask && !mask[index]) || !isLegible || !containsPoint(box, x, y)) {
      continue;
    }
    const style = {...getTextStyle(index), size};
    const key = JSON.stringify(style);
    const item = itemsByKey.get(key) ?? {type: 'text', style, runs: []};
    itemsByKey.set(key, item);
    lines.forEach((text, lineIndex) => {
      const rise = (lines.length - 1 - lineIndex) * lineHeight;
      item.runs.push({
        text,
        x: roundToTenth(x + rise * Math.sin(angle * RADIANS_PER_DEGREE)),
        y: roundToTenth(y - rise * Math.cos(angle * RADIANS_PER_DEGREE)),
        angle: roundToTenth(angle),
      });
    });
    if (++textCount === PATH_LIMITS[medium].featureCount) {
      break;
    }
  }
  return [...itemsByKey.values()];
}

/** Returns the origin and height of the box in dp, and its clockwise angle on the screen. */
function projectTextBox(
  projector: ScreenProjector,
  sourceX: number,
  sourceY: number,
  {height, angle}: TextObject,
): {x: number; y: number; height: number; angle: number} {
  projector.beginFeature(sourceX, sourceX);
  projector.projectPoint(sourceX, sourceY);
  const [x, y] = projector.point;
  projector.projectPoint(sourceX, sourceY + height);
  const [northX, northY] = [projector.point[0] - x, projector.point[1] - y];
  const northAngle = Math.atan2(northX, -northY) / RADIANS_PER_DEGREE;
  return {x, y, height: Math.hypot(northX, northY), angle: northAngle - angle};
}
