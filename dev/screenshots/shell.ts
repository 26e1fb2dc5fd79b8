import {
  createWorkspace,
  NON_EARTH_MIF,
  pickFiles,
  showLayers,
  TWO_LAYER_GPX,
  withTemporaryFile,
} from '../../e2e/shell/steps';
import {getSampleFiles} from '../../e2e/support/sampleData';
import {DEMO_WORKSPACE_NAMES} from '../preview/demoWorkspace';
import {createEmptyWorkspaces} from '../preview/actions/shell';
import {getLayers, loadDemoWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

function getFilesWithout(datasetName: string, extension: string): string[] {
  return getSampleFiles(datasetName).filter(filePath => !filePath.endsWith(extension));
}

export const scenarios: ScreenshotScenarios = {
  async firstRun(app, capture) {
    const t = app.getTranslator('shell');
    const common = app.getTranslator('common');
    await capture('workspaces-empty');
    await app.tap(t('workspaces.create'));
    await capture('workspaces-create');
    await app.tap(common('cancel'));
    await createWorkspace(app, DEMO_WORKSPACE_NAMES[app.options.language]);
    await capture('layers-empty');
    await app.tap(t('layers.addData'));
    await capture('open-data-empty');
    await app.tap(common('close'));
    await pickFiles(app, getFilesWithout('buildings', '.dbf'));
    await app.waitFor('.dbf');
    await capture('open-data-error');
    await app.tap(common('close'));
    await pickFiles(app, getFilesWithout('wells', '.prj'));
    await app.waitFor(t('openData.chooseProjection'));
    await capture('open-data-no-projection');
    await app.tap(common('close'));
    await withTemporaryFile('plan.mif', NON_EARTH_MIF, async filePath => {
      await pickFiles(app, [filePath]);
      await app.waitFor(t('openData.keepNonEarth'));
      await capture('open-data-non-earth');
      await app.tap(common('close'));
    });
    await withTemporaryFile('walk.gpx', TWO_LAYER_GPX, async filePath => {
      await pickFiles(app, [filePath]);
      await app.waitFor(t('openData.selectAll'));
      await capture('open-data-filled');
      await app.tap(t('openData.addLayers', {count: 2}));
      await app.waitFor(/^GPX · WGS/);
    });
    await pickFiles(app, getSampleFiles('relief'));
    await app.waitFor(common('actionsFor', {name: 'relief'}));
    await app.tap(t('layers.addData'));
    await app.waitFor('walk.gpx');
    await capture('open-data-recent');
    await app.tap(t('openData.tabs.wfs'));
    await capture('open-data-wfs-empty');
  },

  async workspace(app, capture) {
    const t = app.getTranslator('shell');
    const common = app.getTranslator('common');
    await app.run(createEmptyWorkspaces, [t('workspaces.namePlaceholder')]);
    await app.run(loadDemoWorkspace);
    await showLayers(app);
    const [{name}] = await app.run(getLayers);
    await app.waitFor(common('actionsFor', {name}));
    await capture('layers-filled');
    await app.tap(common('actionsFor', {name}));
    await capture('layers-menu');
    await app.tap(t('layers.properties'));
    await capture('layers-properties');
    await app.pressBack();
    await app.tap(common('actionsFor', {name}));
    await app.tap(t('layers.fields'));
    await capture('layers-fields');
    await app.pressBack();
    if (app.options.device !== 'tablet') {
      await app.tap(t('sections.tools'));
      await capture('map-tools');
      await app.tap(t('sections.map'));
    }
    await app.tap(t('workspaces.share'));
    await capture('map-share');
    await app.tap(common('close'));
    await app.pressBack();
    await capture('workspaces-filled');
    await app.tap(common('actionsFor', {name: DEMO_WORKSPACE_NAMES[app.options.language]}));
    await capture('workspaces-menu');
    await app.tap(common('delete'));
    await capture('workspaces-delete');
    await app.tap(common('cancel'));
    await app.tap(t('workspaces.search'));
    await app.type(t('workspaces.search'), 'xyz');
    await capture('workspaces-no-matches');
  },

  async settings(app, capture) {
    const t = app.getTranslator('shell');
    await app.tap(t('tools.settings.title'));
    app.services.documentPicker.queueDirectory('/Surveys');
    await app.tap(t('openData.tabs.file'));
    await capture('settings-filled');
    await app.tap(t('about.title'));
    await app.waitFor('Inter');
    await capture('settings-about');
    await app.tap('Inter');
    await capture('settings-license');
  },
};
