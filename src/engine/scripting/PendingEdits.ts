import {
  deleteFeatures,
  insertFeatures,
  updateFeatures,
  type FeaturePatch,
} from '../../model/changes/buildChanges';
import type {FeatureChange} from '../../model/changes/change';
import {packIds} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';

/** Collects a script's single edits of one layer, so that they become a few large changes. */
export class PendingEdits {
  readonly inserts: FeaturePatch[] = [];
  readonly updates = new Map<number, FeaturePatch>();
  readonly deletedIds: number[] = [];

  update(featureId: number, patch: FeaturePatch): void {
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
      ...(this.deletedIds.length > 0 ? deleteFeatures(layer, packIds(this.deletedIds)) : []),
    ];
  }
}
