import type {AttributeValue, FieldType} from '../../../model/feature';

export const ROW_HEIGHT = 44;
export const CHECKBOX_COLUMN_WIDTH = 44;

export interface GridColumn {
  title: string;
  /** Without it, alignment follows the values. */
  type?: FieldType;
}

export interface GridRow {
  id: number;
  /** One for each column. */
  values: AttributeValue[];
}

export interface GridSort {
  columnIndex: number;
  isDescending: boolean;
}

export type LoadRows = (offset: number, limit: number) => Promise<GridRow[]>;

export interface ColumnLayout extends GridColumn {
  index: number;
  left: number;
  width: number;
  align: 'left' | 'right';
}
