import proj4 from 'proj4';

import {AppError} from '../errors/AppError';
import type {Bounds, Geometry, Position} from '../geometry';
import type {AffineCoefficients, Crs} from './crs';
import {getDatumParameters} from './geographicBase';
import {registerSphericalEqc} from './sphericalEqc';

/** Converts coordinates between two systems. A point outside either domain becomes NaN, NaN. */
export interface Transformer {
  /** True when coordinates come back unchanged, so that callers can skip their loops. */
  readonly isIdentity: boolean;
  transformPoint(x: number, y: number): [x: number, y: number];
  /** Transforms interleaved X, Y pairs in place. */
  transformCoordinates(coordinates: Float64Array): void;
  /** Returns a new geometry, or the argument for an identity. Z and M are kept. */
  transformGeometry<G extends Geometry>(geometry: G): G;
  /** Returns the bounds of the part that is inside both domains, or null when none is. */
  transformBounds(bounds: Bounds): Bounds | null;
}

type PointFunction = (x: number, y: number) => [x: number, y: number];

/** Intervals along each side of the grid that `transformBounds` samples. */
const BOUNDS_GRID_SIZE = 16;
const MAX_CACHED_TRANSFORMERS = 64;
const MAX_LATITUDE = 90 + 1e-6;

const IDENTITY: Transformer = {
  isIdentity: true,
  transformPoint: (x, y) => [x, y],
  transformCoordinates: () => {},
  transformGeometry: geometry => geometry,
  transformBounds: bounds => bounds,
};

const transformerCache = new Map<string, Transformer>();

registerSphericalEqc();

/**
 * Returns the transformer from `from` to `to`; repeated calls share one instance.
 * Throws `incompatibleCrs` when exactly one of the systems is NonEarth.
 */
export function createTransformer(from: Crs, to: Crs): Transformer {
  if (from.id === to.id) {
    return IDENTITY;
  }
  const key = `${from.id}\n${to.id}`;
  let transformer = transformerCache.get(key);
  if (!transformer) {
    const transformPoint = createPointFunction(from, to);
    transformer = transformPoint ? wrapPointFunction(transformPoint) : IDENTITY;
    if (transformerCache.size >= MAX_CACHED_TRANSFORMERS) {
      transformerCache.clear();
    }
    transformerCache.set(key, transformer);
  }
  return transformer;
}

/** True when no datum shift is applied between the two systems. */
export function isSameDatum(first: Crs, second: Crs): boolean {
  if (first.datum && first.datum.code === second.datum?.code) {
    return true;
  }
  return getDatumParameters(first.proj4 ?? '') === getDatumParameters(second.proj4 ?? '');
}

/** Returns null when the transformation is an identity. */
function createPointFunction(from: Crs, to: Crs): PointFunction | null {
  if (from.proj4 === null && to.proj4 === null) {
    const factor = from.metersPerUnit / to.metersPerUnit;
    return factor === 1 ? null : (x, y) => [x * factor, y * factor];
  }
  if (from.proj4 === null || to.proj4 === null) {
    throw new AppError('incompatibleCrs', `No transformation from ${from.id} to ${to.id}`, {
      from: from.name,
      to: to.name,
    });
  }
  const [source, target] = isSameDatum(from, to)
    ? [removeShift(from.proj4), removeShift(to.proj4)]
    : [from.proj4, to.proj4];
  if (source === target && String(from.affine) === String(to.affine)) {
    return null;
  }
  const project = createProj4Function(source, target, from.kind === 'geographic');
  if (!from.affine && !to.affine) {
    return project;
  }
  return (x, y) => applyAffine(to.affine, project(...invertAffine(from.affine, [x, y])));
}

function removeShift(projString: string): string {
  return projString.replace(/ \+towgs84=\S+/, '');
}

