import type {FeaturePatch} from '../../model/changes/buildChanges';
import type {VectorLayer} from '../../model/layer';
import type {SourceFeature} from '../formats/driver';

/** Encoded features take far less memory than their objects, so few are left unencoded. */
const BATCH_SIZE = 2000;

/** Yields the features as patches for `layer`, whose fields are in the order of their values. */
export function* batchPatches(
  layer: VectorLayer,
  features: Iterable<SourceFeature>,
): Generator<FeaturePatch[]> {
  let patches: FeaturePatch[] = [];
  for (const {geometry, values} of features) {
    const attributes = layer.fields.map((field, index) => [field.name, values[index] ?? null]);
    patches.push({geometry, attributes: Object.fromEntries(attributes)});
    if (patches.length === BATCH_SIZE) {
      yield patches;
      patches = [];
    }
  }
  yield patches;
}
