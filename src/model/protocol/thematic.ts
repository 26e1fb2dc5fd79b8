import type {AttributeValue} from '../feature';
import type {ClassificationMethod, IndividualTheme, RangesTheme} from '../thematicLayer';
import {defineMethod} from './method';

/** Every method looks at the features that pass the layer's filter. */

/** Value counts in equal intervals. Far outliers, beyond `min` or `max`, count in the end bins. */
export interface Histogram {
  min: number;
  max: number;
  counts: number[];
}

export interface NumericSummary {
  min: number;
  max: number;
  valueCount: number;
  nullCount: number;
  positiveSum: number;
  /** The greatest sum of one feature's positive values in all the columns. */
  maxTotal: number;
  histogram: Histogram;
}

/** Rejects with `themeFieldNotNumeric`, or with `fieldHasNoValues` when there are only nulls. */
export const summarizeColumns = defineMethod<{layerId: string; columns: string[]}, NumericSummary>(
  'summarizeColumns',
  'table',
);

/** Returns `RangesTheme.breaks`. Ties and few distinct values give fewer classes than asked. */
export const classifyColumn = defineMethod<
  {
    layerId: string;
    column: string;
    method: Exclude<ClassificationMethod, 'manual'>;
    classCount: number;
  },
  number[]
>('classifyColumn', 'table');

/** Returns the `limit` most frequent values, in ascending order with null last. */
export const listDistinctValues = defineMethod<
  {layerId: string; column: string; limit: number},
  {values: AttributeValue[]; distinctCount: number}
>('listDistinctValues', 'table');

/** Returns the feature count of each class, or of each category and then of the other values. */
export const countThemeClasses = defineMethod<
  {layerId: string; theme: RangesTheme | IndividualTheme},
  number[]
>('countThemeClasses', 'table');

export const countThemeDots = defineMethod<
  {layerId: string; column: string; dotValue: number},
  number
>('countThemeDots', 'table');
