import {completePython} from '../../src/model/scripts/completion';
import {completeSql} from '../../src/model/sql/completion';

const TABLES = [
  {name: 'parcels', columnNames: ['pop', 'Кадастровый номер', 'geom']},
  {name: 'Скважины 2026', columnNames: ['depth', 'geom']},
];

/** `|` marks the cursor. Returns the text after accepting the first completion. */
function acceptFirst(complete, textWithCursor: string): string | null {
  const [head, tail] = textWithCursor.split('|');
  const {items, replacedLength} = complete(head + tail, head.length, TABLES);
  return items.length > 0
    ? head.slice(0, head.length - replacedLength) + items[0].text + tail
    : null;
}

test.each([
  ['sel|', 'SELECT '],
  ['SELECT * FROM |', 'SELECT * FROM parcels'],
  ['SELECT * FROM скв|', 'SELECT * FROM "Скважины 2026"'],
  ['SELECT "кад|', 'SELECT "Кадастровый номер"'],
  [
    'SELECT w.| FROM parcels p, "Скважины 2026" AS w',
    'SELECT w.depth FROM parcels p, "Скважины 2026" AS w',
  ],
  ['SELECT buf|', 'SELECT ST_Buffer()'],
  ['SELECT dep| FROM parcels', null],
  ["SELECT 'po|", null],
])('SQL: %s', (text, expected) => {
  expect(acceptFirst(completeSql, text)).toBe(expected);
});

test.each([
  ['mensula.com|', 'mensula.commit()'],
  ['get_layer("a").bou|', 'get_layer("a").bounds'],
  ['mensula.get_layer("скв|)', 'mensula.get_layer("Скважины 2026")'],
  ['feature["de|"]', 'feature["depth"]'],
  ['total_area = 0\nprint(tot|)', 'total_area = 0\nprint(total_area)'],
  ['x = 1.|', null],
  ['# mens|', null],
])('Python: %s', (text, expected) => {
  expect(acceptFirst(completePython, text)).toBe(expected);
});
