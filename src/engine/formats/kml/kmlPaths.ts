import type {Geometry, Position} from '../../../model/geometry';
import {parsePlainDecimal} from '../common/plainDecimal';
import type {TreeElement} from '../common/xmlTree';

// A fast path for lines and polygons. togeojson makes five arrays and a regular expression call
// for each position, which is most of its time for them.

const TRACK_NAMES = ['Track', 'gx:Track', 'MultiTrack', 'gx:MultiTrack'];
const PATH_NAMES = ['LineString', 'LinearRing', 'Polygon'];
const MIN_RING_LENGTH = 4;
const MAX_DIMENSION = 3;

/** Removes the spaces around commas, which Google Earth accepts. */
export function normalizeCoordinates(text: string): string {
  return /\s,|,\s/.test(text) ? text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',') : text;
}

/** Ordinates that are not numbers are left out. */
function parsePosition(tuple: string): Position {
  const position: Position = [];
  for (let start = 0; start < tuple.length && position.length < MAX_DIMENSION; ) {
    const comma = tuple.indexOf(',', start);
    const end = comma < 0 ? tuple.length : comma;
    const ordinate =
      parsePlainDecimal(tuple, start, end) ?? Number.parseFloat(tuple.slice(start, end));
    if (!Number.isNaN(ordinate)) {
      position.push(ordinate);
    }
    start = end + 1;
  }
  return position;
}

function readPath(element: TreeElement): Position[] {
  const text = element.getElementsByTagName('coordinates')[0]?.textContent ?? '';
  return normalizeCoordinates(text)
    .split(/\s+/)
    .map(parsePosition)
    .filter(position => position.length >= 2);
}

/** Unlike `closeRing`, this compares the altitudes too. */
function readRing(element: TreeElement): Position[] {
  const ring = readPath(element);
  const [first, last] = [ring[0], ring.at(-1)];
  if (last && (first.length !== last.length || first.some((value, axis) => value !== last[axis]))) {
    ring.push(first);
  }
  return ring;
}

function listGeometryElements(parent: TreeElement): TreeElement[] {
  return parent
    .listChildren()
    .flatMap(child => (child.tagName === 'MultiGeometry' ? listGeometryElements(child) : [child]));
}

function readPart(element: TreeElement): Geometry[] {
  if (element.tagName === 'LineString' || element.tagName === 'LinearRing') {
    const coordinates = readPath(element);
    return coordinates.length >= 2 ? [{type: 'LineString', coordinates}] : [];
  }
  const coordinates = (
    element.tagName === 'Polygon' ? element.getElementsByTagName('LinearRing') : []
  )
    .map(readRing)
    .filter(ring => ring.length >= MIN_RING_LENGTH);
  return coordinates.length > 0 ? [{type: 'Polygon', coordinates}] : [];
}

/** Returns the geometry that togeojson would, or null unless `placemark` has only lines and polygons. */
export function readPlacemarkPaths(placemark: TreeElement): Geometry | null {
  const elements = listGeometryElements(placemark);
  if (elements.some(({tagName}) => tagName === 'Point' || TRACK_NAMES.includes(tagName))) {
    return null;
  }
  const geometries = elements.flatMap(readPart);
  return geometries.length > 1 ? {type: 'GeometryCollection', geometries} : geometries[0] ?? null;
}

/** Removes the coordinates that `readPlacemarkPaths` reads. A nested placemark keeps its own. */
export function clearPlacemarkPaths(placemark: TreeElement): void {
  const paths = listGeometryElements(placemark).filter(({tagName}) => PATH_NAMES.includes(tagName));
  for (const element of paths.flatMap(path => path.getElementsByTagName('coordinates'))) {
    element.textContent = '';
  }
}
