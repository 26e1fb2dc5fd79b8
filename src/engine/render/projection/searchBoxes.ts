import type {Bounds} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import {createTransformer} from '../../../model/projections/transform';
import {FULL_TURN_DEGREES} from '../../../model/units';
import {containsPoint} from '../shapes/walkPaths';

const EVERYWHERE: Bounds = [-Infinity, -Infinity, Infinity, Infinity];
/** Covers what sampling the transformed bounds misses between its samples. */
const SAMPLING_MARGIN = 0.02;

/** Returns boxes in `layerCrs` that together hold everything within `mapBounds`. */
export function getSearchBoxes(mapBounds: Bounds, mapCrs: Crs, layerCrs: Crs): Bounds[] {
  const toLayer = createTransformer(mapCrs, layerCrs);
  const bounds = toLayer.isIdentity ? mapBounds : transformViewBounds(mapBounds, mapCrs, layerCrs);
  if (layerCrs.kind !== 'geographic' || bounds === EVERYWHERE) {
    return [bounds];
  }
  // Longitudes are stored from -180 to 180 or from 0 to 360, and a view can be past either end.
  const [minX, minY, maxX, maxY] = bounds;
  return [0, FULL_TURN_DEGREES, -FULL_TURN_DEGREES].map(shift => [
    minX + shift,
    minY,
    maxX + shift,
    maxY,
  ]);
}

function transformViewBounds(mapBounds: Bounds, mapCrs: Crs, layerCrs: Crs): Bounds {
  const bounds = createTransformer(mapCrs, layerCrs).transformBounds(mapBounds);
  if (!bounds || !isInvertible(mapBounds, mapCrs, layerCrs)) {
    return EVERYWHERE;
  }
  const marginX = (bounds[2] - bounds[0]) * SAMPLING_MARGIN;
  const marginY = (bounds[3] - bounds[1]) * SAMPLING_MARGIN;
  const box: Bounds = [
    bounds[0] - marginX,
    bounds[1] - marginY,
    bounds[2] + marginX,
    bounds[3] + marginY,
  ];
  if (layerCrs.kind === 'geographic' && box[2] - box[0] > FULL_TURN_DEGREES / 2) {
    // The view holds the antimeridian or a pole, whose surroundings lie between the samples.
    const toMap = createTransformer(layerCrs, mapCrs);
    const extendToPole = (pole: number, latitude: number) =>
      containsPoint(mapBounds, ...toMap.transformPoint(0, pole)) ? pole : latitude;
    return [-180, extendToPole(-90, box[1]), 180, extendToPole(90, box[3])];
  }
  return box;
}

/**
 * False when a corner of the view is outside a domain, where an inverse returns invalid
 * coordinates.
 */
function isInvertible([minX, minY, maxX, maxY]: Bounds, mapCrs: Crs, layerCrs: Crs): boolean {
  const toLayer = createTransformer(mapCrs, layerCrs);
  const toMap = createTransformer(layerCrs, mapCrs);
  const tolerance = (maxY - minY) * SAMPLING_MARGIN;
  return [minX, maxX].every(x =>
    [minY, maxY].every(y => {
      const [returnedX, returnedY] = toMap.transformPoint(...toLayer.transformPoint(x, y));
      const nearestX = mapCrs.kind === 'geographic' ? wrapLongitude(returnedX, x) : returnedX;
      return Math.hypot(nearestX - x, returnedY - y) <= tolerance;
    }),
  );
}

/** Returns the longitude of the same meridian that is within 180 degrees of `reference`. */
export function wrapLongitude(longitude: number, reference: number): number {
  return longitude - Math.round((longitude - reference) / FULL_TURN_DEGREES) * FULL_TURN_DEGREES;
}
