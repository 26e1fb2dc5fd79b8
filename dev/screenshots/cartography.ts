import {
  applyTheme,
  chooseFields,
  chooseThemeType,
  openLayerEditor,
  openThemeWizard,
  queueDataFiles,
} from '../../e2e/cartography/steps';
import {importQueuedFiles, openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async noLayers(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await openThemeWizard(app);
    await capture('thematic-empty');
  },

  async ranges(app, capture) {
    const t = app.getTranslator('cartography');
    const next = app.getTranslator('common')('next');
    await app.run(openSampleWorkspace, {datasets: ['streets', 'parcels']});
    await openThemeWizard(app);
    await app.tap('parcels');
    await capture('thematic-layer');
    await app.tap(next);
    await capture('thematic-type');
    await app.tap(next);
    await app.tap('cad_num');
    await capture('thematic-error');
    await chooseFields(app, ['pop']);
    await capture('thematic-filled');
    await app.tap(t('thematic.methods.manual'));
    await app.type(t('thematic.bound', {classNumber: 2}), '-1');
    await capture('thematic-manual');
    await app.tap(t('thematic.methods.natural'));
    await app.waitForIdle();
    await app.tap(t('thematic.steps.preview'));
    await capture('thematic-preview');
    await app.tap(t('thematic.previousStep'));
    await applyTheme(app);
    await capture('map-legend');
  },

  async dots(app, capture) {
    const t = app.getTranslator('cartography');
    await app.run(openSampleWorkspace, {datasets: ['districts']});
    await chooseThemeType(app, 'dotDensity');
    await chooseFields(app, ['pop']);
    await capture('thematic-dots');
    await app.type(t('thematic.dotValue'), '0.001');
    await capture('thematic-too-many-dots');
  },

  async pies(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await chooseThemeType(app, 'pies');
    await chooseFields(app, ['depth_m', 'yield_m3h']);
    await capture('thematic-pies');
  },

  async bars(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await chooseThemeType(app, 'bars');
    await chooseFields(app, ['depth_m', 'yield_m3h']);
    await capture('thematic-bars');
  },

  async individualValues(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await chooseThemeType(app, 'individual');
    await chooseFields(app, ['land_use']);
    await capture('thematic-individual');
  },

  async symbols(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await chooseThemeType(app, 'symbols');
    await chooseFields(app, ['depth_m']);
    await capture('thematic-symbols');
    await applyTheme(app);
    await capture('map-legend-symbols');
  },

  async style(app, capture) {
    const t = app.getTranslator('cartography');
    await app.run(openSampleWorkspace, {datasets: ['parks', 'streets']});
    await openLayerEditor(app, 'parks', 'style');
    await capture('style-filled');
    await app.tap(t('style.fillColor'));
    await capture('style-color');
    await app.pressBack();
    await app.tap(t('style.pattern'));
    await capture('style-area-signs');
    await app.pressBack();
    await app.tap(t('style.parts.outline'));
    await capture('style-outline');
    await app.tap(t('style.lineSign'));
    await capture('style-line-signs');
    await app.pressBack();
    await app.tap(t('styleAs.action'));
    await capture('style-as');
  },

  async mapInfoClauses(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    queueDataFiles(app, ['clauses.mif', 'clauses.mid']);
    await app.run(importQueuedFiles);
    await capture('style-mapinfo');
  },

  async pointSigns(app, capture) {
    const t = app.getTranslator('cartography');
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await openLayerEditor(app, 'wells', 'style');
    await capture('style-symbol');
    await app.tap(t('style.sign'));
    await capture('style-point-signs');
    await app.type(t('signs.search'), 'xyz');
    await capture('style-empty');
  },

  async labels(app, capture) {
    const t = app.getTranslator('cartography');
    await app.run(openSampleWorkspace, {datasets: ['districts']});
    await openLayerEditor(app, 'districts', 'labels');
    await app.type(t('labels.expression'), '');
    await capture('labels-empty');
    await app.type(t('labels.expression'), 'nmae');
    await app.waitFor(app.page.getByRole('alert'));
    await capture('labels-error');
    await app.type(t('labels.expression'), 'name');
    await app.waitFor(new RegExp(t('labels.samples', {samples: ''})));
    await capture('labels-filled');
    await app.tap(app.getTranslator('common')('save'));
    await app.waitFor(t('labels.saved'));
    await app.waitForAbsence(t('labels.saved'));
    if (app.options.device !== 'tablet') {
      await app.tap(app.getTranslator('shell')('sections.map'));
    }
    await app.tap(app.getTranslator('map')('canvas'));
    await app.tap(t('override.title'));
    await capture('labels-feature');
  },
};
