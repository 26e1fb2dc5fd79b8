import type {AttributeValue, FieldDefinition} from '../../../model/feature';
import {parseCompactDate} from './dates';
import {assertFieldCount, makeNamesUnique} from './fields';

export type ValueKind = 'logical' | 'int' | 'float' | 'date' | 'time' | 'dateTime' | 'char';

/** A property value for an integer that a JavaScript number cannot hold. */
export class LargeInteger {
  readonly digits: string;

  constructor(digits: string) {
    this.digits = digits;
  }

  toJSON(): string {
    return this.digits;
  }
}

const TIME_SOURCE = String.raw`(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?`;
const TIME_PATTERN = new RegExp(String.raw`^(?=\d\d:\d\d:)${TIME_SOURCE}$`);
const DATE_PATTERN = new RegExp(
  String.raw`^\d{4}([-/])\d\d\1\d\d([T ]${TIME_SOURCE}(?:Z|[+-]\d\d(?::?\d\d)?)?)?$`,
);

/** Within a list, a later kind can hold the values of the earlier ones. */
const WIDENING_ORDERS: ValueKind[][] = [
  ['logical', 'int', 'float'],
  ['date', 'dateTime'],
];

export function widenKind(first: ValueKind | null, second: ValueKind | null): ValueKind | null {
  if (!first || !second || first === second) {
    return first ?? second;
  }
  const order = WIDENING_ORDERS.find(kinds => kinds.includes(first) && kinds.includes(second));
  return order ? order[Math.max(order.indexOf(first), order.indexOf(second))] : 'char';
}

export function createField(name: string, kind: ValueKind | null): FieldDefinition {
  return kind === 'time' || kind === 'dateTime'
    ? {name, type: 'date', dateKind: kind, width: null}
    : {name, type: kind ?? 'char', width: null};
}

/** Returns the date kind of ISO 8601 text, or `char`. */
export function getTextKind(text: string): ValueKind {
  const match = DATE_PATTERN.exec(text);
  if (match && parseCompactDate(text)) {
    return match[2] ? 'dateTime' : 'date';
  }
  return TIME_PATTERN.test(text) ? 'time' : 'char';
}

function getValueKind(value: unknown): ValueKind | null {
  switch (typeof value) {
    case 'boolean':
      return 'logical';
    case 'number':
      return Number.isSafeInteger(value) ? 'int' : 'float';
    case 'string':
      return value === '' ? null : getTextKind(value);
    default:
      if (value instanceof LargeInteger) {
        return 'int';
      }
      return value === null || value === undefined ? null : 'char';
  }
}

/** Converts a value to a field of `kind`, which must be at least as wide as the value's own. */
export function convertValue(value: unknown, kind: ValueKind | null): AttributeValue {
  if (value === null || value === undefined) {
    return null;
  }
  if (value instanceof LargeInteger) {
    return kind === 'float' ? Number(value.digits) : value.digits;
  }
  if (kind === 'char' || kind === null) {
    return typeof value === 'object' ? JSON.stringify(value) : String(value);
  }
  if (value === '') {
    return null;
  }
  if (kind === 'int' || kind === 'float') {
    return Number.isFinite(Number(value)) ? Number(value) : null;
  }
  if (kind === 'logical') {
    return Boolean(value);
  }
  const text = String(value).replaceAll('/', '-').replace(' ', 'T');
  return kind === 'dateTime' && !text.includes('T') ? `${text}T00:00:00` : text;
}

/** The kind of each property, in order of first use. Null while it has had no value. */
export type PropertyKinds = [name: string, kind: ValueKind | null][];

/** Derives the fields of records without a schema: add all records first, then convert them. */
export class FieldCollector {
  private readonly kinds: Map<string, ValueKind | null>;
  private readonly fileName: string;

  /** @param kinds The result of another collector's `listKinds`, in place of its records. */
  constructor(fileName: string, kinds: PropertyKinds = []) {
    this.fileName = fileName;
    this.kinds = new Map(kinds);
  }

  addRecord(record: Record<string, unknown>): void {
    for (const name of Object.keys(record)) {
      const kind = this.kinds.get(name);
      if (kind !== 'char') {
        this.kinds.set(name, widenKind(kind ?? null, getValueKind(record[name])));
      }
    }
    assertFieldCount(this.kinds.size, this.fileName);
  }

  listKinds(): PropertyKinds {
    return [...this.kinds];
  }

  isNumeric(name: string): boolean {
    const kind = this.kinds.get(name);
    return kind === 'int' || kind === 'float';
  }

  getFields(): FieldDefinition[] {
    return makeNamesUnique([...this.kinds].map(([name, kind]) => createField(name, kind)));
  }

  /** Returns the values of a record in the order of `getFields`. */
  getValues(record: Record<string, unknown>): AttributeValue[] {
    const values: AttributeValue[] = [];
    this.kinds.forEach((kind, name) => {
      values.push(Object.hasOwn(record, name) ? convertValue(record[name], kind) : null);
    });
    return values;
  }
}
