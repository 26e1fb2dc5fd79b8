import {formatAttribute} from '../../../i18n/attributes';
import type {ColumnLayout, GridColumn, GridRow} from './gridModel';

const AVERAGE_LETTER_WIDTH = 8.4;
const DIGIT_WIDTH = 9.2;
const CELL_PADDING = 26;
const MIN_COLUMN_WIDTH = 72;
const MAX_COLUMN_WIDTH = 280;
const SORT_ARROW_WIDTH = 17;

/** What the rows seen so far hold in one column. */
export interface ColumnContent {
  textWidth: number;
  hasNumbers: boolean;
}

/**
 * Adds a page of rows to `contents`, and returns `contents` itself when nothing grows. Text keeps
 * the width of its first page, so that columns stay put; numbers and dates are never cut off.
 */
export function measureColumns(
  columns: GridColumn[],
  rows: GridRow[],
  contents: ColumnContent[] | null,
): ColumnContent[] {
  const measured = columns.map(({type}, index) => {
    const previous = contents?.[index];
    const values = rows.map(row => row.values[index] ?? null).filter(value => value !== null);
    const hasNumbers = previous?.hasNumbers || values.some(value => typeof value === 'number');
    const hasDigits = hasNumbers || type === 'int' || type === 'date';
    if (previous && previous.textWidth > 0 && !hasDigits) {
      return previous;
    }
    const length = Math.max(0, ...values.map(value => formatAttribute(type, value).length));
    const textWidth = length * (hasDigits ? DIGIT_WIDTH : AVERAGE_LETTER_WIDTH);
    return previous && previous.textWidth >= textWidth ? previous : {textWidth, hasNumbers};
  });
  return contents && measured.every((content, index) => content === contents[index])
    ? contents
    : measured;
}

interface LayoutOptions {
  columns: GridColumn[];
  contents: ColumnContent[] | null;
  /** Narrower columns are stretched to fill it. */
  minTotalWidth: number;
  fontScale: number;
}

/** Sizes each column to its title and its content. */
export function layoutColumns({
  columns,
  contents,
  minTotalWidth,
  fontScale,
}: LayoutOptions): ColumnLayout[] {
  const naturalWidths = columns.map(({title}, index) => {
    const titleWidth = title.length * AVERAGE_LETTER_WIDTH + SORT_ARROW_WIDTH;
    const textWidth = Math.max(titleWidth, contents?.[index]?.textWidth ?? 0) * fontScale;
    return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, textWidth + CELL_PADDING));
  });
  const stretch = Math.max(1, minTotalWidth / naturalWidths.reduce((sum, width) => sum + width, 0));

  let right = 0;
  return columns.map((column, index) => {
    const isNumeric =
      column.type === 'int' || column.type === 'float' || contents?.[index]?.hasNumbers;
    const width = Math.floor(naturalWidths[index] * stretch);
    right += width;
    return {...column, index, left: right - width, width, align: isNumeric ? 'right' : 'left'};
  });
}
