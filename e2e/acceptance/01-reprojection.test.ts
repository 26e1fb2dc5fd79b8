import {paintLayer} from '../../dev/preview/actions/shell';
import {getLayers} from '../../dev/preview/actions/workspace';
import {createWorkspace, pickFiles} from '../shell/steps';
import {getSampleFiles, openApp, waitUntil, type AppDriver} from '../support';

const PARCEL_COLOR = '#0000ff';
const STREET_COLOR = '#ff0000';
/** About 20 m at the scale that shows the whole town. */
const NEIGHBOR_DISTANCE = 6;

let app: AppDriver;

beforeAll(async () => {
  app = await openApp();
  await createWorkspace(app, 'Town');
  await pickFiles(app, getSampleFiles('parcels'));
  await app.waitFor('SHP · UTM 37N · 862 polygons');
  await pickFiles(app, getSampleFiles('streets'));
  await app.waitFor('TAB · WGS 84 · 36 lines');
});

test('the map takes the projection of the first layer', async () => {
  await app.waitFor('Map projection: UTM 37N');
});

test('the WGS 84 streets run between the UTM parcels', async () => {
  const [streets, parcels] = await app.run(getLayers);
  await app.run(paintLayer, {layerId: parcels.id, color: PARCEL_COLOR});
  await app.run(paintLayer, {layerId: streets.id, color: STREET_COLOR});
  await app.tap('Hide streets');
  await app.tap('Map');
  await waitUntil(async () => {
    const image = await app.readPixels('Map canvas');
    expect(image.countPixels(PARCEL_COLOR)).toBeGreaterThan(10_000);
    expect(image.countPixels(STREET_COLOR)).toBe(0);
  });
  const parcelPixels = (await app.readPixels('Map canvas')).findPixels(PARCEL_COLOR);
  const parcelKeys = new Set(parcelPixels.map(({x, y}) => `${x},${y}`));
  const isOnParcel = (x: number, y: number) => parcelKeys.has(`${x},${y}`);

  await app.tap('Layers');
  await app.tap('Show streets');
  await app.tap('Map');

  await waitUntil(async () => {
    const streetPixels = (await app.readPixels('Map canvas')).findPixels(STREET_COLOR);
    const onParcels = streetPixels.filter(({x, y}) => isOnParcel(x, y));
    const besideParcels = streetPixels.filter(({x, y}) =>
      [-NEIGHBOR_DISTANCE, NEIGHBOR_DISTANCE].some(
        offset => isOnParcel(x + offset, y) || isOnParcel(x, y + offset),
      ),
    );
    expect(streetPixels.length).toBeGreaterThan(1000);
    expect(onParcels.length / streetPixels.length).toBeLessThan(0.02);
    expect(besideParcels.length / streetPixels.length).toBeGreaterThan(0.5);
  });
});
