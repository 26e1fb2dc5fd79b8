import {formatAttribute} from '../attributeText';
import type {ColumnLayout, GridColumn, GridRow} from './gridModel';

const CHARACTER_WIDTH = 8.6;
const CELL_PADDING = 26;
const MIN_COLUMN_WIDTH = 72;
const MAX_COLUMN_WIDTH = 280;
/** Room for the sort arrow, in characters. */
const SORT_ARROW_LENGTH = 2;
const SAMPLE_ROW_COUNT = 40;

interface LayoutOptions {
  columns: GridColumn[];
  sampleRows: GridRow[];
  /** Narrower columns are stretched to fill it. */
  minTotalWidth: number;
  fontScale: number;
}

/** Sizes each column to its title and its first values. */
export function layoutColumns({
  columns,
  sampleRows,
  minTotalWidth,
  fontScale,
}: LayoutOptions): ColumnLayout[] {
  const rows = sampleRows.slice(0, SAMPLE_ROW_COUNT);
  const naturalWidths = columns.map(({title, type}, index) => {
    const lengths = rows.map(row => formatAttribute(type, row.values[index] ?? null).length);
    const textWidth =
      Math.max(title.length + SORT_ARROW_LENGTH, ...lengths) * CHARACTER_WIDTH * fontScale;
    return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, textWidth + CELL_PADDING));
  });
  const stretch = Math.max(1, minTotalWidth / naturalWidths.reduce((sum, width) => sum + width, 0));

  let right = 0;
  return columns.map((column, index) => {
    const isNumeric = column.type
      ? column.type === 'int' || column.type === 'float'
      : rows.some(row => typeof row.values[index] === 'number');
    const width = Math.floor(naturalWidths[index] * stretch);
    right += width;
    return {...column, index, left: right - width, width, align: isNumeric ? 'right' : 'left'};
  });
}
