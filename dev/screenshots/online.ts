import {showLayers} from '../../e2e/shell/steps';
import type {AppDriver} from '../../e2e/support/AppDriver';
import {setMapView} from '../preview/actions/map';
import {addOnlineLayer, reloadOnlineLayers, saveConnection} from '../preview/actions/online';
import {openSampleWorkspace} from '../preview/actions/workspace';
import {PARCEL_CENTER} from '../preview/demoWorkspace';
import type {ScreenshotScenarios} from '../screenshotScenario';
import {startLoopbackServer, type LoopbackServer} from '../servers/loopbackServer';
import {serveTown} from '../servers/townServer';
import {startSqlServer, TEST_LOGIN} from '../sqlserver';

async function withServer(
  pendingServer: Promise<LoopbackServer>,
  run: (server: LoopbackServer) => Promise<void>,
) {
  const server = await pendingServer;
  await run(server).finally(server.close);
}

async function openDataTab(app: AppDriver, tab: 'wms' | 'tiles' | 'database'): Promise<void> {
  const shell = app.getTranslator('shell');
  await app.run(openSampleWorkspace, {datasets: ['wells']});
  await showLayers(app);
  await app.tap(shell('layers.addData'));
  await app.tap(shell(`openData.tabs.${tab}`));
}

async function showMap(app: AppDriver): Promise<void> {
  if (app.options.device !== 'tablet') {
    await app.tap(app.getTranslator('shell')('sections.map'));
  }
}

