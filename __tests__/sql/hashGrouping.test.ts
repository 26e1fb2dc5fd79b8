import {MAX_GROUP_COUNT} from '../../src/engine/sql/functions/GroupTable';
import {createEnvironment} from '../../src/engine/sql/environment';
import {parseStatement} from '../../src/engine/sql/syntax/statement';
import {TableResolver} from '../../src/engine/sql/tables';
import {listAggregateCalls} from '../../src/engine/sql/translate/resultColumns';
import {translateStatement} from '../../src/engine/sql/translate/translateStatement';
import {loadSqlite} from '../../src/engine/database/sqlite';
import {openSqlFixture, type TableFixture} from './sqlFixture';

const KINDS = ['село', 'Село', 'город', '', null];
const ROW_COUNT = MAX_GROUP_COUNT + 50;
const PLOTS: TableFixture = {
  fields: {Вид: 'char', zone: 'int', code: 'int', pop: 'int', share: 'float', huge: 'int'},
  rows: Array.from({length: ROW_COUNT}, (_, index) => [
    null,
    KINDS[index % KINDS.length],
    index % 11 === 0 ? null : index % 3,
    index,
    index % KINDS.length === 2 ? null : (index * 37) % 101,
    index % 7 === 0 ? 1e9 : 0.1 * index,
    2 ** 44 + 1,
  ]),
};
/** These two texts have one hash. */
const TWINS: TableFixture = {
  fields: {name: 'char'},
  rows: [
    [null, 'plot 3vw84'],
    [null, 'plot 1g49855'],
  ],
};

let fixture;

async function isHashGrouped(sql: string): Promise<boolean> {
  const resolver = new TableResolver(createEnvironment(fixture.context, await loadSqlite()));
  const options = {usesFastPaths: true};
  return translateStatement(parseStatement(sql), resolver, options).hashGrouping !== null;
}

/** A subquery takes the general path. */
function getGeneralRows(sql: string) {
  return fixture.getRows(`SELECT * FROM (${sql})`);
}

beforeAll(async () => {
  fixture = await openSqlFixture({plots: PLOTS, twins: TWINS});
});

test.each([
  ['a text key', 'SELECT вид, COUNT(*), SUM(pop) FROM plots GROUP BY вид'],
  ['two keys', 'SELECT p.zone, Вид, COUNT(pop), AVG(p.pop) FROM plots p GROUP BY p.zone, Вид'],
  ['real numbers', 'SELECT SUM(share), AVG(share), TOTAL(pop) FROM plots GROUP BY Вид'],
  [
    'result types',
    'SELECT typeof(SUM(pop)), typeof(SUM(share)), SUM(pop) / COUNT(*) FROM plots GROUP BY Вид',
  ],
  ['no aggregate', 'SELECT zone FROM plots GROUP BY zone'],
  ['a column outside the keys', 'SELECT code, COUNT(*) FROM plots GROUP BY zone'],
  [
    'a filter',
    'SELECT zone AS z, COUNT(*) FROM plots WHERE pop + z > 50 OR z IS NULL GROUP BY zone',
  ],
  ['a filter on the key', 'SELECT zone, COUNT(*) FROM plots WHERE zone = 1 GROUP BY zone'],
  ['no rows', 'SELECT zone, COUNT(*) FROM plots WHERE pop < 0 GROUP BY zone'],
  [
    'HAVING and ORDER BY',
    'SELECT zone FROM plots GROUP BY zone HAVING COUNT(*) > 200 AND zone > 0 ORDER BY SUM(pop) + 1 DESC LIMIT 1',
  ],
  [
    'a window over the groups',
    'SELECT SUM(COUNT(*)) OVER (ORDER BY zone) FROM plots GROUP BY zone',
  ],
  ['too many groups', 'SELECT code, SUM(pop) FROM plots GROUP BY code'],
  ['a sum beyond 53 bits', 'SELECT SUM(huge) FROM plots GROUP BY zone'],
  ['keys with one hash', 'SELECT name, COUNT(*) FROM twins GROUP BY name'],
])('hash grouping equals sorting for %s', async (_name, sql) => {
  expect(await isHashGrouped(sql)).toBe(true);
  expect(fixture.getRows(sql)).toEqual(getGeneralRows(sql));
});

test.each([
  'SELECT code, MAX(pop) FROM plots GROUP BY zone',
  'SELECT COUNT(DISTINCT pop) FROM plots GROUP BY zone',
  'SELECT COUNT(*) FILTER (WHERE pop > 5) FROM plots GROUP BY zone',
  'SELECT SUM(pop * 2) FROM plots GROUP BY zone',
  'SELECT COUNT(*) FROM plots GROUP BY Вид COLLATE NOCASE',
  'SELECT COUNT(*) FROM plots, twins GROUP BY zone',
  'SELECT (SELECT SUM(pop)) FROM plots GROUP BY zone',
])('%s is not hash grouped', async sql => {
  expect(await isHashGrouped(sql)).toBe(false);
});

test('a result column keeps the text of its aggregate as its name', () => {
  const {columnNames} = fixture.select('SELECT COUNT(*), Sum(pop) FROM plots GROUP BY zone');

  expect(columnNames).toEqual(['COUNT(*)', 'Sum(pop)']);
});

test('every aggregate function of SQLite is recognized', async () => {
  const database = new (await loadSqlite()).oo1.DB(':memory:');
  const isAggregate = (name: string, argumentCount: number) => {
    const call = `${name}(${Array(Math.max(0, argumentCount)).fill(1)})`;
    try {
      return database.selectArrays(`SELECT ${call} WHERE false`).length > 0;
    } catch {
      // A window function needs OVER.
      return false;
    }
  };
  const names = database
    .selectArrays("SELECT name, narg FROM pragma_function_list WHERE type IN ('a', 'w')")
    .filter(([name, argumentCount]) => isAggregate(String(name), Number(argumentCount)))
    .map(([name]) => name);

  const unknownNames = names.filter(
    name => listAggregateCalls(parseStatement(`SELECT ${name}(1)`).nodes).length === 0,
  );

  expect(names).toContain('sum');
  expect(unknownNames).toEqual([]);
});
