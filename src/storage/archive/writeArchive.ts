import {AppError} from '../../model/errors/AppError';
import {
  getParentDirectory,
  getSnapshotDirectory,
  getWorkspaceDirectory,
  WORKSPACE_DATABASE_NAME,
} from '../../model/paths';
import type {FileSystem} from '../../services/fileSystem';
import type {SignCatalog} from '../../model/symbols';
import type {StorageServices} from '../Catalog';
import {Database} from '../Database';
import {deleteLayerHistory} from '../history';
import {WORKSPACE_MIGRATIONS} from '../migrations';
import {embedUsedCatalogs} from '../signCatalogs';
import type {WorkspaceRepository} from '../WorkspaceRepository';
import {readWorkspaceState} from '../workspaceState';
import {WorkspaceTransaction} from '../WorkspaceTransaction';
import {
  ARCHIVE_FORMAT,
  MANIFEST_NAME,
  trackTransfer,
  type Manifest,
  type TransferOptions,
} from './archiveLayout';
import {removeSecrets} from './removeSecrets';
import {writeTarFile} from './tarFile';

async function listFiles(
  files: FileSystem,
  directory: string,
  isSkipped: (path: string) => boolean,
): Promise<string[]> {
  const paths: string[] = [];
  for (const {name, isDirectory} of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!isSkipped(path)) {
      paths.push(...(isDirectory ? await listFiles(files, path, isSkipped) : [path]));
    }
  }
  return paths;
}

/**
 * Removes secrets and the undo history from a copy of the database, and adds the sign catalogs
 * that it uses. Returns its pending paths.
 */
async function prepareDatabaseCopy(
  services: StorageServices,
  path: string,
  workspaceId: string,
  signCatalogs: SignCatalog[],
): Promise<string[]> {
  const database = await Database.open(services.database, path, WORKSPACE_MIGRATIONS);
  try {
    // Otherwise the old text would stay in the file's free space.
    await database.execute('PRAGMA secure_delete = ON');
    return await database.transact(async sql => {
      const transaction = new WorkspaceTransaction(sql, workspaceId, await readWorkspaceState(sql));
      for (const {layerId} of await sql.execute<{layerId: string}>(
        'SELECT DISTINCT layer_id AS layerId FROM history',
      )) {
        await deleteLayerHistory(transaction, layerId);
      }
      for (const table of ['layers', 'documents']) {
        for (const {row, json} of await sql.execute<{row: number; json: string}>(
          `SELECT rowid AS row, json FROM ${table}`,
        )) {
          await sql.execute(`UPDATE ${table} SET json = ? WHERE rowid = ?`, [
            removeSecrets(json),
            row,
          ]);
        }
      }
      await embedUsedCatalogs(sql, signCatalogs);
      return (await sql.execute<{path: string}>('SELECT path FROM pending_paths')).map(
        row => row.path,
      );
    });
  } finally {
    await database.close();
  }
}

/** Writes the uncompressed archive of an open workspace into the empty `directory` and returns its path. */
export async function writeArchive(
  services: StorageServices,
  repository: WorkspaceRepository,
  {name, signCatalogs}: {name: string; signCatalogs: SignCatalog[]},
  directory: string,
  options: TransferOptions,
): Promise<string> {
  const {files} = services;
  const {workspaceId} = repository;
  const loadingLayer = repository.state.layers.find(
    layer => layer.kind === 'vector' && layer.state === 'loading',
  );
  if (loadingLayer) {
    throw new AppError(
      'archiveWhileImporting',
      `layer is being imported: name=${loadingLayer.name}`,
      {layerName: loadingLayer.name},
    );
  }
  const manifest: Manifest = {format: ARCHIVE_FORMAT, name, workspaceId};
  const [manifestPath, databasePath] = [MANIFEST_NAME, WORKSPACE_DATABASE_NAME].map(
    fileName => `${directory}/${fileName}`,
  );
  await files.writeText(manifestPath, JSON.stringify(manifest));
  await repository.database.execute('VACUUM INTO ?', [files.getAbsolutePath(databasePath)]);
  const pendingPaths = await prepareDatabaseCopy(services, databasePath, workspaceId, signCatalogs);

  // Snapshots are a cache, which the importing device rebuilds.
  const workspaceDirectory = getWorkspaceDirectory(workspaceId);
  const skippedPaths = [getParentDirectory(getSnapshotDirectory(workspaceId, '')), ...pendingPaths];
  const ownPaths = await listFiles(
    files,
    workspaceDirectory,
    path =>
      skippedPaths.includes(path) ||
      path.startsWith(`${workspaceDirectory}/${WORKSPACE_DATABASE_NAME}`),
  );
  const members = await Promise.all(
    [manifestPath, databasePath, ...ownPaths].map(async path => ({
      path,
      name: path.slice((path.startsWith(directory) ? directory : workspaceDirectory).length + 1),
      size: await files.getSize(path),
    })),
  );
  const archivePath = `${directory}/archive.tar`;
  await writeTarFile(files, archivePath, members, trackTransfer(members, options));
  await files.remove(databasePath);
  return archivePath;
}
