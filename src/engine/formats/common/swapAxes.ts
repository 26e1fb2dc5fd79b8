import type {Geometry} from '../../../model/geometry';
import {mapPositions} from '../../../model/projections/transform';

export function swapAxes(geometry: Geometry | null): Geometry | null {
  return geometry && mapPositions(geometry, ([x, y, ...rest]) => [y, x, ...rest]);
}
