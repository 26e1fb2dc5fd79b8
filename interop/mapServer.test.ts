import path from 'node:path';
import {
  createViewport,
  findPaintedCenter,
  getCrs,
  getDistance,
  listMarkers,
  loadFrame,
  readFirstPoint,
  readLocalFeatures,
} from '../__tests__/online/frames';
import {importFiles, listSiblings, openHeadlessApp} from '../dev/headless';
import {addNamedServiceLayer} from '../dev/onlineLayers';
import {SAMPLE_DATA_DIRECTORY} from '../dev/projectPaths';
import {copyOnlineLayer} from '../src/stores/online/copyOnlineLayer';
import {identifyOnlineFeatures} from '../src/stores/online/identifyOnlineFeatures';
import {startMapServer} from './mapServer';

const EPSG_CODES = [4326, 3857, 28407];
const WMS_VERSIONS = ['1.1.1', '1.3.0'];
const WFS_VERSIONS = ['1.0.0', '1.1.0', '2.0.0'];
const GEOJSON_FORMAT = 'application/json; subtype=geojson';
const UTM_37N = 32637;
const PARCEL_COUNT = 862;
const VIEW_CENTER = [100, 100];

let app;
let context;
let server;
let wellPosition;
let wellName;

function addLayer(type, version, epsg, name, options = {}) {
  const prefix = version === '2.0.0' ? 'ms:' : '';
  const url = `${server.url}/${epsg}?version=${version}`;
  return addNamedServiceLayer(context, {type, url, name: prefix + name, ...options});
}

/** The view is centered on the well of the local shapefile, at 2 m a pixel. */
async function createWellView(epsg) {
  return createViewport(await getCrs(context, epsg), {center: wellPosition, metersPerDp: 2});
}

beforeAll(async () => {
  [app, server] = await Promise.all([openHeadlessApp(), startMapServer(EPSG_CODES)]);
  context = await app.createWorkspace();
  const [wells] = await importFiles(
    context,
    listSiblings(path.join(SAMPLE_DATA_DIRECTORY, 'wells.shp')),
  );
  wellPosition = await readFirstPoint(context, wells.id);
  wellName = (await readLocalFeatures(context, wells.id))[0].attributes.name;
});

afterAll(() => Promise.all([app.close(), server.close()]));

describe.each(WMS_VERSIONS)('WMS %s', version => {
  describe.each(EPSG_CODES)('in EPSG:%d', epsg => {
    test.each([epsg, UTM_37N])(
      'lands within a pixel of the local copy on a map in EPSG:%d',
      async mapEpsg => {
        const layer = await addLayer('wms', version, epsg, 'wells');
        const {displayList, problem} = await loadFrame(
          context,
          layer,
          await createWellView(mapEpsg),
        );
        expect([layer.source.version, layer.crs.epsg, problem]).toEqual([version, epsg, null]);
        expect(
          getDistance(findPaintedCenter(displayList, VIEW_CENTER, 10), VIEW_CENTER),
        ).toBeLessThan(1);
      },
    );
  });

  test('feature info names the well under the tap', async () => {
    await addLayer('wms', version, 28407, 'wells');
    const {centerX, centerY, scale, projection} = await createWellView(UTM_37N);
    const infos = await Promise.all(
      identifyOnlineFeatures(context, {point: [centerX, centerY], scale, projection}),
    );
    expect(new Set(infos.map(info => info.records[0]?.name))).toEqual(new Set([wellName]));
  });

  test('an unknown layer gives the text of the exception', async () => {
    const layer = await addLayer('wms', version, 4326, 'wells');
    const brokenLayer = {...layer, source: {...layer.source, layerName: 'absent'}};
    const {problem} = await loadFrame(context, brokenLayer, await createWellView(UTM_37N));
    expect(problem).toMatchObject({
      code: 'serviceException',
      parameters: {detail: expect.stringContaining('Invalid layer')},
    });
  });
});

describe.each(WFS_VERSIONS)('WFS %s', version => {
  describe.each([
    ['GML', null],
    ['GeoJSON', GEOJSON_FORMAT],
  ])('as %s', (_name, format) => {
    test.each(EPSG_CODES)('in EPSG:%d lands within a pixel of the local copy', async epsg => {
      const layer = await addLayer('wfs', version, epsg, 'wells', {format});
      const {displayList, problem} = await loadFrame(context, layer, await createWellView(UTM_37N));
      expect([layer.source.version, layer.crs.epsg, problem]).toEqual([version, epsg, null]);
      expect(
        Math.min(...listMarkers(displayList).map(marker => getDistance(marker, VIEW_CENTER))),
      ).toBeLessThan(1);
    });

    test('a view without features is empty, not an error', async () => {
      const layer = await addLayer('wfs', version, 3857, 'wells', {format});
      const {displayList, problem} = await loadFrame(
        context,
        layer,
        createViewport(layer.crs, {center: [30, 50]}),
      );
      expect([listMarkers(displayList), problem]).toEqual([[], null]);
    });

    test('a copy of a layer larger than the cap has every feature once', async () => {
      const layer = await addLayer('wfs', version, 28407, 'parcels', {format});
      const features = await readLocalFeatures(context, await copyOnlineLayer(context, layer));
      expect(features).toHaveLength(PARCEL_COUNT);
      expect(new Set(features.map(feature => feature.attributes.cad_num)).size).toBe(PARCEL_COUNT);
    });
  });
});
