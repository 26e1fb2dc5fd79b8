import {getMeasurer} from './measure/measurer';
import type {MapProjection, MapView} from './workspace';

const ROUND_FACTORS = [5, 2, 1];

export interface ScaleBarLength {
  /** One, two or five times a power of ten. */
  meters: number;
  widthDp: number;
}

/**
 * Returns the longest round ground distance, along the X axis at the center of the view, that fits
 * in `maxWidthDp`. Returns null where the center is outside the domain of the projection.
 */
export function getScaleBarLength(
  view: MapView,
  projection: MapProjection,
  maxWidthDp: number,
): ScaleBarLength | null {
  const metersPerUnit = getMeasurer(projection.crs).getGroundMetersPerUnit([
    view.centerX,
    view.centerY,
  ]).x;
  const metersPerDp = (metersPerUnit * view.scale) / projection.aspect;
  const maxMeters = metersPerDp * maxWidthDp;
  if (!(maxMeters > 0 && Number.isFinite(maxMeters))) {
    return null;
  }
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * (ROUND_FACTORS.find(factor => factor * magnitude <= maxMeters) ?? 1);
  return {meters, widthDp: meters / metersPerDp};
}
