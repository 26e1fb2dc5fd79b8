import {
  fillNewProjection,
  LOCAL_GRID,
  openProjections,
  runLayerAction,
} from '../../e2e/projections/steps';
import {showLayers, withTemporaryFile} from '../../e2e/shell/steps';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

const PROJECTIONS_FILE = [
  '"--- MSK ---"',
  '"MSK-50 zone 1", 8, 1001, 7, 35.48333333333, 0, 1, 1250000, -5712900.566',
  '"MSK-50 zone 1", 8, 1001, 7, 35.48333333333, 0, 1, 1250000, -5712900.566',
  '"Gall", 17, 62, 7, 0',
  '"MSK-69 zone 1", 8, 1001, 7, 32.48333333333, 0, 1',
].join('\n');

export const scenarios: ScreenshotScenarios = {
  async catalog(app, capture) {
    const t = app.getTranslator('projections');
    const common = app.getTranslator('common');
    await openProjections(app);
    await app.waitFor(t('userCategory'));
    await capture('projections-filled');
    await app.tap(t('userCategory'));
    await app.waitFor(t('noUserProjections'));
    await capture('projections-empty');
    await app.tap(t('allCategories'));
    await app.tap('UTM (WGS 84)');
    await app.waitFor('EPSG:32601');
    await capture('projections-list');
    await app.tap(t('allCategories'));
    await app.type(t('searchPlaceholder'), 'pulkovo 1942 zone 7');
    await app.waitFor('EPSG:28407');
    await capture('projections-search');
    await app.tap('EPSG:28407');
    await app.waitFor('PROJ');
    await capture('projections-details');
    await app.tap(common('close'));
    await fillNewProjection(app, t('create.namePlaceholder'), LOCAL_GRID.replace('1001', '1OO1'));
    await app.waitFor(/1OO1[”»]/);
    await capture('projections-error');
    await app.type(t('details.definition'), LOCAL_GRID);
    await app.waitFor(/^E 2/);
    await capture('projections-new');
    await app.tap(common('add'));
    await app.waitFor(t('userDefined'));
    await capture('projections-added');
    await app.waitForAbsence(t('create.added', {name: t('create.namePlaceholder')}));
    await withTemporaryFile('MAPINFOW.PRJ', PROJECTIONS_FILE, async filePath => {
      app.queueFiles([filePath]);
      await app.tap(t('import.action'));
      await app.waitFor(t('import.title'));
    });
    await capture('projections-import-report');
  },

  async archive(app, capture) {
    const t = app.getTranslator('export');
    await withTemporaryFile('notes.txt', 'notes', async filePath => {
      app.queueFiles([filePath]);
      await app.tap(t('archive.import'));
      await app.waitFor(/notes\.txt/);
    });
    await capture('workspaces-error');
  },

  async layer(app, capture) {
    const t = app.getTranslator('projections');
    const exportText = app.getTranslator('export');
    const [, streets] = await app.run(openSampleWorkspace, {datasets: ['parcels', 'streets']});
    await showLayers(app);
    await runLayerAction(app, streets.name, 'export');
    await app.tap('SHP');
    await app.waitFor(exportText('warnings.stylesDropped.title'));
    await capture('layers-export');
    await app.tap('CSV');
    await app.waitFor(exportText('warnings.stylesDropped.title'));
    await capture('layers-export-csv');
    await app.pressBack();
    await runLayerAction(app, streets.name, 'properties');
    await app.tap(t('layer.assign'));
    await app.waitFor(t('userCategory'));
    await capture('projections-picker');
    await app.pressBack();
    await capture('layers-projection');
  },
};
