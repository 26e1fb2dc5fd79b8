import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {unzipSync} from 'fflate';
import {createLayer, createRequest, shareExport} from '../../dev/export/exportSteps';
import {importFiles, openHeadlessApp} from '../../dev/headless';
import {attachPython} from '../../dev/headless/attachPython';
import {queryRows} from '../../dev/headless/queryRows';
import {importPickedFiles} from '../../dev/importPickedFiles';
import {createPickedFile} from '../../dev/node/nodeDocumentPicker';
import {A4_PORTRAIT} from '../../dev/reports/reportSteps';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import {WGS84} from '../../src/model/projections/crs';
import {getFeatures} from '../../src/model/protocol/features';
import {quoteName, quoteString} from '../../src/model/sql/names';
import {archiveStore} from '../../src/stores/export/archiveStore';
import {renderMap} from '../../src/stores/map/renderMap';
import {createFrame} from '../../src/stores/reports/createFrames';
import {exportReport} from '../../src/stores/reports/exportReport';
import {reportStore} from '../../src/stores/reports/reportStore';
import {sqlStore} from '../../src/stores/sql/sqlStore';
import {tableEditStore} from '../../src/stores/table/tableEditStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {runPython} from '../integration/scriptFixture';
import {createViewport, TOWN_CENTER} from '../online/frames';

const WORKSPACE_NAME = `../Обход "1"; <b>'w'`;
const LAYER_NAME = `../Слой "2"; <b>'l'`;
const FIELD_NAME = `../Поле "3"; <b>'f'`;
const VALUE = `../Знак "4"; <b>'v'</b> & ]]> \\ -- %s`;
/** Each part would end or change a JavaScript string that is not escaped. */
const BRIDGE_VALUE = "');\u2028</script>`${1}`\n\u0001😀";
const [TABLE, COLUMN] = [quoteName(LAYER_NAME), quoteName(FIELD_NAME)];
const SAFE_FILE_NAME_PATTERN = /^[^./\\"<>][^/\\"<>]*$/;
const EXPORT_FORMATS = ['SHP', 'TAB', 'MIF', 'GPKG', 'GeoJSON', 'KML', 'CSV'];

let app;
let context;
let layer;
let printedHtml;

const getLastSharedName = () => app.services.share.sharedFiles.at(-1).fileName;

async function readAttributes(layerId: string) {
  const [{attributes}] = await context.engine.call(getFeatures, {layerId, featureIds: [1]});
  return attributes;
}

beforeAll(async () => {
  app = await openHeadlessApp({
    prepareServices(services) {
      services.pdf = {
        async printToFile(options) {
          printedHtml = options.html;
          writeFileSync(services.files.getAbsolutePath(options.path), '');
          return {pageCount: 1};
        },
      };
    },
  });
  context = await app.createWorkspace(WORKSPACE_NAME);
  layer = await createLayer(app, {
    name: LAYER_NAME,
    crs: WGS84,
    fields: [{name: FIELD_NAME, type: 'char', width: null}],
    features: [
      {geometry: {type: 'Point', coordinates: TOWN_CENTER}, attributes: {[FIELD_NAME]: VALUE}},
    ],
  });
});

afterAll(() => app.close());

test('SELECT finds the value by the quoted names', async () => {
  const sql = `SELECT ${COLUMN} FROM ${TABLE} WHERE ${COLUMN} = ${quoteString(VALUE)}`;

  expect(await queryRows(context, sql)).toEqual([[VALUE]]);
});

test('UPDATE carries a value across the bridge in both directions', async () => {
  context
    .getState(sqlStore)
    .setText(`UPDATE ${TABLE} SET ${COLUMN} = ${quoteString(BRIDGE_VALUE)}`);
  await context.getState(sqlStore).runQuery();
  const attributes = await readAttributes(layer.id);
  await context.getState(workspaceStore).undo();

  expect(attributes).toEqual({[FIELD_NAME]: BRIDGE_VALUE});
});

