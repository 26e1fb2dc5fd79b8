import {readFixture, readLayer, readLayers} from './readLayers';

const CLEAN = 'name,lon,lat,depth\nМосква,37.6175,55.752,1234.5\nТверь,35.9,56.85,-2\n';
const EXCEL = 'name;lon;lat;depth\r\nМосква;37,6175;55,752;1234,5\r\nТверь;35,9;56,85;-2\r\n';

async function readColumn(cells: string[], delimiter = ';') {
  const lines = ['value', ...cells].map((cell, index) =>
    [index ? '1' : 'x', index ? '2' : 'y', cell].join(delimiter),
  );
  return (await readLayer({'a.csv': lines.join('\n')})).rows.map(row => row.value);
}

test.each([
  ['commas', CLEAN],
  ['semicolons and decimal commas', EXCEL],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${EXCEL.replaceAll(';', '\t')}`, 'utf16le')],
  ['a UTF-8 byte order mark', `\ufeff${EXCEL}`],
  ['a sep= line', `sep=;\r\n${EXCEL}`],
  ['title rows', `Скважины, 2024 год;;;\r\n\r\n${EXCEL}`],
  ['a row of units', EXCEL.replace('\r\n', '\r\n-;°;°;м\r\n')],
  ['empty rows', EXCEL.replaceAll('\r\n', '\r\n;;;\r\n')],
  ['a row of totals', `${EXCEL}Итого;73,5;112,6;1232,5\r\n`],
  ['a delimiter at the end of each row', EXCEL.replaceAll('\r', ';\r')],
  ['no-break spaces between thousands', EXCEL.replace('1234', '1\u00a0234')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['degrees, minutes and seconds', EXCEL.replace('37,6175', '37°37′03″ в.д.')],
])('a table with %s reads like a clean one', async (_, content) => {
  const {rows, features} = await readLayer({'a.csv': content});
  expect(rows).toEqual([
    {name: 'Москва', depth: 1234.5},
    {name: 'Тверь', depth: -2},
  ]);
  expect(features[0].geometry).toEqual({
    type: 'Point',
    coordinates: [expect.closeTo(37.6175, 9), 55.752],
  });
});

test('a CP1251 list of coordinates keeps codes as text and reads dates day first', async () => {
  expect((await readLayer(readFixture('csv'))).rows).toEqual([
    {Номер: '007', Глубина: 1234.5, Дата: '2024-01-31'},
    {Номер: '012', Глубина: 12, Дата: '2024-02-01'},
  ]);
});

test('the chosen columns replace the recognized ones', async () => {
  const {features} = await readLayer(readFixture('csv'), {geometryColumns: {x: 'Y, м', y: 'X, м'}});
  expect(features[0].geometry).toEqual({type: 'Point', coordinates: [7413309.67, 6181917.78]});
});

test('a table without a header keeps its first row', async () => {
  const {features} = await readLayer(
    {'a.csv': 'т1;10,5;20,5\nт2;11;21\n'},
    {geometryColumns: {x: 'field_2', y: 'field_3'}},
  );
  expect(features.map(({values}) => values)).toEqual([['т1'], ['т2']]);
});

test('a WKT column is recognized by its cells', async () => {
  const {features} = await readLayer({'a.csv': 'id,shape\n1,"LINESTRING (0 0, 1 1)"\n2,\n'});
  expect(features.map(({geometry}) => geometry?.type)).toEqual(['LineString', undefined]);
});

test('quoted line breaks survive the borders between chunks', async () => {
  const {rows} = await readLayer({'a.csv': `x,y,note\r\n${'1,2,"я\r\nя"\r\n'.repeat(40_000)}`});
  expect([rows.length, ...new Set(rows.map(row => row.note))]).toEqual([40_000, 'я\nя']);
});

test.each([
  [
    ['01/02/2024', '31/01/2024'],
    ['2024-02-01', '2024-01-31'],
  ],
  [
    ['01/02/2024', '1/31/2024'],
    ['2024-01-02', '2024-01-31'],
  ],
  [
    ['5 мая 2024 г.', '31 Jan 2024'],
    ['2024-05-05', '2024-01-31'],
  ],
  [
    ['31.01.2024 9:05', '01.02.2024'],
    ['2024-01-31T09:05:00', '2024-02-01T00:00:00'],
  ],
  [
    ['ИСТИНА', 'false'],
    [true, false],
  ],
  [
    ['1', '#ДЕЛ/0!'],
    [1, null],
  ],
  [
    ['1,234', '5,5'],
    [1.234, 5.5],
  ],
  [
    ['1,234', '1,234,567'],
    [1234, 1234567],
  ],
  [['40702810900000012345'], ['40702810900000012345']],
  [
    ['12', '12а'],
    ['12', '12а'],
  ],
])('the cells %j are read as %j', async (cells, expected) => {
  expect(await readColumn(cells)).toEqual(expected);
});

test('a date that reads both ways is refused with its line', async () => {
  await expect(readColumn(['01/02/2024'])).rejects.toMatchObject({
    code: 'ambiguousDate',
    parameters: {lineNumber: 2, value: '01/02/2024'},
  });
});

test('a number that reads both ways is refused with its line', async () => {
  await expect(readColumn(['7', '1,234'], '\t')).rejects.toMatchObject({
    code: 'ambiguousNumber',
    parameters: {lineNumber: 3},
  });
});

test('a cell that is no coordinate is refused with its line and column', async () => {
  await expect(readLayer({'a.csv': CLEAN.replace('35.9', 'около 36')})).rejects.toMatchObject({
    code: 'invalidCoordinate',
    parameters: {lineNumber: 3, columnName: 'lon'},
  });
});

test('unquoted decimal commas between commas are refused', async () => {
  await expect(readLayer({'a.csv': 'lon,lat\n37,6,55,7\n'})).rejects.toMatchObject({
    code: 'lineDamaged',
  });
});

test('a note in a .txt file is not a dataset', async () => {
  expect(
    await readLayers({
      'readme.txt': 'Parcels, streets and wells.\nSurveyed in 2024, scale 1:500.\n',
    }),
  ).toEqual([]);
});
