import type {AppDriver} from '../../e2e/support/AppDriver';
import {setMapView} from '../preview/actions/map';
import {openSampleWorkspace} from '../preview/actions/workspace';
import {PARCEL_CENTER} from '../preview/demoWorkspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

const PARCEL_SCALE = 0.35;
const MIN_FULL_MAP_HEIGHT = 340;

async function openParcels(app: AppDriver): Promise<void> {
  await app.run(openSampleWorkspace, {datasets: ['parcels', 'buildings', 'streets']});
  await app.waitFor(app.getTranslator('editing')('tools.draw'));
  await app.run(setMapView, {scale: PARCEL_SCALE});
  await app.waitForIdle();
}

/** Offsets are in dp from the crosshair; a low map compresses them vertically. */
async function tapMap(app: AppDriver, ...offsets: [number, number][]): Promise<void> {
  const {x, y, width, height} = await app.getBounds(app.getTranslator('map')('canvas'));
  const verticalScale = Math.min(1, height / MIN_FULL_MAP_HEIGHT);
  for (const [deltaX, deltaY] of offsets) {
    await app.touch.tap({x: x + width / 2 + deltaX, y: y + height / 2 + deltaY * verticalScale});
  }
}

export const scenarios: ScreenshotScenarios = {
  async draw(app, capture) {
    const t = app.getTranslator('editing');
    const common = app.getTranslator('common');
    await openParcels(app);
    await capture('map-editing-tool-bar');
    await app.tap(t('tools.draw'));
    await capture('map-editing-choose-layer');
    await app.tap('parcels');
    await app.tap(t('tools.mask'));
    await tapMap(app, [-90, -15], [-110, -120], [40, -150], [110, -70]);
    await capture('map-editing-draw');
    await tapMap(app, [-140, -60]);
    await app.waitFor(t('problems.selfIntersection'));
    await capture('map-editing-invalid-shape');
    await app.tap(t('tool.undoPoint'));
    await app.tap(t('entry.open'));
    await app.tap(t('entry.azimuth'));
    await app.type(t('measures.azimuth'), '225 30');
    await capture('map-editing-typed-position');
    await app.pressBack();
    await app.tap(common('done'));
    await app.type('pop', '12,5');
    await capture('map-editing-form');
    await app.pressBack();
    await app.waitForAbsence(common('save'));
    await app.pressBack();
    await app.waitFor(t('draft.resume'));
    await capture('map-editing-suspended-draft');
  },

  async feature(app, capture) {
    const t = app.getTranslator('editing');
    await openParcels(app);
    await app.tap(t('tools.select'));
    await app.tap(t('select.rectangle'));
    const {x, y} = await app.getCenter(app.getTranslator('map')('canvas'));
    await app.touch.drag([
      {x: x - 90, y: y - 60},
      {x: x + 70, y: y + 40},
    ]);
    await capture('map-editing-select');
    await app.tap(new RegExp(t('select.count', {count: 0}).replace('0', '\\d+')));
    await capture('map-editing-selection-layers');
    await app.tap('parcels');
    await capture('map-editing-selection-menu');
    await app.tap(t('actions.merge'));
    await capture('map-editing-merge');
    await app.pressBack();
    await app.tap(app.getTranslator('common')('done'));
    await capture('map-editing-selection-notice');
    await tapMap(app, [-60, -40]);
    await app.waitFor(t('feature.actions'));
    await capture('map-editing-feature');
    await app.tap(t('feature.vertexList'));
    await capture('map-editing-vertex-list');
    await app.pressBack();
    await app.tap(t('feature.editVerticesLabel'));
    await capture('map-editing-vertices');
  },

  async overlappingFeatures(app, capture) {
    const t = app.getTranslator('editing');
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'buildings']});
    await app.waitFor(t('tools.draw'));
    await app.run(setMapView, {...PARCEL_CENTER, scale: PARCEL_SCALE});
    await app.waitForIdle();
    await tapMap(app, [0, 0]);
    await app.waitFor(t('identify.title'));
    await capture('map-editing-hits');
    await app.tap(/^50:57/);
    await app.tap(t('feature.actions'));
    await capture('map-editing-feature-menu');
    await app.tap(t('actions.move'));
    await capture('map-editing-move');
  },

  async measure(app, capture) {
    const t = app.getTranslator('editing');
    await openParcels(app);
    await app.tap(t('tools.location'));
    await app.type(t('search.placeholder'), app.options.language === 'ru' ? 'мос' : 'mos');
    await app.waitFor(t('search.credit'));
    await capture('map-editing-search');
    await app.pressBack();
    await app.tap(t('tools.measure'));
    await app.tap(t('measures.area'));
    await tapMap(app, [-90, 40], [-110, -90], [60, -110]);
    await capture('map-editing-measure');
  },

  async newLayer(app, capture) {
    const t = app.getTranslator('editing');
    await openParcels(app);
    await app.tap(t('tools.draw'));
    await app.tap(t('layer.title'));
    await capture('map-editing-new-layer');
    await app.tap(t('fields.add'));
    await capture('map-editing-new-field');
  },
};
