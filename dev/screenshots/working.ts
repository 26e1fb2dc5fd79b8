import {openAnalysis} from '../../e2e/analysis/openAnalysis';
import {chooseThemeType} from '../../e2e/cartography/steps';
import {openProjections} from '../../e2e/projections/steps';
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
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

function waitForProgress(app: AppDriver): Promise<void> {
  return app.waitFor(app.page.getByRole('progressbar').filter({visible: true}));
}

/** The working state of each screen whose work is too fast to capture on the sample data. */
export const scenarios: ScreenshotScenarios = {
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
    await app.waitForIdle();
    await app.run(stallEngineMethod, renderVectorLayer.name);
    await app.run(setMapView, {scale: 2});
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
