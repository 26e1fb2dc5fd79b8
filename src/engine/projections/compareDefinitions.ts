import {ZERO_SHIFT} from './definition';
import type {CrsDefinition, DatumDefinition, DatumShift} from './definition';
import type {EllipsoidDefinition, ParameterName, ProjectionParameters} from './definition';

/** Files round their parameters differently. Each tolerance is a few millimeters on the ground. */
const LENGTH_TOLERANCE = 0.002;
const ANGLE_TOLERANCE = 2e-8;
const SCALE_TOLERANCE = 5e-10;
const FLATTENING_TOLERANCE = 5e-7;
const SHIFT_TOLERANCE = 1e-4;

function isClose(first: number, second: number, tolerance: number): boolean {
  return Math.abs(first - second) <= tolerance;
}

function isSameEllipsoid(first: EllipsoidDefinition, second: EllipsoidDefinition): boolean {
  return (
    isClose(first.semiMajorAxis, second.semiMajorAxis, LENGTH_TOLERANCE) &&
    isClose(first.inverseFlattening, second.inverseFlattening, FLATTENING_TOLERANCE)
  );
}

/** An unknown shift equals a zero shift. */
export function isSameShift(first: DatumShift | null, second: DatumShift | null): boolean {
  return (first ?? ZERO_SHIFT).every((value, index) =>
    isClose(value, (second ?? ZERO_SHIFT)[index], SHIFT_TOLERANCE),
  );
}

export function isSameDatumDefinition(first: DatumDefinition, second: DatumDefinition): boolean {
  return (
    isSameEllipsoid(first.ellipsoid, second.ellipsoid) &&
    isSameShift(first.shift, second.shift) &&
    isClose(first.primeMeridian, second.primeMeridian, ANGLE_TOLERANCE)
  );
}

export function isSameUnit(firstMeters: number, secondMeters: number): boolean {
  return isClose(firstMeters / secondMeters, 1, SCALE_TOLERANCE);
}

/** Compares everything except the datum. */
export function isSameProjection(first: CrsDefinition, second: CrsDefinition): boolean {
  if (
    first.method !== second.method ||
    first.flags.join() !== second.flags.join() ||
    String(first.affine) !== String(second.affine) ||
    !isSameUnit(first.metersPerUnit, second.metersPerUnit)
  ) {
    return false;
  }
  const firstParameters = sortParallels(first.parameters);
  const secondParameters = sortParallels(second.parameters);
  const names = Object.keys({...firstParameters, ...secondParameters}) as ParameterName[];
  return names.every(name =>
    isClose(firstParameters[name] ?? 0, secondParameters[name] ?? 0, getTolerance(name)),
  );
}

function getTolerance(name: ParameterName): number {
  if (name === 'k') {
    return SCALE_TOLERANCE;
  }
  return name === 'x_0' || name === 'y_0' || name === 'h_0' ? LENGTH_TOLERANCE : ANGLE_TOLERANCE;
}

/** The two standard parallels of a conic projection may come in either order. */
function sortParallels(parameters: ProjectionParameters): ProjectionParameters {
  const {lat_1: first, lat_2: second} = parameters;
  return first !== undefined && second !== undefined && first > second
    ? {...parameters, lat_1: second, lat_2: first}
    : parameters;
}
