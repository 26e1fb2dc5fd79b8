import type {AttributeValue} from '../../model/feature';
import type {FieldStatistics, NumericStatistics} from '../../model/protocol/table';
import {readAttribute} from '../database/LayerDatabase';
import {scanRows} from './scanRows';
import {getSortKey, type TableView} from './TableView';

const FREQUENT_VALUE_COUNT = 5;

interface ValueGroup {
  value: AttributeValue;
  count: number;
}

/** Returns the value at the 0-based `rank` of the ascending `groups`. */
function getValueAtRank(groups: ValueGroup[], rank: number): number {
  let seenCount = 0;
  return Number(groups.find(({count}) => (seenCount += count) > rank)?.value);
}

function computeNumericStatistics(groups: ValueGroup[], valueCount: number): NumericStatistics {
  const sum = groups.reduce((total, {value, count}) => total + Number(value) * count, 0);
  const mean = sum / valueCount;
  const squaredDeviationSum = groups.reduce(
    (total, {value, count}) => total + (Number(value) - mean) ** 2 * count,
    0,
  );
  const middleRank = (valueCount - 1) / 2;
  return {
    sum,
    mean,
    median:
      (getValueAtRank(groups, Math.floor(middleRank)) +
        getValueAtRank(groups, Math.ceil(middleRank))) /
      2,
    standardDeviation: Math.sqrt(squaredDeviationSum / valueCount),
  };
}

function countValues(groups: ValueGroup[]): number {
  return groups.reduce((total, {count}) => total + count, 0);
}

export function computeStatistics(view: TableView, column: string): FieldStatistics {
  const field = view.getField(column);
  const scan = {
    database: view.input.database,
    columns: `${column}, count(*)`,
    conditions: view.conditions,
    tail: `GROUP BY ${column} ORDER BY ${getSortKey(field)}`,
  };
  const allGroups = scanRows(scan, statement => ({
    value: readAttribute(statement, 0, field),
    count: statement.getNumber(1),
  }));
  const groups = allGroups.filter(({value}) => value !== null && value !== '');
  const valueCount = countValues(groups);
  const isNumeric = field.type === 'int' || field.type === 'float';
  return {
    valueCount,
    emptyCount: countValues(allGroups) - valueCount,
    distinctCount: groups.length,
    min: groups.at(0)?.value ?? null,
    max: groups.at(-1)?.value ?? null,
    numeric: isNumeric && valueCount > 0 ? computeNumericStatistics(groups, valueCount) : null,
    frequentValues: groups
      .filter(({count}) => count > 1)
      .sort((first, second) => second.count - first.count)
      .slice(0, FREQUENT_VALUE_COUNT),
  };
}
