import {runCode, showScripts} from '../../e2e/scripts/steps';
import {replaceCode} from '../../e2e/support/codeEditor';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async scripts(app, capture) {
    const t = app.getTranslator('scripts');
    const common = app.getTranslator('common');
    await app.run(openSampleWorkspace, {datasets: ['wells', 'parcels']});
    await showScripts(app);
    await app.waitFor(t('empty.title'));
    await capture('scripts-empty');
    await app.tap(t('new'));
    await capture('scripts-new');
    await app.tap(t('template.fieldStatistics.title'));
    await app.tap(common('run'));
    await app.waitFor(t('status.ok'));
    await capture('scripts-finished');
    await app.tap(t('reference.title'));
    await capture('scripts-reference');
    await app.tap(common('close'));
    await app.pressBack();
    await app.tap(t('new'));
    await app.tap(t('blank.title'));
    await replaceCode(app, 'import mensula\nmensula.get');
    await capture('scripts-typing');
    await runCode(app, 'import itertools\nfor number in itertools.count(): print(number)');
    await app.waitFor(t('console.truncated'));
    await capture('scripts-working');
    await app.tap(t('stop'));
    await runCode(
      app,
      'import mensula\nlayer = mensula.get_layer("wells")\nlayer.delete(1)\nprint(len(layer))\nprint(total)',
    );
    await app.waitFor(t('status.error'));
    await capture('scripts-error');
    await app.pressBack();
    await capture('scripts-filled');
    await app.tap(common('actionsFor', {name: t('blank.name')}));
    await capture('scripts-menu');
    await app.tap(common('close'));
    if (app.options.device === 'tablet') {
      await app.pressBack();
      await app.tap(app.getTranslator('shell')('dock.console'));
      await capture('scripts-console');
    }
  },
};
