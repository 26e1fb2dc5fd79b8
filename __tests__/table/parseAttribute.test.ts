import {parseAttribute} from '../../src/model/attributes/parseAttribute';
import type {FieldDefinition} from '../../src/model/feature';

const FIELDS = {
  char: {name: 'f', type: 'char', width: 6},
  int: {name: 'f', type: 'int', width: null},
  narrowInt: {name: 'f', type: 'int', width: 3},
  float: {name: 'f', type: 'float', width: null},
  date: {name: 'f', type: 'date', width: null},
  time: {name: 'f', type: 'date', width: null, dateKind: 'time'},
  dateTime: {name: 'f', type: 'date', width: null, dateKind: 'dateTime'},
  logical: {name: 'f', type: 'logical', width: null},
} satisfies Record<string, FieldDefinition>;

test.each([
  ['char', 'Москва', 'Москва'],
  ['char', '', null],
  ['int', '12 000', 12000],
  ['int', '-7', -7],
  ['int', '9223372036854775807', '9223372036854775807'],
  ['float', '1,5', 1.5],
  ['float', '-2.5e3', -2500],
  ['date', '31.12.2026', '2026-12-31'],
  ['date', '2028-02-29', '2028-02-29'],
  ['time', '9:05', '09:05:00'],
  ['dateTime', '1.2.2026 14:20', '2026-02-01T14:20:00'],
  ['dateTime', '2026-02-01T14:20:05.250Z', '2026-02-01T14:20:05.250Z'],
  ['logical', 'Да', true],
  ['logical', 'false', false],
] as const)('a %s field reads "%s" as %p', (fieldName, text, value) => {
  expect(parseAttribute(FIELDS[fieldName], text)).toEqual({value});
});

test.each([
  ['char', 'Коломна', 'tooLong'],
  ['int', '1,5', 'notInteger'],
  ['int', '9223372036854775808', 'numberTooLarge'],
  ['narrowInt', '1000', 'tooLong'],
  ['float', '1,2,3', 'notNumber'],
  ['float', '0x10', 'notNumber'],
  ['float', '1e999', 'notNumber'],
  ['date', '29.02.2026', 'notDate'],
  ['date', '12.31.2026', 'notDate'],
  ['time', '24:00', 'notTime'],
  ['dateTime', '31.12.2026 noon', 'notDateTime'],
  ['logical', 'maybe', 'notLogical'],
] as const)('a %s field refuses "%s" as %s', (fieldName, text, problem) => {
  expect(parseAttribute(FIELDS[fieldName], text)).toEqual({problem});
});
