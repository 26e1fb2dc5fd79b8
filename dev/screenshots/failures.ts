import {openLayerEditor} from '../../e2e/cartography/steps';
import {createReport, openReports} from '../../e2e/reports/steps';
import {withTemporaryFile} from '../../e2e/shell/steps';
import {buildReportHtml} from '../../src/model/protocol/reports';
import {countTableRows} from '../../src/model/protocol/table';
import {failEngineMethod} from '../preview/actions/engine';
import {createDamagedWorkspace} from '../preview/actions/reliability';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

/** The error state of each screen that no typed input can make fail. */
export const scenarios: ScreenshotScenarios = {
  async workspace(app, capture) {
    await app.run(createDamagedWorkspace, 'Kolomna');
    await app.tap('Kolomna');
    await app.waitFor(app.getTranslator('common')('delete'));
    await capture('workspaces-damaged');
  },

  async table(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await app.run(failEngineMethod, countTableRows.name);
    await app.tap(app.getTranslator('shell')('sections.table'));
    await app.waitFor(app.page.getByRole('alert'));
    await capture('table-error');
  },

  async report(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await app.run(failEngineMethod, buildReportHtml.name);
    await openReports(app);
    await createReport(app);
    await app.tap(app.getTranslator('reports')('exportPdf'));
    await app.waitFor(app.page.getByRole('alert'));
    await capture('reports-error');
  },

  async signs(app, capture) {
    const t = app.getTranslator('cartography');
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await openLayerEditor(app, 'wells', 'style');
    await app.tap(t('style.sign'));
    await withTemporaryFile('pump.svg', '<svg', async filePath => {
      app.queueFiles([filePath]);
      await app.tap(t('signs.import'));
      await app.tap(t('signs.chooseFiles'));
      await app.waitFor(app.page.getByRole('alert'));
    });
    await capture('style-error');
  },

  async settings(app, capture) {
    const t = app.getTranslator('shell');
    await app.tap(t('tools.settings.title'));
    await capture('settings-empty');
    app.services.settings.write = () => Promise.reject(new Error('simulated failure: disk full'));
    await app.tap(t('settings.kilometers'));
    await app.waitFor(app.page.getByRole('alert'));
    await capture('settings-error');
  },
};
