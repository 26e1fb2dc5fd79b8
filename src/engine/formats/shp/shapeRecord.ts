import type * as GeoJson from 'geojson';

import type {Geometry, Position} from '../../../model/geometry';
import {computeSignedArea} from '../../geometry/parts';
import {
  assemblePolygons,
  closeRing,
  createLineGeometry,
  createPointGeometry,
  createPolygonGeometry,
} from '../common/rings';
import {
  M_TYPE_OFFSET,
  MIN_MEASURE,
  PATCH_TYPE,
  RANGE_BYTES,
  SHAPE_TYPE,
  SHP_MULTIPOINT,
  SHP_PARTS,
  SHP_POINT,
  XY_BYTES,
  Z_TYPE_OFFSET,
} from './shpLayout';

export interface ShapeType {
  /** The code in the file. */
  code: number;
  /** The `SHAPE_TYPE` without Z and M. */
  baseType: number;
  hasZ: boolean;
}

/** Where the arrays of one record lie in a slice of the file. */
export interface ShapeRecord {
  start: number;
  end: number;
  partCount: number;
  pointCount: number;
  pointsOffset: number;
}

export function findShapeType(code: number): ShapeType | null {
  if (code === SHAPE_TYPE.multipatch) {
    return {code, baseType: code, hasZ: true};
  }
  const baseType = code % Z_TYPE_OFFSET;
  const isKnown =
    code >= 0 && code - baseType <= M_TYPE_OFFSET && Object.values(SHAPE_TYPE).includes(baseType);
  return isKnown ? {code, baseType, hasZ: code - baseType === Z_TYPE_OFFSET} : null;
}

/**
 * Checks the counts of a record against its length, which shpjs does not do.
 * @returns Null for a null shape.
 * @throws RangeError for a damaged record.
 */
export function measureRecord(
  view: DataView,
  start: number,
  end: number,
  type: ShapeType,
): ShapeRecord | null {
  const code = start === end ? SHAPE_TYPE.null : view.getInt32(start, true);
  if (code === SHAPE_TYPE.null) {
    return null;
  }
  if (code !== type.code) {
    throw new RangeError(`shape type ${code} in a file of type ${type.code}`);
  }
  const record = {
    start,
    end,
    partCount: 0,
    pointCount: 1,
    pointsOffset: start + SHP_POINT.coordinates,
  };
  if (type.baseType === SHAPE_TYPE.multipoint) {
    record.pointCount = view.getUint32(start + SHP_MULTIPOINT.pointCount, true);
    record.pointsOffset = start + SHP_MULTIPOINT.points;
  } else if (type.baseType !== SHAPE_TYPE.point) {
    record.partCount = view.getUint32(start + SHP_PARTS.partCount, true);
    record.pointCount = view.getUint32(start + SHP_PARTS.pointCount, true);
    const bytesPerPart = type.baseType === SHAPE_TYPE.multipatch ? 8 : 4;
    record.pointsOffset = start + SHP_PARTS.parts + record.partCount * bytesPerPart;
  }
  if (record.pointsOffset + record.pointCount * XY_BYTES > end) {
    throw new RangeError(`${record.pointCount} points do not fit in ${end - start} bytes`);
  }
  if (type.baseType !== SHAPE_TYPE.point) {
    assertFiniteCoordinates(view, record);
  }
  let previousStart = 0;
  for (let part = 1; part < record.partCount; part++) {
    const partStart = view.getInt32(start + SHP_PARTS.parts + part * 4, true);
    if (partStart < previousStart || partStart > record.pointCount) {
      throw new RangeError(`part ${part} starts at point ${partStart}`);
    }
    previousStart = partStart;
  }
  return record;
}

function assertFiniteCoordinates(view: DataView, {pointsOffset, pointCount}: ShapeRecord): void {
  const end = pointsOffset + pointCount * XY_BYTES;
  let sum = 0;
  for (let offset = pointsOffset; offset < end; offset += XY_BYTES) {
    // Zero times a finite number is zero, and times any other is NaN.
    sum += 0 * view.getFloat64(offset, true) + 0 * view.getFloat64(offset + XY_BYTES / 2, true);
  }
  if (Number.isNaN(sum)) {
    throw new RangeError('a coordinate is not a finite number');
  }
}

