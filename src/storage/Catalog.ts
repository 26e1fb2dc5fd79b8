import {createId} from '../model/createId';
import {AppError} from '../model/errors/AppError';
import {isDatabaseCorruption, toStorageError} from '../model/errors/storageError';
import {CATALOG_DATABASE_PATH, getWorkspaceDirectory, TEMPORARY_DIRECTORY} from '../model/paths';
import type {WorkspaceSummary} from '../model/workspace';
import type {AppServices} from '../services/AppServices';
import type {SqlRow, SqlValue} from '../services/database';
import {Database, type SqlExecutor} from './Database';
import {CATALOG_MIGRATIONS} from './migrations';
import {isCatalogLost, rebuildCatalog} from './rebuildCatalog';

export type StorageServices = Pick<AppServices, 'database' | 'files'>;

/**
 * The database that lists the workspaces. It is opened on first use. A workspace is pending while
 * its directory is being made or removed, and start-up removes what is still pending.
 */
export class Catalog implements SqlExecutor {
  private opening: Promise<Database> | null = null;

  /** @param onRebuilt Is told when the database was damaged and has been made again. */
  constructor(
    private readonly services: StorageServices,
    private readonly onRebuilt?: (notice: AppError) => void,
  ) {}

  async execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    this.opening ??= this.open().catch(error => {
      this.opening = null;
      throw toStorageError(error);
    });
    return (await this.opening).execute<Row>(sql, parameters);
  }

  /** Most recently changed first. */
  listWorkspaces(): Promise<WorkspaceSummary[]> {
    return this.execute<WorkspaceSummary>(
      `SELECT id, name, created_at AS createdAt, updated_at AS updatedAt, layer_count AS layerCount
       FROM workspaces WHERE NOT is_pending ORDER BY updated_at DESC, rowid DESC`,
    );
  }

  /** Lists a new workspace once `fill` has made its database and returned its layer count. */
  async createWorkspace(
    name: string,
    fill: (workspaceId: string) => Promise<number>,
  ): Promise<string> {
    const id = createId();
    const now = Date.now();
    await this.execute('INSERT INTO workspaces VALUES (?, ?, ?, ?, 0, 1)', [id, name, now, now]);
    try {
      await this.services.files.makeDirectory(getWorkspaceDirectory(id));
      await this.execute('UPDATE workspaces SET is_pending = 0, layer_count = ? WHERE id = ?', [
        await fill(id),
        id,
      ]);
      return id;
    } catch (error) {
      await this.tryPurge(this, id);
      throw toStorageError(error);
    }
  }

  async renameWorkspace(id: string, name: string): Promise<void> {
    await this.execute('UPDATE workspaces SET name = ? WHERE id = ?', [name, id]);
  }

  async recordChange(id: string, updatedAt: number, layerCount: number): Promise<void> {
    await this.execute('UPDATE workspaces SET updated_at = ?, layer_count = ? WHERE id = ?', [
      updatedAt,
      layerCount,
      id,
    ]);
  }

  async deleteWorkspace(id: string): Promise<void> {
    await this.execute('UPDATE workspaces SET is_pending = 1 WHERE id = ?', [id]);
    await this.tryPurge(this, id);
  }

  async close(): Promise<void> {
    await (await this.opening)?.close();
  }

  private async open(): Promise<Database> {
    const {files} = this.services;
    await files.remove(TEMPORARY_DIRECTORY);
    await files.makeDirectory(TEMPORARY_DIRECTORY);
    if (await isCatalogLost(this.services)) {
      await this.rebuild('the database is missing or empty');
    }
    const database = await this.openIntactDatabase().catch(async error => {
      if (!isDatabaseCorruption(error)) {
        throw error;
      }
      await this.rebuild(error.message);
      return this.openIntactDatabase();
    });
    for (const {id} of await database.execute<{id: string}>(
      'SELECT id FROM workspaces WHERE is_pending',
    )) {
      await this.tryPurge(database, id);
    }
    return database;
  }

  private async rebuild(cause: string): Promise<void> {
    await rebuildCatalog(this.services);
    this.onRebuilt?.(new AppError('catalogRebuilt', `the catalog was rebuilt: ${cause}`));
  }

  /** Reads the whole list of workspaces, so that damage to it is found at start-up. */
  private async openIntactDatabase(): Promise<Database> {
    const {database: service} = this.services;
    const database = await Database.open(service, CATALOG_DATABASE_PATH, CATALOG_MIGRATIONS);
    try {
      await database.execute('SELECT * FROM workspaces');
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  /** On failure the workspace stays pending, and the next start-up tries again. */
  private async tryPurge(sql: SqlExecutor, id: string): Promise<void> {
    await Promise.allSettled([
      this.services.files
        .remove(getWorkspaceDirectory(id))
        .then(() => sql.execute('DELETE FROM workspaces WHERE id = ?', [id])),
    ]);
  }
}
