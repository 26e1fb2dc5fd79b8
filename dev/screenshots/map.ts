import {loadDemoWorkspace, openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async town(app, capture) {
    const canvas = app.getTranslator('map')('canvas');
    await app.run(loadDemoWorkspace);
    await capture('map-town');
    await app.touch.doubleTap(await app.getCenter(canvas));
    await app.touch.pinch(await app.getCenter(canvas), 60, 300);
    await capture('map-zoomed');
  },

  async defaults(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'streets', 'wells']});
    await capture('map-default-styles');
  },

  async empty(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await capture('map-empty');
  },
};
