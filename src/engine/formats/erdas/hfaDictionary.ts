/**
 * An ERDAS IMAGINE file describes its own structures in a text dictionary, for example
 * `{1:dx,1:dy,}Eprj_Coordinate,`. See "IMAGINE (.img) Files", the format guide of ERDAS.
 */
import type {RasterDataType} from '../../../model/rasterLayer';
import {decodeSamples} from '../../raster/samples';
import {decodeAscii} from '../common/encoding';

const MAX_TYPE_DEPTH = 16;
const POINTER_BYTES = 8;
const MATRIX_HEADER = {pixelType: 8, size: 12};

/** In the order of the `pixelType` enumeration. The complex types that follow are unsupported. */
export const PIXEL_TYPES: {dataType: RasterDataType; bitCount: number}[] = [
  {dataType: 'Byte', bitCount: 1},
  {dataType: 'Byte', bitCount: 2},
  {dataType: 'Byte', bitCount: 4},
  {dataType: 'Byte', bitCount: 8},
  {dataType: 'Int8', bitCount: 8},
  {dataType: 'UInt16', bitCount: 16},
  {dataType: 'Int16', bitCount: 16},
  {dataType: 'UInt32', bitCount: 32},
  {dataType: 'Int32', bitCount: 32},
  {dataType: 'Float32', bitCount: 32},
  {dataType: 'Float64', bitCount: 64},
];

/** Indexes into `PIXEL_TYPES` by field type code. */
const NUMERIC_TYPE_CODES: Record<string, number | undefined> = {
  e: 5,
  s: 5,
  S: 6,
  t: 7,
  l: 7,
  L: 7,
  f: 9,
  d: 10,
};

interface FieldDefinition {
  name: string;
  count: number;
  /** The field is then preceded by its actual count. */
  isPointer: boolean;
  typeCode: string;
  typeName: string;
}

export type HfaDictionary = Map<string, FieldDefinition[]>;

/** The fields of one structure, by name and kind. Every field is an array. */
export class HfaRecord {
  readonly numbers = new Map<string, number[]>();
  readonly bytes = new Map<string, Uint8Array>();
  readonly records = new Map<string, HfaRecord[]>();

  getNumbers(name: string): number[] {
    return this.numbers.get(name) ?? [];
  }

  getNumber(name: string): number {
    return this.getNumbers(name)[0] ?? NaN;
  }

  getBytes(name: string): Uint8Array {
    return this.bytes.get(name) ?? new Uint8Array(0);
  }

  getText(name: string): string {
    return decodeAscii(this.getBytes(name)).split('\0')[0];
  }

  getRecord(name: string): HfaRecord {
    return this.records.get(name)?.[0] ?? new HfaRecord();
  }
}

export function parseDictionary(text: string): HfaDictionary {
  const dictionary: HfaDictionary = new Map();
  let offset = 0;

  function readUntil(delimiter: string): string {
    const end = text.indexOf(delimiter, offset);
    if (end < 0) {
      throw new Error('the type dictionary is incomplete');
    }
    const token = text.slice(offset, end);
    offset = end + 1;
    return token;
  }

  function parseField(): FieldDefinition {
    const count = Number(readUntil(':'));
    const isPointer = 'p*'.includes(text[offset]);
    offset += isPointer ? 1 : 0;
    const typeCode = text[offset++];
    const typeName = typeCode === 'x' ? parseType() : typeCode === 'o' ? readUntil(',') : '';
    for (
      let remaining = typeCode === 'e' ? Number(readUntil(':')) : 0;
      remaining > 0;
      remaining--
    ) {
      readUntil(',');
    }
    return {count, isPointer, typeCode, typeName, name: readUntil(',')};
  }

  function parseType(): string {
    const fields: FieldDefinition[] = [];
    for (offset++; text[offset] !== '}'; ) {
      fields.push(parseField());
    }
    offset++;
    const name = readUntil(',');
    dictionary.set(name, fields);
    return name;
  }

  while (text[offset] === '{') {
    parseType();
  }
  return dictionary;
}

export function parseRecord(
  dictionary: HfaDictionary,
  rootTypeName: string,
  data: Uint8Array,
): HfaRecord {
  let offset = 0;

  function readBytes(length: number): Uint8Array {
    if (offset + length > data.length) {
      throw new Error(`a ${rootTypeName} record is longer than its ${data.length} bytes`);
    }
    offset += length;
    return data.subarray(offset - length, offset);
  }

  function readNumbers(pixelType: number, count: number): number[] {
    const {dataType, bitCount} = PIXEL_TYPES[pixelType];
    return Array.from(decodeSamples(readBytes(Math.ceil((count * bitCount) / 8)), dataType, true));
  }

  function readMatrix(): number[] {
    const header = readBytes(MATRIX_HEADER.size);
    const [rowCount, columnCount] = decodeSamples(header, 'UInt32', true);
    return readNumbers(header[MATRIX_HEADER.pixelType], rowCount * columnCount);
  }

  function readStructure(typeName: string, depth: number): HfaRecord {
    const fields = dictionary.get(typeName);
    if (!fields?.length || depth > MAX_TYPE_DEPTH) {
      throw new Error(`type ${typeName} is undefined or recursive`);
    }
    const record = new HfaRecord();
    for (const field of fields) {
      const count = field.isPointer
        ? decodeSamples(readBytes(POINTER_BYTES), 'UInt32', true)[0]
        : field.count;
      const pixelType = NUMERIC_TYPE_CODES[field.typeCode];
      if (!(count <= data.length)) {
        throw new Error(`field ${field.name} has ${count} items in ${data.length} bytes`);
      } else if (pixelType !== undefined) {
        record.numbers.set(field.name, readNumbers(pixelType, count));
      } else if (field.typeName) {
        record.records.set(
          field.name,
          Array.from({length: count}, () => readStructure(field.typeName, depth + 1)),
        );
      } else if (field.typeCode === 'b') {
        record.numbers.set(field.name, count > 0 ? readMatrix() : []);
      } else {
        record.bytes.set(field.name, readBytes(count));
      }
    }
    return record;
  }

  return readStructure(rootTypeName, 0);
}
