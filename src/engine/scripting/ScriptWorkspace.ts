import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {getActiveTimeMs} from '../../model/activeTime';
import {insertFeatures, type FeaturePatch} from '../../model/changes/buildChanges';
import type {FeatureChange} from '../../model/changes/change';
import {getRowsLength} from '../../model/changes/changeSql';
import {createVectorLayer} from '../../model/createLayer';
import {AppError} from '../../model/errors/AppError';
import type {FieldDefinition, Selection} from '../../model/feature';
import {packIds} from '../../model/featureIds';
import {appendFields} from '../../model/featureTable';
import {mergeExtents} from '../../model/geometryParts';
import {assertLayerReady, type VectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE, SQL_TIMEOUT_MS} from '../../model/limits';
import type {Crs} from '../../model/projections/crs';
import type {
  ScriptCommit,
  ScriptEdit,
  ScriptRequest,
  ScriptView,
  ViewChange,
} from '../../model/scripts/protocol';
import {MAX_SCRIPT_EDIT_BYTES} from '../../model/scripts/script';
import type {LayerDatabase} from '../database/LayerDatabase';
import type {SourceFeature} from '../formats/driver';
import type {FileAccess} from '../runtime/EngineContext';
import {EngineWorkspace} from '../runtime/EngineWorkspace';
import {createEnvironment, type SqlEnvironment} from '../sql/environment';
import {findMatchingIds} from '../sql/expressions';
import {batchPatches} from './batchPatches';
import {PendingEdits} from './PendingEdits';

type UncommittedChanges = ScriptCommit & {edits: ScriptEdit[]};

const MAX_PENDING_EDIT_COUNT = 20_000;

/** A script's private copy of the workspace. It sees its own edits, and records them for `commit`. */
export class ScriptWorkspace {
  view: ScriptView | null;
  private readonly workspace: EngineWorkspace;
  private readonly pendingEdits = new Map<string, PendingEdits>();
  private readonly featureIdsByLayerId = new Map<string, Set<number>>();
  private uncommitted: UncommittedChanges = {edits: [], selection: {}, viewChange: null};
  private editByteCount = 0;

  constructor(
    private readonly sqlite: Sqlite3Static,
    readonly files: FileAccess,
    request: ScriptRequest,
    private readonly deadline: number,
  ) {
    this.view = request.view;
    this.workspace = new EngineWorkspace(files);
    this.workspace.applyUpdate(request.workspace);
  }

  /** Returns the workspace with all of the script's edits applied. */
  read(): EngineWorkspace {
    [...this.pendingEdits.keys()].forEach(layerId => this.flushEdits(layerId));
    return this.workspace;
  }

  /** Cheaper than `read`: the layer's count and bounds may lack the latest edits. */
  getLayerSchema(layerId: string): VectorLayer {
    return this.workspace.getVectorLayer(layerId);
  }

  getDatabase(layerId: string): LayerDatabase {
    return this.read().getLayerDatabaseSync(layerId, this.sqlite);
  }

  createSqlEnvironment(): SqlEnvironment {
    const timeoutMs = Math.min(SQL_TIMEOUT_MS, this.deadline - getActiveTimeMs());
    return createEnvironment(
      {workspace: this.read(), openAsset: this.files.openAsset},
      this.sqlite,
      timeoutMs,
    );
  }

  /** All features are encoded first, so that a failure leaves no partial layer. */
  createLayer(
    name: string,
    crs: Crs,
    fields: FieldDefinition[],
    features: Iterable<SourceFeature> = [],
  ): VectorLayer {
    const source = {type: 'derived', origin: 'script'} as const;
    const layer = createVectorLayer(
      {name, crs, source, fields, geometryKinds: []},
      this.workspace.layers,
    );
    const changes: FeatureChange[] = [];
    let featureCount = 0;
    for (const patches of batchPatches(layer, features)) {
      changes.push(...insertFeatures({...layer, lastFeatureId: featureCount}, patches));
      this.assertEditBytesFit(getRowsLength(changes));
      featureCount += patches.length;
    }
    this.recordEdit({
      type: 'createLayer',
      layerId: layer.id,
      name: layer.name,
      crs: {id: crs.id, epsg: crs.epsg},
      fields,
    });
    this.applyChanges({...layer, featureCount, lastFeatureId: featureCount}, changes);
    return layer;
  }

  addField(layerId: string, field: FieldDefinition): void {
    const layer = this.read().getVectorLayer(layerId);
    assertLayerReady(layer);
    this.replaceLayer({...layer, ...appendFields(layer, [field])});
    this.recordEdit({type: 'addField', layerId, field});
  }

  /** Returns the id of the new feature. */
  addFeature(layerId: string, patch: FeaturePatch): number {
    const {inserts} = this.getPendingEdits(layerId);
    const featureId = this.getLayerSchema(layerId).lastFeatureId + inserts.push(patch);
    this.featureIdsByLayerId.get(layerId)?.add(featureId);
    return featureId;
  }

  updateFeature(layerId: string, featureId: number, patch: FeaturePatch): void {
    this.assertFeaturesExist(layerId, [featureId]);
    this.getPendingEdits(layerId).update(featureId, patch);
  }

  deleteFeatures(layerId: string, featureIds: number[]): void {
    this.assertFeaturesExist(layerId, featureIds);
    for (const featureId of new Set(featureIds)) {
      this.getFeatureIds(layerId).delete(featureId);
      this.getPendingEdits(layerId).deletedIds.push(featureId);
    }
  }

