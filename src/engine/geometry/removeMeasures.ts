import type {Geometry} from '../../model/geometry';
import {mapPositions} from '../../model/projections/transform';

/** Drops the M ordinate, for formats that have none. */
export function removeMeasures({hasM, ...geometry}: Geometry): Geometry {
  return hasM ? mapPositions(geometry, position => position.slice(0, -1)) : geometry;
}
