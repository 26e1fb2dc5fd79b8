import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {Geometry, Position} from '../../model/geometry';
import {buildGeometry, getParts, groupByDimension, type PolygonRings} from './parts';

/** The part of a jsts geometry that is used here; the package's own class types conflict. */
export interface JstsGeometry {
  isEmpty(): boolean;
}

const factory = new GeometryFactory();
const writer: {write(geometry: object): Geometry} = new GeoJSONWriter();

// Z and M are left out: jsts would interpolate them for some vertices and not for others.
const createCoordinate = (position: Position) => new Coordinate(position[0], position[1]);
const createPoint = (position: Position) => factory.createPoint(createCoordinate(position));
const createLine = (path: Position[]) => factory.createLineString(path.map(createCoordinate));

function createPolygon(rings: PolygonRings): JstsGeometry {
  const [shell, ...holes] = rings.map(ring => factory.createLinearRing(ring.map(createCoordinate)));
  return factory.createPolygon(shell, holes);
}

export function convertToJsts(geometry: Geometry): JstsGeometry {
  switch (geometry.type) {
    case 'Point':
      return createPoint(geometry.coordinates);
    case 'MultiPoint':
      return factory.createMultiPoint(geometry.coordinates.map(createPoint));
    case 'LineString':
      return createLine(geometry.coordinates);
    case 'MultiLineString':
      return factory.createMultiLineString(geometry.coordinates.map(createLine));
    case 'Polygon':
      return createPolygon(geometry.coordinates);
    case 'MultiPolygon':
      return factory.createMultiPolygon(geometry.coordinates.map(createPolygon));
    case 'GeometryCollection':
      return factory.createGeometryCollection(
        groupByDimension(getParts(geometry)).map(convertToJsts),
      );
  }
}

export function convertFromJsts(geometry: JstsGeometry): Geometry | null {
  return geometry.isEmpty() ? null : buildGeometry(getParts(writer.write(geometry)));
}

/** Runs a jsts `operation`. jsts throws for malformed rings and inconsistent topology. */
export function callJsts<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new AppError('invalidGeometry', `jsts rejected a geometry: ${getErrorMessage(error)}`);
  }
}
