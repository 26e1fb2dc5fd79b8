import type {Bounds, Geometry, Position} from '../../../model/geometry';
import {getGeometryBounds} from '../../../model/geometryParts';
import type {Crs} from '../../../model/projections/crs';
import {getGeographicBase} from '../../../model/projections/geographicBase';
import {mapPositions} from '../../../model/projections/transform';
import {FULL_TURN_DEGREES} from '../../../model/units';
import {computePathBounds} from '../bounds';
import {EdgeGraph, getRingWeight, isPositiveWinding} from '../edgeGraph/EdgeGraph';
import {densifyGeometry, densifyPath, LocalPlane} from '../LocalPlane';
import {convertToGeographic, POLE_LATITUDE, transformWhole, unwrapLongitudes} from '../longitudes';
import {buildGeometry, getParts, type PolygonRings, type Ring} from '../parts';
import {makeValid} from '../validity';
import {bufferInPlane} from './planarBuffer';

/** The largest extent buffered in one local plane: about 550 km from north to south. */
const MAX_PIECE_DEGREES = 5;
/** A chord of this factor times sqrt(distance) strays from its curve by 0.1% of the distance. */
const CHORD_FACTOR = 225;
const MIN_CHORD_METERS = 200;
/** Most projections cannot draw the pole itself. */
const MAX_PROJECTED_LATITUDE = 89.9999;
/** The weight of the world's rectangle in the edge graph, above any winding number of a buffer. */
const WORLD_WEIGHT = 2 ** 20;

/** A ring in continuous longitudes, with the weight that gives its polygon's interior 1. */
interface WeightedRing {
  ring: Ring;
  weight: number;
  enclosesPole: boolean;
}

/**
 * Buffers a valid `geometry` on the ellipsoid of `crs`. In a geographic CRS, a small buffer across
 * the antimeridian stays one shape with longitudes beyond ±180°. In a projection it is cut there.
 */
export function bufferOnEllipsoid(
  geometry: Geometry,
  crs: Crs,
  meters: number,
  segments: number,
): Geometry | null {
  const chordMeters = Math.max(MIN_CHORD_METERS, CHORD_FACTOR * Math.sqrt(Math.abs(meters)));
  const unwrapped = crs.kind === 'geographic' ? unwrapLines(geometry) : geometry;
  const source = convertToGeographic(
    densifyGeometry(unwrapped, chordMeters / crs.metersPerUnit),
    crs,
  );

  const bufferPiece = (piece: Geometry, distance: number): WeightedRing[][] => {
    const [minX, minY, maxX, maxY] = getGeometryBounds(piece) ?? [0, 0, 0, 0];
    const plane = new LocalPlane(crs, [(minX + maxX) / 2, (minY + maxY) / 2]);
    return bufferInPlane(mapPositions(piece, plane.project), distance, segments).map(rings =>
      rings.map((ring, index) => unprojectRing(densifyPath(ring, chordMeters), index === 0, plane)),
    );
  };

  if (isSmallExtent(getGeometryBounds(source) ?? [0, 0, 0, 0])) {
    return assembleBuffer(bufferPiece(source, meters), crs, true);
  }
  // The buffer of a large geometry is its area, plus or minus the buffers of its outline's pieces.
  const {points, lines, polygons} = getParts(source);
  const pieces: Geometry[] = [
    ...(meters > 0 ? points : []).map((coordinates): Geometry => ({type: 'Point', coordinates})),
    ...(meters > 0 ? lines : []).concat(polygons.flat()).flatMap(splitIntoSmallLines),
  ];
  const outline = pieces
    .flatMap(piece => bufferPiece(piece, Math.abs(meters)))
    .map(rings => rings.map(ring => ({...ring, weight: ring.weight * Math.sign(meters)})));
  const area = polygons.map(rings =>
    rings.map((ring, index) =>
      closeRingAlongPole(unwrapLongitudes(ring), getRingWeight(ring, index === 0)),
    ),
  );
  return assembleBuffer(area.concat(outline), crs, false);
}

