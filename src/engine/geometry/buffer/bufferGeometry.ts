import {AppError} from '../../../model/errors/AppError';
import type {Geometry} from '../../../model/geometry';
import {getGeometryBounds} from '../../../model/geometryParts';
import {
  DEFAULT_BUFFER_SEGMENTS,
  MAX_BUFFER_DISTANCE_METERS,
  MAX_BUFFER_SEGMENTS,
  MIN_BUFFER_SEGMENTS,
} from '../../../model/limits';
import {getMeasurer} from '../../../model/measure/measurer';
import type {MeasureMethod} from '../../../model/measure/surface';
import type {Crs} from '../../../model/projections/crs';
import {padBounds} from '../bounds';
import {buildGeometry} from '../parts';
import {makeValid} from '../validity';
import {bufferOnEllipsoid} from './ellipsoidBuffer';
import {bufferInPlane} from './planarBuffer';

/**
 * Returns the area within `meters` of `geometry` by the measure rule of `crs`, or null when it is
 * empty. A negative distance shrinks polygons. `segments` is the count per quarter circle.
 */
export function bufferGeometry(
  geometry: Geometry,
  crs: Crs,
  meters: number,
  segments = DEFAULT_BUFFER_SEGMENTS,
): Geometry | null {
  assertBufferLimits(meters, segments);
  const valid = makeValid(geometry);
  if (!valid) {
    return null;
  }
  return meters === 0 || getBufferMethod(valid, crs, meters) === 'plane'
    ? buildGeometry({polygons: bufferInPlane(valid, meters / crs.metersPerUnit, segments)})
    : bufferOnEllipsoid(valid, crs, meters, segments);
}

/** Returns the method by which distances within `meters` of `geometry` are measured. */
export function getBufferMethod(geometry: Geometry, crs: Crs, meters: number): MeasureMethod {
  const bounds = getGeometryBounds(geometry);
  const padding = Math.max(0, meters) / crs.metersPerUnit;
  return bounds ? getMeasurer(crs).getMethod(padBounds(bounds, padding)) : 'plane';
}

export function assertBufferLimits(meters: number, segments: number): void {
  if (!(Math.abs(meters) <= MAX_BUFFER_DISTANCE_METERS)) {
    throw new AppError(
      'invalidAnalysisDistance',
      `Buffer distance ${meters} m exceeds ${MAX_BUFFER_DISTANCE_METERS} m`,
      {maxKilometers: MAX_BUFFER_DISTANCE_METERS / 1000},
    );
  }
  if (
    !Number.isInteger(segments) ||
    segments < MIN_BUFFER_SEGMENTS ||
    segments > MAX_BUFFER_SEGMENTS
  ) {
    throw new AppError(
      'invalidBufferSegments',
      `segments must be an integer from ${MIN_BUFFER_SEGMENTS} to ${MAX_BUFFER_SEGMENTS}, got ${segments}`,
      {min: MIN_BUFFER_SEGMENTS, max: MAX_BUFFER_SEGMENTS},
    );
  }
}
