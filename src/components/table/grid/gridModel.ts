import type {AttributeValue, FieldType} from '../../../model/feature';

/** A 44 dp touch target and the line under it. */
export const ROW_HEIGHT = 45;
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
