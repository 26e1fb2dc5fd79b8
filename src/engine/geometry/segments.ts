import {orient2d} from 'robust-predicates';

/** Segments in these functions are indices into arrays of x0, y0, x1, y1. */
type Coordinates = number[];

/** `crossing` is one point interior to both segments; `touching` is any other common point. */
export type SegmentContact = 'none' | 'touching' | 'crossing';

/** Returns, exactly, 1 when (x, y) is left of the segment's line, -1 when right, 0 when on it. */
export function getSide(coordinates: Coordinates, segment: number, x: number, y: number): number {
  const offset = segment * 4;
  // orient2d assumes a downward Y axis, so its sign is the opposite of ours.
  const determinant = orient2d(
    coordinates[offset],
    coordinates[offset + 1],
    coordinates[offset + 2],
    coordinates[offset + 3],
    x,
    y,
  );
  if (determinant === 0) {
    return 0;
  }
  return determinant < 0 ? 1 : -1;
}

/** Classifies, exactly, the contact of two segments whose boxes are known to intersect. */
export function classifyContact(
  firstCoordinates: Coordinates,
  first: number,
  secondCoordinates: Coordinates,
  second: number,
): SegmentContact {
  const secondSides = multiplyEndSides(firstCoordinates, first, secondCoordinates, second);
  if (secondSides > 0) {
    return 'none';
  }
  const firstSides = multiplyEndSides(secondCoordinates, second, firstCoordinates, first);
  if (firstSides > 0) {
    return 'none';
  }
  return firstSides < 0 && secondSides < 0 ? 'crossing' : 'touching';
}

function multiplyEndSides(lines: Coordinates, line: number, ends: Coordinates, segment: number) {
  const offset = segment * 4;
  return (
    getSide(lines, line, ends[offset], ends[offset + 1]) *
    getSide(lines, line, ends[offset + 2], ends[offset + 3])
  );
}

/** Returns the fraction along `first` at which the line of `second` meets it; NaN if collinear. */
export function findCrossingFraction(
  firstCoordinates: Coordinates,
  first: number,
  secondCoordinates: Coordinates,
  second: number,
): number {
  const x = secondCoordinates[second * 4];
  const y = secondCoordinates[second * 4 + 1];
  const deltaX = secondCoordinates[second * 4 + 2] - x;
  const deltaY = secondCoordinates[second * 4 + 3] - y;
  const offset = first * 4;
  const startArea =
    deltaX * (firstCoordinates[offset + 1] - y) - deltaY * (firstCoordinates[offset] - x);
  const endArea =
    deltaX * (firstCoordinates[offset + 3] - y) - deltaY * (firstCoordinates[offset + 2] - x);
  return Math.min(1, Math.max(0, startArea / (startArea - endArea)));
}

/** Returns the fraction along the segment of its point nearest to (x, y). */
export function findNearestFraction(
  coordinates: Coordinates,
  segment: number,
  x: number,
  y: number,
): number {
  const offset = segment * 4;
  const deltaX = coordinates[offset + 2] - coordinates[offset];
  const deltaY = coordinates[offset + 3] - coordinates[offset + 1];
  const projection = (x - coordinates[offset]) * deltaX + (y - coordinates[offset + 1]) * deltaY;
  return Math.min(1, Math.max(0, projection / (deltaX * deltaX + deltaY * deltaY)));
}

/** Returns the dot product of two segments: positive when they head less than 90° apart. */
export function computeDotProduct(coordinates: Coordinates, first: number, second: number): number {
  return (
    (coordinates[first * 4 + 2] - coordinates[first * 4]) *
      (coordinates[second * 4 + 2] - coordinates[second * 4]) +
    (coordinates[first * 4 + 3] - coordinates[first * 4 + 1]) *
      (coordinates[second * 4 + 3] - coordinates[second * 4 + 1])
  );
}

export function interpolateSegment(
  coordinates: Coordinates,
  segment: number,
  fraction: number,
): [x: number, y: number] {
  const offset = segment * 4;
  return [
    coordinates[offset] + fraction * (coordinates[offset + 2] - coordinates[offset]),
    coordinates[offset + 1] + fraction * (coordinates[offset + 3] - coordinates[offset + 1]),
  ];
}

export function getSegmentBounds(
  coordinates: Coordinates,
  segment: number,
): [number, number, number, number] {
  const offset = segment * 4;
  return [
    Math.min(coordinates[offset], coordinates[offset + 2]),
    Math.min(coordinates[offset + 1], coordinates[offset + 3]),
    Math.max(coordinates[offset], coordinates[offset + 2]),
    Math.max(coordinates[offset + 1], coordinates[offset + 3]),
  ];
}
