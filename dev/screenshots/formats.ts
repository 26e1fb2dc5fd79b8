import path from 'node:path';
import {getSampleFiles} from '../../e2e/support/sampleData';
import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

const DRAWING_PATH = path.resolve(__dirname, '../../__tests__/fixtures/formats/dxf/plan.dxf');

export const scenarios: ScreenshotScenarios = {
  async axes(app, capture) {
    const t = app.getTranslator('formats');
    const shell = app.getTranslator('shell');
    await app.run(openSampleWorkspace, {datasets: ['parcels']});
    if (app.options.device !== 'tablet') {
      await app.tap(shell('sections.layers'));
    }
    await app.tap(shell('layers.addData'));
    app.queueFiles([...getSampleFiles('schools'), DRAWING_PATH]);
    await app.tap(shell('openData.chooseFiles'));
    await app.waitFor(t('axes.swap'));
    await capture('open-data-axes-table');
    await app.tap(t('axes.swap'));
    await app.waitFor(t('axes.swapShort'));
    await capture('open-data-axes-questioned');
    await app.tap(shell('openData.skip'));
    await app.waitFor(t('axes.northingFirst'));
    await capture('open-data-axes-drawing');
  },
};
