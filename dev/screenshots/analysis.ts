import {openAnalysis, openAnalysisOfFile} from '../../e2e/analysis/openAnalysis';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async empty(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await openAnalysis(app);
    await capture('analysis-empty');
  },

  async operations(app, capture) {
    const t = app.getTranslator('analysis');
    const run = app.getTranslator('common')('run');
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'wells']});
    await openAnalysis(app);
    await app.waitFor(t('preview.whole'));
    await capture('analysis-filled');
    await app.type(t('distance'), '0');
    await capture('analysis-invalid');
    await app.type(t('distance'), '150');
    await app.tap(run);
    await app.waitFor(t('result.showMap'));
    await capture('analysis-result');

    await app.tap(t('result.again'));
    await app.tap(t('operations.overlay'));
    await app.tap(t('inputLayer'));
    await app.tap('parcels');
    await app.waitFor(/200/);
    await capture('analysis-overlay');
    await app.tap(t('operations.query'));
    await capture('analysis-query');
    await app.tap(t('operations.dissolve'));
    await app.tap(t('dissolveField'));
    await app.tap('land_use');
    await capture('analysis-dissolve');
  },

  async emptyResult(app, capture) {
    const t = app.getTranslator('analysis');
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'wells']});
    await openAnalysis(app);
    await app.tap(t('operations.query'));
    await app.tap(t('relation'));
    await app.tap(t('relations.contains'));
    await app.tap(app.getTranslator('common')('run'));
    await app.waitFor(app.page.getByRole('alert'));
    await app.waitFor(t('preview.empty'));
    await capture('analysis-error');
  },

  async repaired(app, capture) {
    const t = app.getTranslator('analysis');
    await openAnalysisOfFile(app, 'damaged.geojson');
    await app.tap(app.getTranslator('common')('run'));
    await app.waitFor(t('result.showMap'));
    await capture('analysis-repaired');
  },
};