test('the edit form writes to the field by its name', async () => {
  await context.getState(tableEditStore).assignValue(layer.id, [1], FIELD_NAME, LAYER_NAME);
  const attributes = await readAttributes(layer.id);
  await context.getState(workspaceStore).undo();

  expect(attributes).toEqual({[FIELD_NAME]: LAYER_NAME});
});

test('a filtered layer is labeled with the value', async () => {
  const labelRule = createDefaultLabelRule(COLUMN, 'above');
  const layers = [{...layer, labelRule, filter: `${COLUMN} = ${quoteString(VALUE)}`}];
  const viewport = createViewport(WGS84, {size: 800});

  const [, labels] = await renderMap(context, {layers}, {viewport, medium: 'screen'});

  expect(labels.displayList.items[0].runs.map(run => run.text)).toEqual([VALUE]);
});

test('a script reads the value by the names of its layer and field', async () => {
  await attachPython(app.browser, app.context);
  const code = `import mensula
for feature in mensula.get_layer(${JSON.stringify(LAYER_NAME)}):
    print(feature[${JSON.stringify(FIELD_NAME)}])`;

  expect((await runPython(context, code)).text).toBe(VALUE);
});

describe('a report', () => {
  beforeAll(async () => {
    const report = await context.getState(reportStore).create(WORKSPACE_NAME, A4_PORTRAIT);
    const table = createFrame(context, 'table', {x: 10, y: 10, width: 190, height: 30});
    await exportReport(
      context,
      {...report, frames: [...report.frames, table]},
      {destination: 'share', confirmProblems: async () => true},
    );
  });

  test('has no element from a name or a value', () => {
    expect(printedHtml).not.toContain('<b>');
  });

  test.each(['Обход', 'Слой', 'Поле', 'Знак'])('prints the text that starts with ../%s', word => {
    expect(printedHtml).toContain(`../${word}`);
  });

  test('is shared under a safe file name', () => {
    expect(getLastSharedName()).toMatch(SAFE_FILE_NAME_PATTERN);
  });
});

describe.each(EXPORT_FORMATS)('an export to %s', format => {
  let filePath;

  beforeAll(async () => {
    filePath = await shareExport(app, createRequest(layer, format));
  });

  test('has only safe file names', () => {
    const memberNames = filePath.endsWith('.zip')
      ? Object.keys(unzipSync(readFileSync(filePath)))
      : [];

    for (const fileName of [getLastSharedName(), ...memberNames]) {
      expect(fileName).toMatch(SAFE_FILE_NAME_PATTERN);
    }
  });

  test('gives the value back', async () => {
    const [imported] = await importFiles(context, [filePath], format === 'CSV' ? {crs: WGS84} : {});

    expect(Object.values(await readAttributes(imported.id))).toContain(VALUE);
  });
});

test('the name of a picked file is in no stored path', async () => {
  const filePath = await shareExport(app, createRequest(layer, 'GeoJSON'));
  const pickedFile = {...createPickedFile(filePath), name: `../../Файл #5?%2e "; <b>.geojson`};

  const [imported] = await importPickedFiles(context, [pickedFile]);

  expect(await readAttributes(imported.id)).toEqual({[FIELD_NAME]: VALUE});
  const storedPaths = readdirSync(path.join(app.dataDirectory, 'workspaces'), {recursive: true});
  expect(storedPaths.filter(storedPath => !/^[\w./-]+$/.test(storedPath))).toEqual([]);
});

test('an archive has a safe file name and keeps the name of its workspace', async () => {
  const {exportWorkspace, importWorkspace} = app.context.getState(archiveStore);

  const fileName = await exportWorkspace({id: context.workspaceId, name: WORKSPACE_NAME}, 'share');
  app.services.documentPicker.queueFiles([app.services.share.sharedFiles.at(-1).absolutePath]);

  expect(fileName).toMatch(SAFE_FILE_NAME_PATTERN);
  expect(await importWorkspace()).toContain(WORKSPACE_NAME);
});
