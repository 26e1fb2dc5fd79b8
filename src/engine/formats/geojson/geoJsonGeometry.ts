import type {Geometry, Position} from '../../../model/geometry';
import {closeRing, createCollection} from '../common/rings';

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function readArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new TypeError(
      `expected an array of coordinates, found ${JSON.stringify(value)?.slice(0, 40)}`,
    );
  }
  return value;
}

function readOrdinate(value: unknown): number {
  const ordinate = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  if (typeof ordinate !== 'number' || !Number.isFinite(ordinate)) {
    throw new TypeError(`the coordinate ${JSON.stringify(value)?.slice(0, 40)} is not a number`);
  }
  return ordinate;
}

/** Counts the ordinates of a geometry, so that all of its positions can be given the same number. */
class PositionReader {
  minDimension = Infinity;
  maxDimension = 0;
  private readonly paths: Position[][] = [];

  readonly readPath = (value: unknown): Position[] => {
    const path = readArray(value).map(this.readPosition);
    this.paths.push(path);
    return path;
  };

  readonly readRings = (value: unknown): Position[][] =>
    readArray(value).map(this.readPath).filter(isNotEmpty).map(closeRing);

  padPositions(): void {
    if (this.minDimension < this.maxDimension) {
      for (const position of this.paths.flat()) {
        position.push(...Array<number>(this.maxDimension - position.length).fill(0));
      }
    }
  }

  private readonly readPosition = (value: unknown): Position => {
    const ordinates = readArray(value);
    const position = [readOrdinate(ordinates[0]), readOrdinate(ordinates[1])];
    for (let axis = 2; axis < 4 && (ordinates[axis] ?? null) !== null; axis++) {
      position.push(readOrdinate(ordinates[axis]));
    }
    this.minDimension = Math.min(this.minDimension, position.length);
    this.maxDimension = Math.max(this.maxDimension, position.length);
    return position;
  };
}

function isNotEmpty(items: unknown[]): boolean {
  return items.length > 0;
}

/**
 * Validates a parsed GeoJSON geometry and returns a clean copy; an empty one is null.
 * A fourth ordinate is a measure.
 * @throws TypeError for anything that is not a geometry.
 */
export function readGeometry(value: unknown): Geometry | null {
  const reader = new PositionReader();
  const geometry = readShape(value, reader);
  reader.padPositions();
  return geometry && reader.maxDimension === 4 ? {...geometry, hasM: true} : geometry;
}

function readShape(value: unknown, reader: PositionReader): Geometry | null {
  if (value === null || value === undefined) {
    return null;
  }
  if (!isRecord(value)) {
    throw new TypeError('the geometry is not an object');
  }
  const type = String(value.type).toLowerCase();
  if (type === 'geometrycollection') {
    return createCollection(readArray(value.geometries).map(part => readShape(part, reader)));
  }
  if (value.coordinates === null || Object.keys(value).length === 0) {
    return null;
  }
  const items = readArray(value.coordinates);
  const geometry = isNotEmpty(items) ? readCoordinates(type, items, reader) : null;
  return geometry && isNotEmpty(geometry.coordinates) ? geometry : null;
}

function readCoordinates(
  type: string,
  items: unknown[],
  {readPath, readRings}: PositionReader,
): Exclude<Geometry, {type: 'GeometryCollection'}> {
  switch (type) {
    case 'point':
      return {type: 'Point', coordinates: readPath([items])[0]};
    case 'multipoint':
      return {type: 'MultiPoint', coordinates: readPath(items)};
    case 'linestring':
      return {type: 'LineString', coordinates: readPath(items)};
    case 'multilinestring':
      return {type: 'MultiLineString', coordinates: items.map(readPath).filter(isNotEmpty)};
    case 'polygon':
      return {type: 'Polygon', coordinates: readRings(items)};
    case 'multipolygon':
      return {type: 'MultiPolygon', coordinates: items.map(readRings).filter(isNotEmpty)};
    default:
      throw new TypeError(`unknown geometry type "${type.slice(0, 40)}"`);
  }
}