  /** Applies changes that leave the set of features as it is. */
  applyUpdates(layerId: string, changes: FeatureChange[]): void {
    this.applyChanges(this.read().getVectorLayer(layerId), changes);
  }

  select(layerId: string, featureIds: number[]): void {
    this.assertFeaturesExist(layerId, featureIds);
    this.uncommitted.selection[layerId] = [...new Set(featureIds)];
    this.replaceLayer(this.getLayerSchema(layerId), [], {
      [layerId]: this.uncommitted.selection[layerId],
    });
  }

  getSelection(layerId: string): number[] {
    const selectedIds = this.workspace.getSelection(layerId);
    return selectedIds.filter(featureId => this.getFeatureIds(layerId).has(featureId));
  }

  changeView(viewChange: ViewChange): void {
    this.view = viewChange.type === 'view' ? viewChange.view : this.view;
    this.uncommitted.viewChange =
      viewChange.type === 'zoom' && Array.isArray(viewChange.featureIds)
        ? {...viewChange, featureIds: packIds(viewChange.featureIds)}
        : viewChange;
  }

  hasUncommittedChanges(): boolean {
    const {edits, selection, viewChange} = this.uncommitted;
    return (
      this.pendingEdits.size + edits.length + Object.keys(selection).length > 0 ||
      viewChange !== null
    );
  }

  takeCommit(): UncommittedChanges {
    this.read();
    const commit = this.uncommitted;
    Object.keys(commit.selection).forEach(
      layerId => (commit.selection[layerId] = packIds(this.getSelection(layerId))),
    );
    this.uncommitted = {edits: [], selection: {}, viewChange: null};
    return commit;
  }

  /** Closes the layers' databases. */
  close(): void {
    this.workspace.close();
  }

  assertFeaturesExist(layerId: string, featureIds: number[]): void {
    const missingId = featureIds.find(featureId => !this.getFeatureIds(layerId).has(featureId));
    if (missingId !== undefined) {
      const {name} = this.getLayerSchema(layerId);
      throw new AppError('scriptFeatureNotFound', `Layer ${name} has no feature ${missingId}`, {
        name,
        featureId: String(missingId),
      });
    }
  }

  private getFeatureIds(layerId: string): Set<number> {
    let featureIds = this.featureIdsByLayerId.get(layerId);
    if (!featureIds) {
      featureIds = new Set(findMatchingIds(this.createSqlEnvironment(), layerId, '1'));
      this.featureIdsByLayerId.set(layerId, featureIds);
    }
    return featureIds;
  }

  private getPendingEdits(layerId: string): PendingEdits {
    assertLayerReady(this.getLayerSchema(layerId));
    if ((this.pendingEdits.get(layerId)?.inserts.length ?? 0) >= MAX_PENDING_EDIT_COUNT) {
      this.flushEdits(layerId);
    }
    const edits = this.pendingEdits.get(layerId) ?? new PendingEdits();
    this.pendingEdits.set(layerId, edits);
    return edits;
  }

  private flushEdits(layerId: string): void {
    const edits = this.pendingEdits.get(layerId) as PendingEdits;
    const layer = this.getLayerSchema(layerId);
    const counts = {
      featureCount: layer.featureCount + edits.inserts.length - edits.deletedIds.length,
      lastFeatureId: layer.lastFeatureId + edits.inserts.length,
    };
    this.applyChanges({...layer, ...counts}, edits.buildChanges(layer));
    this.pendingEdits.delete(layerId);
  }

  private applyChanges(layer: VectorLayer, changes: FeatureChange[]): void {
    this.assertEditBytesFit(getRowsLength(changes));
    this.editByteCount += getRowsLength(changes);
    const updatedLayer = {...layer, revision: layer.revision + 1};
    for (const change of changes) {
      this.recordEdit(change);
      if ('extent' in change && change.extent) {
        Object.assign(updatedLayer, mergeExtents(updatedLayer, change.extent));
      }
    }
    this.replaceLayer(updatedLayer, changes);
  }

  private assertEditBytesFit(byteCount: number): void {
    if (this.editByteCount + byteCount > MAX_SCRIPT_EDIT_BYTES) {
      throw new AppError(
        'scriptChangesTooLarge',
        `The edits exceed ${MAX_SCRIPT_EDIT_BYTES} bytes`,
        {
          megabytes: MAX_SCRIPT_EDIT_BYTES / BYTES_PER_MEGABYTE,
        },
      );
    }
  }

  private recordEdit(edit: ScriptEdit): void {
    this.uncommitted.edits.push(edit);
  }

  /** Adds `layer` on top when it is new. */
  private replaceLayer(
    layer: VectorLayer,
    changes: FeatureChange[] = [],
    changedSelection: Selection = {},
  ): void {
    const {layers, mapProjection} = this.workspace;
    const addedLayerIds = layers.some(({id}) => id === layer.id) ? [] : [layer.id];
    this.workspace.applyUpdate({
      layerIds: [...addedLayerIds, ...layers.map(({id}) => id)],
      addedLayerIds,
      changedLayers: [layer],
      mapProjection,
      changedSelection,
      changes: changes.map(change => ({revision: layer.revision, change})),
    });
  }
}
