import {openAnalysis} from '../../e2e/analysis/openAnalysis';
import {chooseThemeType, openLayerEditor} from '../../e2e/cartography/steps';
import {openProjections, runLayerAction} from '../../e2e/projections/steps';
import {createReport, openReports} from '../../e2e/reports/steps';
import {pickFiles, showLayers} from '../../e2e/shell/steps';
import type {AppDriver} from '../../e2e/support/AppDriver';
import {getSampleFiles} from '../../e2e/support/sampleData';
import {runAnalysis} from '../../src/model/protocol/analysis';
import {buildSnapshot, inspectFiles} from '../../src/model/protocol/import';
import {renderVectorLayer} from '../../src/model/protocol/map';
import {listProjectionCategories} from '../../src/model/protocol/projections';
import {buildReportHtml} from '../../src/model/protocol/reports';
import {countTableRows} from '../../src/model/protocol/table';
import {classifyColumn} from '../../src/model/protocol/thematic';
import {stallEngineMethod} from '../preview/actions/engine';
import {setMapView} from '../preview/actions/map';
import {
  stallArchiveImport,
  stallCacheClearing,
  stallExport,
  stallStyleSaving,
} from '../preview/actions/stalling';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

function waitForProgress(app: AppDriver): Promise<void> {
  return app.waitFor(app.page.getByRole('progressbar').filter({visible: true}));
}

/** The working state of each screen whose work is too fast to capture on the sample data. */
export const scenarios: ScreenshotScenarios = {
  async workspacesAndSettings(app, capture) {
    const common = app.getTranslator('common');
    await app.tap(app.getTranslator('shell')('tools.settings.title'));
    await app.run(stallCacheClearing);
    await app.tap(app.getTranslator('online')('cache.clear'));
    await app.tap(common('clear'));
    await app.find(app.page.getByRole('progressbar')).scrollIntoViewIfNeeded();
    await capture('settings-working');
    await app.tap(common('back'));
    await app.run(stallArchiveImport);
    await app.tap(app.getTranslator('export')('archive.import'));
    await waitForProgress(app);
    await capture('workspaces-working');
  },

  async layerEditors(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parks']});
    await app.run(stallStyleSaving);
    for (const editor of ['style', 'labels'] as const) {
      await openLayerEditor(app, 'parks', editor);
      await app.waitForIdle();
      await app.tap(app.getTranslator('common')('save'));
      await capture(`${editor}-working`);
      await app.pressBack();
    }
    await app.run(stallExport);
    await runLayerAction(app, 'parks', 'export');
    await app.tap(app.getTranslator('export')('share'));
    await app.waitFor(/64/);
    await capture('layers-export-working');
  },

  async importFiles(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await showLayers(app);
    await app.run(stallEngineMethod, buildSnapshot.name);
    await pickFiles(app, getSampleFiles('streets'));
    await app.waitFor(/64/);
    await capture('layers-working');
  },

  async inspect(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await showLayers(app);
    await app.run(stallEngineMethod, inspectFiles.name);
    await pickFiles(app, getSampleFiles('streets'));
    await waitForProgress(app);
    await capture('open-data-working');
  },

  async mapAndTable(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await app.waitFor(/^1:/);
    await app.waitForIdle();
    await app.run(stallEngineMethod, renderVectorLayer.name);
    await app.run(setMapView, {scale: 2});
    await waitForProgress(app);
    await capture('map-working');
    await app.run(stallEngineMethod, countTableRows.name);
    await app.tap(app.getTranslator('shell')('sections.table'));
    await app.waitFor(app.getTranslator('table')('updating'));
    await capture('table-working');
  },

  async analysis(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['wells']});
    await app.run(stallEngineMethod, runAnalysis.name);
    await openAnalysis(app);
    await app.tap(app.getTranslator('common')('run'));
    await waitForProgress(app);
    await capture('analysis-working');
  },

  async thematic(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await app.run(stallEngineMethod, classifyColumn.name);
    await chooseThemeType(app, 'ranges');
    await app.tap('pop');
    await capture('thematic-working');
  },

  async projections(app, capture) {
    await app.run(stallEngineMethod, listProjectionCategories.name);
    await openProjections(app);
    await waitForProgress(app);
    await capture('projections-working');
  },

  async report(app, capture) {
    const t = app.getTranslator('reports');
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    await app.run(stallEngineMethod, buildReportHtml.name);
    await openReports(app);
    await createReport(app);
    await app.tap(t('exportPdf'));
    await app.waitFor(t('exporting'));
    await capture('reports-working');
  },
};
