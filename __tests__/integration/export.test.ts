import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import iconv from 'iconv-lite';
import {
  createLayer,
  createRequest,
  resolveCrsText,
  shareExport,
} from '../../dev/export/exportSteps';
import {clearWorkspace, importFiles, openHeadlessApp} from '../../dev/headless';
import {insertFeatures} from '../../src/model/changes/buildChanges';
import {WEB_MERCATOR, WGS84} from '../../src/model/projections/crs';
import {getFeatures} from '../../src/model/protocol/features';
import {exportStore} from '../../src/stores/export/exportStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const OFFICE_COORD_SYS =
  'CoordSys Earth Projection 8, 1001, "m", 38.5, 0, 1, 2250000, -5712900.566 Bounds (1250000, -500000) (3250000, 1500000)';
const OFFICE_MIF = `Version 300
Charset "WindowsCyrillic"
Delimiter ","
${OFFICE_COORD_SYS}
Columns 2
  Название Char(37)
  Площадь Decimal(9,2)
Data
Region 1
  4
2200000 470000
2200100.125 470000
2200100 470100
2200000 470000
    Pen (25,63,255)
    Brush (47,16711680)
Point 2200050 470050
    Symbol (66,255,18,"MapInfo Cartographic",257,45)
Text
    "Лес \\"Дальний\\""
    2200000 470200 2200080 470210
    Font ("Times New Roman",259,0,128,16777215)
    Justify Center
    Angle 30
`;

let app;
let context;

const createPoint = (...coordinates) => ({type: 'Point', coordinates});
const createField = (name, type = 'char') => ({name, type, width: null});
const addLayer = (fields, features, crs = WGS84) =>
  createLayer(app, {name: 'sites', crs, fields, features});
const listWarnings = (layer, format) =>
  context.getState(exportStore).listWarnings(createRequest(layer, format));
const readFeatures = layer =>
  context.engine.call(getFeatures, {layerId: layer.id, featureIds: [1, 2, 3]});
const exportText = async request => readFileSync(await shareExport(app, request), 'utf8');

async function reimportLayer(layer, format) {
  const [imported] = await importFiles(context, [
    await shareExport(app, createRequest(layer, format)),
  ]);
  return imported;
}

async function importOfficeTable() {
  const files = {
    'office.mif': OFFICE_MIF,
    'office.mid': '"Поле",12.50\n"Колодец",0\n"Подпись",0\n',
  };
  const filePaths = Object.entries(files).map(([name, text]) => {
    const filePath = path.join(app.dataDirectory, name);
    writeFileSync(filePath, iconv.encode(text, 'windows-1251'));
    return filePath;
  });
  return (await importFiles(context, filePaths))[0];
}

beforeAll(async () => {
  app = await openHeadlessApp();
});

beforeEach(async () => {
  context = await clearWorkspace(app, context);
});

afterAll(() => app.close());

describe.each(['TAB', 'MIF'])('a MapInfo table exported as %s', format => {
  test('keeps its CoordSys, Bounds, charset and field widths', async () => {
    const original = await importOfficeTable();

    const {source, fields} = await reimportLayer(original, format);

    expect(source.metadata).toMatchObject({coordSys: OFFICE_COORD_SYS, charset: 'WindowsCyrillic'});
    expect(fields).toEqual(original.fields);
  });

  test('keeps its style clauses and text objects', async () => {
    const imported = await reimportLayer(await importOfficeTable(), format);

    const features = await readFeatures(imported);
    expect(features.map(feature => imported.styles[feature.styleId].mapInfo)).toEqual([
      {pen: 'Pen (25,63,255)', brush: 'Brush (47,16711680)'},
      {symbol: 'Symbol (66,255,18,"MapInfo Cartographic",257,45)'},
      {font: 'Font ("Times New Roman",259,0,128,16777215)'},
    ]);
    expect(features[2].textObject).toEqual({
      text: 'Лес "Дальний"',
      angle: 30,
      height: 10,
      width: expect.closeTo(80, 2),
      mapInfoClauses: 'Justify Center',
    });
  });
});

test('a feature outside the original Bounds is announced', async () => {
  const layer = await importOfficeTable();
  await context
    .getState(workspaceStore)
    .applyChanges(insertFeatures(layer, [{geometry: createPoint(3_300_000, 470_000)}]));

  expect(await listWarnings(layer, 'TAB')).toContainEqual({code: 'boundsChanged'});
});

test('a new TAB gets a millimeter grid', async () => {
  const utm = await resolveCrsText(app, 'EPSG:32637');
  const layer = await addLayer([], [{geometry: createPoint(413_309.6784, 6_181_917.1236)}], utm);

  const [feature] = await readFeatures(await reimportLayer(layer, 'TAB'));

  expect(feature.geometry.coordinates).toEqual([413_309.678, 6_181_917.124]);
});

