import type {FieldDefinition} from '../../../model/feature';

type FieldShape = Pick<FieldDefinition, 'type' | 'dateKind'>;

/** By `FieldDefinition.sourceType`. */
const MAPINFO_FIELD_TYPES = {
  Char: {type: 'char'},
  SmallInt: {type: 'int'},
  Integer: {type: 'int'},
  LargeInt: {type: 'int'},
  Decimal: {type: 'float'},
  Float: {type: 'float'},
  Date: {type: 'date'},
  Time: {type: 'date', dateKind: 'time'},
  DateTime: {type: 'date', dateKind: 'dateTime'},
  Logical: {type: 'logical'},
} satisfies Record<string, FieldShape>;

export type MapInfoFieldType = keyof typeof MAPINFO_FIELD_TYPES;
export type MapInfoField = FieldDefinition & {sourceType: MapInfoFieldType};

const FIELD_PATTERN = /^("[^"]*"|[^ \t]+)[ \t]+([a-z]+)\s*(?:\(\s*(\d+)\s*(?:,\s*(\d+)\s*)?\))?/i;

/** Parses a column of a `.tab` or `.mif` header, such as `area Decimal (12, 2) Index 1 ;`. */
export function parseFieldLine(line: string): MapInfoField | null {
  const [, name, typeName, width, precision] = FIELD_PATTERN.exec(line.trim()) ?? [];
  const sourceTypes = Object.keys(MAPINFO_FIELD_TYPES) as MapInfoFieldType[];
  const sourceType = sourceTypes.find(type => type.toLowerCase() === typeName?.toLowerCase());
  if (!sourceType) {
    return null;
  }
  return {
    name: name.replaceAll('"', ''),
    ...MAPINFO_FIELD_TYPES[sourceType],
    width: Number(width) || null,
    ...(sourceType === 'Decimal' && {precision: Number(precision ?? 0)}),
    sourceType,
  };
}
