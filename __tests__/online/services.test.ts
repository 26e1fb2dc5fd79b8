import path from 'node:path';
import {importFiles, listSiblings, openHeadlessApp} from '../../dev/headless';
import {addNamedServiceLayer} from '../../dev/onlineLayers';
import {SAMPLE_DATA_DIRECTORY} from '../../dev/projectPaths';
import {startLoopbackServer} from '../../dev/servers/loopbackServer';
import {serveTown} from '../../dev/servers/townServer';
import {serveWfs} from '../../dev/servers/wfsService';
import {createException} from '../../dev/servers/wmsService';
import {waitUntil} from '../../e2e/support/waitUntil';
import {getLayer} from '../../src/model/layer';
import {createFrameSources, createLabelMemory} from '../../src/stores/map/createFrameSources';
import {FrameScheduler} from '../../src/stores/map/FrameScheduler';
import {addTileLayer} from '../../src/stores/online/addOnlineLayers';
import {copyOnlineLayer} from '../../src/stores/online/copyOnlineLayer';
import {findIncompleteOnlineLayers} from '../../src/stores/online/loadOnlineFrame';
import {onlineStatusStore} from '../../src/stores/online/onlineStatusStore';
import {EMPTY_TILE_DEFINITION} from '../../src/stores/online/sourceStore';
import {tileCacheStore} from '../../src/stores/online/tileCacheStore';
import {
  createViewport,
  findPaintedCenter,
  getDistance,
  listMarkers,
  loadFrame,
  readFirstPoint,
} from './frames';

const PARCEL_COUNT = 862;
const VIEW_CENTER = [100, 100];
const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

let app;
let context;
let server;
let wells;
let townView;
let wellView;

const addWms = (options = {}) =>
  addNamedServiceLayer(context, {type: 'wms', url: `${server.url}/wms`, name: 'wells', ...options});

function addWfs(name, version = '2.0.0', format = undefined) {
  return addNamedServiceLayer(context, {
    type: 'wfs',
    url: `${server.url}/wfs?version=${version}`,
    name: `town:${name}`,
    format,
  });
}

async function addTiles(pathTemplate, options = {}) {
  const layerId = await addTileLayer(context, {
    ...EMPTY_TILE_DEFINITION,
    template: server.url + pathTemplate,
    ...options,
  });
  return getLayer(context.repository.state.layers, layerId);
}

beforeAll(async () => {
  [app, server] = await Promise.all([openHeadlessApp(), startLoopbackServer(serveTown)]);
  context = await app.createWorkspace();
  [wells] = await importFiles(context, listSiblings(path.join(SAMPLE_DATA_DIRECTORY, 'wells.shp')));
  townView = createViewport(wells.crs);
  wellView = createViewport(wells.crs, {
    center: await readFirstPoint(context, wells.id),
    metersPerDp: 2,
  });
});

beforeEach(async () => {
  server.handler = serveTown;
  app.services.network.setOnline(true);
  await context.getState(tileCacheStore).cache.clear();
});

afterAll(() => Promise.all([app.close(), server.close()]));

describe('images', () => {
  test('WMS is requested in the map CRS when the server has it', async () => {
    expect((await addWms()).source.crsCode).toBe('EPSG:32637');
  });

  test.each(['EPSG:4326', 'EPSG:28407'])(
    'WMS 1.3.0 in %s is reprojected onto the local well',
    async crsCode => {
      const {displayList} = await loadFrame(context, await addWms({crsCode}), wellView);
      expect(
        getDistance(findPaintedCenter(displayList, VIEW_CENTER, 12), VIEW_CENTER),
      ).toBeLessThan(1);
    },
  );

  test('a TMS service gives the same picture as XYZ', async () => {
    const xyzFrame = await loadFrame(context, await addTiles('/tiles/{z}/{x}/{y}.png'), wellView);
    const tmsFrame = await loadFrame(
      context,
      await addTiles('/tms/{z}/{x}/{y}.png', {isTms: true}),
      wellView,
    );
    expect(xyzFrame.displayList.items).toHaveLength(1);
    expect(tmsFrame).toEqual(xyzFrame);
  });

  test('no tile beyond the last zoom level is requested', async () => {
    server.requests = [];
    await loadFrame(context, await addTiles('/tiles/{z}/{x}/{y}.png', {maxZoom: 12}), wellView);
    expect(new Set(server.requests.map(({url}) => url.pathname.split('/')[2]))).toEqual(
      new Set(['12']),
    );
  });

  test('a view that was seen needs no request', async () => {
    const layer = await addWms();
    await loadFrame(context, layer, wellView);
    server.requests = [];
    await loadFrame(context, layer, wellView);
    expect(server.requests).toEqual([]);
  });

  test('offline, a closer view is drawn from the cached coarser tiles', async () => {
    const layer = await addWms();
    await loadFrame(context, layer, wellView);
    app.services.network.setOnline(false);
    const {displayList} = await loadFrame(context, layer, {...wellView, scale: 0.5});
    expect(getDistance(findPaintedCenter(displayList, VIEW_CENTER, 50), VIEW_CENTER)).toBeLessThan(
      2,
    );
  });

  test.each([
    ['serviceException', createException('Style is not defined')],
    ['webPageReply', {type: 'text/html', body: '<!DOCTYPE html><html><body>Sign in</body></html>'}],
    ['serverBusy', {status: 429}],
    ['serverError', {status: 500, body: '<html><body>Oops</body></html>'}],
    ['accessRefused', {status: 403}],
    ['replyCutOff', {type: 'image/png', body: PNG_START}],
    ['tilesNotFound', {status: 404}],
  ])('a bad reply gives %s and is not cached', async (code, reply) => {
    const layer = await addWms();
    server.handler = () => reply;
    const {problem} = await loadFrame(context, layer, wellView);
    expect([problem.code, context.getState(tileCacheStore).byteCount]).toEqual([code, 0]);
  });
});