function getPaths(parsed: GeoJson.Geometry): Position[][] {
  switch (parsed.type) {
    case 'Point':
      return [[parsed.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [parsed.coordinates];
    case 'MultiLineString':
      return parsed.coordinates;
    default:
      throw new RangeError(`unexpected geometry type ${parsed.type}`);
  }
}

/** Builds the geometry of a record from the XY points or lines that shpjs parsed. */
export function completeGeometry(
  parsed: GeoJson.Geometry,
  view: DataView,
  record: ShapeRecord,
  type: ShapeType,
): Geometry | null {
  const paths = getPaths(parsed);
  const isEmptyPoint = parsed.type === 'Point' && parsed.coordinates.some(isEmptyOrdinate);
  if (record.pointCount === 0 || isEmptyPoint) {
    return null;
  }
  const hasM = type.code > Z_TYPE_OFFSET && appendZAndM(paths, view, record, type);
  let geometry: Geometry | null = parsed;
  if (type.baseType === SHAPE_TYPE.polygon) {
    geometry = createPolygonGeometry(assembleShapeRings(paths));
  } else if (type.baseType === SHAPE_TYPE.multipatch) {
    geometry = createPolygonGeometry(assemblePatches(paths, view, record));
  } else if (type.baseType === SHAPE_TYPE.polyline) {
    geometry = createLineGeometry(paths);
  } else if (type.baseType === SHAPE_TYPE.multipoint) {
    geometry = createPointGeometry(paths[0]);
  }
  return geometry && hasM ? {...geometry, hasM} : geometry;
}

/** ArcGIS writes an empty point as NaN or as the lowest double. */
export function isEmptyOrdinate(ordinate: number): boolean {
  return !(Math.abs(ordinate) < -MIN_MEASURE);
}

/** Outer rings run clockwise. Where the largest ring does not, only containment tells the holes. */
function assembleShapeRings(rings: Position[][]): Position[][][] {
  if (rings.length === 1) {
    return assemblePolygons(rings);
  }
  const largestArea = rings
    .map(computeSignedArea)
    .reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a), 0);
  return assemblePolygons(rings, signedArea => signedArea > 0 || largestArea > 0);
}

/** Returns true when measures were appended; a record whose measures are all "no data" has none. */
function appendZAndM(
  paths: Position[][],
  view: DataView,
  record: ShapeRecord,
  type: ShapeType,
): boolean {
  const positions = paths.flat();
  const rangeBytes = type.baseType === SHAPE_TYPE.point ? 0 : RANGE_BYTES;
  let offset = record.pointsOffset + record.pointCount * XY_BYTES;
  const readValues = (): number[] | null => {
    const valuesOffset = offset + rangeBytes;
    offset = valuesOffset + record.pointCount * 8;
    return offset > record.end
      ? null
      : positions.map((_, index) => view.getFloat64(valuesOffset + index * 8, true));
  };
  if (type.hasZ) {
    const heights = readValues();
    if (!heights) {
      throw new RangeError('the Z values are missing');
    }
    positions.forEach((position, index) => position.push(heights[index]));
  }
  const measures = readValues();
  if (!measures?.some(measure => measure > MIN_MEASURE)) {
    return false;
  }
  positions.forEach((position, index) => position.push(measures[index]));
  return true;
}

function assemblePatches(paths: Position[][], view: DataView, record: ShapeRecord): Position[][][] {
  if (paths.length !== record.partCount) {
    throw new RangeError('a multipatch has an empty part');
  }
  const typesOffset = record.start + SHP_PARTS.parts + record.partCount * 4;
  const polygons: Position[][][] = [];
  let openPolygon: Position[][] | null = null;
  paths.forEach((path, part) => {
    const patchType = view.getInt32(typesOffset + part * 4, true);
    if (patchType === PATCH_TYPE.triangleStrip || patchType === PATCH_TYPE.triangleFan) {
      for (let index = 2; index < path.length; index++) {
        const first = path[patchType === PATCH_TYPE.triangleFan ? 0 : index - 2];
        polygons.push([
          [first, path[index - 1], path[index], first].map(position => [...position]),
        ]);
      }
      openPolygon = null;
    } else if (
      openPolygon &&
      (patchType === PATCH_TYPE.innerRing || patchType === PATCH_TYPE.ring)
    ) {
      openPolygon.push(closeRing(path));
    } else {
      openPolygon = [closeRing(path)];
      polygons.push(openPolygon);
    }
  });
  return polygons;
}
