import {PATH_UNITS_PER_DP} from '../../../model/displayList';
import type {ScreenShape} from '../shapes/ScreenShape';

const MAX_BYTES_PER_VERTEX = 24;

const [MOVE, LINE, CLOSE, SPACE, MINUS, ZERO] = [...'Mlz -0'].map(character =>
  character.charCodeAt(0),
);

const decoder = new TextDecoder();
let bytes = new Uint8Array(64 * 1024);

/** Returns SVG path data for the paths of `shape`. */
export function formatLines(shape: ScreenShape): string {
  return formatShape(shape, false);
}

/** Returns SVG path data with the exterior clockwise and holes reversed, for the nonzero rule. */
export function formatPolygon(shape: ScreenShape): string {
  return formatShape(shape, true);
}

/** Writes bytes, since converting each number to a string is several times slower. */
function formatShape(shape: ScreenShape, isPolygon: boolean): string {
  const capacity = (shape.coordinateCount / 2 + shape.pathCount) * MAX_BYTES_PER_VERTEX;
  if (bytes.length < capacity) {
    bytes = new Uint8Array(capacity * 2);
  }
  let length = 0;
  for (let pathIndex = 0; pathIndex < shape.pathCount; pathIndex++) {
    const isReversed = isPolygon && shape.getSignedArea(pathIndex) > 0 !== (pathIndex === 0);
    length = writePath(shape, pathIndex, isReversed, length);
    if (isPolygon) {
      bytes[length++] = CLOSE;
    }
  }
  return decoder.decode(bytes.subarray(0, length));
}

function writePath(
  shape: ScreenShape,
  pathIndex: number,
  isReversed: boolean,
  offset: number,
): number {
  const {coordinates} = shape;
  const start = shape.getPathStart(pathIndex);
  const vertexCount = (shape.pathEnds[pathIndex] - start) / 2;
  let length = offset;
  let previousX = 0;
  let previousY = 0;
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const index = start + 2 * (isReversed ? vertexCount - 1 - vertex : vertex);
    const x = Math.round(coordinates[index] * PATH_UNITS_PER_DP) | 0;
    const y = Math.round(coordinates[index + 1] * PATH_UNITS_PER_DP) | 0;
    if (vertex < 2) {
      bytes[length++] = vertex === 0 ? MOVE : LINE;
    }
    length = writeInteger(x - previousX, vertex >= 2, length);
    length = writeInteger(y - previousY, true, length);
    previousX = x;
    previousY = y;
  }
  return length;
}

function writeInteger(value: number, needsSeparator: boolean, offset: number): number {
  let length = offset;
  if (value < 0 || needsSeparator) {
    bytes[length++] = value < 0 ? MINUS : SPACE;
  }
  let remainder = Math.abs(value);
  for (let limit = 10; limit <= remainder; limit *= 10) {
    length++;
  }
  let position = length;
  do {
    bytes[position--] = ZERO + (remainder % 10);
    remainder = (remainder / 10) | 0;
  } while (remainder > 0);
  return length + 1;
}
