import type {AttributeValue} from '../../../model/feature';
import type {Style} from '../../../model/style';

/** What a theme takes from its base layer besides geometry. */
export interface ThemeData {
  baseStyle: Style;
  /** For each of `listThemeColumns`, the values by store index. Unchanged values keep their array. */
  columns: AttributeValue[][];
}

/** Returns NaN for a value that is not a number. A 64-bit integer arrives as its decimal text. */
export function toNumber(value: AttributeValue | undefined): number {
  if (typeof value === 'number') {
    return value;
  }
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}
