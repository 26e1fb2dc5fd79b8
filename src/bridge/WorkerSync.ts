import type {LoggedChange} from '../model/changes/change';
import type {Selection} from '../model/feature';
import type {Layer} from '../model/layer';
import type {WorkspaceUpdate} from '../model/protocol/messages';
import type {MapProjection} from '../model/workspace';

/** What the engine must know of the open workspace. Changed parts must be new objects. */
export interface EngineState {
  layers: Layer[];
  mapProjection: MapProjection | null;
  selection: Selection;
  /** The changes after each layer's snapshot, oldest first. */
  changeLog: LoggedChange[];
}

/** Remembers what one worker has been sent, so that each request carries only the difference. */
export class WorkerSync {
  private layersById = new Map<string, Layer>();
  private selection: Selection = {};
  private revision = 0;

  invalidateLayer(layerId: string): void {
    this.layersById.delete(layerId);
  }

  createUpdate({layers, mapProjection, selection, changeLog}: EngineState): WorkspaceUpdate {
    const isAdded = (layerId: string) => !this.layersById.has(layerId);
    const layerIds = layers.map(layer => layer.id);
    const update: WorkspaceUpdate = {
      layerIds,
      addedLayerIds: layerIds.filter(isAdded),
      changedLayers: layers.filter(layer => this.layersById.get(layer.id) !== layer),
      mapProjection,
      changedSelection: Object.fromEntries(
        layerIds
          .filter(id => (isAdded(id) ? id in selection : selection[id] !== this.selection[id]))
          .map(id => [id, selection[id] ?? []]),
      ),
      changes: changeLog.filter(
        ({revision, change}) => revision > this.revision || isAdded(change.layerId),
      ),
    };
    this.layersById = new Map(layers.map(layer => [layer.id, layer]));
    this.selection = selection;
    this.revision = changeLog.reduce((max, entry) => Math.max(max, entry.revision), this.revision);
    return update;
  }
}