function unwrapLines(geometry: Geometry): Geometry {
  const parts = getParts(geometry);
  return buildGeometry({...parts, lines: parts.lines.map(unwrapLongitudes)}) ?? geometry;
}

function isSmallExtent([minX, minY, maxX, maxY]: Bounds): boolean {
  return Math.max(maxX - minX, maxY - minY) <= MAX_PIECE_DEGREES;
}

function splitIntoSmallLines(path: Position[]): Geometry[] {
  const coordinates = unwrapLongitudes(path);
  if (coordinates.length <= 2 || isSmallExtent(computePathBounds([coordinates]))) {
    return [{type: 'LineString', coordinates}];
  }
  const middle = Math.floor(coordinates.length / 2);
  return [coordinates.slice(0, middle + 1), coordinates.slice(middle)].flatMap(splitIntoSmallLines);
}

function unprojectRing(ring: Ring, isShell: boolean, plane: LocalPlane): WeightedRing {
  return closeRingAlongPole(
    unwrapLongitudes(ring.map(plane.unproject)),
    getRingWeight(ring, isShell),
  );
}

/** A ring around a pole ends a full turn from its start, and is closed along the pole. */
function closeRingAlongPole(ring: Ring, weight: number): WeightedRing {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  const enclosesPole = Math.abs(last[0] - first[0]) > FULL_TURN_DEGREES / 2;
  const pole = Math.sign(first[1]) * POLE_LATITUDE;
  const closure = enclosesPole ? [[last[0], pole], [first[0], pole], first] : [];
  return {ring: ring.concat(closure), weight, enclosesPole};
}

function assembleBuffer(
  polygons: WeightedRing[][],
  crs: Crs,
  areDisjoint: boolean,
): Geometry | null {
  const rings = polygons.flat();
  const isGeographic = crs.kind === 'geographic';
  const centralMeridian = isGeographic
    ? 0
    : Number(/\+lon_0=(\S+)/.exec(crs.proj4 ?? '')?.[1] ?? 0);
  const west = centralMeridian - FULL_TURN_DEGREES / 2;
  const [minX, , maxX] = computePathBounds(rings.map(({ring}) => ring));
  const needsCut = isGeographic
    ? maxX - minX >= FULL_TURN_DEGREES
    : minX < west || maxX > west + FULL_TURN_DEGREES;

  let result: PolygonRings[];
  if (needsCut || rings.some(ring => ring.enclosesPole)) {
    result = wrapIntoWorld(rings, west, isGeographic ? POLE_LATITUDE : MAX_PROJECTED_LATITUDE);
  } else if (areDisjoint) {
    result = polygons.map(polygon => polygon.map(({ring}) => ring));
  } else {
    const graph = new EdgeGraph();
    rings.forEach(({ring, weight}) => graph.addRing(ring, weight));
    result = graph.buildPolygons(isPositiveWinding).polygons;
  }
  const buffer = buildGeometry({polygons: result});
  if (!buffer || isGeographic) {
    return buffer && makeValid(buffer);
  }
  return makeValid(transformWhole(buffer, getGeographicBase(crs), crs));
}

/** Moves every part of `rings` into the full turn of longitudes that starts at `west`. */
function wrapIntoWorld(rings: WeightedRing[], west: number, maxLatitude: number): PolygonRings[] {
  const east = west + FULL_TURN_DEGREES;
  const graph = new EdgeGraph();
  const world = [
    [west, -maxLatitude],
    [east, -maxLatitude],
    [east, maxLatitude],
    [west, maxLatitude],
  ];
  graph.addRing(world, WORLD_WEIGHT);
  for (const {ring, weight} of rings) {
    const [minX, , maxX] = computePathBounds([ring]);
    const firstTurn = Math.ceil((west - maxX) / FULL_TURN_DEGREES);
    for (let turn = firstTurn; minX + turn * FULL_TURN_DEGREES < east; turn++) {
      graph.addRing(
        ring.map(([longitude, latitude]) => [longitude + turn * FULL_TURN_DEGREES, latitude]),
        weight,
      );
    }
  }
  return graph.buildPolygons(winding => winding > WORLD_WEIGHT).polygons;
}
