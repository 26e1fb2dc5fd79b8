import type {Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {listIds} from '../../model/featureIds';
import {getLayer, getVectorLayer, type Layer, type VectorLayer} from '../../model/layer';
import type {WorkspaceUpdate} from '../../model/protocol/messages';
import type {MapProjection} from '../../model/workspace';
import type {LayerDatabase} from '../database/LayerDatabase';
import {loadSqlite} from '../database/sqlite';
import type {GeometryStore} from '../store/GeometryStore';
import type {FileAccess} from './EngineContext';
import {LayerData} from './LayerData';

/** A worker's view of the open workspace, as of its latest request. */
export class EngineWorkspace {
  /** Topmost first. An unchanged layer keeps its object identity between requests. */
  layers: Layer[] = [];
  mapProjection: MapProjection | null = null;
  private selection: Record<string, number[]> = {};
  private readonly dataByLayerId = new Map<string, LayerData>();
  /** Geometry of layers that are about to be added. */
  private readonly preloadedStores = new Map<string, GeometryStore>();

  constructor(private readonly files: FileAccess) {}

  getLayer(layerId: string): Layer {
    return getLayer(this.layers, layerId);
  }

  getVectorLayer(layerId: string): VectorLayer {
    return getVectorLayer(this.layers, layerId);
  }

  /** An unchanged selection keeps its array identity. */
  getSelection(layerId: string): number[] {
    return this.selection[layerId] ?? NO_FEATURE_IDS;
  }

  /** Also works while the layer is being imported. Ask again in each request. */
  async getGeometryStore(layerId: string): Promise<GeometryStore> {
    return this.getData(layerId).loadStore();
  }

  /**
   * Rejects with `layerNotEditable` while the layer is being imported. Ask again in each request:
   * a new snapshot replaces the database. Roll back whatever you write to it.
   */
  async getLayerDatabase(layerId: string): Promise<LayerDatabase> {
    return this.getLayerDatabaseSync(layerId, await loadSqlite());
  }

  /** For SQL functions and Python, which cannot await. */
  getLayerDatabaseSync(layerId: string, sqlite: Sqlite3Static): LayerDatabase {
    return this.getData(layerId).getDatabase(sqlite);
  }

  /** For SQL functions and Python, which cannot await. The layer must be ready. */
  getGeometryStoreSync(layerId: string, sqlite: Sqlite3Static): GeometryStore {
    return this.getData(layerId).getStore(sqlite);
  }

  setPreloadedStore(layerId: string, store: GeometryStore): void {
    this.preloadedStores.set(layerId, store);
  }

  applyUpdate(update: WorkspaceUpdate): void {
    const knownLayers = [...update.changedLayers, ...this.layers];
    this.layers = update.layerIds.map(layerId => getLayer(knownLayers, layerId));
    if (JSON.stringify(update.mapProjection) !== JSON.stringify(this.mapProjection)) {
      this.mapProjection = update.mapProjection;
    }
    for (const [layerId, data] of this.dataByLayerId) {
      if (!update.layerIds.includes(layerId) || update.addedLayerIds.includes(layerId)) {
        data.close();
        this.dataByLayerId.delete(layerId);
        delete this.selection[layerId];
      }
    }
    for (const [layerId, featureIds] of Object.entries(update.changedSelection)) {
      this.selection[layerId] = listIds(featureIds);
    }
    for (const layer of update.changedLayers) {
      if (layer.kind === 'vector') {
        this.updateData(layer);
      }
    }
    for (const entry of update.changes) {
      this.getData(entry.change.layerId).appendChange(entry);
    }
  }

  /** Closes the layers' databases. */
  close(): void {
    this.dataByLayerId.forEach(data => data.close());
    this.dataByLayerId.clear();
  }

  private updateData(layer: VectorLayer): void {
    const data = this.dataByLayerId.get(layer.id);
    // A preloaded store holds the source, which equals the layer until its first edit.
    const store = layer.revision === 0 ? this.preloadedStores.get(layer.id) : undefined;
    this.preloadedStores.delete(layer.id);
    if (data) {
      data.update(layer);
    } else {
      this.dataByLayerId.set(layer.id, new LayerData(layer, this.files, store));
    }
  }

  private getData(layerId: string): LayerData {
    return this.dataByLayerId.get(this.getVectorLayer(layerId).id) as LayerData;
  }
}

const NO_FEATURE_IDS: number[] = [];
