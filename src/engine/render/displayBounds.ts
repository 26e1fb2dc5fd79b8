import type {Bounds} from '../../model/geometry';
import {FULL_TURN_DEGREES} from '../../model/units';
import type {FeatureSet} from './FeatureView';

/** See `getDisplayBounds` in the protocol. */
export function computeDisplayBounds(features: FeatureSet): Bounds | null {
  const bounds = scanVertices(features, 0);
  if (
    features.crs.kind !== 'geographic' ||
    !bounds ||
    bounds[2] - bounds[0] <= FULL_TURN_DEGREES / 2
  ) {
    return bounds;
  }
  const shifted = scanVertices(features, FULL_TURN_DEGREES);
  return shifted && shifted[2] - shifted[0] <= FULL_TURN_DEGREES / 2 && shifted[2] > shifted[0]
    ? shifted
    : bounds;
}

/** Adds `westernShift` to every negative X. */
function scanVertices({store, mask}: FeatureSet, westernShift: number): Bounds | null {
  const {coordinates, vertexStarts, partStarts, partEnds} = store;
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < store.count; index++) {
    if (mask && !mask[index]) {
      continue;
    }
    store.loadVertices(index, Infinity);
    const end = vertexStarts[partEnds[index]] * 2;
    for (let offset = vertexStarts[partStarts[index]] * 2; offset < end; offset += 2) {
      const x = coordinates[offset] + (coordinates[offset] < 0 ? westernShift : 0);
      bounds[0] = Math.min(bounds[0], x);
      bounds[1] = Math.min(bounds[1], coordinates[offset + 1]);
      bounds[2] = Math.max(bounds[2], x);
      bounds[3] = Math.max(bounds[3], coordinates[offset + 1]);
    }
  }
  return bounds[0] <= bounds[2] ? bounds : null;
}
