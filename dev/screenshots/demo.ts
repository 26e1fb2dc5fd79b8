import {loadDemoWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async town(app, capture) {
    await app.run(loadDemoWorkspace);
    await capture('map-demo');
  },
};
