import {
  createViewport,
  getCrs,
  listMarkers,
  loadFrame,
  readLocalFeatures,
} from '../__tests__/online/frames';
import {openHeadlessApp} from '../dev/headless';
import {addNamedTable} from '../dev/onlineLayers';
import {openPostgres} from '../dev/servers/sqlBackends';
import {startSqlServer, TEST_LOGIN} from '../dev/sqlserver';
import {MAX_VIEW_FEATURE_COUNT} from '../src/model/online/limits';
import {connectionStore} from '../src/stores/online/connectionStore';
import {copyOnlineLayer} from '../src/stores/online/copyOnlineLayer';
import {listConnectionTargets} from '../src/stores/sql/connectionTargets';

/** A lattice of 1,000 by 1,000 points, 10 m apart, and three small tables. */
const SETUP_SQL = `
  CREATE EXTENSION IF NOT EXISTS postgis;
  CREATE SCHEMA interop;
  CREATE TABLE interop.lattice AS SELECT id, ST_SetSRID(
    ST_MakePoint(480005 + id % 1000 * 10, 6100005 + id / 1000 * 10), 32637)::geometry(Point, 32637) AS geom
    FROM generate_series(0, 999999) AS id;
  CREATE INDEX ON interop.lattice USING gist (geom);
  ANALYZE interop.lattice;
  CREATE TABLE interop."Участки ""А""" (id bigint PRIMARY KEY, "Имя" text, "Контур" geometry(Geometry, 28407));
  INSERT INTO interop."Участки ""А""" VALUES
    (9007199254740993, 'Дуга', 'SRID=28407;CIRCULARSTRING(7484000 6108000, 7484010 6108010, 7484020 6108000)'),
    (2, 'Пусто', NULL);
  CREATE VIEW interop.centers AS SELECT id, ST_Centroid(geom) AS center FROM interop.lattice WHERE id < 3;
  CREATE TABLE interop.places AS SELECT 'Town' AS name, 'POINT(38.75 55.1)'::geography AS location;`;

let app;
let context;
let server;
let database;
let connectionId;
let utm;

/** Returns a view of 1 m a dp with this center in UTM. */
function createUtmView(centerX, centerY) {
  return {...createViewport(utm, {metersPerDp: 1}), centerX, centerY};
}

function countMarkersInView({displayList}) {
  return listMarkers(displayList).filter(point => point.every(value => value >= 0 && value <= 200))
    .length;
}

beforeAll(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'DATABASE_URL must name a scratch PostGIS database; .ci/checks/interop starts one',
    );
  }
  database = openPostgres(databaseUrl);
  await database.query(`SET statement_timeout = 0; ${SETUP_SQL}`);
  [app, server] = await Promise.all([openHeadlessApp(), startSqlServer({databaseUrl})]);
  context = await app.createWorkspace();
  utm = await getCrs(context, 32637);
  connectionId = await context
    .getState(connectionStore)
    .save({name: 'PostGIS', url: server.url, ...TEST_LOGIN});
});

afterAll(async () => {
  await database?.query('DROP SCHEMA interop CASCADE');
  await Promise.all([app?.close(), server?.close(), database?.close()]);
});

test('tables are found with their geometry columns', async () => {
  const tables = await context.getState(connectionStore).listTables(connectionId);
  expect(tables.map(({name, geometry}) => [name, geometry?.column])).toEqual([
    ['centers', 'center'],
    ['lattice', 'geom'],
    ['places', undefined],
    ['Участки "А"', 'Контур'],
  ]);
});

test('a table of a million rows opens with its extent', async () => {
  const {crs, bounds} = await addNamedTable(context, connectionId, 'lattice');
  expect(crs.epsg).toBe(32637);
  [480000, 6100000, 490000, 6110000].forEach((expected, index) =>
    expect(Math.abs(bounds[index] - expected)).toBeLessThan(200),
  );
});

test('each view of a pan over a million rows has all of its 400 points', async () => {
  const layer = await addNamedTable(context, connectionId, 'lattice');
  for (let step = 0; step < 5; step++) {
    const frame = await loadFrame(context, layer, createUtmView(481000 + step * 1500, 6105000));
    expect([frame.problem, countMarkersInView(frame)]).toEqual([null, 400]);
  }
});

test('a view of all million rows says that it shows a part', async () => {
  const layer = await addNamedTable(context, connectionId, 'lattice');
  const {problem} = await loadFrame(context, layer, {...createUtmView(485000, 6105000), scale: 60});
  expect(problem).toMatchObject({
    code: 'featuresTruncated',
    parameters: {featureCount: MAX_VIEW_FEATURE_COUNT},
  });
});

test('quoted names, 64-bit keys, curves and null geometry survive a local copy', async () => {
  const layer = await addNamedTable(context, connectionId, 'Участки "А"');
  const features = await readLocalFeatures(context, await copyOnlineLayer(context, layer));
  expect(
    features.map(({attributes, geometry}) => [attributes.id, attributes['Имя'], geometry?.type]),
  ).toEqual([
    ['2', 'Пусто', undefined],
    ['9007199254740993', 'Дуга', 'LineString'],
  ]);
});

test('a view without a registered SRID takes that of its values', async () => {
  const layer = await addNamedTable(context, connectionId, 'centers');
  expect(countMarkersInView(await loadFrame(context, layer, createUtmView(480000, 6100000)))).toBe(
    3,
  );
});

test('a view without a key is copied whole', async () => {
  const layer = await addNamedTable(context, connectionId, 'centers');
  const features = await readLocalFeatures(context, await copyOnlineLayer(context, layer));
  expect(features.map(({attributes}) => attributes.id)).toEqual([0, 1, 2]);
});

test('a geography column is read as a plain table', async () => {
  const layer = await addNamedTable(context, connectionId, 'places');
  expect(countMarkersInView(await loadFrame(context, layer, createViewport(utm)))).toBe(1);
});

test('the SQL window recognizes the geometry and the SRID of a result', async () => {
  const [target] = await listConnectionTargets(context);
  const rows = await target.run(
    'SELECT id, ST_Buffer(geom, 5) AS zone FROM interop.lattice ORDER BY id LIMIT 1',
    context.closeSignal,
  );
  expect([rows.crs.epsg, await rows.loadRows(0, 10)]).toEqual([32637, [[0, 'POLYGON']]]);
});
