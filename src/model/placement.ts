import {doBoundsIntersect, type Bounds} from './geometry';
import type {Layer} from './layer';
import {isFarOutsideAreaOfUse} from './projections/areaOfUse';
import type {Crs} from './projections/crs';
import {canShareMap} from './projections/mapProjection';
import {createTransformer} from './projections/transform';

/** Why the place where a new layer would land is suspect. */
export type PlacementWarning =
  /** Far outside the area of its projection, with either axis order. */
  | 'outsideArea'
  /** Far outside the area of its projection, but inside it with the axes swapped. */
  | 'insideAreaIfSwapped'
  /** Away from the other layers, but on one of them with the axes swapped. */
  | 'onLayersIfSwapped';

function overlapsAnyLayer(crs: Crs, bounds: Bounds, layers: Layer[]): boolean {
  return layers.some(layer => {
    const transformed =
      canShareMap(crs, layer.crs) && createTransformer(crs, layer.crs).transformBounds(bounds);
    return transformed && layer.bounds && doBoundsIntersect(transformed, layer.bounds);
  });
}

export function findPlacementWarning(
  crs: Crs,
  bounds: Bounds,
  layers: Layer[],
): PlacementWarning | null {
  const swapped: Bounds = [bounds[1], bounds[0], bounds[3], bounds[2]];
  if (isFarOutsideAreaOfUse(crs, bounds)) {
    return isFarOutsideAreaOfUse(crs, swapped) ? 'outsideArea' : 'insideAreaIfSwapped';
  }
  return !overlapsAnyLayer(crs, bounds, layers) && overlapsAnyLayer(crs, swapped, layers)
    ? 'onLayersIfSwapped'
    : null;
}
