import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {
  createEmptyExtent,
  extendExtent,
  forEachPart,
  type GeometryExtent,
} from '../../model/geometryParts';
import type {FeatureStyle} from '../../model/style';
import type {Dataset} from './ExportJob';

/** The extremes of one field's values, each taken as its text. */
export interface FieldSummary {
  maxCharacterCount: number;
  maxUtf8Bytes: number;
  /** With the sign. */
  maxIntegerDigits: number;
  /** Infinity when a number needs an exponent. */
  maxDecimals: number;
  maxMagnitude: number;
  hasNull: boolean;
  /** True when a value does not have the form of the field's type. */
  hasForeignValue: boolean;
  hasFormula: boolean;
}

export interface DatasetSummary extends GeometryExtent {
  featureCount: number;
  fields: FieldSummary[];
  geometryTypes: Set<Geometry['type']>;
  hasZ: boolean;
  hasM: boolean;
  /** Every character outside ASCII in names and values. */
  characters: Set<string>;
  styles: Set<FeatureStyle>;
  /** Null without text objects. */
  textObjects: FieldSummary | null;
}

const NON_ASCII = /[^\0-\x7f]/gu;
const DATE = '\\d{4}-\\d\\d-\\d\\d';
const TIME = '\\d\\d:\\d\\d(:\\d\\d(\\.\\d{1,3})?)?';
const DATE_PATTERNS = {
  date: new RegExp(`^${DATE}$`),
  time: new RegExp(`^${TIME}$`),
  dateTime: new RegExp(`^${DATE}(T${TIME})?$`),
};

/** True for text that a spreadsheet would evaluate. A plain signed number is harmless. */
export function isFormula(text: string): boolean {
  return /^[=+\-@\t\r]/.test(text) && !/^[+-](\d+([.,]\d+)?)?$/.test(text);
}

function createFieldSummary(): FieldSummary {
  return {
    maxCharacterCount: 0,
    maxUtf8Bytes: 0,
    maxIntegerDigits: 1,
    maxDecimals: 0,
    maxMagnitude: 0,
    hasNull: false,
    hasForeignValue: false,
    hasFormula: false,
  };
}

function getUtf8Length(character: string): number {
  if (character.length > 1) {
    return 4;
  }
  return character < '\u0800' ? 2 : 3;
}

function addText(summary: FieldSummary, text: string, characters: Set<string>): void {
  let byteCount = text.length;
  for (const character of text.match(NON_ASCII) ?? []) {
    characters.add(character);
    byteCount += getUtf8Length(character) - character.length;
  }
  summary.maxCharacterCount = Math.max(summary.maxCharacterCount, text.length);
  summary.maxUtf8Bytes = Math.max(summary.maxUtf8Bytes, byteCount);
}

function addNumber(summary: FieldSummary, text: string): void {
  const [whole, fraction = ''] = text.split('.');
  summary.maxIntegerDigits = Math.max(summary.maxIntegerDigits, whole.length);
  summary.maxDecimals = Math.max(
    summary.maxDecimals,
    text.includes('e') ? Infinity : fraction.length,
  );
  summary.maxMagnitude = Math.max(summary.maxMagnitude, Math.abs(Number(text)));
}

function hasFieldType(value: AttributeValue, text: string, field: FieldDefinition): boolean {
  switch (field.type) {
    case 'int':
      return /^-?\d{1,19}$/.test(text);
    case 'float':
      return Number.isFinite(value);
    case 'date':
      return DATE_PATTERNS[field.dateKind ?? 'date'].test(text);
    default:
      return true;
  }
}

function addValue(
  summary: FieldSummary,
  value: AttributeValue,
  field: FieldDefinition,
  characters: Set<string>,
): void {
  if (value === null) {
    summary.hasNull = true;
    return;
  }
  const text = String(value);
  addText(summary, text, characters);
  summary.hasFormula ||= typeof value === 'string' && isFormula(text);
  if (!hasFieldType(value, text, field)) {
    summary.hasForeignValue = true;
  } else if (field.type === 'int' || field.type === 'float') {
    addNumber(summary, text);
  }
}

function addGeometry(summary: DatasetSummary, geometry: Geometry): void {
  extendExtent(summary, geometry);
  summary.geometryTypes.add(geometry.type);
  summary.hasM ||= geometry.hasM === true;
  forEachPart(geometry, positions => {
    summary.hasZ ||= positions[0]?.length > (geometry.hasM ? 3 : 2);
  });
}

/** Reads the dataset once and returns what its formats need to choose widths and encodings. */
export function summarizeDataset(dataset: Dataset): DatasetSummary {
  const {fields} = dataset;
  const characters = new Set(fields.flatMap(field => field.name.match(NON_ASCII) ?? []));
  const summary: DatasetSummary = {
    ...createEmptyExtent(),
    featureCount: 0,
    fields: fields.map(createFieldSummary),
    geometryTypes: new Set(),
    hasZ: false,
    hasM: false,
    characters,
    styles: new Set(),
    textObjects: null,
  };
  for (const {geometry, values, style, textObject} of dataset.readFeatures()) {
    summary.featureCount++;
    fields.forEach((field, index) =>
      addValue(summary.fields[index], values[index], field, characters),
    );
    if (geometry) {
      addGeometry(summary, geometry);
    }
    if (style) {
      summary.styles.add(style);
    }
    if (textObject) {
      summary.textObjects ??= createFieldSummary();
      addValue(
        summary.textObjects,
        textObject.text,
        {name: '', type: 'char', width: null},
        characters,
      );
    }
  }
  return summary;
}
