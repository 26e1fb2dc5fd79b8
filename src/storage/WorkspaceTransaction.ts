import type {LoggedChange} from '../model/changes/change';
import {AppError} from '../model/errors/AppError';
import {getDropFeatureTableSql} from '../model/featureTable';
import {getLayer, getVectorLayer, type Layer, type VectorLayer} from '../model/layer';
import {getLayerDirectory, getParentDirectory} from '../model/paths';
import {canShareMap, createMapProjection} from '../model/projections/mapProjection';
import {isSameName} from '../model/uniqueName';
import type {MapProjection} from '../model/workspace';
import {executeAll, type SqlExecutor} from './Database';

export interface WorkspaceState {
  /** Topmost first. */
  layers: Layer[];
  /** Null while there is no layer. */
  mapProjection: MapProjection | null;
  /** Counts the changes to features. */
  revision: number;
  /** The changes after each layer's snapshot, oldest first. */
  changeLog: LoggedChange[];
  canUndo: boolean;
  canRedo: boolean;
}

export function getFeatureTable(layerId: string): string {
  return `features_${layerId}`;
}

function getSourceDirectory(layer: Layer): string | null {
  return 'source' in layer && layer.source.type === 'file' ? layer.source.directory : null;
}

/** One atomic change to a workspace. `state` becomes the workspace's state when it commits. */
export class WorkspaceTransaction {
  /** Recorded as pending with the commit, and deleted after it. */
  readonly releasedPaths: string[] = [];

  constructor(
    readonly sql: SqlExecutor,
    private readonly workspaceId: string,
    public state: WorkspaceState,
  ) {}

  getVectorLayer(layerId: string): VectorLayer {
    return getVectorLayer(this.state.layers, layerId);
  }

  /** Inserts the layer at `index` from the top. The first layer sets the map projection. */
  async addLayer(layer: Layer, index = 0): Promise<void> {
    const layers = [...this.state.layers];
    const mapProjection = this.state.mapProjection ?? createMapProjection(layer.crs, layer.bounds);
    assertLayerFits(layer, layers, mapProjection);
    layers.splice(index, 0, layer);
    this.state = {...this.state, layers, mapProjection};
    await this.keepPath(getSourceDirectory(layer));
  }

  replaceLayer(layer: Layer): void {
    const previous = getLayer(this.state.layers, layer.id);
    const otherLayers = this.state.layers.filter(other => other !== previous);
    // The map follows a correction of the projection that its only layer gave it.
    const isMapCorrected =
      layer.crs.id !== previous.crs.id &&
      otherLayers.every(other => other.kind === 'thematic') &&
      this.state.mapProjection?.crs.id === previous.crs.id;
    const mapProjection = isMapCorrected
      ? createMapProjection(layer.crs, layer.bounds)
      : (this.state.mapProjection as MapProjection);
    assertLayerFits(layer, otherLayers, mapProjection);
    const layers = this.state.layers.map(other => (other === previous ? layer : other));
    this.state = {...this.state, layers, mapProjection};
  }

  /** Removes the layer with its features, its files and the thematic maps made from it. */
  async removeLayer(layerId: string, {keepsTables = false} = {}): Promise<void> {
    const layer = getLayer(this.state.layers, layerId);
    for (const other of this.state.layers) {
      if (other.kind === 'thematic' && other.baseLayerId === layerId) {
        await this.removeLayer(other.id);
      }
    }
    const layers = this.state.layers.filter(other => other !== layer);
    const mapProjection = layers.length > 0 ? this.state.mapProjection : null;
    this.state = {...this.state, layers, mapProjection};
    if (!keepsTables) {
      await executeAll(this.sql, getDropFeatureTableSql(getFeatureTable(layerId)));
    }
    await this.sql.execute('DELETE FROM documents WHERE id = ?', [layerId]);
    await this.trimChangeLog(layerId, this.state.revision);
    this.releasedPaths.push(getLayerDirectory(this.workspaceId, layerId));
    this.releaseSnapshot(layer);
    const sourceDirectory = getSourceDirectory(layer);
    if (sourceDirectory && !layers.some(other => getSourceDirectory(other) === sourceDirectory)) {
      this.releasedPaths.push(sourceDirectory);
    }
  }

  /** Drops the layer's logged changes up to `revision`. */
  async trimChangeLog(layerId: string, revision: number): Promise<void> {
    await this.sql.execute('DELETE FROM change_log WHERE layer_id = ? AND revision <= ?', [
      layerId,
      revision,
    ]);
    const changeLog = this.state.changeLog.filter(
      entry => entry.change.layerId !== layerId || entry.revision > revision,
    );
    this.state = {...this.state, changeLog};
  }

  releaseSnapshot(layer: Layer): void {
    if (layer.kind === 'vector' && layer.snapshot) {
      this.releasedPaths.push(getParentDirectory(layer.snapshot.file.path));
    }
  }

  /** Takes a path off the pending list, because the new state refers to it. */
  async keepPath(path: string | null): Promise<void> {
    if (path) {
      await this.sql.execute('DELETE FROM pending_paths WHERE path = ?', [path]);
    }
  }
}

function assertLayerFits(layer: Layer, otherLayers: Layer[], mapProjection: MapProjection): void {
  const parameters = {layerName: layer.name};
  if (otherLayers.some(other => isSameName(other.name, layer.name))) {
    throw new AppError('layerNameTaken', `layer name is taken: name=${layer.name}`, parameters);
  }
  if (!canShareMap(mapProjection.crs, layer.crs)) {
    throw new AppError(
      'incompatibleCrs',
      `NonEarth and Earth systems cannot share a map: layerCrs=${layer.crs.id}, mapCrs=${mapProjection.crs.id}`,
      parameters,
    );
  }
}
