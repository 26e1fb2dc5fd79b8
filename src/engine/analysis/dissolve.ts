import type {DissolveOperation} from '../../model/analysis/operation';
import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {SourceFeature} from '../formats/driver';
import {UnionBuilder} from '../geometry';
import {
  type AnalysisInput,
  type AnalysisOutput,
  type AnalysisRun,
  findFieldIndex,
  findNumericFieldIndex,
} from './AnalysisRun';

/** The number of input features in a merged feature. */
export const COUNT_FIELD: FieldDefinition = {name: 'count', type: 'int', width: null};

/** Of the progress, the share of reading; the rest is merging. */
const READ_SHARE = 0.3;

/** An integer field is summed exactly, in 64 bits. */
type Sum = bigint | number | null;

interface Group {
  builder: UnionBuilder;
  featureCount: number;
  /** Null until a value is added, as in SQL's SUM. */
  sums: Sum[];
}

/** Merges the features that have equal values of a field. */
export function dissolveFeatures(
  run: AnalysisRun,
  {field, sumFields}: DissolveOperation,
  input: AnalysisInput,
): AnalysisOutput {
  const keyIndices = field === null ? [] : [findFieldIndex(input, field)];
  const sumIndices = sumFields.map(name => findNumericFieldIndex(input, name));

  function collectGroups(): Map<AttributeValue, Group> {
    const groups = new Map<AttributeValue, Group>();
    for (const {geometry, values} of run.readValidFeatures(input, input.crs, [0, READ_SHARE])) {
      const key = field === null ? null : values[keyIndices[0]];
      const group = groups.get(key) ?? {
        builder: new UnionBuilder(),
        featureCount: 0,
        sums: sumIndices.map(() => null),
      };
      groups.set(key, group);
      group.builder.add(geometry);
      group.featureCount++;
      sumIndices.forEach((fieldIndex, sumIndex) => {
        group.sums[sumIndex] = addValue(
          group.sums[sumIndex],
          values[fieldIndex],
          input.fields[fieldIndex],
        );
      });
    }
    return groups;
  }

  function* generateFeatures(): Generator<SourceFeature> {
    const groups = collectGroups();
    const groupCount = groups.size;
    for (const [key, {builder, featureCount, sums}] of groups) {
      const builtCount = groupCount - groups.size;
      groups.delete(key);
      const geometry = builder.build(fraction =>
        run.reportProgress([READ_SHARE, 1], (builtCount + fraction) / groupCount),
      );
      yield {
        geometry,
        values: [...keyIndices.map(() => key), featureCount, ...sums.map(formatSum)],
      };
    }
  }

  return {
    crs: input.crs,
    fields: [
      ...keyIndices.map(index => input.fields[index]),
      COUNT_FIELD,
      // A sum can outgrow the width and the source type of its field.
      ...sumIndices.map(index => {
        const {name, type} = input.fields[index];
        return {name, type, width: null};
      }),
    ],
    features: generateFeatures(),
  };
}

function addValue(sum: Sum, value: AttributeValue, {type}: FieldDefinition): Sum {
  if (value === null) {
    return sum;
  }
  const isExact = type === 'int' && typeof sum !== 'number' && Number.isInteger(Number(value));
  return isExact ? BigInt(sum ?? 0) + BigInt(value) : Number(sum ?? 0) + Number(value);
}

/** An integer outside the safe range is stored as its decimal text. */
function formatSum(sum: Sum): AttributeValue {
  return typeof sum !== 'bigint'
    ? sum
    : Number.isSafeInteger(Number(sum))
    ? Number(sum)
    : String(sum);
}