test('SHP announces the names that it cuts, and keeps them distinct', async () => {
  const layer = await addLayer(
    [createField('population_2020'), createField('population_2021')],
    [],
  );

  expect(await listWarnings(layer, 'SHP')).toEqual([
    {
      code: 'fieldsRenamed',
      items: ['population_2020 → population', 'population_2021 → populati_2'],
    },
  ]);
});

test('SHP announces the text that it cuts', async () => {
  const layer = await addLayer([createField('note')], [{attributes: {note: 'я'.repeat(255)}}]);

  expect(await listWarnings(layer, 'SHP')).toEqual([{code: 'textCut', items: ['note']}]);
});

test('SHP writes one file for each kind of geometry', async () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [0, 0],
      [1, 1],
    ],
  };
  const layer = await addLayer([], [{geometry: createPoint(0, 0)}, {geometry: line}]);

  const names = Object.keys(
    unzipSync(readFileSync(await shareExport(app, createRequest(layer, 'SHP')))),
  );

  expect(names.filter(name => name.endsWith('.shp'))).toEqual([
    'sites_points.shp',
    'sites_lines.shp',
  ]);
});

test.each(['SHP', 'GPKG'])('%s keeps Z and M', async format => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [37, 55, 120, 0],
      [38, 56, 130, 5.5],
    ],
    hasM: true,
  };

  const [feature] = await readFeatures(
    await reimportLayer(await addLayer([], [{geometry}]), format),
  );

  expect(feature.geometry).toEqual(geometry);
});

test.each(['SHP', 'TAB', 'GPKG', 'GeoJSON'])('%s keeps all 64 bits of an integer', async format => {
  const attributes = {code: '9007199254740993'};
  const layer = await addLayer(
    [createField('code', 'int')],
    [{geometry: createPoint(0, 0), attributes}],
  );

  const [feature] = await readFeatures(await reimportLayer(layer, format));

  expect(feature.attributes).toEqual(attributes);
});

test('CSV keeps a formula as text and a negative number as a number', async () => {
  const layer = await addLayer(
    [createField('note'), createField('depth', 'float')],
    [{attributes: {note: '=1+1', depth: -2.5}}],
  );

  expect(await exportText(createRequest(layer, 'CSV', {csvDialect: 'semicolon'}))).toBe(
    "\ufeffnote;depth\r\n'=1+1;-2,5\r\n",
  );
});

test('a selection exports only its features', async () => {
  const layer = await addLayer(
    [createField('name')],
    ['a', 'b', 'c'].map(name => ({attributes: {name}})),
  );
  context.getState(selectionStore).select(layer.id, [3, 1]);

  const text = await exportText(
    createRequest(layer, 'CSV', {source: {type: 'layer', layerId: layer.id, selectionOnly: true}}),
  );

  expect(text).toBe('\ufeffname\r\na\r\nc\r\n');
});

test('a query result exports its rows', async () => {
  const layer = await addLayer(
    [createField('name')],
    ['a', 'b'].map(name => ({attributes: {name}})),
  );
  context.getState(sqlStore).setText('SELECT upper(name) AS code FROM sites ORDER BY name DESC');
  await context.getState(sqlStore).runQuery();
  const control = {signal: new AbortController().signal, onProgress() {}};

  const {buildLayer} = context.getState(sqlStore).run.outcome;
  const content = await context.getState(exportStore).stageContent(buildLayer, control);
  const source = {type: 'content', name: 'Query', crs: WGS84, content};

  expect(await exportText(createRequest(layer, 'CSV', {source}))).toBe('\ufeffcode\r\nB\r\nA\r\n');
});

test('a feature outside the target projection fails the export by its id', async () => {
  const layer = await addLayer([], [{geometry: createPoint(0, 0)}, {geometry: createPoint(0, 90)}]);

  await expect(
    shareExport(app, createRequest(layer, 'GPKG', {crs: WEB_MERCATOR})),
  ).rejects.toMatchObject({code: 'exportOutsideProjection', parameters: {featureId: 2}});
});

test('a vertex list has each corner of a ring once', async () => {
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [4, 0],
        [0, 3.5],
        [0, 0],
      ],
    ],
  };
  const layer = await addLayer([], [{geometry}], WEB_MERCATOR);

  await context.getState(exportStore).shareVertices(layer.id, 1);

  expect(readFileSync(app.services.share.sharedFiles.at(-1).absolutePath, 'utf8')).toBe(
    '\ufeffpart,vertex,easting,northing\r\n1,1,0,0\r\n1,2,4,0\r\n1,3,0,3.5\r\n',
  );
});
