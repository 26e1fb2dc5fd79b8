import type {Bounds, Geometry, Position} from '../geometry';
import {getLines, getPathsBounds, getPolygons} from '../geometryParts';
import type {Crs} from '../projections/crs';
import type {MeasureMethod} from './surface';
import {createSurfaceSelector} from './surfaceSelector';

export interface Measurement {
  /** Meters, square meters or degrees. */
  value: number;
  method: MeasureMethod;
}

/**
 * Measures coordinates of one CRS: on the ellipsoid when it is geographic, in the plane when it
 * is projected, except where its scale error exceeds `MAX_PLANE_SCALE_ERROR`.
 */
export interface Measurer {
  getMethod(bounds: Bounds): MeasureMethod;
  /** Sums lines only; polygons have a perimeter. */
  measureLength(geometry: Geometry): Measurement;
  /** Sums all polygon rings, holes included. */
  measurePerimeter(geometry: Geometry): Measurement;
  measureArea(geometry: Geometry): Measurement;
  measureDistance(from: Position, to: Position): Measurement;
  /** Clockwise from 0 to 360: from grid north in the plane, from true north on the ellipsoid. */
  measureAzimuth(from: Position, to: Position): Measurement;
  findDestination(
    origin: Position,
    azimuth: number,
    distanceMeters: number,
  ): [x: number, y: number];
  /** Length of one unit along each axis at `position`; NaN outside the domain. */
  getGroundMetersPerUnit(position: Position): {x: number; y: number; method: MeasureMethod};
}

const measurerCache = new Map<string, Measurer>();

/** Returns the measurer of `crs`; repeated calls share one instance. */
export function getMeasurer(crs: Crs): Measurer {
  let measurer = measurerCache.get(crs.id);
  if (!measurer) {
    measurer = createMeasurer(crs);
    measurerCache.set(crs.id, measurer);
  }
  return measurer;
}

function createMeasurer(crs: Crs): Measurer {
  const selectSurface = createSurfaceSelector(crs);
  const selectSurfaceForPaths = (paths: Position[][]) => selectSurface(getPathsBounds(paths));

  function measurePaths(paths: Position[][]): Measurement {
    const surface = selectSurfaceForPaths(paths);
    const value = paths.reduce((sum, path) => sum + surface.getPathLength(path), 0);
    return {value, method: surface.method};
  }

  return {
    getMethod: bounds => selectSurface(bounds).method,
    measureLength: geometry => measurePaths(getLines(geometry)),
    measurePerimeter: geometry => measurePaths(getPolygons(geometry).flat()),
    measureDistance: (from, to) => measurePaths([[from, to]]),
    measureArea(geometry) {
      const polygons = getPolygons(geometry);
      const surface = selectSurfaceForPaths(polygons.map(rings => rings[0] ?? []));
      let value = 0;
      for (const rings of polygons) {
        rings.forEach((ring, index) => {
          value += (index === 0 ? 1 : -1) * surface.getRingArea(ring);
        });
      }
      return {value, method: surface.method};
    },
    measureAzimuth(from, to) {
      const surface = selectSurfaceForPaths([[from, to]]);
      return {value: (surface.getAzimuth(from, to) + 360) % 360, method: surface.method};
    },
    findDestination: (origin, azimuth, distanceMeters) =>
      selectSurfaceForPaths([[origin]]).getDestination(origin, azimuth, distanceMeters),
    getGroundMetersPerUnit([x, y]) {
      const surface = selectSurface([x, y, x, y]);
      const step = 1 / crs.metersPerUnit;
      // The Y step points to the equator, so that it stays valid at a pole.
      const stepY = y > 0 ? -step : step;
      const origin = [x, y];
      return {
        x: surface.getPathLength([origin, [x + step, y]]) / step,
        y: surface.getPathLength([origin, [x, y + stepY]]) / step,
        method: surface.method,
      };
    },
  };
}
