/** Exports reports and measures them with Poppler. An argument names a directory to keep them in. */

import {copyFileSync, mkdirSync} from 'node:fs';
import path from 'node:path';
import {buildEngine} from '../../scripts/buildEngine';
import {i18n} from '../../src/i18n';
import {createDefaultStyle, createSolidStroke} from '../../src/model/defaultStyle';
import {ORIENTATIONS, PAGE_SIZES, type Report} from '../../src/model/reports/report';
import type {WorkspaceContext} from '../../src/stores/context';
import {signStore} from '../../src/stores/map/signStore';
import {createFrame} from '../../src/stores/reports/createFrames';
import {reportStore} from '../../src/stores/reports/reportStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import {importFiles, importGeoJson, listSiblings, openHeadlessApp} from '../headless';
import type {HeadlessApp} from '../headless';
import {DEMO_LAYERS, DEMO_VIEW_BOUNDS} from '../preview/demoWorkspace';
import {PROJECT_DIRECTORY} from '../projectPaths';
import {extractText, listImageResolutions, measureRedArea, readPageInfo} from './poppler';
import {A4_PORTRAIT, changeMap, sharePdf} from './reportSteps';

const PAPER_POINTS = {A4: [595.28, 841.89], A3: [841.89, 1190.55], Letter: [612, 792]};
const MAX_PAPER_ERROR_POINTS = 1;
const MAX_SCALE_ERROR_MM = 0.5;
const MIN_IMAGE_DPI = 200;
/** Its square is more points than are printed as vectors. */
const DENSE_SIDE_COUNT = 200;
const TITLE = 'План города Ёлкино';
const MARKUP = '<b>&amp;</b></text>';
/** Squares of 1 km on the ground. At 55° N a degree is 63,994 m east and 111,324 m north. */
const KILOMETER_SQUARES = [
  {epsg: 32637, center: [500_000, 6_100_000], size: [1000, 1000]},
  {epsg: 4326, center: [37, 55], size: [1000 / 63_994, 1000 / 111_324]},
  {epsg: 3857, center: [4_118_821, 7_361_866], size: [1739.5, 1743.4]},
];

const [outputDirectory] = process.argv.slice(2);

function recordCheck(name: string, isPassed: boolean, measured: unknown): void {
  console.log(`${isPassed ? 'ok  ' : 'FAIL'} ${name}: ${JSON.stringify(measured)}`);
  if (!isPassed) {
    process.exitCode = 1;
  }
}

function checkImages(name: string, pdfPath: string): void {
  const resolutions = listImageResolutions(pdfPath);
  const isPassed = resolutions.length > 0 && Math.min(...resolutions) >= MIN_IMAGE_DPI;
  recordCheck(`${name} has images of ${MIN_IMAGE_DPI} dpi`, isPassed, resolutions);
}

async function printReport(
  context: WorkspaceContext,
  report: Report,
  name: string,
): Promise<string> {
  const pdfPath = await sharePdf(context, report);
  if (outputDirectory) {
    mkdirSync(outputDirectory, {recursive: true});
    copyFileSync(pdfPath, path.join(outputDirectory, `${name}.pdf`));
  }
  return pdfPath;
}

async function openTown(app: HeadlessApp): Promise<WorkspaceContext> {
  const context = await app.createWorkspace();
  for (const [name, getPatch] of Object.entries(DEMO_LAYERS)) {
    const files = listSiblings(path.join(PROJECT_DIRECTORY, 'dev/sample-data', `${name}.*`));
    const [layer] = await importFiles(context, files);
    // Other labels would displace the district name that the text check looks for.
    const patch = name === 'districts' ? getPatch('ru') : {...getPatch('ru'), labelRule: null};
    await context.getState(workspaceStore).updateLayer(layer.id, patch);
    await context.getState(workspaceStore).moveLayer(layer.id, 0);
  }
  return context;
}

function createExtentAt(context: WorkspaceContext, [centerX, centerY]: number[]) {
  const crsId = context.repository.state.mapProjection!.crs.id;
  return {crsId, centerX, centerY, denominator: 10_000};
}

function createTownExtent(context: WorkspaceContext) {
  const [minX, minY, maxX, maxY] = DEMO_VIEW_BOUNDS;
  return createExtentAt(context, [(minX + maxX) / 2, (minY + maxY) / 2]);
}

