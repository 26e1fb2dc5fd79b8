import {PNG} from 'pngjs';
import type {DisplayList} from '../../src/model/displayList';
import {getVectorLayer} from '../../src/model/layer';
import type {OnlineLayer} from '../../src/model/onlineLayer';
import {WGS84, type Crs} from '../../src/model/projections/crs';
import {createMapProjection} from '../../src/model/projections/mapProjection';
import {createTransformer} from '../../src/model/projections/transform';
import {getFeatures} from '../../src/model/protocol/features';
import type {Point, Viewport} from '../../src/model/viewport';
import type {WorkspaceContext} from '../../src/stores/context';
import {resolveSrid} from '../../src/stores/online/addOnlineLayers';
import {loadOnlineFrame} from '../../src/stores/online/loadOnlineFrame';

export const TOWN_CENTER: Point = [38.75, 55.1];

export async function getCrs(context: WorkspaceContext, epsg: number): Promise<Crs> {
  return (await resolveSrid(context, epsg))!;
}

/** Returns a square view around `center`, which is in WGS 84. By default it shows the whole town. */
export function createViewport(
  crs: Crs,
  {center = TOWN_CENTER, metersPerDp = 12, size = 200} = {},
): Viewport {
  const [centerX, centerY] = createTransformer(WGS84, crs).transformPoint(...center);
  const projection = createMapProjection(crs, [centerX, centerY, centerX, centerY]);
  const scale = metersPerDp / crs.metersPerUnit;
  return {centerX, centerY, scale, width: size, height: size, projection, pixelRatio: 1};
}

export function loadFrame(
  context: WorkspaceContext,
  layer: OnlineLayer,
  viewport: Viewport,
  signal: AbortSignal = context.closeSignal,
) {
  return loadOnlineFrame(context, layer, {
    viewport,
    medium: 'screen',
    signal,
    showPartialFrame() {},
  });
}

/** Returns the center of what a PNG frame paints within `radius` dp of `point`; NaN for nothing. */
export function findPaintedCenter(
  {items: [item]}: DisplayList,
  point: Point,
  radius: number,
): Point {
  if (item?.type !== 'image') {
    return [NaN, NaN];
  }
  const {width, height, data} = PNG.sync.read(Buffer.from(item.base64, 'base64'));
  let [sumX, sumY, sumAlpha] = [0, 0, 0];
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [item.x + (index % width) + 0.5, item.y + Math.floor(index / width) + 0.5];
    const alpha = Math.hypot(x - point[0], y - point[1]) <= radius ? data[index * 4 + 3] : 0;
    [sumX, sumY, sumAlpha] = [sumX + x * alpha, sumY + y * alpha, sumAlpha + alpha];
  }
  return [sumX / sumAlpha, sumY / sumAlpha];
}

/** Returns the centers of the markers of a frame, in dp. */
export function listMarkers({items}: DisplayList): Point[] {
  return items
    .flatMap(item => (item.type === 'markers' ? item.placements : []))
    .flatMap((value, index, values): Point[] =>
      index % 3 === 0 ? [[value, values[index + 1]]] : [],
    );
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

export function readLocalFeatures(context: WorkspaceContext, layerId: string) {
  const {featureCount} = getVectorLayer(context.repository.state.layers, layerId);
  const featureIds = Array.from({length: featureCount}, (_, index) => index + 1);
  return context.engine.call(getFeatures, {layerId, featureIds});
}

/** Returns the first point of a local layer in WGS 84. */
export async function readFirstPoint(context: WorkspaceContext, layerId: string): Promise<Point> {
  const [{geometry}] = await readLocalFeatures(context, layerId);
  const [x, y] = geometry?.type === 'Point' ? geometry.coordinates : [];
  const {crs} = getVectorLayer(context.repository.state.layers, layerId);
  return createTransformer(crs, WGS84).transformPoint(x, y);
}
