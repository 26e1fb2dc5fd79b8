import {unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {getMapView} from '../../dev/preview/actions/map';
import {getReportFrames} from '../../dev/preview/actions/reports';
import {openLayerEditor} from '../cartography/steps';
import {readNewestFeature} from '../editing/steps';
import {fillNewProjection, LOCAL_GRID, openProjections, runLayerAction} from '../projections/steps';
import {createReport, getFrameLabel, openReports} from '../reports/steps';
import {createWorkspace, pickFiles, showLayers} from '../shell/steps';
import {openApp, waitUntil, type AppDriver} from '../support';
import {JOB_TIMEOUT_MS, printReport, waitForMapColor, waitForSharedFile} from './steps';

const PROJECTION_NAME = 'МСК-50 зона 2';
/** These values are those of `data/generate.py`. */
const PAPER_COLOR = '#f0e1b4';
const PARCEL_COLOR = '#9fd3a8';
const GAP_CORNERS = [
  [2267030, 395600],
  [2267030, 395640],
  [2267060, 395640],
  [2267060, 395600],
];
/** Column, row, easting and northing. */
const CONTROL_POINTS = [
  [0, 0, 2266970, 395670],
  [600, 400, 2267120, 395570],
];
const TAP_ERROR_DP = 4;

function getDataFiles(...fileNames: string[]): string[] {
  return fileNames.map(fileName => path.join(__dirname, 'data', fileName));
}

async function addProjection(app: AppDriver): Promise<void> {
  await openProjections(app);
  await fillNewProjection(app, PROJECTION_NAME, LOCAL_GRID);
  await app.tap('Добавить');
  await app.waitFor('Ваша проекция');
  await app.tap('Назад');
  await app.tap('Назад');
}

async function placeScannedPlan(app: AppDriver): Promise<void> {
  await pickFiles(app, getDataFiles('plan.png'));
  await app.tap(app.getTranslator('shell')('openData.chooseProjection'));
  await app.tap('Мои проекции');
  await app.tap(PROJECTION_NAME);
  await app.waitFor('Регистрация растра');
  for (const values of CONTROL_POINTS) {
    await app.tap('Добавить');
    for (const [index, label] of ['Столбец растра', 'Строка растра', 'Восток', 'Север'].entries()) {
      await app.type(label, String(values[index]));
    }
    await app.tap('Готово');
    await app.waitForAbsence('Восток');
  }
  await app.tap('Сохранить');
  await app.waitFor('Растр plan размещён на карте');
}

async function openParcels(app: AppDriver): Promise<void> {
  await pickFiles(app, getDataFiles('parcels.tab', 'parcels.dat', 'parcels.map', 'parcels.id'));
  await app.waitFor(new RegExp(`TAB · ${PROJECTION_NAME}`));
  await app.tap('Карта');
  await waitForMapColor(app, PAPER_COLOR);
  await waitForMapColor(app, PARCEL_COLOR);
}

/** Taps as inexactly as a finger does. */
async function tapNearPosition(app: AppDriver, [easting, northing]: number[]): Promise<void> {
  const canvas = app.getTranslator('map')('canvas');
  await waitUntil(async () =>
    expect((await app.run(getMapView)).height).toBeCloseTo((await app.getBounds(canvas)).height, 0),
  );
  const {centerX, centerY, scale} = await app.run(getMapView);
  const center = await app.getCenter(canvas);
  await app.touch.tap({
    x: center.x + (easting - centerX) / scale + TAP_ERROR_DP,
    y: center.y - (northing - centerY) / scale - TAP_ERROR_DP,
  });
}

async function drawParcel(app: AppDriver): Promise<void> {
  await app.tap('Рисование');
  await app.tap('parcels');
  await app.waitFor('Добавить точку');
  await app.page.getByRole('dialog', {includeHidden: true}).waitFor({state: 'detached'});
  for (const corner of GAP_CORNERS) {
    await tapNearPosition(app, corner);
  }
  await app.waitFor(/^Площадь: 1\s200\sм²$/);
  await app.tap('Готово');
  await app.type('Номер', '50:34:102');
  await app.type('Адрес', 'ул. Берёзовая, 3');
  await app.tap('Сохранить');
  await app.waitFor('Объект добавлен');

  const {geometry} = await readNewestFeature(app, 'parcels');
  const snappedCorners = GAP_CORNERS.map(corner => corner.map(value => expect.closeTo(value, 3)));
  expect(geometry).toEqual({
    type: 'Polygon',
    coordinates: [expect.arrayContaining(snappedCorners)],
  });
}

async function labelParcels(app: AppDriver): Promise<void> {
  await openLayerEditor(app, 'parcels', 'labels');
  await app.type(
    app.getTranslator('cartography')('labels.expression'),
    'Номер + char(10) + round(Area(obj, "sq m")) + " м²"',
  );
  await app.waitFor(/50:34:102\s1200 м²/);
  await app.tap('Сохранить');
  await app.waitFor(app.getTranslator('cartography')('labels.saved'));
}

async function printPlan(app: AppDriver): Promise<void> {
  await openReports(app);
  await createReport(app);
  await app.tap(getFrameLabel(app, 'map'));
  await app.tap('Настройки рамки');
  await app.type('Масштаб 1:', '2000');
  await waitUntil(async () =>
    expect((await app.run(getReportFrames)).find(frame => frame.type === 'map')).toMatchObject({
      props: {extent: {denominator: 2000}},
    }),
  );
  await printReport(app, 'Межевание.pdf');
  await app.tap('Назад');
  await app.waitFor('Новый отчёт');
  await app.tap('Назад');
}

async function exportParcels(app: AppDriver): Promise<void> {
  await showLayers(app);
  await runLayerAction(app, 'parcels', 'export');
  await app.tap('TAB');
  await app.waitFor('Геометрия и атрибуты сохранятся');
  await app.tap('Отправить');

  const files = unzipSync(readFileSync(await waitForSharedFile(app, 'parcels_tab.zip')));
  const decoder = new TextDecoder('windows-1251');
  expect(decoder.decode(files['parcels.tab'])).toMatch(/WindowsCyrillic[^]*Номер Char \(40\)/);
  expect(decoder.decode(files['parcels.dat'])).toMatch(/50:34:102[^]*ул\. Берёзовая, 3/);
}

test(
  'cadastre: a parcel is drawn between its neighbors in MSK, labeled, printed and exported',
  async () => {
    const app = await openApp({language: 'ru'});
    await addProjection(app);
    await createWorkspace(app, 'Межевание');
    await placeScannedPlan(app);
    await openParcels(app);
    await drawParcel(app);
    await labelParcels(app);
    await printPlan(app);
    await exportParcels(app);
  },
  JOB_TIMEOUT_MS,
);
