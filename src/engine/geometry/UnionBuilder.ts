import SnapIfNeededOverlayOp from 'jsts/org/locationtech/jts/operation/overlay/snap/SnapIfNeededOverlayOp.js';
import LineMerger from 'jsts/org/locationtech/jts/operation/linemerge/LineMerger.js';
import UnaryUnionOp from 'jsts/org/locationtech/jts/operation/union/UnaryUnionOp.js';
import type {Geometry, Position} from '../../model/geometry';
import {VertexTable} from './edgeGraph/VertexTable';
import {callJsts, convertFromJsts, convertToJsts, type JstsGeometry} from './jsts';
import {buildGeometry, getParts, type PolygonRings} from './parts';
import {PointLocator} from './PointLocator';
import {PolygonUnion} from './PolygonUnion';
import {listSegments, SegmentIndex} from './SegmentIndex';
import {getSide} from './segments';

/** The union of any number of valid geometries. It keeps their vertices, not the geometries. */
export class UnionBuilder {
  private readonly points = new VertexTable();
  private readonly lines: Position[][] = [];
  private readonly polygons = new PolygonUnion();

  add(geometry: Geometry): void {
    const {points, lines, polygons} = getParts(geometry);
    points.forEach(([x, y]) => this.points.addVertex(x, y));
    lines.forEach(line => this.lines.push(line));
    polygons.forEach(rings => this.polygons.add(rings));
  }

  /** Returns the union. Lines are joined end to end, and covered parts are left out. */
  build(onProgress: (fraction: number) => void = () => {}): Geometry | null {
    const polygons = this.polygons.build(onProgress);
    const lines = this.lines.length > 0 ? unionLines(this.lines, polygons) : [];
    const points = this.points.vertexCount > 0 ? this.listUncoveredPoints(lines, polygons) : [];
    return buildGeometry({points, lines, polygons});
  }

  private listUncoveredPoints(lines: Position[][], polygons: PolygonRings[]): Position[] {
    const locator = new PointLocator(polygons.flat());
    const lineIndex = new SegmentIndex(listSegments(lines));
    const isOnLine = (x: number, y: number) =>
      lineIndex
        .search([x, y, x, y])
        .some(segment => getSide(lineIndex.coordinates, segment, x, y) === 0);
    return this.points.xs
      .map((x, vertex) => [x, this.points.ys[vertex]])
      .filter(([x, y]) => locator.locatePoint(x, y) === 'exterior' && !isOnLine(x, y));
  }
}

function unionLines(lines: Position[][], covering: PolygonRings[]): Position[][] {
  return callJsts(() => {
    let noded = UnaryUnionOp.union(convertToJsts({type: 'MultiLineString', coordinates: lines}));
    if (covering.length > 0) {
      const area = convertToJsts({type: 'MultiPolygon', coordinates: covering});
      noded = SnapIfNeededOverlayOp.difference(noded, area);
    }
    const merger = new LineMerger();
    merger.add(noded);
    const merged: JstsGeometry[] = merger.getMergedLineStrings().toArray();
    return merged.flatMap(line => getParts(convertFromJsts(line)).lines);
  });
}