export const scenarios: ScreenshotScenarios = {
  wms: (app, capture) =>
    withServer(startLoopbackServer(serveTown), async server => {
      const t = app.getTranslator('online');
      await openDataTab(app, 'wms');
      await capture('open-data-wms-empty');
      await app.type(t('service.url'), `${server.url}/wms`);
      await app.tap(t('service.connect'));
      await app.tap('Parcels');
      await capture('open-data-wms-layers');
      await app.tap(app.getTranslator('common')('next'));
      await capture('open-data-wms-options');
      await app.tap(t('addLayer'));
      await app.run(addOnlineLayer, {type: 'wfs', url: `${server.url}/wfs`, name: 'town:streets'});
      await app.tap(t('baseMap.provider'));
      await showMap(app);
      await capture('map-online');
      await app.run(setMapView, {...PARCEL_CENTER, scale: 2});
      await app.waitForIdle();
      await app.tap(app.getTranslator('map')('canvas'));
      await app.waitFor('cad_num');
      await capture('map-feature-info');
      await app.pressBack();
      await app.setOnline(false);
      await capture('map-offline');
      await showLayers(app);
      await capture('layers-offline');
      await app.tap(app.getTranslator('common')('actionsFor', {name: 'Streets'}));
      await app.tap(app.getTranslator('shell')('layers.properties'));
      await capture('layers-properties-wfs');
    }),

  wfs: (app, capture) =>
    withServer(startLoopbackServer(serveTown), async server => {
      const shell = app.getTranslator('shell');
      const common = app.getTranslator('common');
      async function openTile(name: 'style' | 'labels' | 'table') {
        await showLayers(app);
        await app.tap(common('actionsFor', {name: 'Parcels'}));
        await app.tap(
          app.page.getByRole('button', {name: shell(`layers.${name}`), exact: true}).last(),
        );
      }
      await app.run(openSampleWorkspace, {datasets: ['wells']});
      await app.run(addOnlineLayer, {type: 'wfs', url: `${server.url}/wfs`, name: 'town:parcels'});
      await openTile('style');
      await app.waitFor(common('save'));
      await capture('style-wfs');
      await app.pressBack();
      await openTile('labels');
      await app.waitFor(common('save'));
      await capture('labels-wfs');
      await app.tap(common('save'));
      await openTile('table');
      await app.waitFor('50:57:0030001:1');
      await capture('table-wfs');
    }),

  failures: (app, capture) =>
    withServer(startLoopbackServer(serveTown), async server => {
      const t = app.getTranslator('online');
      await openDataTab(app, 'wms');
      await app.run(addOnlineLayer, {type: 'wms', url: `${server.url}/wms`, name: 'river'});
      server.handler = () => ({type: 'text/html', body: '<html><body>Sign in</body></html>'});
      await app.tap('Sample town');
      await app.waitFor(app.page.getByRole('alert'));
      await capture('open-data-wms-error');
      await app.pressBack();
      await app.run(reloadOnlineLayers);
      await app.waitFor(t('states.error'));
      await capture('layers-error');
      await showMap(app);
      await capture('map-error');
    }),

  connections: (app, capture) =>
    withServer(startSqlServer(), async ({url}) => {
      const shell = app.getTranslator('shell');
      await app.run(openSampleWorkspace, {datasets: ['wells']});
      if (app.options.device !== 'tablet') {
        await app.tap(shell('sections.tools'));
      }
      await app.tap(app.getTranslator('online')('connections.title'));
      await capture('connection-empty');
      await app.run(saveConnection, {name: 'Cadastre', url, ...TEST_LOGIN});
      await capture('connection-filled');
    }),

  unreachableServer: (app, capture) =>
    withServer(
      startLoopbackServer(() => new Promise(() => {})),
      async ({url}) => {
        const t = app.getTranslator('online');
        await openDataTab(app, 'database');
        await app.tap(t('connections.new'));
        await app.type(app.getTranslator('common')('name'), 'Cadastre');
        await app.type(t('connections.url'), url);
        await app.tap(t('connections.test'));
        await app.waitFor(t('connections.testing'));
        await capture('connection-working');
        await app.tap(app.getTranslator('common')('cancel'));
        await app.setOnline(false);
        await app.tap(t('connections.test'));
        await app.waitFor(app.page.getByRole('alert'));
        await capture('connection-offline');
      },
    ),

  offlineService: (app, capture) =>
    withServer(startLoopbackServer(serveTown), async server => {
      const t = app.getTranslator('online');
      await app.setOnline(false);
      await openDataTab(app, 'wms');
      await app.type(t('service.url'), `${server.url}/wms`);
      await app.tap(t('service.connect'));
      await app.waitFor(app.page.getByRole('alert'));
      await capture('open-data-offline');
    }),

  tiles: (app, capture) =>
    withServer(startLoopbackServer(serveTown), async server => {
      const t = app.getTranslator('online');
      await openDataTab(app, 'tiles');
      await app.type(t('tiles.template'), `${server.url}/tiles/{z}/{x}.png`);
      await capture('open-data-tiles-invalid');
      await app.type(t('tiles.template'), `${server.url}/tiles/{z}/{x}/{y}.png`);
      await app.type(t('tiles.attribution'), '© Sample town');
      await capture('open-data-tiles-filled');
      await app.tap(t('addLayer'));
      await showMap(app);
      await capture('map-tiles');
    }),

  database: (app, capture) =>
    withServer(startSqlServer(), async ({url}) => {
      const t = app.getTranslator('online');
      await openDataTab(app, 'database');
      await capture('open-data-database-empty');
      await app.run(saveConnection, {name: 'Cadastre', url, ...TEST_LOGIN});
      await app.tap('Cadastre');
      await app.tap('parcels');
      await capture('open-data-database-tables');
      await app.pressBack();
      await capture('open-data-database-connections');
      await app.tap(t('connections.new'));
      await app.type(app.getTranslator('common')('name'), 'Utilities');
      await app.type(t('connections.url'), url);
      await app.type(t('connections.user'), TEST_LOGIN.user);
      await app.tap(t('connections.test'));
      await app.waitFor(t('states.refused'));
      await capture('connection-error');
      await app.type(t('connections.secret'), TEST_LOGIN.secret);
      await app.tap(t('connections.test'));
      await app.waitFor(t('connections.testPassed'));
      await capture('connection-tested');
    }),
};
