import type {RasterLayer} from '../rasterLayer';
import {fitPlacement, getResidual, MIN_CONTROL_POINT_COUNT} from './controlPoints';
import {
  getRasterBounds,
  invertGeoTransform,
  type ControlPoint,
  type GeoTransform,
} from './geoTransform';

/** Up to this many points are fitted exactly, so their residuals say nothing. */
const MAX_EXACT_POINT_COUNT = 3;

export type Placement =
  | {state: 'tooFewPoints' | 'collinear'}
  | {
      state: 'fitted';
      geoTransform: GeoTransform;
      /** In image pixels, for each point; null while the fit is exact. */
      residuals: number[] | null;
    };

export function evaluatePlacement(
  points: ControlPoint[],
  {crs}: Pick<RasterLayer, 'crs'>,
): Placement {
  if (points.length < MIN_CONTROL_POINT_COUNT) {
    return {state: 'tooFewPoints'};
  }
  const geoTransform = fitPlacement(points, crs.kind === 'geographic');
  if (!geoTransform) {
    return {state: 'collinear'};
  }
  const inverse = invertGeoTransform(geoTransform);
  const residuals =
    points.length > MAX_EXACT_POINT_COUNT ? points.map(point => getResidual(inverse, point)) : null;
  return {state: 'fitted', geoTransform, residuals};
}

export function getRootMeanSquare(values: number[]): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
}

export function applyPlacement(
  layer: RasterLayer,
  geoTransform: GeoTransform,
  controlPoints: ControlPoint[],
): RasterLayer {
  return {
    ...layer,
    geoTransform,
    controlPoints,
    bounds: getRasterBounds(geoTransform, layer.description),
  };
}
