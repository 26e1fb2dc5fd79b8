import {getLayer, type Layer} from '../model/layer';
import type {SqlExecutor} from './Database';
import {readHistoryFlags} from './history';
import type {WorkspaceState} from './WorkspaceTransaction';

interface WorkspaceRow {
  layer_ids: string;
  map_projection: string;
  revision: number;
}

export async function readWorkspaceState(sql: SqlExecutor): Promise<WorkspaceState> {
  const [workspace] = await sql.execute<WorkspaceRow>('SELECT * FROM workspace');
  const layerRows = await sql.execute<{json: string}>('SELECT json FROM layers');
  const logRows = await sql.execute<{revision: number; json: string}>(
    'SELECT revision, json FROM change_log ORDER BY revision',
  );
  const layers: Layer[] = layerRows.map(row => JSON.parse(row.json));
  const layerIds: string[] = JSON.parse(workspace.layer_ids);
  return {
    layers: layerIds.map(layerId => getLayer(layers, layerId)),
    mapProjection: JSON.parse(workspace.map_projection),
    revision: workspace.revision,
    changeLog: logRows.map(({revision, json}) => ({revision, change: JSON.parse(json)})),
    ...(await readHistoryFlags(sql)),
  };
}

/** Writes the layer list and the layers that differ from `previousState`. */
export async function writeWorkspaceState(
  sql: SqlExecutor,
  {layers, mapProjection, revision}: WorkspaceState,
  previousState: WorkspaceState,
): Promise<void> {
  const layerIds = JSON.stringify(layers.map(layer => layer.id));
  await sql.execute('UPDATE workspace SET layer_ids = ?, map_projection = ?, revision = ?', [
    layerIds,
    JSON.stringify(mapProjection),
    revision,
  ]);
  if (previousState.layers.some(({id}) => !layers.some(layer => layer.id === id))) {
    await sql.execute('DELETE FROM layers WHERE id NOT IN (SELECT value FROM json_each(?))', [
      layerIds,
    ]);
  }
  for (const layer of layers.filter(candidate => !previousState.layers.includes(candidate))) {
    await sql.execute('REPLACE INTO layers VALUES (?, ?)', [layer.id, JSON.stringify(layer)]);
  }
}
