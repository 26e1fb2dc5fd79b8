import {writeFileSync} from 'node:fs';
import {importGeoJson, openHeadlessApp, type HeadlessApp} from '../../dev/headless';
import {A4_PORTRAIT, changeMap} from '../../dev/reports/reportSteps';
import {createDefaultLabelRule} from '../../src/model/defaultStyle';
import type {VectorLayer} from '../../src/model/layer';
import {getNorthAngle} from '../../src/model/reports/mapExtent';
import type {Report, ReportFrame, TableProps} from '../../src/model/reports/report';
import {styleStore} from '../../src/stores/cartography/styleStore';
import type {WorkspaceContext} from '../../src/stores/context';
import {addTileLayer} from '../../src/stores/online/addOnlineLayers';
import {createFrame} from '../../src/stores/reports/createFrames';
import {drawFrame} from '../../src/stores/reports/drawFrame';
import {exportReport} from '../../src/stores/reports/exportReport';
import {reportStore} from '../../src/stores/reports/reportStore';
import {selectionStore} from '../../src/stores/workspace/selectionStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';

const WELLS = Array.from({length: 30}, (_, index) => ({
  geometry: {type: 'Point' as const, coordinates: [500_000 + index * 10, 6_100_000]},
  properties: {name: `<b>№${index + 1}</b>`, depth: index + 0.5},
}));
const EXTENT = {crsId: 'EPSG:32637', centerX: 500_000, centerY: 6_100_000, denominator: 10_000};
/** Holds a header and five rows of 8 pt. */
const TABLE_BOX = {x: 10, y: 10, width: 100, height: 30};

let app: HeadlessApp;
let context: WorkspaceContext;
let wells: VectorLayer;
let report: Report;
let printedHtml: string | null;
let pageCount: number;

beforeAll(async () => {
  app = await openHeadlessApp({
    prepareServices(services) {
      services.pdf = {
        async printToFile({html, path}) {
          printedHtml = html;
          writeFileSync(services.files.getAbsolutePath(path), '');
          return {pageCount};
        },
      };
    },
  });
  context = await app.createWorkspace();
  wells = await importGeoJson(context, 'wells', WELLS, 32637);
  const created = await context.getState(reportStore).create('Wells', A4_PORTRAIT);
  report = changeMap(created, {extent: EXTENT});
});
beforeEach(() => {
  [printedHtml, pageCount] = [null, 1];
});
afterAll(() => app.close());

function createTable(props: Partial<TableProps>): ReportFrame {
  const frame = createFrame(context, 'table', TABLE_BOX) as ReportFrame<'table'>;
  return {...frame, props: {...frame.props, ...props}};
}

async function listTexts(frame: ReportFrame): Promise<string[]> {
  const target = {medium: 'print', pixelRatio: 1, signal: context.closeSignal} as const;
  const {drawing} = await drawFrame(context, frame, report.frames, target);
  return drawing.parts
    .flatMap(part => part.displayList.items)
    .flatMap(item => (item.type === 'text' ? item.runs.map(run => run.text) : []));
}

const findFrame = (type: string) => report.frames.find(frame => frame.type === type)!;

/** Declines to print an incomplete page, and returns what it would lack. */
async function exportFrames(frames: ReportFrame[]): Promise<string[]> {
  const reportedProblems: string[] = [];
  async function confirmProblems(problems: string[]): Promise<boolean> {
    reportedProblems.push(...problems);
    return false;
  }
  await exportReport(context, {...report, frames}, {destination: 'share', confirmProblems});
  return reportedProblems;
}

test('a table says how many rows did not fit', async () => {
  const texts = await listTexts(createTable({columns: [wells.fields[1].column]}));

  expect(texts).toEqual(['depth', '0.5', '1.5', '2.5', '3.5', '26 more rows did not fit']);
});

test('a table of the selection shows only the selected rows', async () => {
  context.getState(selectionStore).select(wells.id, [7]);

  const texts = await listTexts(createTable({source: 'selection'}));

  expect(texts).toEqual(['name', 'depth', '<b>№7</b>', '6.5']);
});

test('a table of a query shows its result', async () => {
  const sql = 'SELECT count(*) AS total FROM wells';

  expect(await listTexts(createTable({source: 'query', sql}))).toEqual(['total', '30']);
});

test('markup in an attribute value reaches the page as text', async () => {
  await exportFrames([createTable({})]);

  expect(printedHtml).toContain('&lt;b&gt;№1&lt;/b&gt;');
});

test('the scale bar states the scale of the map', async () => {
  expect(await listTexts(findFrame('scaleBar'))).toContain('Scale 1:10,000');
});

test('the grid is labeled with round map coordinates', async () => {
  const [map] = changeMap(report, {hasGrid: true}).frames;

  expect(await listTexts(map)).toEqual(expect.arrayContaining(['500,500', '6,100,000']));
});

test('north is turned by the meridian convergence', () => {
  // 3° east of the central meridian at 55° N: 3° × sin 55° = 2.46°.
  const center = {centerX: 691_875, centerY: 6_098_908};

  expect(getNorthAngle(center, context.repository.state.mapProjection!)).toBeCloseTo(-2.46, 1);
});

test('a layer outside its scale range at the printed scale is not in the legend', async () => {
  const {updateLayer} = context.getState(workspaceStore);
  await updateLayer(wells.id, {scaleRange: {min: 11_000, max: null}});

  const texts = await listTexts(findFrame('legend'));

  await updateLayer(wells.id, {scaleRange: wells.scaleRange});
  expect(texts).toEqual(['Legend']);
});

test.each([
  {maxScale: 10_000, isPrinted: true},
  {maxScale: 9_999, isPrinted: false},
])('labels limited to 1:$maxScale are printed at 1:10,000: $isPrinted', async expected => {
  const {setLabelRule} = context.getState(styleStore);
  const rule = createDefaultLabelRule("'well'", 'above');
  await setLabelRule(wells.id, {...rule, maxScale: expected.maxScale});

  const texts = await listTexts(findFrame('map'));

  await setLabelRule(wells.id, null);
  expect(texts.includes('well')).toBe(expected.isPrinted);
});

test('a failing query is reported before anything is printed', async () => {
  const problems = await exportFrames([createTable({source: 'query', sql: 'SELECT * FROM roads'})]);

  expect([problems, printedHtml]).toEqual([[expect.stringContaining('roads')], null]);
});

test('a PDF of two pages is an error', async () => {
  pageCount = 2;

  await expect(exportFrames([])).rejects.toMatchObject({code: 'reportPrintFailed'});
});

test('an online layer that is not cached is reported while offline', async () => {
  app.services.network.setOnline(false);
  await addTileLayer(context, {
    name: 'Streets',
    type: 'tiles',
    template: 'https://tiles.invalid/{z}/{x}/{y}.png',
    isTms: false,
    minZoom: 0,
    maxZoom: 19,
    attribution: '',
  });

  expect(await exportFrames(report.frames)).toEqual([expect.stringContaining('“Streets”')]);
});

test('a changed report survives a restart', async () => {
  await context.getState(reportStore).save(report);

  context = await app.restart(context.workspaceId);
  await context.getState(reportStore).load();

  expect(context.getState(reportStore).reports).toMatchObject([{frames: report.frames}]);
});
