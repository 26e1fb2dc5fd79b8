import {importGeoJson} from '../../dev/headless';
import {mapViewStore} from '../../src/stores/map/mapViewStore';

const UTM_37N = 32637;
/** Offsets are meters from a point on the central meridian, with digits that rounding would lose. */
export const getPosition = (x, y) => [500000.123456789 + x, 6100000.987654321 + y];
export const listCorners = (x, y, size) => [
  getPosition(x, y),
  getPosition(x + size, y),
  getPosition(x + size, y + size),
  getPosition(x, y + size),
];
export const createPolygon = vertices => ({
  type: 'Polygon',
  coordinates: [[...vertices, vertices[0]]],
});
export const PARCELS = ['West', 'Middle', 'East'].map((name, index) => ({
  geometry: createPolygon(listCorners(index * 100, 0, 100)),
  properties: {name, pop: index},
}));

/** Opens a new workspace with `PARCELS` as its only layer. */
export async function openParcelWorkspace(app) {
  const context = await app.createWorkspace();
  const layer = await importGeoJson(context, 'parcels', PARCELS, UTM_37N);
  await context.getState(mapViewStore).restored;
  return {context, layerId: layer.id};
}
