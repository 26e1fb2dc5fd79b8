import {AppError, getErrorMessage} from '../model/errors/AppError';
import {isDatabaseCorruption, toStorageError} from '../model/errors/storageError';
import {getWorkspaceDirectory, WORKSPACE_DATABASE_NAME} from '../model/paths';
import type {StorageServices} from './Catalog';
import {Database} from './Database';
import {WORKSPACE_MIGRATIONS} from './migrations';
import {readWorkspaceState} from './workspaceState';
import type {WorkspaceState} from './WorkspaceTransaction';

/** The smallest page that SQLite has. */
const MIN_DATABASE_BYTES = 512;
/** SQLite's errors for a schema, or a header, that is not the one that the app wrote. */
const DAMAGED_SCHEMA_PATTERN =
  /no such (table|column)|table \w+ already exists|unsupported file format/;

export function getWorkspaceDatabasePath(workspaceId: string): string {
  return `${getWorkspaceDirectory(workspaceId)}/${WORKSPACE_DATABASE_NAME}`;
}

function createDamagedError(workspaceId: string, detail: string): AppError {
  return new AppError('workspaceDamaged', `damaged workspace: id=${workspaceId}, ${detail}`);
}

/** Converts a failure to read the workspace's shared tables. One that may pass stays as it is. */
export function toWorkspaceError(error: unknown, workspaceId: string): AppError {
  const message = getErrorMessage(error);
  const isDamage = isDatabaseCorruption(error) || DAMAGED_SCHEMA_PATTERN.test(message);
  const isExplained = error instanceof AppError && error.code !== 'layerNotFound';
  return isExplained && !isDamage ? error : createDamagedError(workspaceId, message);
}

/** Opens the database of an existing workspace. */
export async function openWorkspaceDatabase(
  {database, files}: StorageServices,
  workspaceId: string,
): Promise<Database> {
  const path = getWorkspaceDatabasePath(workspaceId);
  // SQLite would take a missing or empty file for a new database.
  if (!(await files.exists(path)) || (await files.getSize(path)) < MIN_DATABASE_BYTES) {
    throw createDamagedError(workspaceId, 'the database is missing or empty');
  }
  return Database.open(database, path, WORKSPACE_MIGRATIONS).catch(error => {
    throw toWorkspaceError(toStorageError(error), workspaceId);
  });
}

/** Returns the state of a workspace that is not open, or null when it is damaged. */
export async function readClosedWorkspace(
  services: StorageServices,
  workspaceId: string,
): Promise<WorkspaceState | null> {
  try {
    const database = await openWorkspaceDatabase(services, workspaceId);
    return await readWorkspaceState(database).finally(() => database.close());
  } catch (error) {
    if (toWorkspaceError(error, workspaceId).code === 'workspaceDamaged') {
      return null;
    }
    throw error;
  }
}