function createProj4Function(source: string, target: string, isGeographic: boolean): PointFunction {
  const sourceProjection = new proj4.Proj(source);
  const targetProjection = new proj4.Proj(target);
  // Only south- and west-oriented systems, such as Krovak, have this parameter.
  const enforceAxis = source.includes('+axis=') || target.includes('+axis=');
  return (x, y) => {
    if (!Number.isFinite(x + y) || (isGeographic && Math.abs(y) > MAX_LATITUDE)) {
      return [NaN, NaN];
    }
    try {
      const point = proj4.transform(sourceProjection, targetProjection, {x, y}, enforceAxis);
      return point && Number.isFinite(point.x + point.y) ? [point.x, point.y] : [NaN, NaN];
    } catch {
      // Some of proj4's projections throw outside their domain instead of returning null.
      return [NaN, NaN];
    }
  };
}

function applyAffine(
  affine: AffineCoefficients | undefined,
  [x, y]: [number, number],
): [number, number] {
  if (!affine) {
    return [x, y];
  }
  const [a, b, c, d, e, f] = affine;
  return [a * x + b * y + c, d * x + e * y + f];
}

function invertAffine(
  affine: AffineCoefficients | undefined,
  [x, y]: [number, number],
): [number, number] {
  if (!affine) {
    return [x, y];
  }
  const [a, b, c, d, e, f] = affine;
  const determinant = a * e - b * d;
  return [(e * (x - c) - b * (y - f)) / determinant, (a * (y - f) - d * (x - c)) / determinant];
}

function wrapPointFunction(transformPoint: PointFunction): Transformer {
  const transformPosition = (position: Position): Position => {
    const point = transformPoint(position[0], position[1]);
    return position.length > 2 ? [...point, ...position.slice(2)] : point;
  };
  return {
    isIdentity: false,
    transformPoint,
    transformCoordinates(coordinates) {
      for (let index = 0; index < coordinates.length; index += 2) {
        const point = transformPoint(coordinates[index], coordinates[index + 1]);
        coordinates[index] = point[0];
        coordinates[index + 1] = point[1];
      }
    },
    transformGeometry: <G extends Geometry>(geometry: G) =>
      mapPositions(geometry, transformPosition) as G,
    transformBounds: bounds => sampleBounds(bounds, transformPoint),
  };
}

/** Returns a copy of `geometry` in which every position is replaced by `convert(position)`. */
export function mapPositions(
  geometry: Geometry,
  convert: (position: Position) => Position,
): Geometry {
  const convertLine = (line: Position[]) => line.map(convert);
  switch (geometry.type) {
    case 'Point':
      return {...geometry, coordinates: convert(geometry.coordinates)};
    case 'MultiPoint':
    case 'LineString':
      return {...geometry, coordinates: convertLine(geometry.coordinates)};
    case 'MultiLineString':
    case 'Polygon':
      return {...geometry, coordinates: geometry.coordinates.map(convertLine)};
    case 'MultiPolygon':
      return {...geometry, coordinates: geometry.coordinates.map(rings => rings.map(convertLine))};
    case 'GeometryCollection':
      return {
        ...geometry,
        geometries: geometry.geometries.map(part => mapPositions(part, convert)),
      };
  }
}

/** Samples the interior too, because extremes lie there for polar and world extents. */
function sampleBounds(
  [minX, minY, maxX, maxY]: Bounds,
  transformPoint: PointFunction,
): Bounds | null {
  const result: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let row = 0; row <= BOUNDS_GRID_SIZE; row++) {
    for (let column = 0; column <= BOUNDS_GRID_SIZE; column++) {
      const [x, y] = transformPoint(
        minX + ((maxX - minX) * column) / BOUNDS_GRID_SIZE,
        minY + ((maxY - minY) * row) / BOUNDS_GRID_SIZE,
      );
      if (!Number.isNaN(x)) {
        result[0] = Math.min(result[0], x);
        result[1] = Math.min(result[1], y);
        result[2] = Math.max(result[2], x);
        result[3] = Math.max(result[3], y);
      }
    }
  }
  return result[0] <= result[2] ? result : null;
}
