import {i18n} from '../../../i18n';
import type {Legend} from '../../../model/legend/legend';
import {drawSwatch, type GraphicsByCode, type Swatch} from '../../../model/legend/swatch';
import {convertPointsToDp, type DrawingPart} from '../../../model/reports/pageDrawing';
import type {ReportFrame} from '../../../model/reports/report';
import type {TextStyle} from '../../../model/style';
import {REPORT_COLORS} from '../../../theme/reportStyles';
import {convertSwatch} from './convertSwatch';
import {createTextStyle, type Sketch} from './Sketch';

/** All in em. */
const PADDING = 0.7;
const HEADING_SIZE = 1.15;
const HEADING_HEIGHT = 2.1;
const LINE_HEIGHT = 1.2;
const ROW_GAP = 0.6;
const SWATCH_SIZE = {width: 2.2, height: 1.2};
const LABEL_GAP = 0.7;
const MIN_COLUMN_WIDTH = 13;
const MAX_LINE_COUNT = 3;

/** A row without a swatch heads the rows after it. */
interface LegendRow {
  label: string;
  swatch: Swatch | null;
  swatchSize?: number;
}

interface PlacedRow extends LegendRow {
  lines: string[];
  style: TextStyle;
  columnIndex: number;
  top: number;
  height: number;
}

function listRows({title, subtitle, swatch, entries}: Legend): LegendRow[] {
  if (entries.length === 0) {
    return [{label: title, swatch}];
  }
  const label = subtitle && !title.includes(subtitle) ? `${title} (${subtitle})` : title;
  return [{label, swatch: null}, ...entries];
}

/** Flows the rows down columns of `columnHeight`, never ending one with a group's heading. */
function placeRows(
  sketch: Sketch,
  rows: LegendRow[],
  {em, labelWidth, columnHeight}: {em: number; labelWidth: number; columnHeight: number},
): PlacedRow[] {
  let [columnIndex, top] = [0, 0];
  return rows.map(row => {
    const style = createTextStyle(em, {font: row.swatch ? 'sans' : 'sans-bold'});
    const allLines = sketch.wrap(row.label, style, labelWidth);
    const lastLine = allLines.slice(MAX_LINE_COUNT - 1).join(' ');
    const lines = [
      ...allLines.slice(0, MAX_LINE_COUNT - 1),
      ...(lastLine ? [sketch.truncate(lastLine, style, labelWidth)] : []),
    ];
    const height = Math.max(lines.length * LINE_HEIGHT * em, row.swatchSize ?? 0);
    const reservedHeight = row.swatch ? 0 : (ROW_GAP + LINE_HEIGHT) * em;
    if (top > 0 && top + height + reservedHeight > columnHeight) {
      [columnIndex, top] = [columnIndex + 1, 0];
    }
    const placed = {...row, lines, style, columnIndex, top, height};
    top += height + ROW_GAP * em;
    return placed;
  });
}

/** Returns the rows in the fewest columns that hold them, or as many rows as fit in the most. */
function fitRows(sketch: Sketch, rows: LegendRow[], em: number, indent: number, height: number) {
  const width = sketch.width - PADDING * em;
  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * em)));
  const layOut = (columnCount: number, columnHeight: number) => {
    const columnWidth = width / columnCount;
    const labelWidth = columnWidth - indent - PADDING * em;
    const placedRows = placeRows(sketch, rows, {em, labelWidth, columnHeight}).filter(
      row => row.columnIndex < columnCount && row.top + row.height <= columnHeight,
    );
    return {columnWidth, placedRows};
  };
  for (let columnCount = 1; columnCount <= maxColumnCount; columnCount++) {
    const layout = layOut(columnCount, height);
    if (layout.placedRows.length === rows.length) {
      return layout;
    }
  }
  return layOut(maxColumnCount, height - (ROW_GAP + LINE_HEIGHT) * em);
}

/** Draws the text on `sketch`, and returns the swatches to draw over it. */
export function drawLegend(
  sketch: Sketch,
  {heading, fontSize}: ReportFrame<'legend'>['props'],
  legends: Legend[],
  graphics: GraphicsByCode,
): DrawingPart[] {
  const em = convertPointsToDp(fontSize);
  const padding = PADDING * em;
  const rows = legends.flatMap(listRows);
  const swatchWidth = Math.max(SWATCH_SIZE.width * em, ...rows.map(row => row.swatchSize ?? 0));
  const indent = swatchWidth + LABEL_GAP * em;
  const top = padding + (heading ? HEADING_HEIGHT * em : 0);
  const {columnWidth, placedRows} = fitRows(
    sketch,
    rows,
    em,
    indent,
    sketch.height - top - padding,
  );

  sketch.addBackground();
  const headingStyle = createTextStyle(HEADING_SIZE * em, {font: 'sans-bold'});
  const headingText = sketch.truncate(heading, headingStyle, sketch.width - 2 * padding);
  sketch.addText(headingText, [padding, padding + headingStyle.size / 2], headingStyle);
  const omittedCount =
    rows.filter(row => row.swatch).length - placedRows.filter(row => row.swatch).length;
  if (omittedCount > 0) {
    sketch.addText(
      i18n.t('print.omittedEntries', {ns: 'reports', count: omittedCount}),
      [padding, sketch.height - padding - em / 2],
      createTextStyle(em, {font: 'sans-italic', color: REPORT_COLORS.secondaryInk}),
    );
  }
  return placedRows.flatMap(row => {
    const x = padding + row.columnIndex * columnWidth;
    const middle = top + row.top + row.height / 2;
    row.lines.forEach((line, index) => {
      const y = middle + (index - (row.lines.length - 1) / 2) * LINE_HEIGHT * em;
      sketch.addText(line, [row.swatch ? x + indent : x, y], row.style);
    });
    if (!row.swatch) {
      return [];
    }
    const size = {width: swatchWidth, height: row.swatchSize ?? SWATCH_SIZE.height * em};
    const displayList = convertSwatch(drawSwatch(row.swatch, size, graphics));
    return [{box: {x, y: middle - size.height / 2, ...size}, displayList, opacity: 1}];
  });
}
