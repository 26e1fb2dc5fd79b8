import type {Position} from '../../model/geometry';
import {EdgeGraph, isPositiveWinding} from './edgeGraph/EdgeGraph';
import {computeSignedArea, removeRepeatedPositions, type PolygonRings, type Ring} from './parts';

type Comparator<Item> = (first: Item, second: Item) => number;

/** Returns the lexicographic order of lists. */
function createListComparator<Item>(compareItems: Comparator<Item>): Comparator<Item[]> {
  return (first, second) => {
    for (let index = 0; index < first.length && index < second.length; index++) {
      const order = compareItems(first[index], second[index]);
      if (order !== 0) {
        return order;
      }
    }
    return first.length - second.length;
  };
}

const comparePositions: Comparator<Position> = (first, second) =>
  first[0] - second[0] || first[1] - second[1];
const compareRings = createListComparator(comparePositions);
const comparePolygons = createListComparator(compareRings);

/** Returns the vertices counterclockwise from the least one, without the closing vertex. */
function normalizeRing(ring: Ring): Position[] {
  const vertices = removeRepeatedPositions(ring).slice(1);
  if (computeSignedArea(ring) < 0) {
    vertices.reverse();
  }
  const startIndex = vertices.reduce(
    (least, vertex, index) => (comparePositions(vertex, vertices[least]) < 0 ? index : least),
    0,
  );
  return vertices.slice(startIndex).concat(vertices.slice(0, startIndex));
}

function normalizePolygons(polygons: PolygonRings[]): PolygonRings[] {
  return polygons
    .map(([shell, ...holes]) =>
      [normalizeRing(shell)].concat(holes.map(normalizeRing).sort(compareRings)),
    )
    .sort(comparePolygons);
}

/**
 * Fast path, "own union": a union is valid, so polygons that equal theirs are valid too. jsts
 * tests each shell against all others, which takes minutes for a dissolved layer. False proves nothing.
 */
export function isOwnUnion(polygons: PolygonRings[]): boolean {
  const graph = new EdgeGraph();
  graph.addPolygons(polygons, 1);
  const union = graph.buildPolygons(isPositiveWinding).polygons;
  const compareAll = createListComparator(comparePolygons);
  return compareAll(normalizePolygons(polygons), normalizePolygons(union)) === 0;
}
