import type {Geometry} from '../geometry';
import {getLines, getPolygons} from '../geometryParts';
import {getMeasurer} from '../measure/measurer';
import type {MeasureMethod} from '../measure/surface';
import type {Crs} from '../projections/crs';

/** In meters and square meters; null where the geometry has no such part. */
export interface ShapeMeasures {
  area: number | null;
  perimeter: number | null;
  length: number | null;
  method: MeasureMethod | null;
}

export function measureShape(geometry: Geometry | null, crs: Crs): ShapeMeasures {
  const measurer = getMeasurer(crs);
  const polygons = geometry && getPolygons(geometry).length > 0 ? geometry : null;
  const area = polygons && measurer.measureArea(polygons);
  const length =
    geometry && getLines(geometry).length > 0 ? measurer.measureLength(geometry) : null;
  return {
    area: area?.value ?? null,
    perimeter: polygons && measurer.measurePerimeter(polygons).value,
    length: length?.value ?? null,
    method: (area ?? length)?.method ?? null,
  };
}
