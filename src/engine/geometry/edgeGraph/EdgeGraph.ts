import {computeSignedArea, type PolygonRings, type Ring} from '../parts';
import {assemblePolygons} from './assemblePolygons';
import {appendEdge, createEdges} from './edges';
import {HalfEdgeMesh} from './HalfEdgeMesh';
import {nodeEdges} from './noding';
import {VertexTable} from './VertexTable';

export interface EdgeGraphResult {
  /** Valid polygons that keep every input vertex on their boundary, collinear ones included. */
  polygons: PolygonRings[];
  /** True when edges that nearly coincided were snapped together. */
  wasSnapped: boolean;
}

/**
 * Combines any number of rings in one pass, by winding number.
 *
 * Turf takes about 30 µs a vertex, and a union of many polygons passes each vertex through it
 * several times. Here shared edges cancel, the others are split where they cross, and the result
 * is the boundary of the faces whose winding number is selected. A graph is used once.
 */
export class EdgeGraph {
  private readonly vertices = new VertexTable();
  private readonly edges = createEdges();

  /** Adds `weight` to the winding number on the left of `ring`, which may cross itself. */
  addRing(ring: Ring, weight: number): void {
    this.addCoordinates(packRing(ring), weight);
  }

  /** The same for a ring of interleaved X and Y. */
  addCoordinates(coordinates: number[], weight: number): void {
    if (coordinates.length === 0) {
      return;
    }
    const first = this.vertices.addVertex(coordinates[0], coordinates[1]);
    let start = first;
    for (let offset = 2; offset < coordinates.length; offset += 2) {
      const end = this.vertices.addVertex(coordinates[offset], coordinates[offset + 1]);
      appendEdge(this.edges, start, end, weight);
      start = end;
    }
    appendEdge(this.edges, start, first, weight);
  }

  /** Adds `weight` to the winding number inside valid `polygons` of any ring orientation. */
  addPolygons(polygons: PolygonRings[], weight: number): void {
    for (const rings of polygons) {
      rings.forEach((ring, index) => this.addRing(ring, weight * getRingWeight(ring, index === 0)));
    }
  }

  /** @param isSelected Whether a winding number is inside the result. It must reject 0. */
  buildPolygons(isSelected: (winding: number) => boolean): EdgeGraphResult {
    const noded = nodeEdges(this.edges, this.vertices);
    const rings = new HalfEdgeMesh(noded, this.vertices).traceRings(isSelected);
    return {polygons: assemblePolygons(rings), wasSnapped: noded.wasSnapped};
  }
}

/** Returns the weight, 1 or -1, with which `ring` adds 1 inside its polygon. */
export function getRingWeight(ring: Ring, isShell: boolean): number {
  return computeSignedArea(ring) > 0 === isShell ? 1 : -1;
}

/** Returns the interleaved X and Y of `ring`. */
export function packRing(ring: Ring): number[] {
  const coordinates = new Array<number>(ring.length * 2);
  for (let index = 0; index < ring.length; index++) {
    coordinates[index * 2] = ring[index][0];
    coordinates[index * 2 + 1] = ring[index][1];
  }
  return coordinates;
}

export const isPositiveWinding = (winding: number) => winding > 0;

export type PolygonOperation = 'intersection' | 'difference' | 'union';

/** Overlays two sets of valid polygons. For a difference, the members of `second` may overlap. */
export function overlayWithEdgeGraph(
  operation: PolygonOperation,
  first: PolygonRings[],
  second: PolygonRings[],
): EdgeGraphResult {
  const graph = new EdgeGraph();
  graph.addPolygons(first, 1);
  graph.addPolygons(second, operation === 'difference' ? -1 : 1);
  return graph.buildPolygons(
    operation === 'intersection' ? winding => winding > 1 : isPositiveWinding,
  );
}
