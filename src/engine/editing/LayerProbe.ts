import type {Bounds} from '../../model/geometry';
import {PartKind} from '../../model/geometryParts';
import type {Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import type {MapProbe} from '../../model/protocol/editing';
import {FULL_TURN_DEGREES} from '../../model/units';
import type {Point} from '../../model/viewport';
import type {MapProjection} from '../../model/workspace';
import {wrapLongitude} from '../render/projection/searchBoxes';
import type {GeometryStore} from '../store/GeometryStore';

export interface NearestPoint {
  /** In the layer CRS. */
  position: Point;
  distanceDp: number;
}

/** How one feature lies relative to a probe. */
export interface Proximity {
  isInside: boolean;
  vertex: NearestPoint;
  /** Infinitely far for a feature that has only points. */
  edge: NearestPoint;
}

/** Layer units per dp along the two screen axes. */
type Axes = [right: Point, up: Point];

const NO_NEAREST_POINT: NearestPoint = {position: [NaN, NaN], distanceDp: Infinity};

/** Longitudes are stored from -180 to 180 or from 0 to 360, and a view can be past either end. */
export function listLongitudeShifts(crs: Crs): number[] {
  return crs.kind === 'geographic' ? [0, FULL_TURN_DEGREES, -FULL_TURN_DEGREES] : [0];
}

/**
 * A map position in the CRS of one layer. The projection is taken as linear around it, so screen
 * distances are measured without projecting any vertex.
 */
export class LayerProbe {
  private constructor(private readonly origin: Point, private readonly axes: Axes) {}

  /** Returns a probe for each longitude shift, or none outside the domain of `layerCrs`. */
  static create({position: [x, y], scale}: MapProbe, map: MapProjection, layerCrs: Crs) {
    const {transformPoint} = createTransformer(map.crs, layerCrs);
    const [originX, originY] = transformPoint(x, y);
    const getStep = ([stepX, stepY]: Point): Point => [
      (layerCrs.kind === 'geographic' ? wrapLongitude(stepX, originX) : stepX) - originX,
      stepY - originY,
    ];
    const axes: Axes = [
      getStep(transformPoint(x + scale / map.aspect, y)),
      getStep(transformPoint(x, y + scale)),
    ];
    return axes.flat().every(Number.isFinite)
      ? listLongitudeShifts(layerCrs).map(shift => new LayerProbe([originX + shift, originY], axes))
      : [];
  }

  /** Returns the bounds, in the layer CRS, of the circle of `radiusDp` around the probe. */
  getBox(radiusDp: number): Bounds {
    const [[x, y], [right, up]] = [this.origin, this.axes];
    const reachX = radiusDp * Math.hypot(right[0], up[0]);
    const reachY = radiusDp * Math.hypot(right[1], up[1]);
    return [x - reachX, y - reachY, x + reachX, y + reachY];
  }

  measureProximity(store: GeometryStore, index: number): Proximity {
    store.loadVertices(index);
    const proximity: Proximity = {
      isInside: false,
      vertex: NO_NEAREST_POINT,
      edge: NO_NEAREST_POINT,
    };
    for (let part = store.partStarts[index]; part < store.partEnds[index]; part++) {
      this.visitPart(store, part, proximity);
    }
    return proximity;
  }

  private visitPart(store: GeometryStore, part: number, proximity: Proximity): void {
    const {coordinates, vertexStarts, partKinds} = store;
    const [[originX, originY], [right, up]] = [this.origin, this.axes];
    const determinant = right[0] * up[1] - up[0] * right[1];
    const isRing = partKinds[part] >= PartKind.shell;
    const start = vertexStarts[part] * 2;
    // Screen offsets from the probe, in dp.
    let fromX = 0;
    let fromY = 0;
    for (let offset = start; offset < vertexStarts[part + 1] * 2; offset += 2) {
      const layerX = coordinates[offset];
      const layerY = coordinates[offset + 1];
      const x = ((layerX - originX) * up[1] - (layerY - originY) * up[0]) / determinant;
      const y = ((layerY - originY) * right[0] - (layerX - originX) * right[1]) / determinant;
      const vertexDistance = Math.sqrt(x * x + y * y);
      if (vertexDistance < proximity.vertex.distanceDp) {
        proximity.vertex = {position: [layerX, layerY], distanceDp: vertexDistance};
      }
      if (offset > start) {
        const deltaX = x - fromX;
        const deltaY = y - fromY;
        const projection = -(fromX * deltaX + fromY * deltaY) / (deltaX ** 2 + deltaY ** 2);
        const fraction = Math.min(1, Math.max(0, projection));
        const distanceDp = Math.sqrt(
          (fromX + fraction * deltaX) ** 2 + (fromY + fraction * deltaY) ** 2,
        );
        if (distanceDp < proximity.edge.distanceDp) {
          proximity.edge = {
            position: interpolateSegment(coordinates, offset - 2, fraction),
            distanceDp,
          };
        }
        // The even-odd rule, with a ray from the probe to the right.
        if (isRing && fromY > 0 !== y > 0 && fromX - (fromY * deltaX) / deltaY > 0) {
          proximity.isInside = !proximity.isInside;
        }
      }
      fromX = x;
      fromY = y;
    }
  }
}

function interpolateSegment(coordinates: Float64Array, offset: number, fraction: number): Point {
  return [
    coordinates[offset] + fraction * (coordinates[offset + 2] - coordinates[offset]),
    coordinates[offset + 1] + fraction * (coordinates[offset + 3] - coordinates[offset + 1]),
  ];
}
