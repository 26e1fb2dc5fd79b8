import {openSqlFixture, PARCELS, WELLS} from './sqlFixture';

let sql;

beforeAll(async () => {
  sql = await openSqlFixture({
    parcels: PARCELS,
    'Скважины 2026': WELLS,
    odd: {
      fields: {geom: 'char', fid: 'int', 'a "b";': 'char'},
      rows: [['POINT (1 2)', 'text', 77, "it's"]],
    },
  });
});

describe('tables', () => {
  test('* gives the fields and the geometry', () => {
    expect(sql.select('SELECT * FROM parcels').columnNames).toEqual([
      ...Object.keys(PARCELS.fields),
      'geom',
    ]);
  });

  test('obj is the geometry column', () => {
    expect(sql.getColumn('SELECT count(*) FROM parcels WHERE obj = geom')).toEqual([3]);
  });

  test('fid is the feature id', () => {
    expect(sql.getColumn('SELECT fid FROM parcels WHERE pop > 1000')).toEqual([1, 3]);
  });

  test('Selection has the selected rows', () => {
    expect(sql.getColumn('SELECT name FROM selection')).toEqual(['яблоневка', 'Москва']);
  });

  test('Cyrillic names match in any letter case and keep their spelling', () => {
    const {columnNames} = sql.select('SELECT НАЗВАНИЕ, с.depth AS Глубина FROM "СКВАЖИНЫ 2026" С');
    expect(columnNames).toEqual(['Название', 'Глубина']);
  });

  test('a field named like a built-in column keeps its name', () => {
    expect(sql.getRows('SELECT geom, fid, obj, rowid FROM odd')).toEqual([
      ['text', 77, 'POINT (1 2)', 1],
    ]);
  });

  test('quotes and semicolons in a field name stay text', () => {
    expect(sql.getColumn('SELECT "a ""b"";" FROM odd')).toEqual(["it's"]);
  });

  test('fields may be named like keywords', async () => {
    const grid = {fields: {left: 'int', right: 'int', end: 'char'}, rows: [[null, 2, 10, 'a']]};
    const fixture = await openSqlFixture({grid});
    const statement =
      "SELECT right - left + abs(1), end + 'b', * FROM grid JOIN (SELECT 2 AS x) ON left = x";
    expect(fixture.getRows(statement)).toEqual([[9, 'ab', 2, 10, 'a', null, 2]]);
  });

  test('an expression is named after its text', () => {
    expect(sql.select("SELECT name + '!' FROM parcels").columnNames).toEqual(["name + '!'"]);
  });

  test('a statement can name more layers than SQLite attaches', async () => {
    const names = Array.from({length: 13}, (_, index) => `t${index}`);
    const fixture = await openSqlFixture(Object.fromEntries(names.map(name => [name, WELLS])));
    const union = names.map(name => `SELECT depth FROM ${name}`).join(' UNION ALL ');
    expect(fixture.getColumn(`SELECT sum(depth) FROM (${union})`)).toEqual([13 * 150]);
  });
});

describe("SQLite's SELECT", () => {
  test.each([
    ['SELECT kind, sum(pop) FROM parcels GROUP BY kind HAVING count(*) > 1', [['село', 2300]]],
    ['WITH parcels AS (SELECT 5 AS pop) SELECT * FROM parcels', [[5]]],
    [
      'WITH RECURSIVE n(i) AS (SELECT 1 UNION SELECT i + 1 FROM n WHERE i < 3 ORDER BY 1) SELECT sum(i) FROM n',
      [[6]],
    ],
    [
      'SELECT sum(pop) OVER (ORDER BY name ROWS 1 PRECEDING) + 1 FROM parcels LIMIT 1 OFFSET 2',
      [[4501]],
    ],
    ['SELECT rank() OVER w FROM parcels WINDOW w AS (ORDER BY pop DESC) LIMIT 1', [[1]]],
    ['SELECT count(*) FROM (SELECT * FROM parcels EXCEPT SELECT * FROM Selection)', [[2]]],
    ['SELECT count(*) FROM parcels NATURAL JOIN (SELECT 800 AS pop)', [[1]]],
    ['SELECT count(*) FROM (SELECT * FROM parcels a JOIN parcels b USING (kind))', [[5]]],
    ['SELECT count(*) FROM (parcels a JOIN parcels b ON a.pop < b.pop)', [[3]]],
    ["SELECT count(*) FROM (SELECT * FROM parcels, (SELECT 1), json_each('[1, 2]'))", [[8]]],
    ["SELECT count(*) FROM parcels WHERE kind IS DISTINCT FROM 'село'", [[2]]],
    ['SELECT CASE WHEN pop > 1000 THEN 1 ELSE 2 END + 1 size FROM parcels LIMIT 1;', [[2]]],
    [
      'SELECT name FROM parcels UNION SELECT kind FROM parcels ORDER BY name DESC LIMIT 1',
      [['яблоневка']],
    ],
    ['SELECT count(DISTINCT ST_Centroid(geom)) FROM parcels', [[3]]],
    ['VALUES (1, 2) -- comment; DROP', [[1, 2]]],
    ['SELECT 9007199254740993', [['9007199254740993']]],
  ])('%s', (statement, expectedRows) => {
    expect(sql.getRows(statement)).toEqual(expectedRows);
  });
});

