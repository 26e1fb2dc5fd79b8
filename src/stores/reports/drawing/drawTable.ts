import {i18n} from '../../../i18n';
import {convertPointsToDp} from '../../../model/reports/pageDrawing';
import type {TextStyle} from '../../../model/style';
import {REPORT_COLORS} from '../../../theme/reportStyles';
import {createTextStyle, type Sketch} from './Sketch';

/** In em. */
const ROW_HEIGHT = 1.75;
const CELL_PADDING = 0.75;
/** Keeps rounding from truncating the text that a column was sized for. */
const COLUMN_WIDTH_TOLERANCE_DP = 0.1;
const RULE_WIDTH_DP = 0.6;

export interface TableContent {
  columns: {name: string; isNumeric: boolean}[];
  /** The first rows, at least as many as the frame holds. */
  rows: string[][];
  rowCount: number;
}

/** Returns how many rows fit under the header in `height` dp. */
export function getRowCapacity(height: number, fontSize: number): number {
  return Math.max(0, Math.floor(height / (convertPointsToDp(fontSize) * ROW_HEIGHT)) - 1);
}

/** Shares spare width among all columns, and takes missing width from the widest. */
function fitColumnWidths(widths: number[], totalWidth: number): number[] {
  const ascending = [...widths].sort((first, second) => first - second);
  let remainingWidth = totalWidth;
  for (const [index, width] of ascending.entries()) {
    const equalShare = remainingWidth / (ascending.length - index);
    if (width > equalShare) {
      return widths.map(value => Math.min(value, equalShare));
    }
    remainingWidth -= width;
  }
  return widths.map(width => width + remainingWidth / widths.length);
}

/** Returns the number of rows that did not fit, which is also written under the table. */
export function drawTable(sketch: Sketch, content: TableContent, fontSize: number): number {
  const {columns, rowCount} = content;
  const cellStyle = createTextStyle(convertPointsToDp(fontSize));
  const headerStyle: TextStyle = {...cellStyle, font: 'sans-bold'};
  const [rowHeight, padding] = [cellStyle.size * ROW_HEIGHT, cellStyle.size * CELL_PADDING];
  const capacity = getRowCapacity(sketch.height, fontSize);
  const rows = content.rows.slice(0, rowCount > capacity ? Math.max(0, capacity - 1) : capacity);
  const omittedCount = rowCount - rows.length;
  const note =
    omittedCount > 0
      ? i18n.t('print.omittedRows', {ns: 'reports', count: omittedCount})
      : rowCount === 0 && i18n.t('print.noRows', {ns: 'reports'});
  const widths = fitColumnWidths(
    columns.map(
      ({name}, index) =>
        Math.max(
          sketch.measure(name, headerStyle),
          ...rows.map(row => sketch.measure(row[index], cellStyle)),
        ) +
        2 * padding +
        COLUMN_WIDTH_TOLERANCE_DP,
    ),
    sketch.width,
  );

  function drawRow(cells: string[], rowIndex: number, style: TextStyle): void {
    const bottom = (rowIndex + 1) * rowHeight;
    let left = 0;
    columns.forEach(({isNumeric}, index) => {
      const text = sketch.truncate(cells[index], style, widths[index] - 2 * padding);
      const x = isNumeric ? left + widths[index] - padding : left + padding;
      sketch.addText(text, [x, bottom - rowHeight / 2], style, isNumeric ? 'right' : 'left');
      left += widths[index];
    });
    const ruleColor = rowIndex === 0 ? REPORT_COLORS.ink : REPORT_COLORS.rule;
    sketch.addLine([0, bottom], [sketch.width, bottom], ruleColor, RULE_WIDTH_DP);
  }

  const usedHeight = (1 + rows.length + (note ? 1 : 0)) * rowHeight;
  sketch.addRectangle({...sketch.getBox(), height: usedHeight}, {fill: REPORT_COLORS.paper});
  sketch.addRectangle({...sketch.getBox(), height: rowHeight}, {fill: REPORT_COLORS.headerFill});
  drawRow(
    columns.map(column => column.name),
    0,
    headerStyle,
  );
  rows.forEach((row, index) => drawRow(row, index + 1, cellStyle));
  if (note) {
    sketch.addText(note, [padding, usedHeight - rowHeight / 2], {
      ...cellStyle,
      font: 'sans-italic',
      color: REPORT_COLORS.secondaryInk,
    });
  }
  return omittedCount;
}
