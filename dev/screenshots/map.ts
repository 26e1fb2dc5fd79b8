import {openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async defaults(app, capture) {
    await app.run(openSampleWorkspace, {datasets: ['parcels', 'streets', 'wells']});
    await capture('map-default-styles');
  },

  async empty(app, capture) {
    await app.run(openSampleWorkspace, {datasets: []});
    await capture('map-empty');
  },
};
