import type {Geometry} from '../../../model/geometry';
import type {FeatureStyle} from '../../../model/style';
import type {VectorReader} from '../driver';
import {FieldCollector, LargeInteger, type PropertyKinds} from './FieldCollector';
import {isLargeInteger} from './fields';

export interface FeatureRecord {
  geometry: Geometry | null;
  properties: Record<string, unknown>;
  style?: FeatureStyle;
}

/** Leading zeros mark a code, which stays text. */
const NUMBER_PATTERN = /^-?(?:0|[1-9]\d{0,18})(?:\.\d+)?(?:e[+-]?\d+)?$/i;

type Properties = FeatureRecord['properties'];

/** Returns the properties with each text that spells a number parsed, where `canBeNumber(name)`. */
function parseNumbers(properties: Properties, canBeNumber: (name: string) => boolean): Properties {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => {
      const text = typeof value === 'string' && canBeNumber(name) ? value.trim() : '';
      if (!NUMBER_PATTERN.test(text)) {
        return [name, value];
      }
      return [name, isLargeInteger(text) ? new LargeInteger(text) : Number(text)];
    }),
  );
}

/** What a scan of all records of a layer finds, as JSON. */
export interface RecordSchema {
  kinds: PropertyKinds;
  recordCount: number;
}

/** Derives the fields of a layer from the properties of its records. */
export class RecordSchemaBuilder {
  private recordCount = 0;
  private readonly fields: FieldCollector;

  /** A property is numeric when `canBeNumber(name)` and each of its texts spells a number. */
  constructor(fileName: string, private readonly canBeNumber: (name: string) => boolean) {
    this.fields = new FieldCollector(fileName);
  }

  addRecord({properties}: Pick<FeatureRecord, 'properties'>): void {
    this.fields.addRecord(parseNumbers(properties, this.canBeNumber));
    this.recordCount++;
  }

  getSchema(): RecordSchema {
    return {kinds: this.fields.listKinds(), recordCount: this.recordCount};
  }
}

/** @param readRecords Returns the records that the schema was derived from, in the same order. */
export function createRecordReader(
  layer: Pick<VectorReader, 'name' | 'crs' | 'encoding'>,
  {kinds, recordCount}: RecordSchema,
  readRecords: () => Iterable<FeatureRecord>,
): VectorReader {
  const fields = new FieldCollector(layer.name, kinds);
  const getValues = (properties: Properties) =>
    fields.getValues(parseNumbers(properties, name => fields.isNumeric(name)));
  return {
    kind: 'vector',
    ...layer,
    fields: fields.getFields(),
    estimatedCount: recordCount,
    *readFeatures({withAttributes}) {
      for (const {geometry, properties, style} of readRecords()) {
        yield {geometry, style, values: withAttributes ? getValues(properties) : []};
      }
    },
  };
}
