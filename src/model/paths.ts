/** The layout of the app's data directory. Every path is relative to it. */

export const CATALOG_DATABASE_PATH = 'catalog.sqlite';

/** Holds one subdirectory, named by the hash of the installed engine build. */
export const ENGINE_DIRECTORY = 'engine';

/** The engine asset that holds that hash. */
export const ENGINE_VERSION_FILE = 'version.txt';

/** For files that are needed only until they are shared. It is emptied at start-up. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const TILE_CACHE_DIRECTORY = 'tile-cache';

export const WORKSPACE_DATABASE_NAME = 'workspace.sqlite';

export const WORKSPACES_DIRECTORY = 'workspaces';

export function getWorkspaceDirectory(workspaceId: string): string {
  return `${WORKSPACES_DIRECTORY}/${workspaceId}`;
}

/** Holds a layer's own files, such as its pyramid, and is deleted with the layer. */
export function getLayerDirectory(workspaceId: string, layerId: string): string {
  return `${getWorkspaceDirectory(workspaceId)}/layers/${layerId}`;
}

export function getSourceDirectory(workspaceId: string, sourceId: string): string {
  return `${getWorkspaceDirectory(workspaceId)}/sources/${sourceId}`;
}

export function getSnapshotDirectory(workspaceId: string, snapshotId: string): string {
  return `${getWorkspaceDirectory(workspaceId)}/snapshots/${snapshotId}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getSegmentPath(path: string, segmentIndex: number): string {
  return `${path}.${segmentIndex}`;
}
