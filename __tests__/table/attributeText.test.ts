import {i18n} from '../../src/i18n';
import {toAttributeText} from '../../src/i18n/attributes';
import {parseAttribute} from '../../src/model/attributes/parseAttribute';

beforeAll(() => i18n.changeLanguage('ru'));

test('a Russian date is written day first', () => {
  expect(toAttributeText('date', '2026-12-31')).toBe('31.12.2026');
});

test.each([
  [{type: 'float'}, 0.1 + 0.2],
  [{type: 'float'}, -1.5e-9],
  [{type: 'int'}, '9007199254740993'],
  [{type: 'date', dateKind: 'dateTime'}, '2026-12-31T14:20:05+03:00'],
  [{type: 'logical'}, false],
] as const)('the editor text of %j value %p parses back to it', (definition, value) => {
  const field = {name: 'f', width: null, ...definition};

  expect(parseAttribute(field, toAttributeText(field.type, value))).toEqual({value});
});
