import type {Geometry} from '../../../model/geometry';
import type {FeatureStyle} from '../../../model/style';
import type {VectorReader} from '../driver';
import {FieldCollector, LargeInteger} from './FieldCollector';
import {isLargeInteger} from './fields';

export interface FeatureRecord {
  geometry: Geometry | null;
  properties: Record<string, unknown>;
  style?: FeatureStyle;
}

/** Leading zeros mark a code, which stays text. */
const NUMBER_PATTERN = /^-?(?:0|[1-9]\d{0,18})(?:\.\d+)?(?:e[+-]?\d+)?$/i;

/** Turns each property whose every value spells a number into numbers, unless `isText(name)`. */
export function convertNumericProperties(
  records: FeatureRecord[],
  isText: (name: string) => boolean,
): void {
  const textNames = new Set<string>();
  const entries = records.flatMap(({properties}) =>
    Object.entries(properties).map(([name, value]) => ({
      properties,
      name,
      text: String(value).trim(),
    })),
  );
  for (const {name, text} of entries) {
    if (isText(name) || (text !== '' && !NUMBER_PATTERN.test(text))) {
      textNames.add(name);
    }
  }
  for (const {properties, name, text} of entries) {
    if (!textNames.has(name) && text !== '') {
      properties[name] = isLargeInteger(text) ? new LargeInteger(text) : Number(text);
    }
  }
}

/** Makes a layer of features that are all in memory, deriving its fields from their properties. */
export function createRecordLayer(
  layer: Pick<VectorReader, 'name' | 'crs' | 'encoding'>,
  records: FeatureRecord[],
  fileName: string,
): VectorReader {
  const collector = new FieldCollector(fileName);
  records.forEach(record => collector.addRecord(record.properties));
  return {
    kind: 'vector',
    ...layer,
    fields: collector.getFields(),
    estimatedCount: records.length,
    *readFeatures({withAttributes}) {
      for (const {geometry, properties, style} of records) {
        yield {geometry, style, values: withAttributes ? collector.getValues(properties) : []};
      }
    },
  };
}
