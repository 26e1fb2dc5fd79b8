import {getChangeLength} from '../model/changes/changeSql';
import {createId} from '../model/createId';
import {
  getCopyFeaturesSql,
  getCreateFeatureTableSql,
  SNAPSHOT_TABLE,
  type TableShape,
} from '../model/featureTable';
import {getVectorLayer, type VectorLayer} from '../model/layer';
import {BYTES_PER_MEGABYTE} from '../model/limits';
import {getSnapshotDirectory} from '../model/paths';
import type {StoredFile} from '../model/source';
import type {FileSystem} from '../services/fileSystem';
import {executeAll, type SqlExecutor} from './Database';
import {splitLargeFile} from './segmentedFiles';
import type {WorkspaceRepository} from './WorkspaceRepository';
import {getFeatureTable, type WorkspaceState} from './WorkspaceTransaction';

const SNAPSHOT_NAME = 'snapshot.sqlite';
const SNAPSHOT_PAGE_SIZE = 16384;

/** The file counts only once it is complete and the app refers to it, so it needs no journal. */
export const NEW_SNAPSHOT_PRAGMAS = [
  `PRAGMA snapshot.page_size = ${SNAPSHOT_PAGE_SIZE}`,
  'PRAGMA snapshot.journal_mode = OFF',
];

/** Past either limit, a new snapshot costs less than replaying the log in every worker. */
const MAX_LOGGED_CHANGE_COUNT = 300;
const MAX_LOGGED_CHARACTER_COUNT = 2 * BYTES_PER_MEGABYTE;

/** Calls `run` with the file at `path` attached as schema `snapshot`. */
export async function withAttachedSnapshot(
  sql: SqlExecutor,
  files: FileSystem,
  path: string,
  run: () => Promise<void>,
): Promise<void> {
  await sql.execute('ATTACH ? AS snapshot', [files.getAbsolutePath(path)]);
  try {
    await run();
  } finally {
    await sql.execute('DETACH snapshot');
  }
}

/** Copies `table` into a new file in `directory`, within SQLite. */
async function writeSnapshotFile(
  sql: SqlExecutor,
  files: FileSystem,
  directory: string,
  table: string,
  shape: TableShape,
): Promise<StoredFile> {
  const path = `${directory}/${SNAPSHOT_NAME}`;
  await withAttachedSnapshot(sql, files, path, () =>
    executeAll(sql, [
      ...NEW_SNAPSHOT_PRAGMAS,
      ...getCreateFeatureTableSql(SNAPSHOT_TABLE, shape, 'snapshot'),
      ...getCopyFeaturesSql(`main.${table}`, `snapshot.${SNAPSHOT_TABLE}`),
    ]),
  );
  return {name: SNAPSHOT_NAME, path, size: await files.getSize(path)};
}

export function isSnapshotBehind({changeLog}: WorkspaceState, layer: VectorLayer): boolean {
  const changes = changeLog.map(entry => entry.change).filter(({layerId}) => layerId === layer.id);
  const characterCount = changes.reduce((sum, change) => sum + getChangeLength(change), 0);
  return changes.length > MAX_LOGGED_CHANGE_COUNT || characterCount > MAX_LOGGED_CHARACTER_COUNT;
}

/** Gives the layer a snapshot of its current features and releases the previous one. */
export function refreshSnapshot(repository: WorkspaceRepository, layerId: string): Promise<void> {
  const {database, files, workspaceId} = repository;
  const directory = getSnapshotDirectory(workspaceId, createId());
  return repository.withPendingDirectory(directory, async () => {
    const {file, revision} = await database.runExclusively(async sql => {
      const layer = getVectorLayer(repository.state.layers, layerId);
      const table = getFeatureTable(layerId);
      return {
        file: await writeSnapshotFile(sql, files, directory, table, layer),
        revision: layer.revision,
      };
    });
    const snapshot = {file: await splitLargeFile(files, file), revision};
    await repository.update(async transaction => {
      const layer = transaction.getVectorLayer(layerId);
      transaction.releaseSnapshot(layer);
      transaction.replaceLayer({...layer, snapshot});
      await transaction.trimChangeLog(layerId, revision);
      await transaction.keepPath(directory);
    });
  });
}
