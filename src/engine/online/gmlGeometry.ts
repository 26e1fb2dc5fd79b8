/** The geometry of GML 2, 3.1 and 3.2: https://www.ogc.org/standard/gml/. */
import type {Geometry, Position} from '../../model/geometry';
import {traceArcThrough} from '../formats/common/curves';
import {
  closeRing,
  createCollection,
  createLineGeometry,
  createPointGeometry,
  createPolygonGeometry,
} from '../formats/common/rings';
import {getChildElements, getChildText, type XmlElement} from '../formats/common/xml';

const POINT_PATTERN = /^(Multi)?Point$/;
const CURVE_PATTERN = /^(LineString|LinearRing|Ring|(Composite|Orientable)?Curve)$/;
const MULTI_CURVE_PATTERN = /^Multi(LineString|Curve)$/;
const POLYGON_PATTERN = /^(Polygon|PolygonPatch|Triangle|Rectangle)$/;
const SURFACE_PATTERN = /^((Multi)?Polygon|\w*Surface|Tin|(Multi)?Solid)$/;
const SEGMENT_PATTERN =
  /^(LineString|LineStringSegment|LinearRing|Arc|ArcString|Circle|GeodesicString)$/;
const RING_PATTERN = /^(exterior|interior|outerBoundaryIs|innerBoundaryIs)$/;
const GEOMETRY_PATTERNS = [
  POINT_PATTERN,
  CURVE_PATTERN,
  MULTI_CURVE_PATTERN,
  SURFACE_PATTERN,
  /^MultiGeometry$/,
];

function hasName(element: XmlElement, pattern: RegExp): boolean {
  return pattern.test(element.localName ?? '');
}

export function isGmlGeometry(element: XmlElement): boolean {
  return (
    (element.namespaceURI ?? '').startsWith('http://www.opengis.net/gml') &&
    GEOMETRY_PATTERNS.some(pattern => hasName(element, pattern))
  );
}

/** Returns the outermost elements that match, starting with `element` itself. */
function findOutermost(element: XmlElement, pattern: RegExp): XmlElement[] {
  return hasName(element, pattern)
    ? [element]
    : getChildElements(element).flatMap(child => findOutermost(child, pattern));
}

/** Returns an attribute of the element or of its nearest ancestor that has it. */
export function getInheritedAttribute(element: XmlElement, name: string): string | null {
  const parent = element.parentNode as XmlElement | null;
  return (
    element.getAttribute(name) || (parent?.tagName ? getInheritedAttribute(parent, name) : null)
  );
}

function splitWords(text: string | null): string[] {
  return text?.match(/\S+/g) ?? [];
}

function toPosition(ordinates: (string | null)[]): Position {
  const position = ordinates.slice(0, 3).map(text => Number(text || NaN));
  if (position.length < 2 || !position.every(Number.isFinite)) {
    throw new TypeError(`invalid GML position: ${ordinates.join(' ').slice(0, 80)}`);
  }
  return position;
}

function readCoordinates(element: XmlElement): Position[] {
  const [decimal, separator, tupleSeparator] = ['decimal', 'cs', 'ts'].map(name =>
    element.getAttribute(name),
  );
  const text = (element.textContent ?? '').trim();
  const tuples = tupleSeparator?.trim()
    ? text.split(tupleSeparator)
    : splitWords(text.replace(/, +/g, ','));
  return tuples.map(tuple =>
    toPosition(
      tuple
        .trim()
        .split(separator || ',')
        .map(ordinate => ordinate.replace(decimal || '.', '.')),
    ),
  );
}

function readPositions(element: XmlElement): Position[] {
  switch (element.localName) {
    case 'coordinates':
      return readCoordinates(element);
    case 'coord':
      return [toPosition([getChildText(element, 'X'), getChildText(element, 'Y')])];
    case 'pos':
      return [toPosition(splitWords(element.textContent))];
    case 'posList': {
      const dimension = getInheritedAttribute(element, 'srsDimension') === '3' ? 3 : 2;
      const words = splitWords(element.textContent);
      return Array.from({length: Math.ceil(words.length / dimension)}, (_, index) =>
        toPosition(words.slice(index * dimension, (index + 1) * dimension)),
      );
    }
    default:
      return getChildElements(element).flatMap(readPositions);
  }
}

function readSegment(segment: XmlElement): Position[] {
  const positions = readPositions(segment);
  if (!hasName(segment, /^(Arc|ArcString|Circle)$/) || positions.length < 3) {
    return positions;
  }
  if (segment.localName === 'Circle') {
    const [first, second, third] = positions;
    const [beforeFirst] = traceArcThrough(second, third, first).slice(-2);
    return closeRing(traceArcThrough(first, second, beforeFirst));
  }
  const arcs: Position[][] = [];
  for (let index = 0; index + 2 < positions.length; index += 2) {
    arcs.push(traceArcThrough(positions[index], positions[index + 1], positions[index + 2]));
  }
  return joinSegments(arcs);
}

/** Each segment starts where the previous one ends. */
function joinSegments(segments: Position[][]): Position[] {
  return segments.flatMap((positions, index) => (index === 0 ? positions : positions.slice(1)));
}

function readPath(element: XmlElement): Position[] {
  return joinSegments(findOutermost(element, SEGMENT_PATTERN).map(readSegment));
}

function readRings(polygon: XmlElement): Position[][] {
  return findOutermost(polygon, RING_PATTERN)
    .map(readPath)
    .filter(ring => ring.length > 0)
    .map(closeRing);
}

function isNotEmpty(items: unknown[]): boolean {
  return items.length > 0;
}

/**
 * Reads an element that passes `isGmlGeometry`, in the axis order of the document.
 * @throws TypeError for a coordinate that is not a number.
 */
export function readGmlGeometry(element: XmlElement): Geometry | null {
  if (hasName(element, POINT_PATTERN)) {
    const points = readPositions(element);
    return points.length === 1
      ? {type: 'Point', coordinates: points[0]}
      : createPointGeometry(points);
  }
  if (hasName(element, CURVE_PATTERN) || hasName(element, MULTI_CURVE_PATTERN)) {
    return createLineGeometry(
      findOutermost(element, CURVE_PATTERN).map(readPath).filter(isNotEmpty),
    );
  }
  if (hasName(element, SURFACE_PATTERN)) {
    return createPolygonGeometry(
      findOutermost(element, POLYGON_PATTERN).map(readRings).filter(isNotEmpty),
    );
  }
  const members = getChildElements(element).flatMap(member => getChildElements(member));
  return createCollection(members.filter(isGmlGeometry).map(readGmlGeometry));
}
