import {i18n} from '../../../i18n';
import type {Point} from '../../../model/viewport';
import {REPORT_COLORS} from '../../../theme/reportStyles';
import {createTextStyle, type Sketch} from './Sketch';

const {ink, paper} = REPORT_COLORS;
/** The drawing is one unit long about its center, with the letter at its top. */
const TIP: Point = [0, -0.22];
const NOTCH: Point = [0, 0.32];
const LEFT_WING: Point = [-0.18, 0.46];
const RIGHT_WING: Point = [0.18, 0.46];
const LETTER_CENTER: Point = [0, -0.37];
const LETTER_SIZE = 0.22;
const BREADTH = 0.45;

/** Draws an arrow that is turned clockwise by `angle` degrees and fits the frame. */
export function drawNorthArrow(sketch: Sketch, angle: number): void {
  const radians = (angle * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const size = Math.min(
    sketch.width / (Math.abs(sine) + BREADTH * Math.abs(cosine)),
    sketch.height / (Math.abs(cosine) + BREADTH * Math.abs(sine)),
  );
  const toFrame = ([x, y]: Point): Point => [
    sketch.width / 2 + (x * cosine - y * sine) * size,
    sketch.height / 2 + (x * sine + y * cosine) * size,
  ];
  sketch.addPolygon([TIP, LEFT_WING, NOTCH].map(toFrame), {fill: ink, stroke: ink});
  sketch.addPolygon([TIP, RIGHT_WING, NOTCH].map(toFrame), {fill: paper, stroke: ink});
  sketch.addText(
    i18n.t('print.north', {ns: 'reports'}),
    toFrame(LETTER_CENTER),
    createTextStyle(size * LETTER_SIZE, {font: 'sans-bold'}),
    'center',
  );
}
