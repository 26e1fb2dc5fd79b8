import {createReport, getFrameLabel, openReports} from '../../e2e/reports/steps';
import {loadDemoWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async editor(app, capture) {
    const t = app.getTranslator('reports');
    const tCommon = app.getTranslator('common');
    await app.run(loadDemoWorkspace);
    await openReports(app);
    await capture('reports-empty');
    await app.tap(t('new'));
    await capture('reports-new');
    await app.pressBack();
    await createReport(app);
    await capture('reports-editor-default');

    await app.tap(tCommon('more'));
    await app.tap(t('pageSetup'));
    await capture('reports-page-setup');
    await app.pressBack();

    await app.tap(getFrameLabel(app, 'map'));
    if (['phone', 'smallPhone'].includes(app.options.device)) {
      await app.tap(t('properties'));
    }
    await app.tap(t('map.grid'));
    await capture('reports-editor-map');
    await app.tap(t('map.editExtent'));
    await capture('reports-editor-extent');
    await app.tap(tCommon('apply'));

    await app.tap(t('addFrame'));
    await capture('reports-editor-add');
    await app.tap(t('frames.table'));
    await capture('reports-editor-table');
    await app.tap(t('table.sources.query'));
    await app.type(t('table.query'), 'SELECT * FROM nowhere');
    await app.tap(t('exportPdf'));
    await app.waitFor(t('problems.title'));
    await capture('reports-editor-incomplete');
    await app.tap(tCommon('cancel'));

    await app.tap(tCommon('back'));
    await capture('reports-filled');
    await app.tap(new RegExp(tCommon('actionsFor', {name: ''})));
    await capture('reports-menu');
  },
};
