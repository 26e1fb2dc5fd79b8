import {
  deleteFeatures,
  insertFeatures,
  updateFeatures,
  type FeaturePatch,
} from '../../model/changes/buildChanges';
import type {FeatureChange} from '../../model/changes/change';
import type {VectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import type {SourceFeature} from '../formats/driver';
import {countVertices} from '../geometry/parts';

/** About the length of one message to the app, whose thread must parse it in one go. */
const MAX_PENDING_LENGTH = BYTES_PER_MEGABYTE;
/** Two doubles in hexadecimal. */
const LENGTH_PER_VERTEX = 32;
/** An id or a number, with its separator. */
const LENGTH_PER_VALUE = 8;

function estimateJsonLength({geometry, attributes = {}}: FeaturePatch): number {
  return Object.values(attributes).reduce<number>(
    (sum, value) => sum + LENGTH_PER_VALUE + (typeof value === 'string' ? value.length : 0),
    LENGTH_PER_VALUE + (geometry ? countVertices(geometry) * LENGTH_PER_VERTEX : 0),
  );
}

/** Collects a script's single edits of one layer, so that they become a few large changes. */
export class PendingEdits {
  readonly inserts: FeaturePatch[] = [];
  readonly updates = new Map<number, FeaturePatch>();
  readonly deletedIds: number[] = [];
  private estimatedLength = 0;

  isFull(): boolean {
    return this.estimatedLength >= MAX_PENDING_LENGTH;
  }

  insert(patch: FeaturePatch): void {
    this.estimatedLength += estimateJsonLength(patch);
    this.inserts.push(patch);
  }

  update(featureId: number, patch: FeaturePatch): void {
    this.estimatedLength += estimateJsonLength(patch);
    const previous = this.updates.get(featureId);
    this.updates.set(featureId, {
      ...previous,
      ...patch,
      attributes: {...previous?.attributes, ...patch.attributes},
    });
  }

  /** Ids are never reused, so this order gives the same result as the script's. */
  buildChanges(layer: VectorLayer): FeatureChange[] {
    return [
      ...insertFeatures(layer, this.inserts),
      ...updateFeatures(
        layer,
        [...this.updates].map(([id, patch]) => ({...patch, id})),
      ),
      ...(this.deletedIds.length > 0 ? deleteFeatures(layer, this.deletedIds) : []),
    ];
  }
}

/** Yields the features as inserts into `layer`, one full batch at a time. */
export function* batchInserts(
  layer: VectorLayer,
  features: Iterable<SourceFeature>,
): Generator<PendingEdits> {
  let edits = new PendingEdits();
  for (const {geometry, values} of features) {
    const attributes = layer.fields.map((field, index) => [field.name, values[index] ?? null]);
    edits.insert({geometry, attributes: Object.fromEntries(attributes)});
    if (edits.isFull()) {
      yield edits;
      edits = new PendingEdits();
    }
  }
  yield edits;
}