describe('features', () => {
  test.each(['1.0.0', '1.1.0', '2.0.0'])(
    'WFS %s is paged past the cap of the server',
    async version => {
      const layerId = await copyOnlineLayer(context, await addWfs('parcels', version));
      expect(getLayer(context.repository.state.layers, layerId).featureCount).toBe(PARCEL_COUNT);
    },
  );

  test.each([
    ['1.0.0', 300],
    ['1.0.0', 333],
    ['1.1.0', 333],
    ['2.0.0', 333],
  ])(
    'WFS %s with a cap of %d and no paging is reported as partial',
    async (version, featureCap) => {
      const layer = await addWfs('parcels', version);
      server.handler = request => serveWfs(request, {featureCap, supportsPaging: false});
      const {problem} = await loadFrame(context, layer, townView);
      expect(problem).toMatchObject({
        code: 'featuresTruncated',
        parameters: {featureCount: featureCap},
      });
    },
  );

  test('a small layer of a server without paging is complete', async () => {
    const layer = await addWfs('wells', '1.0.0', null);
    server.handler = request => serveWfs(request, {supportsPaging: false});
    expect((await loadFrame(context, layer, townView)).problem).toBeNull();
  });

  test('a large layer of a server without paging or a cap is complete', async () => {
    const layer = await addWfs('parcels', '1.0.0');
    server.handler = request => serveWfs(request, {featureCap: Infinity, supportsPaging: false});
    expect((await loadFrame(context, layer, townView)).problem).toBeNull();
  });

  test('a capped layer is not saved as a local one', async () => {
    const layer = await addWfs('parcels');
    server.handler = request => serveWfs(request, {featureCap: 100, supportsPaging: false});
    await expect(copyOnlineLayer(context, layer)).rejects.toMatchObject({code: 'copyIncomplete'});
  });
});

describe('an unavailable server', () => {
  test('a hanging server does not delay a local layer, and its requests end with the view', async () => {
    const layers = [wells, await addWms()];
    let openCount = 0;
    server.handler = (_request, response) =>
      new Promise(() => {
        openCount++;
        response.on('close', () => openCount--);
      });
    let frames = [];
    const scheduler = new FrameScheduler(frameSet => ({frames} = frameSet));
    scheduler.update(createFrameSources(context, {layers}, createLabelMemory()), wellView);
    await waitUntil(() => expect(openCount).toBeGreaterThan(0));
    await waitUntil(() =>
      expect(frames.flatMap(frame => listMarkers(frame.displayList))).not.toEqual([]),
    );
    scheduler.dispose();
    await waitUntil(() => expect(openCount).toBe(0));
  });

  test('a failure is not written to the workspace', async () => {
    const layer = await addWms();
    const {layers} = context.repository.state;
    server.handler = () => ({status: 500});
    await loadFrame(context, layer, wellView);
    expect(context.repository.state.layers).toBe(layers);
  });

  test('the problem of a layer ends when its server answers again', async () => {
    const layer = await addWms();
    server.handler = () => ({status: 500});
    await loadFrame(context, layer, wellView);
    server.handler = serveTown;
    await loadFrame(context, layer, wellView);
    expect(context.getState(onlineStatusStore).problemsByLayerId[layer.id]).toBeUndefined();
  });

  test('a print lacks only the layers that are not cached', async () => {
    const [seenLayer, unseenLayer] = [await addWms(), await addWfs('wells')];
    await loadFrame(context, seenLayer, wellView);
    app.services.network.setOnline(false);
    const incomplete = await findIncompleteOnlineLayers(
      context,
      [wells, seenLayer, unseenLayer],
      wellView,
    );
    expect(incomplete.map(({layer, problem}) => [layer.id, problem.code])).toEqual([
      [unseenLayer.id, 'deviceOffline'],
    ]);
  });

  test('features that were seen are drawn offline after a restart', async () => {
    const layer = await addWfs('wells', '2.0.0', null);
    await loadFrame(context, layer, wellView);
    context = await app.restart(context.workspaceId);
    app.services.network.setOnline(false);
    const markers = listMarkers((await loadFrame(context, layer, wellView)).displayList);
    expect(Math.min(...markers.map(marker => getDistance(marker, VIEW_CENTER)))).toBeLessThan(1);
  });
});
