import {convertPointsToDp} from '../../../model/reports/pageDrawing';
import {FONT_SIZE_RANGE, type ReportFrame} from '../../../model/reports/report';
import {createTextStyle, type Sketch} from './Sketch';

/** In em. */
const LINE_HEIGHT = 1.3;

function layOutText(sketch: Sketch, {props}: ReportFrame<'title' | 'text'>, fontSize: number) {
  const style = createTextStyle(convertPointsToDp(fontSize), {
    font: props.isBold ? 'sans-bold' : 'sans',
  });
  const lineHeight = style.size * LINE_HEIGHT;
  const lines = sketch.wrap(props.text, style, sketch.width);
  const capacity = Math.floor(sketch.height / lineHeight);
  return {style, lineHeight, lines, capacity, isCut: lines.length > capacity};
}

/** A title shrinks until it fits and is centered vertically. Returns true if text is cut off. */
export function drawText(sketch: Sketch, frame: ReportFrame<'title' | 'text'>): boolean {
  const isTitle = frame.type === 'title';
  let {fontSize} = frame.props;
  let layout = layOutText(sketch, frame, fontSize);
  while (isTitle && layout.isCut && fontSize > FONT_SIZE_RANGE.min) {
    layout = layOutText(sketch, frame, --fontSize);
  }
  const {style, lineHeight, lines, capacity, isCut} = layout;
  const shownLines = lines.slice(0, capacity);
  if (isCut && capacity > 0) {
    shownLines[capacity - 1] = sketch.truncate(`${lines[capacity - 1]}…`, style, sketch.width);
  }
  const {align} = frame.props;
  const x = {left: 0, center: sketch.width / 2, right: sketch.width}[align];
  const top = isTitle ? (sketch.height - shownLines.length * lineHeight) / 2 : 0;
  shownLines.forEach((line, index) =>
    sketch.addText(line, [x, top + (index + 0.5) * lineHeight], style, align),
  );
  return isCut;
}
