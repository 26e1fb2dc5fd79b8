import type {Bounds} from '../../model/geometry';
import type {PackedGeometries} from '../store/PackedGeometries';

/**
 * Returns those of `indexes` whose bounds meet one of `boxes`. A scan takes a few milliseconds per
 * million features, keeps the drawing order, and spares a first frame the building of an index.
 */
export function filterFeaturesByBounds(
  {featureBounds}: PackedGeometries,
  indexes: Uint32Array,
  boxes: Bounds[],
): Uint32Array {
  const sides = Float64Array.from(boxes.flat());
  const foundIndexes = new Uint32Array(indexes.length);
  let foundCount = 0;
  for (let position = 0; position < indexes.length; position++) {
    const offset = indexes[position] * 4;
    for (let box = 0; box < sides.length; box += 4) {
      if (
        featureBounds[offset + 1] <= sides[box + 3] &&
        featureBounds[offset + 3] >= sides[box + 1] &&
        featureBounds[offset] <= sides[box + 2] &&
        featureBounds[offset + 2] >= sides[box] &&
        featureBounds[offset] < Infinity
      ) {
        foundIndexes[foundCount++] = indexes[position];
        break;
      }
    }
  }
  return foundIndexes.subarray(0, foundCount);
}
