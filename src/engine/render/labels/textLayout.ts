import type {TextRun} from '../../../model/displayList';
import type {Bounds} from '../../../model/geometry';
import {measureText} from '../../../model/mapFonts';
import type {FontMetrics} from '../../../model/mapFonts';
import type {TextStyle} from '../../../model/style';
import type {Point} from '../../../model/viewport';
import {roundToTenth} from '../Painter';

/** All in em. */
export const LINE_HEIGHT = 1.2;
/** From the middle of a line down to its baseline: half the height of a capital. */
export const BASELINE_OFFSET = 0.36;
const SIDE_PADDING = 0.15;

/** One way to draw a label, and the screen boxes that it then occupies. */
export interface TextLayout {
  runs: TextRun[];
  boxes: Bounds[];
}

export interface TextMeasurer {
  size: number;
  /** Returns the advance width in dp. */
  measure(text: string): number;
}

export function createTextMeasurer(metrics: FontMetrics, style: TextStyle): TextMeasurer {
  return {size: style.size, measure: text => measureText(metrics, style, text)};
}

/** Centers the lines of `text` on the point or, given `rise`, ends them that far above it. */
export function layOutHorizontally(
  text: string,
  [x, y]: Point,
  {size, measure}: TextMeasurer,
  rise: number | null,
): TextLayout {
  const lines = text.split('\n');
  const lineHeight = size * LINE_HEIGHT;
  const height = lines.length * lineHeight;
  const top = rise === null ? y - height / 2 : y - rise - height;
  let halfWidth = 0;
  const runs = lines.map((line, lineIndex) => {
    const width = measure(line);
    halfWidth = Math.max(halfWidth, width / 2 + size * SIDE_PADDING);
    const baseline = top + (lineIndex + 0.5) * lineHeight + size * BASELINE_OFFSET;
    return {text: line, x: roundToTenth(x - width / 2), y: roundToTenth(baseline), angle: 0};
  });
  return {runs, boxes: [[x - halfWidth, top, x + halfWidth, top + height]]};
}
