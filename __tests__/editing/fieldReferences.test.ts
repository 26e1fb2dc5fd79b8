import {renameFieldReferences} from '../../src/model/sql/fieldReferences';

test.each([
  ['in any letter case', 'ПЛОЩАДЬ > 5 AND площадь < 9', 'Площадь', 'S', 'S > 5 AND S < 9'],
  ['in quotes', '"land use" || [land use]', 'land use', 'kind', 'kind || kind'],
  ['to a name that needs quotes', 'pop > 5', 'pop', 'all people', '"all people" > 5'],
  ['but not in text', "name = 'name'", 'name', 'title', "title = 'name'"],
  ['but not in a longer name', 'name || name_en', 'name', 'title', 'title || name_en'],
  ['but not as a function', 'Area(obj, "sq m") - area', 'area', 's', 'Area(obj, "sq m") - s'],
  ['but not as a unit', 'ObjectLen(obj, "m") - m', 'm', 'h', 'ObjectLen(obj, "m") - h'],
  ['but not as a type', 'CAST(text AS text)', 'text', 'note', 'CAST(note AS text)'],
  ['but not as a keyword', 'CASE WHEN 1 THEN "end" END', 'end', 'x', 'CASE WHEN 1 THEN x END'],
])('a field is renamed %s', (_title, expression, oldName, newName, expected) => {
  expect(renameFieldReferences(expression, oldName, newName)).toBe(expected);
});