describe('text', () => {
  test.each([
    ["'МОСКВА' LIKE 'москва'", 1],
    ["'Москва' LIKE 'м_с%А'", 1],
    ["'Москва' LIKE '%моск'", 0],
    ["'50%' LIKE '50!%' ESCAPE '!'", 1],
    ["'500' LIKE '50!%' ESCAPE '!'", 0],
    ["'abc' LIKE 'a.c'", 0],
    [`'${'a'.repeat(200)}' LIKE '${'%a'.repeat(30)}b'`, 0],
    ["upper('ёж')", 'ЁЖ'],
    ["lower('ЁЖ')", 'ёж'],
    ["'ЁЖ' = 'ёж' COLLATE NOCASE", 1],
  ])('%s', (expression, expected) => {
    expect(sql.getValue(expression)).toBe(expected);
  });

  test('Russian names sort alphabetically', () => {
    expect(sql.getColumn('SELECT name FROM parcels ORDER BY name')).toEqual([
      'ежово',
      'Ёлкино',
      'Москва',
      'яблоневка',
    ]);
  });

  test('min takes the alphabetically first name', () => {
    expect(sql.getColumn('SELECT min(name) FROM parcels')).toEqual(['ежово']);
  });

  test('sorting equals that of Intl.Collator', () => {
    const words = [
      'йод',
      'Иод',
      'иод',
      'ёж',
      'еж',
      'Ель',
      'a',
      'B',
      'é',
      'z',
      '10',
      '9',
      'а б',
      'аб',
      '',
    ];
    const values = words.map(word => `('${word}')`).join();
    expect(sql.getColumn(`SELECT * FROM (VALUES ${values}) ORDER BY 1`)).toEqual(
      [...words].sort(new Intl.Collator('ru').compare),
    );
  });
});

describe('+', () => {
  test.each([
    ["name + ' ' + kind", 'Ёлкино село'],
    ['name + ", " + pop * 2', 'Ёлкино, 3000'],
    ['upper(name) + kind', 'ЁЛКИНОсело'],
    ["'1' + '2'", '12'],
    ["strftime('%Y', surveyed) + 1", 2027],
    ['pop - 500 + abs(-1)', 1001],
    ['(abs(1.0) + 2) / 2', 1.5],
    ['(abs(1) + 2) / 2', 1],
    ['-pop + length(name)', -1494],
    ['name + NULL', null],
  ])('%s', (expression, expected) => {
    expect(sql.getColumn(`SELECT ${expression} FROM parcels WHERE fid = 1`)).toEqual([expected]);
  });

  test('joins text that comes from a subquery', () => {
    expect(sql.getColumn('SELECT a + b FROM (SELECT name a, kind b FROM parcels) LIMIT 1')).toEqual(
      ['Ёлкиносело'],
    );
  });

  test('a double-quoted value that names nothing is text, as in MapInfo', () => {
    expect(sql.getColumn('SELECT name FROM parcels WHERE kind = "город"')).toEqual(['Москва']);
  });
});

describe('the features behind the rows', () => {
  test('are known without an id column', () => {
    expect(sql.select('SELECT name FROM parcels WHERE pop > 1000').rowFeatures).toMatchObject({
      layer: {id: 'parcels'},
      featureIds: [1, 3],
    });
  });

  test('belong to the joined table that gives the geometry', () => {
    const {rowFeatures} = sql.select(
      'SELECT o.fid, p.geom FROM odd o, parcels p WHERE p.pop = 800',
    );
    expect(rowFeatures).toMatchObject({layer: {id: 'parcels'}, featureIds: [2]});
  });

  test.each([
    'SELECT DISTINCT kind FROM parcels',
    'SELECT round(avg(pop)) FROM parcels',
    'SELECT kind FROM parcels GROUP BY kind',
  ])('are unknown for %s', statement => {
    expect(sql.select(statement).rowFeatures).toBeNull();
  });
});

test('adding 0 takes the number at the start of a text', () => {
  expect(sql.getValue("'12а' + 0")).toBe(12);
});

test('empty double quotes are empty text', () => {
  expect(sql.getValue('coalesce(NULL, "")')).toBe('');
});
