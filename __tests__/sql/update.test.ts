import {openSqlFixture, PARCELS, WELLS} from './sqlFixture';

let sql;

beforeEach(async () => {
  sql = await openSqlFixture({parcels: PARCELS, wells: WELLS});
});

function applyUpdate(statement: string): void {
  const {layerId, changes} = sql.run(statement);
  sql.context.workspace.applyUpdate({
    layerIds: ['parcels', 'wells'],
    addedLayerIds: [],
    changedLayers: [{...sql.context.workspace.getLayer(layerId), revision: 2}],
    mapProjection: null,
    changedSelection: {},
    changes: changes.map(change => ({revision: 2, change})),
  });
}

test('an UPDATE changes nothing until its changes are applied', () => {
  sql.run('UPDATE parcels SET pop = 0');
  expect(sql.getColumn('SELECT sum(pop) FROM parcels')).toEqual([5300]);
});

test('it counts the rows that it matches', () => {
  expect(sql.run("UPDATE parcels SET pop = 1, name = 'x' WHERE built").updatedCount).toBe(2);
});

test.each([
  [
    "UPDATE Selection SET kind = 'хутор'",
    'SELECT kind FROM parcels',
    ['село', 'хутор', 'хутор', null],
  ],
  ['UPDATE parcels SET pop = pop * 1.0005', 'SELECT pop FROM parcels', [1501, 800, 3002, null]],
  ['UPDATE parcels SET share = 1.0 / 3', 'SELECT DISTINCT share FROM parcels', [1 / 3]],
  [
    'UPDATE parcels AS p SET (name, kind) = (p.kind, p.name)',
    'SELECT name + kind FROM parcels LIMIT 1',
    ['селоЁлкино'],
  ],
  [
    'UPDATE parcels SET pop = 9007199254740993',
    'SELECT DISTINCT pop FROM parcels',
    ['9007199254740993'],
  ],
  [
    "UPDATE parcels SET surveyed = '31.01.2027'",
    'SELECT DISTINCT surveyed FROM parcels',
    ['2027-01-31'],
  ],
  [
    'UPDATE parcels SET obj = ST_Centroid(obj)',
    'SELECT geom FROM parcels LIMIT 1',
    ['POINT (500050 6000050)'],
  ],
  [
    'UPDATE wells SET geom = MakePoint(39, 0, 4326)',
    'SELECT DISTINCT round(ST_X(geom)) FROM wells',
    [500000],
  ],
  [
    'UPDATE wells SET НАЗВАНИЕ = p.name FROM parcels p WHERE ST_Contains(p.geom, wells.geom)',
    'SELECT Название FROM wells',
    ['Ёлкино', 'Ёлкино', 'На границе', 'яблоневка', 'Вне'],
  ],
  [
    'UPDATE parcels SET pop = (SELECT count(*) FROM wells w WHERE ST_Contains(parcels.geom, w.geom))',
    'SELECT pop FROM parcels',
    [2, 1, 0, 0],
  ],
])('%s', (statement, check, expected) => {
  applyUpdate(statement);
  expect(sql.getColumn(check)).toEqual(expected);
});

test.each([
  ['UPDATE parcels SET pop = name', 'sqlValueMismatch'],
  ["UPDATE parcels SET surveyed = '2026-02-30'", 'sqlValueMismatch'],
  ['UPDATE parcels SET name = geom', 'sqlValueMismatch'],
  ['UPDATE parcels SET geom = 5', 'sqlNotGeometry'],
  ['UPDATE parcels SET fid = 9', 'sqlReadOnlyColumn'],
])('%s is refused with %s', (statement, code) => {
  expect(sql.getError(statement).code).toBe(code);
});
