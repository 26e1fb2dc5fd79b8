import {openSqlFixture, PARCELS, WELLS} from './sqlFixture';

let sql;

beforeAll(async () => {
  sql = await openSqlFixture({parcels: PARCELS, wells: WELLS});
});

test.each([
  ["ATTACH 'other.db' AS other", 'ATTACH'],
  ['pragma table_info(parcels)', 'PRAGMA'],
  ['/* first */ DELETE FROM parcels', 'DELETE'],
  ['WITH x AS (SELECT 1) INSERT INTO parcels SELECT * FROM x', 'INSERT'],
  ['SELECT 1; DROP TABLE parcels', 'DROP'],
  ['EXPLAIN SELECT 1', 'EXPLAIN'],
])('%s is refused by name', (statement, name) => {
  expect(sql.getError(statement)).toMatchObject({code: 'sqlStatementRefused', statement: name});
});

test.each([
  ["SELECT 'Ёж' + name, popul FROM parcels", 'sqlUnknownField', 'popul'],
  ['SELECT p.Имя FROM parcels p', 'sqlUnknownField', 'Имя'],
  ['SELECT "my field" FROM parcels', 'sqlUnknownField', '"my field"'],
  ['SELECT name + "kynd" FROM parcels', 'sqlUnknownField', '"kynd"'],
  ['UPDATE parcels SET popul = 1', 'sqlUnknownField', 'popul'],
  ['SELECT * FROM parcel', 'sqlUnknownTable', 'parcel'],
  ['SELECT * FROM sqlite_master', 'sqlUnknownTable', 'sqlite_master'],
  ['UPDATE layer0.features SET c1 = 1', 'sqlUnknownTable', 'layer0.features'],
  ['SELECT geom FROM parcels, wells', 'sqlAmbiguousField', 'geom'],
  ['SELECT ST_Aria(geom) FROM parcels', 'sqlUnknownFunction', 'ST_Aria'],
  ['SELECT ST_Buffer(geom) FROM parcels', 'sqlArgumentCount', 'ST_Buffer'],
  ['SELECT 1 FROM parcels WHERE sum(pop) > 1', 'sqlAggregateMisuse', 'sum'],
  ["SELECT 'Ёж', name FROM parcels WHERE pop > > 1", 'sqlSyntax', '>'],
  ['SELEC 1', 'sqlSyntax', 'SELEC'],
  ['SELECT 1)', 'sqlSyntax', ')'],
  ['SELECT * FROM parcels WHERE', 'sqlIncomplete', 'WHERE'],
  ["SELECT 'open", 'sqlUnclosedQuote', "'open"],
  ['SELECT (1', 'sqlUnclosedBracket', '('],
  ['SELECT 1; SELECT 2', 'sqlMultipleStatements', 'SELECT 2'],
])('%s gives %s at %s', (statement, code, markedText) => {
  expect(sql.getError(statement)).toMatchObject({code, markedText});
});

test.each([
  ['w.obj Within p.obj', 'ST_Within(ST_Centroid(w.obj), p.obj)'],
  ['p.obj Contains w.obj', 'ST_Contains(p.obj, ST_Centroid(w.obj))'],
  ['w.obj Entirely Within p.obj', 'ST_Within(w.obj, p.obj)'],
  ['p.obj contains entire w.obj', 'ST_Contains(p.obj, w.obj)'],
  ['w.obj Partly Within p.obj', 'ST_Intersects(w.obj, p.obj)'],
  ['p.obj Intersects ST_Buffer(w.obj, 5)', 'ST_Intersects(p.obj, ST_Buffer(w.obj, 5))'],
])('%s suggests %s', (condition, call) => {
  expect(sql.getError(`SELECT * FROM parcels p, wells w WHERE ${condition}`)).toMatchObject({
    code: 'sqlInfixOperator',
    call,
  });
});

test.each([
  ['ST_Area(name)', {code: 'sqlNotGeometry', name: 'ST_Area', value: 'Ёлкино'}],
  ['ST_Buffer(geom, 1000001)', {code: 'sqlInvalidArgument', position: 2}],
  ['Area(obj, "km")', {code: 'sqlUnknownUnit', unit: 'km'}],
  ['ST_Transform(geom, 999999)', {code: 'sqlUnknownEpsg'}],
  ["json('{')", {code: 'sqlFailed', detail: 'malformed JSON'}],
])('%s fails while running', (expression, {code, ...parameters}) => {
  expect(() => sql.run(`SELECT ${expression} FROM parcels`)).toThrow(
    expect.objectContaining({code, parameters: expect.objectContaining(parameters)}),
  );
});

test('an endless query stops at the timeout', () => {
  const endless =
    'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT count(*) FROM n';
  expect(() => sql.run(endless, 20)).toThrow(expect.objectContaining({code: 'sqlTimeout'}));
});

test('Selection is refused while it spans two layers', async () => {
  const fixture = await openSqlFixture({parcels: PARCELS, wells: {...WELLS, selectedIds: [1]}});
  expect(fixture.getError('SELECT * FROM Selection')).toMatchObject({
    code: 'sqlSelectionAmbiguous',
    names: ['parcels', 'wells'],
  });
});
