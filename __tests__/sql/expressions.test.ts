import {loadSqlite} from '../../src/engine/database/sqlite';
import {
  assignExpression,
  evaluateExpression,
  getFilteredFeatureIds,
  sampleExpression,
} from '../../src/engine/sql/expressions';
import {createSearchPattern} from '../../src/engine/sql/functions/text';
import {openSqlFixture, PARCELS, WELLS} from './sqlFixture';

let context;

beforeAll(async () => {
  ({context} = await openSqlFixture({parcels: PARCELS, wells: WELLS}));
});

test('values come in the order of the ids', async () => {
  const values = await evaluateExpression(
    context,
    'parcels',
    "name + ': ' + ST_Area(geom) -- label",
    [3, 99, 1],
  );
  expect(values).toEqual(['Москва: 100', null, 'Ёлкино: 10000']);
});

test.each([
  ['name || nmae', 'sqlUnknownField', 'nmae'],
  ['pop > > 1', 'sqlSyntax', '>'],
  ['pop +', 'sqlIncomplete', ''],
  ['name, pop', 'sqlSyntax', ','],
  ['1) FROM wells --', 'sqlSyntax', ')'],
  ['max(pop)', 'sqlAggregateMisuse', 'max'],
  ['(SELECT depth FROM wells)', 'sqlUnknownTable', 'wells'],
])('%s is refused with %s', async (expression, expectedCode, markedText) => {
  const {code, parameters} = await sampleExpression(context, 'parcels', expression).catch(
    error => error,
  );
  expect([code, expression.slice(parameters.start, parameters.end)]).toEqual([
    expectedCode,
    markedText,
  ]);
});

test('a filter gives the ids that pass it', async () => {
  expect(await getFilteredFeatureIds(context, 'parcels', "kind LIKE 'СЕЛО'")).toEqual([1, 2]);
});

test('an unchanged filter is not evaluated again', async () => {
  const featureIds = await getFilteredFeatureIds(context, 'parcels', 'built');
  expect(await getFilteredFeatureIds(context, 'parcels', 'built')).toBe(featureIds);
});

test('an assignment changes only the selection', async () => {
  const {changes} = await assignExpression(context, {
    layerId: 'parcels',
    fieldName: 'pop',
    expression: 'pop * 2',
  });
  expect(changes).toMatchObject([{type: 'update', rowsJson: '[[2,1600],[3,6000]]'}]);
});

test.each([
  ['ёЛК', 1],
  ['елкино', 1],
  ['[1]*', 1],
  ['ё?к', 0],
])('the search pattern for %s gives %d', async (text, expected) => {
  const database = new (await loadSqlite()).oo1.DB();
  expect(database.selectValue("SELECT 'Ёлкино [1]*' GLOB ?", [createSearchPattern(text)])).toBe(
    expected,
  );
});
