import {mergeBounds, type Bounds} from './geometry';
import type {Layer} from './layer';
import type {Crs} from './projections/crs';
import {createTransformer} from './projections/transform';
import {HALF_TURN_DEGREES} from './units';

/** Converts bounds to the map CRS. Bounds across the antimeridian go the short way. */
export function getMapBounds(bounds: Bounds, crs: Crs, mapCrs: Crs): Bounds | null {
  const transformer = createTransformer(crs, mapCrs);
  const mapBounds = transformer.transformBounds(bounds);
  if (!mapBounds || mapCrs.kind !== 'geographic' || !spansHalfTheWorld(mapBounds)) {
    return mapBounds;
  }
  const middleY = (bounds[1] + bounds[3]) / 2;
  const [west] = transformer.transformPoint(bounds[0], middleY);
  const [east] = transformer.transformPoint(bounds[2], middleY);
  const isCrossing = west - east > HALF_TURN_DEGREES;
  return isCrossing ? [west, mapBounds[1], east + 2 * HALF_TURN_DEGREES, mapBounds[3]] : mapBounds;
}

/** True for geographic bounds that may in fact be a small area across the antimeridian. */
export function spansHalfTheWorld(bounds: Bounds): boolean {
  return bounds[2] - bounds[0] > HALF_TURN_DEGREES;
}

/** Online layers often cover the world, so they count only where there are no others. */
export function listFramedLayers(layers: Layer[]): Layer[] {
  const boundedLayers = layers.filter(layer => layer.bounds && layer.kind !== 'thematic');
  const preferences = [
    (layer: Layer) => layer.visible && layer.kind !== 'tiles' && layer.kind !== 'wms',
    (layer: Layer) => layer.kind !== 'tiles' && layer.kind !== 'wms',
    (layer: Layer) => layer.kind !== 'tiles',
  ];
  return (
    preferences
      .map(isPreferred => boundedLayers.filter(isPreferred))
      .find(group => group.length > 0) ?? boundedLayers
  );
}

export function mergeAllBounds(boundsList: (Bounds | null)[]): Bounds | null {
  return boundsList.reduce(mergeBounds, null);
}
