import Flatbush from 'flatbush';

import type {Bounds, Geometry, Position} from '../../../model/geometry';
import {getLines, getPathsBounds, getPoints, getPolygons} from '../../../model/geometryParts';
import {computeSignedArea} from '../../geometry/parts';

type Ring = Position[];

interface MeasuredRing {
  ring: Ring;
  bounds: Bounds;
  area: number;
}

/** Below this ring count a scan is faster than building an index. */
const MIN_INDEXED_RING_COUNT = 32;

/** Appends the first position unless the ring already ends with it. */
export function closeRing(ring: Ring): Ring {
  const first = ring[0];
  const last = ring[ring.length - 1];
  if (first && (first[0] !== last[0] || first[1] !== last[1])) {
    ring.push([...first]);
  }
  return ring;
}

export function createPointGeometry(points: Position[]): Geometry | null {
  return points.length === 0 ? null : {type: 'MultiPoint', coordinates: points};
}

export function createLineGeometry(lines: Position[][]): Geometry | null {
  if (lines.length <= 1) {
    return lines[0]?.length ? {type: 'LineString', coordinates: lines[0]} : null;
  }
  return {type: 'MultiLineString', coordinates: lines};
}

export function createPolygonGeometry(polygons: Ring[][]): Geometry | null {
  if (polygons.length <= 1) {
    return polygons[0]?.[0]?.length ? {type: 'Polygon', coordinates: polygons[0]} : null;
  }
  return {type: 'MultiPolygon', coordinates: polygons};
}

export function createCollection(parts: (Geometry | null)[]): Geometry | null {
  const geometries = parts.filter(part => part !== null);
  return geometries.length === 0 ? null : {type: 'GeometryCollection', geometries};
}

/**
 * Groups rings into polygons by containment, whatever their order: a ring is a hole of the
 * smallest ring around it, unless that one is a hole itself. No ring is dropped or reversed.
 * @param canBeHole Rings for which it returns false are always outer rings.
 */
export function assemblePolygons(
  rings: Ring[],
  canBeHole: (signedArea: number) => boolean = () => true,
): Ring[][] {
  if (rings.length === 1) {
    return [[closeRing(rings[0])]];
  }
  const measured = rings.flatMap(measureRing);
  const findCandidates = createCandidateSearch(measured);
  const shells = new Map<MeasuredRing, MeasuredRing>();
  const largestFirst = [...measured].sort((a, b) => Math.abs(b.area) - Math.abs(a.area));
  for (const inner of largestFirst.filter(({area}) => canBeHole(area))) {
    const parent = findCandidates(inner)
      .filter(outer => Math.abs(outer.area) > Math.abs(inner.area))
      .sort((a, b) => Math.abs(a.area) - Math.abs(b.area))
      .find(outer => containsRing(outer, inner));
    if (parent && !shells.has(parent)) {
      shells.set(inner, parent);
    }
  }
  const polygons = new Map(measured.filter(item => !shells.has(item)).map(s => [s, [s.ring]]));
  for (const item of measured) {
    const shell = shells.get(item);
    if (shell) {
      polygons.get(shell)?.push(item.ring);
    }
  }
  return [...polygons.values()];
}

function measureRing(ring: Ring): MeasuredRing[] {
  const bounds = getPathsBounds([ring]);
  return bounds ? [{ring: closeRing(ring), bounds, area: computeSignedArea(ring)}] : [];
}

function createCandidateSearch(rings: MeasuredRing[]): (inner: MeasuredRing) => MeasuredRing[] {
  if (rings.length < MIN_INDEXED_RING_COUNT) {
    return () => rings;
  }
  const index = new Flatbush(rings.length);
  rings.forEach(({bounds}) => index.add(...bounds));
  index.finish();
  return ({ring: [[x, y]]}) => index.search(x, y, x, y).map(position => rings[position]);
}

function containsRing(outer: MeasuredRing, inner: MeasuredRing): boolean {
  const [minX, minY, maxX, maxY] = outer.bounds;
  const {bounds} = inner;
  if (bounds[0] < minX || bounds[1] < minY || bounds[2] > maxX || bounds[3] > maxY) {
    return false;
  }
  // A hole may touch its outer ring, so the first vertex that is off the ring decides.
  for (const position of inner.ring) {
    const location = locatePoint(position, outer.ring);
    if (location !== 'boundary') {
      return location === 'inside';
    }
  }
  const [first, second = first] = inner.ring;
  const midpoint = [(first[0] + second[0]) / 2, (first[1] + second[1]) / 2];
  return locatePoint(midpoint, outer.ring) !== 'outside';
}

function locatePoint([x, y]: Position, ring: Ring): 'inside' | 'outside' | 'boundary' {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const y1 = ring[index - 1][1] - y;
    const y2 = ring[index][1] - y;
    if (y1 * y2 > 0) {
      continue;
    }
    const x1 = ring[index - 1][0] - x;
    const x2 = ring[index][0] - x;
    const cross = x1 * y2 - x2 * y1;
    if (cross === 0 && x1 * x2 <= 0) {
      return 'boundary';
    }
    if (y1 > 0 !== y2 > 0 && cross > 0 === y2 > y1) {
      isInside = !isInside;
    }
  }
  return isInside ? 'inside' : 'outside';
}

/** Returns a multi-geometry for a collection whose parts are all of one kind. */
export function mergeParts(geometry: Geometry | null): Geometry | null {
  if (geometry?.type !== 'GeometryCollection' || geometry.hasM) {
    return geometry;
  }
  const parts = [
    createPointGeometry(getPoints(geometry)),
    createLineGeometry(getLines(geometry)),
    createPolygonGeometry(getPolygons(geometry)),
  ].filter(part => part !== null);
  return parts.length === 1 ? parts[0] : geometry;
}
