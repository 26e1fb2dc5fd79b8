import {computeDifference, parseWkt} from '../../src/engine/geometry';
import type {Geometry} from '../../src/model/geometry';
import {getMeasurer} from '../../src/model/measure/measurer';
import type {Crs} from '../../src/model/projections/crs';

export const PLANE: Crs = {
  id: 'plane',
  name: 'Plane',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};
export const UTM_37N: Crs = {
  id: 'EPSG:32637',
  name: 'UTM 37N',
  epsg: 32637,
  kind: 'projected',
  proj4: '+proj=utm +zone=37 +datum=WGS84 +units=m',
  metersPerUnit: 1,
};

export const readWkt = (text: string) => parseWkt(text) as Geometry;

export const createPoint = (x: number, y: number): Geometry => ({
  type: 'Point',
  coordinates: [x, y],
});

export function createBox(minX: number, minY: number, maxX: number, maxY: number): Geometry {
  return readWkt(
    `POLYGON((${minX} ${minY}, ${maxX} ${minY}, ${maxX} ${maxY}, ${minX} ${maxY}, ${minX} ${minY}))`,
  );
}

export function measureArea(geometry: Geometry | null, crs = PLANE): number {
  return geometry ? getMeasurer(crs).measureArea(geometry).value : 0;
}

export function measureLength(geometry: Geometry | null): number {
  return geometry ? getMeasurer(PLANE).measureLength(geometry).value : 0;
}

/** Returns the area that is in only one of two polygons, by Turf. */
export function measureMismatch(first: Geometry | null, second: Geometry | null): number {
  if (!first || !second) {
    return measureArea(first ?? second);
  }
  return (
    measureArea(computeDifference(first, second)) + measureArea(computeDifference(second, first))
  );
}

/** Returns a valid, jagged polygon around (x, y). */
export function createStar(
  random: () => number,
  x: number,
  y: number,
  radius: number,
  vertexCount = 12,
): Geometry {
  const ring = Array.from({length: vertexCount}, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const distance = radius * (0.5 + random() / 2);
    return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
  });
  return {type: 'Polygon', coordinates: [[...ring, ring[0]]]};
}