async function checkPageSetups(context: WorkspaceContext): Promise<void> {
  const extent = createTownExtent(context);
  for (const pageSize of PAGE_SIZES) {
    for (const orientation of ORIENTATIONS) {
      const name = `${pageSize}-${orientation}`;
      const report = await context.getState(reportStore).create(TITLE, {pageSize, orientation});
      const patch = {extent, hasGrid: orientation === 'portrait'};
      const pdfPath = await printReport(context, changeMap(report, patch), name);

      const info = readPageInfo(pdfPath);
      const [short, long] = PAPER_POINTS[pageSize];
      const [width, height] = orientation === 'portrait' ? [short, long] : [long, short];
      const error = Math.max(
        Math.abs(info.widthPoints - width),
        Math.abs(info.heightPoints - height),
      );
      recordCheck(
        `${name} is one page`,
        info.pageCount === 1 && error <= MAX_PAPER_ERROR_POINTS,
        info,
      );
      const text = extractText(pdfPath);
      const missingTexts = [TITLE, 'Условные обозначения', 'Нагорный'].filter(
        part => !text.includes(part),
      );
      recordCheck(`${name} has Cyrillic text`, missingTexts.length === 0, {missingTexts});
      checkImages(name, pdfPath);
    }
  }
}

async function checkVectorPage(context: WorkspaceContext): Promise<void> {
  const {layers, updateLayer} = context.getState(workspaceStore);
  await context.getState(signStore).load();
  const signs = context.getState(signStore).catalogs.flatMap(catalog => catalog.signs);
  const pattern = signs.find(sign => sign.kind === 'area' && sign.graphic)!.code;
  const style = createDefaultStyle(0);
  for (const {id, kind, name} of layers) {
    const defaultStyle = {...style, fill: {...style.fill, pattern}};
    await updateLayer(id, name === 'parcels' ? {defaultStyle} : {visible: kind === 'vector'});
  }
  const report = await context.getState(reportStore).create(TITLE, A4_PORTRAIT);
  const table = createFrame(context, 'table', {x: 20, y: 170, width: 170, height: 50});
  const sql = `SELECT '${MARKUP}' AS markup, * FROM wells`;
  const frames = [
    ...report.frames,
    table.type === 'table'
      ? {...table, props: {...table.props, source: 'query' as const, sql}}
      : table,
  ];
  const pdfPath = await printReport(
    context,
    changeMap({...report, frames}, {extent: createTownExtent(context)}),
    'vector',
  );
  const resolutions = listImageResolutions(pdfPath);
  recordCheck('vectors and patterns are no images', resolutions.length === 0, resolutions);
  recordCheck(
    'markup in a value is printed as text',
    extractText(pdfPath).includes(MARKUP),
    MARKUP,
  );
}

async function checkDenseLayer(app: HeadlessApp): Promise<void> {
  const context = await app.createWorkspace('Dense');
  const points = Array.from({length: DENSE_SIDE_COUNT ** 2}, (_, index) => {
    const [column, row] = [index % DENSE_SIDE_COUNT, Math.floor(index / DENSE_SIDE_COUNT)];
    const coordinates = [499_100 + column * 9, 6_099_100 + row * 9];
    return {geometry: {type: 'Point' as const, coordinates}, properties: {}};
  });
  await importGeoJson(context, 'points', points, 32637);
  const report = await context.getState(reportStore).create(TITLE, A4_PORTRAIT);
  const extent = createExtentAt(context, [500_000, 6_100_000]);
  checkImages('a dense layer', await printReport(context, changeMap(report, {extent}), 'dense'));
}

async function checkScale(app: HeadlessApp): Promise<void> {
  for (const {epsg, center, size} of KILOMETER_SQUARES) {
    const context = await app.createWorkspace(`EPSG ${epsg}`);
    // prettier-ignore
    const ring = [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]].map(signs =>
      signs.map((sign, axis) => center[axis] + (sign * size[axis]) / 2),
    );
    const square = {geometry: {type: 'Polygon' as const, coordinates: [ring]}, properties: {}};
    const {id, defaultStyle: style} = await importGeoJson(context, 'square', [square], epsg);
    const fill = {...style.fill, color: '#ff0000', opacity: 1};
    const defaultStyle = {...style, fill, outline: createSolidStroke('#ff0000', 0)};
    await context.getState(workspaceStore).updateLayer(id, {defaultStyle});
    const created = await context.getState(reportStore).create(TITLE, A4_PORTRAIT);
    const frames = created.frames.filter(frame => frame.type !== 'legend');
    const report = changeMap({...created, frames}, {extent: createExtentAt(context, center)});

    const measured = measureRedArea(await printReport(context, report, `scale-${epsg}`));
    const error = Math.max(Math.abs(measured.width - 100), Math.abs(measured.height - 100));
    recordCheck(
      `1 km at 1:10,000 is 100 mm in EPSG:${epsg}`,
      error <= MAX_SCALE_ERROR_MM,
      measured,
    );
  }
}

async function main(): Promise<void> {
  await buildEngine();
  const app = await openHeadlessApp();
  try {
    await i18n.changeLanguage('ru');
    const town = await openTown(app);
    await checkPageSetups(town);
    await checkVectorPage(town);
    await checkDenseLayer(app);
    await checkScale(app);
  } finally {
    await app.close();
  }
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
