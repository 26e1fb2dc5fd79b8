import * as en from '../../src/i18n/en';
import * as ru from '../../src/i18n/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listParameters(text: string): string[] {
  return [...text.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
}

const englishTexts = new Map(flattenTexts({...en.messages, errors: en.errors}));
const russianTexts = new Map(flattenTexts({...ru.messages, errors: ru.errors}));

test('every English key has a Russian text', () => {
  expect([...englishTexts.keys()].filter(key => !russianTexts.has(key))).toEqual([]);
});

test('every English plural has all four Russian forms', () => {
  const expectedKeys = [...englishTexts.keys()]
    .filter(key => key.endsWith('_one'))
    .flatMap(key => ['_few', '_many', '_other'].map(form => key.replace(PLURAL_SUFFIX, form)));

  expect(expectedKeys.filter(key => !russianTexts.has(key))).toEqual([]);
});

test('a Russian text uses no parameter that its English text lacks', () => {
  const mismatches = [...russianTexts].filter(([key, text]) => {
    const english = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
    const known = ['count', ...listParameters(english ?? '')];
    return listParameters(text).some(name => !known.includes(name));
  });

  expect(mismatches).toEqual([]);
});
