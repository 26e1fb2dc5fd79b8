import type {Bounds} from '../geometry';
import type {Crs} from '../projections/crs';
import type {AnalysisOperation} from './operation';

/**
 * Data wider than this does not fit the projection of a zone, which is discontinuous or not
 * invertible there.
 */
export const MAX_ZONE_EXTENT_METERS = 3_000_000;

interface LayerExtent {
  crs: Crs;
  bounds: Bounds | null;
}

export function getExtentMeters({crs, bounds}: LayerExtent): number {
  return bounds ? Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]) * crs.metersPerUnit : 0;
}

/**
 * Returns the CRS in which `operation` computes: the map's where it measures distances, otherwise
 * the input's, whose vertices then stay exact. A layer too wide for that projection keeps its own.
 */
export function getWorkCrs(
  operation: AnalysisOperation,
  mapCrs: Crs,
  input: LayerExtent,
  other: LayerExtent | null,
): Crs {
  const measuresDistance =
    operation.type === 'buffer' ||
    (operation.type === 'query' && operation.relation === 'withinDistance');
  const preferred = measuresDistance ? mapCrs : input.crs;
  const widest = other && getExtentMeters(other) > getExtentMeters(input) ? other : input;
  return preferred.kind === 'projected' && getExtentMeters(widest) > MAX_ZONE_EXTENT_METERS
    ? widest.crs
    : preferred;
}

/** A spatial query copies its features; the other operations output what they compute. */
export function getOutputCrs(
  operation: AnalysisOperation,
  mapCrs: Crs,
  input: LayerExtent,
  other: LayerExtent | null,
): Crs {
  return operation.type === 'query' ? input.crs : getWorkCrs(operation, mapCrs, input, other);
}
