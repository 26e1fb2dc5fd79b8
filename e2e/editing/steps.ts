import {getActiveTool, readLayerFeatures} from '../../dev/preview/actions/editing';
import {getMapView, setMapView} from '../../dev/preview/actions/map';
import {getLayers, openSampleWorkspace} from '../../dev/preview/actions/workspace';
import {waitUntil} from '../support';

export const CANVAS = 'Map canvas';
/** In UTM 37N: a round square without parcels. */
export const TOWN_CENTER = [484047.68, 6105947.96];
export const METERS_PER_DP = 0.25;

export async function centerMap(app, [centerX, centerY]) {
  // A view that is far away is shown at once, without an animation.
  await app.run(setMapView, {centerX, centerY, scale: METERS_PER_DP * 1000});
  await app.waitFor(/^Scale bar: .* km$/);
  await app.run(setMapView, {scale: METERS_PER_DP});
  await app.waitFor(/^Scale bar: \d+ m$/);
  await app.waitForIdle();
}

/** Returns the layers, the lowest first. */
export async function openTown(app, datasets, center = TOWN_CENTER) {
  const layers = await app.run(openSampleWorkspace, {datasets});
  await app.waitFor(/^1:/);
  await centerMap(app, center);
  return layers;
}

/** Offsets are in dp from the center of the map. */
export async function getMapPoint(app, [deltaX, deltaY]) {
  // The map is laid out anew when a tool opens or closes.
  await waitUntil(
    async () =>
      Math.abs((await app.run(getMapView)).height - (await app.getBounds(CANVAS)).height) < 1,
  );
  const {x, y} = await app.getCenter(CANVAS);
  return {x: x + deltaX, y: y + deltaY};
}

export async function tapMap(app, ...offsets) {
  for (const offset of offsets) {
    await app.touch.tap(await getMapPoint(app, offset));
  }
}

export async function startDrawing(app, layerName) {
  await app.tap('Draw');
  await app.tap(layerName);
  await app.waitFor('Add point');
  await app.page.getByRole('dialog', {includeHidden: true}).waitFor({state: 'detached'});
}

/** Resolves once the active tool has this many vertices and its draft is stored. */
export async function waitForVertices(app, vertexCount) {
  await waitUntil(async () => (await app.run(getActiveTool)).vertices.length === vertexCount);
  return (await app.run(getActiveTool)).vertices;
}

export async function readNewestFeature(app, layerName) {
  const {id, lastFeatureId} = (await app.run(getLayers)).find(layer => layer.name === layerName);
  const [feature] = await app.run(readLayerFeatures, {layerId: id, featureIds: [lastFeatureId]});
  return feature;
}
