/** The fast paths for polygons with many rings, each against a general method or a known value. */
import {
  computeUnion,
  findValidityProblem,
  overlayPrepared,
  PreparedGeometry,
} from '../../src/engine/geometry';
import {computeLocalUnion} from '../../src/engine/geometry/computeLocalUnion';
import {EdgeGraph, isPositiveWinding} from '../../src/engine/geometry/edgeGraph/EdgeGraph';
import {isOwnUnion} from '../../src/engine/geometry/isOwnUnion';
import {getParts, type Ring} from '../../src/engine/geometry/parts';
import {RingIndex} from '../../src/engine/geometry/RingIndex';
import {createRandom} from '../../src/model/createRandom';
import type {Geometry} from '../../src/model/geometry';
import {createBox, createStar, measureArea} from './fixtures';

const random = createRandom(1);

function createSquare(x: number, y: number, size: number): Ring {
  return getParts(createBox(x, y, x + size, y + size)).polygons[0][0];
}

function createGrid<Cell>(size: number, createCell: (x: number, y: number) => Cell): Cell[] {
  return Array.from({length: size * size}, (_, index) =>
    createCell(index % size, Math.floor(index / size)),
  );
}

test('nearest crossings label islands within holes within shells', () => {
  const graph = new EdgeGraph();
  createGrid(6, (x, y) => {
    graph.addRing(createSquare(x * 10, y * 10, 9), 1);
    graph.addRing(createSquare(x * 10 + 1, y * 10 + 1, 7), -1);
    graph.addRing(createSquare(x * 10 + 2, y * 10 + 2, 5), 1);
    graph.addRing(createSquare(x * 10 + 3, y * 10 + 3, 3), 1);
  });

  const {polygons} = graph.buildPolygons(isPositiveWinding);

  expect(measureArea({type: 'MultiPolygon', coordinates: polygons})).toBe(36 * (81 - 49 + 25));
});

test('a union with finished rings has the rings of a union in one graph', () => {
  const stars = createGrid(46, (x, y) => createStar(random, x, y, 0.9, 4));
  const graph = new EdgeGraph();
  stars.forEach(star => graph.addPolygons(getParts(star).polygons, 1));
  const listRingLengths = (polygons: Ring[][]) =>
    polygons.map(rings => rings.map(ring => ring.length).sort()).sort();

  expect(listRingLengths(getParts(computeUnion(stars)).polygons)).toEqual(
    listRingLengths(graph.buildPolygons(isPositiveWinding).polygons),
  );
});

test('a ring index keeps the inside of the box as it was', () => {
  const star = createStar(random, 0, 0, 100, 2000);
  const rings = new RingIndex(getParts(star).polygons).reduceRings([60, 0, 80, 10]);
  const reduced: Geometry = {type: 'Polygon', coordinates: [rings[0].ring]};
  const points = createGrid(20, (x, y) => [60 + x, y / 2]);
  const locatePoints = (polygon: Geometry) => {
    const prepared = new PreparedGeometry(polygon);
    return points.map(([x, y]) => prepared.locatePoint(x, y));
  };

  expect(locatePoints(reduced)).toEqual(locatePoints(star));
});

test('a ring index finds only the rings at the box', () => {
  const index = new RingIndex(createGrid(6, (x, y) => [createSquare(x * 10, y * 10, 5)]));

  expect(index.findRings([21, 31, 22, 32])).toEqual([createSquare(20, 30, 5)]);
});

test('a local union clips a box as the whole union does', () => {
  const stars = [0, 30, 60].map(x => createStar(random, x, 0, 100, 150));
  const box = createBox(20, 60, 50, 80);
  const clipBox = (mask: Geometry | null) =>
    overlayPrepared('intersection', box, new PreparedGeometry(mask as Geometry));

  const localUnion = computeLocalUnion(
    stars.map(star => new PreparedGeometry(star)),
    [20, 60, 50, 80],
  );

  expect(measureArea(clipBox(localUnion))).toBeCloseTo(
    measureArea(clipBox(computeUnion(stars))),
    8,
  );
});

test('polygons that equal their union are valid for jsts', () => {
  const createRing = () =>
    createSquare(Math.floor(random() * 5), Math.floor(random() * 5), 1 + Math.floor(random() * 4));
  const accepted = Array.from({length: 600}, () =>
    Array.from({length: 2}, () => (random() < 0.3 ? [createRing(), createRing()] : [createRing()])),
  ).filter(isOwnUnion);

  expect(
    new Set(accepted.map(coordinates => findValidityProblem({type: 'MultiPolygon', coordinates}))),
  ).toEqual(new Set([null]));
});

test('a hole that lies in another shell is not its own union', () => {
  const polygons = [[createSquare(0, 0, 3), createSquare(11, 1, 1)], [createSquare(10, 0, 3)]];

  expect(isOwnUnion(polygons)).toBe(false);
});
