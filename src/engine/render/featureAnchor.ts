import polylabel from 'polylabel';

import {PartKind} from '../../model/geometryParts';
import type {Point} from '../../model/viewport';
import {getPartPositions} from '../store/assembleGeometry';
import type {PackedGeometries} from '../store/PackedGeometries';

/** A centroid is kept when the boundary is at least this many square roots of the area away. */
const MIN_CENTROID_CLEARANCE = 0.25;
/** Of the polygon's shorter side. */
const POLE_PRECISION = 0.02;

/**
 * Returns where a feature's label or chart goes, in the layer CRS: well inside its largest polygon,
 * halfway along its longest line, or at its first point. It does not depend on the view.
 */
export function getFeatureAnchor(store: PackedGeometries, index: number): Point {
  const firstPart = store.partStarts[index];
  const endPart = store.partEnds[index];
  const shell = findLargestPart(store, firstPart, endPart, PartKind.shell, part =>
    Math.abs(measureRing(store, part).area),
  );
  if (shell >= 0) {
    let endRing = shell + 1;
    while (endRing < endPart && store.partKinds[endRing] === PartKind.hole) {
      endRing++;
    }
    return getInteriorPoint(store, shell, endRing);
  }
  const line = findLargestPart(
    store,
    firstPart,
    endPart,
    PartKind.line,
    part => walkLine(store, part, Infinity).distance,
  );
  if (line >= 0) {
    return walkLine(store, line, walkLine(store, line, Infinity).distance / 2).point;
  }
  const offset = store.vertexStarts[firstPart] * 2;
  return [store.coordinates[offset], store.coordinates[offset + 1]];
}

/** Returns -1 when no part of `kind` has a positive size. */
function findLargestPart(
  store: PackedGeometries,
  firstPart: number,
  endPart: number,
  kind: PartKind,
  getSize: (part: number) => number,
): number {
  let largestPart = -1;
  let largestSize = 0;
  for (let part = firstPart; part < endPart; part++) {
    const size = store.partKinds[part] === kind ? getSize(part) : 0;
    if (size > largestSize) {
      largestPart = part;
      largestSize = size;
    }
  }
  return largestPart;
}

function getInteriorPoint(store: PackedGeometries, shell: number, endRing: number): Point {
  const {area, centroid} = measureRing(store, shell);
  const minClearance = MIN_CENTROID_CLEARANCE * Math.sqrt(Math.abs(area));
  if (getClearance(store, shell, endRing, centroid) >= minClearance) {
    return centroid;
  }
  const rings = Array.from({length: endRing - shell}, (_, ring) =>
    getPartPositions(store, shell + ring),
  );
  // Twice the area over the perimeter is about the width of a polygon, however it winds.
  const width = (2 * Math.abs(area)) / walkLine(store, shell, Infinity).distance;
  const [x, y] = polylabel(rings as Point[][], Math.max(width / 4, minClearance * POLE_PRECISION));
  return [x, y];
}

function measureRing(store: PackedGeometries, part: number): {area: number; centroid: Point} {
  const {coordinates, vertexStarts} = store;
  const start = vertexStarts[part] * 2;
  const originX = coordinates[start];
  const originY = coordinates[start + 1];
  let doubleArea = 0;
  let sumX = 0;
  let sumY = 0;
  for (let offset = start + 2; offset < vertexStarts[part + 1] * 2 - 2; offset += 2) {
    const fromX = coordinates[offset] - originX;
    const fromY = coordinates[offset + 1] - originY;
    const toX = coordinates[offset + 2] - originX;
    const toY = coordinates[offset + 3] - originY;
    const cross = fromX * toY - toX * fromY;
    doubleArea += cross;
    sumX += (fromX + toX) * cross;
    sumY += (fromY + toY) * cross;
  }
  return {
    area: doubleArea / 2,
    centroid: [originX + sumX / (3 * doubleArea), originY + sumY / (3 * doubleArea)],
  };
}

/** Returns the distance from `point` to the nearest ring, or 0 when it is outside the polygon. */
function getClearance(
  store: PackedGeometries,
  shell: number,
  endRing: number,
  [x, y]: Point,
): number {
  const {coordinates, vertexStarts} = store;
  let isInside = false;
  let minSquaredDistance = Infinity;
  for (let part = shell; part < endRing; part++) {
    for (
      let offset = vertexStarts[part] * 2;
      offset < vertexStarts[part + 1] * 2 - 2;
      offset += 2
    ) {
      const fromX = coordinates[offset] - x;
      const fromY = coordinates[offset + 1] - y;
      const deltaX = coordinates[offset + 2] - coordinates[offset];
      const deltaY = coordinates[offset + 3] - coordinates[offset + 1];
      if (fromY > 0 !== coordinates[offset + 3] > y && fromX - (fromY * deltaX) / deltaY > 0) {
        isInside = !isInside;
      }
      const projection = -(fromX * deltaX + fromY * deltaY) / (deltaX ** 2 + deltaY ** 2) || 0;
      const fraction = Math.max(0, Math.min(1, projection));
      const squaredDistance = (fromX + fraction * deltaX) ** 2 + (fromY + fraction * deltaY) ** 2;
      minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
    }
  }
  return isInside ? Math.sqrt(minSquaredDistance) : 0;
}

/** Follows a part for `maxDistance` or to its end. Returns where it stopped and how far that is. */
function walkLine(
  {coordinates, vertexStarts}: PackedGeometries,
  part: number,
  maxDistance: number,
): {point: Point; distance: number} {
  const last = vertexStarts[part + 1] * 2 - 2;
  let distance = 0;
  for (let offset = vertexStarts[part] * 2; offset < last; offset += 2) {
    const deltaX = coordinates[offset + 2] - coordinates[offset];
    const deltaY = coordinates[offset + 3] - coordinates[offset + 1];
    const length = Math.sqrt(deltaX ** 2 + deltaY ** 2);
    if (distance + length > maxDistance) {
      const fraction = (maxDistance - distance) / length;
      const point: Point = [
        coordinates[offset] + deltaX * fraction,
        coordinates[offset + 1] + deltaY * fraction,
      ];
      return {point, distance: maxDistance};
    }
    distance += length;
  }
  return {point: [coordinates[last], coordinates[last + 1]], distance};
}
