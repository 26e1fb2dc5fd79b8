import {getSampleFiles} from '../../e2e/support/sampleData';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async firstRun(app, capture) {
    const t = app.getTranslator('shell');
    const common = app.getTranslator('common');
    await capture('workspaces-empty');
    await app.tap(t('workspaces.create'));
    await app.type(common('name'), t('workspaces.namePlaceholder'));
    await capture('workspaces-create');
    await app.tap(common('create'));
    if (app.options.device !== 'tablet') {
      await app.tap(t('sections.layers'));
    }
    await capture('layers-empty');
    await app.tap(t('layers.addData'));
    await capture('open-data-empty');
    app.queueFiles(getSampleFiles('buildings').filter(path => !path.endsWith('.dbf')));
    await app.tap(t('openData.chooseFiles'));
    await app.waitFor('.dbf');
    await capture('open-data-error');
  },
};
