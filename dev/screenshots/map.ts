import {setMapView} from '../preview/actions/map';
import {loadDemoWorkspace, openSampleWorkspace} from '../preview/actions/workspace';
import type {ScreenshotScenarios} from '../screenshotScenario';

export const scenarios: ScreenshotScenarios = {
  async town(app, capture) {
    await app.run(loadDemoWorkspace);
    await capture('map-town');
    await app.run(setMapView, {centerX: 484_150, centerY: 6_106_100, scale: 1.1});
    await app.waitFor(/^1:6.930$/);
    await capture('map-streets');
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
