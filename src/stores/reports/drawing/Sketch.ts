import {PATH_UNITS_PER_DP, type DisplayItem} from '../../../model/displayList';
import {measureText, type FontMetrics} from '../../../model/mapFonts';
import type {DrawingPart} from '../../../model/reports/pageDrawing';
import type {Box, TextProps} from '../../../model/reports/report';
import type {TextStyle} from '../../../model/style';
import type {Point, Size} from '../../../model/viewport';
import {REPORT_COLORS} from '../../../theme/reportStyles';

const ELLIPSIS = '…';
/** In em, from the middle of a line down to its baseline. */
const BASELINE_OFFSET = 0.36;
const ALIGN_FRACTIONS = {left: 0, center: 0.5, right: 1};

export interface Paint {
  fill?: string;
  stroke?: string;
  /** Default: 1 dp. */
  strokeWidth?: number;
}

export function createTextStyle(size: number, overrides: Partial<TextStyle> = {}): TextStyle {
  return {font: 'sans', size, color: REPORT_COLORS.ink, haloColor: null, ...overrides};
}

function writePathData(points: Point[]): string {
  return `M${points
    .map(point => point.map(value => Math.round(value * PATH_UNITS_PER_DP)).join(' '))
    .join('L')}`;
}

/** Collects the display items of one frame, in dp from its top left. */
export class Sketch implements Size {
  readonly width: number;
  readonly height: number;
  private readonly items: DisplayItem[] = [];

  constructor({width, height}: Size, private readonly metrics: FontMetrics) {
    this.width = width;
    this.height = height;
  }

  measure(text: string, style: TextStyle): number {
    return measureText(this.metrics, style, text);
  }

  /** Returns the longest start of `text` that is at most `maxWidth` wide. */
  takeFitting(text: string, style: TextStyle, maxWidth: number): string {
    let [start, width] = ['', 0];
    for (const character of text) {
      width += this.measure(character, style);
      if (width > maxWidth) {
        break;
      }
      start += character;
    }
    return start;
  }

  /** Returns `text` as one line, ended with an ellipsis where it is wider than `maxWidth`. */
  truncate(text: string, style: TextStyle, maxWidth: number): string {
    const line = text.replace(/\s+/g, ' ');
    if (this.takeFitting(line, style, maxWidth) === line) {
      return line;
    }
    const start = this.takeFitting(line, style, maxWidth - this.measure(ELLIPSIS, style));
    return start.trimEnd() + ELLIPSIS;
  }

  /** Breaks `text` at line ends and spaces, and within a word that is wider than `maxWidth`. */
  wrap(text: string, style: TextStyle, maxWidth: number): string[] {
    return text.split(/\r?\n/).flatMap(paragraph => {
      const lines: string[] = [];
      let rest = paragraph.trimEnd();
      do {
        const fitting = this.takeFitting(rest, style, maxWidth) || (Array.from(rest)[0] ?? '');
        const spaceIndex = fitting === rest ? -1 : rest.lastIndexOf(' ', fitting.length);
        const line = spaceIndex > 0 ? rest.slice(0, spaceIndex) : fitting;
        lines.push(line);
        rest = rest.slice(line.length).trimStart();
      } while (rest);
      return lines;
    });
  }

  /** Adds one line whose middle is at the height of the point. */
  addText(text: string, [x, y]: Point, style: TextStyle, align: TextProps['align'] = 'left'): void {
    const run = {
      text,
      x: x - this.measure(text, style) * ALIGN_FRACTIONS[align],
      y: y + style.size * BASELINE_OFFSET,
      angle: 0,
    };
    this.items.push({type: 'text', style, runs: [run]});
  }

  /** Adds one line that reads upward, centered on the point. */
  addVerticalText(text: string, [x, y]: Point, style: TextStyle): void {
    const run = {
      text,
      x: x + style.size * BASELINE_OFFSET,
      y: y + this.measure(text, style) / 2,
      angle: -90,
    };
    this.items.push({type: 'text', style, runs: [run]});
  }

  addLine(from: Point, to: Point, stroke: string, strokeWidth: number): void {
    this.addPath(writePathData([from, to]), {stroke, strokeWidth});
  }

  addPolygon(points: Point[], paint: Paint): void {
    this.addPath(`${writePathData(points)}Z`, paint);
  }

  addRectangle({x, y, width, height}: Box, paint: Paint): void {
    const [right, bottom] = [x + width, y + height];
    this.addPolygon(
      [
        [x, y],
        [right, y],
        [right, bottom],
        [x, bottom],
      ],
      paint,
    );
  }

  /** Covers what is under the frame, such as a map. */
  addBackground(): void {
    this.addRectangle(this.getBox(), {fill: REPORT_COLORS.paper});
  }

  getBox(): Box {
    return {x: 0, y: 0, width: this.width, height: this.height};
  }

  toPart(): DrawingPart {
    return {box: this.getBox(), displayList: {items: this.items}, opacity: 1};
  }

  private addPath(pathData: string, {fill, stroke, strokeWidth = 1}: Paint): void {
    this.items.push({
      type: 'path',
      paths: [pathData],
      fill: fill ? {color: fill, opacity: 1} : null,
      pattern: null,
      strokes: stroke ? [{color: stroke, width: strokeWidth, dash: null}] : [],
    });
  }
}
