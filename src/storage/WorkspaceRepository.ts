import {toStorageError} from '../model/errors/storageError';
import type {FileSystem} from '../services/fileSystem';
import type {StorageServices} from './Catalog';
import {Database, runTransaction} from './Database';
import {dropStagingTables} from './layerContent';
import {WORKSPACE_MIGRATIONS} from './migrations';
import {
  getWorkspaceDatabasePath,
  openWorkspaceDatabase,
  toWorkspaceError,
} from './workspaceDatabase';
import {readWorkspaceState, writeWorkspaceState} from './workspaceState';
import {WorkspaceTransaction, type WorkspaceState} from './WorkspaceTransaction';

type StateListener = (state: WorkspaceState, previousState: WorkspaceState) => void;

/** The system of record of one open workspace: its database, its files and its committed state. */
export class WorkspaceRepository {
  /** Awaited before released files are deleted, since the engine may still be reading them. */
  waitForReaders: () => Promise<void> = async () => {};
  private readonly listeners = new Set<StateListener>();
  /** Directories that `withPendingDirectory` is filling, and will delete itself if need be. */
  private readonly directoriesInUse = new Set<string>();
  private readonly deletions = new Set<Promise<void>>();

  private constructor(
    readonly workspaceId: string,
    readonly database: Database,
    readonly files: FileSystem,
    public state: WorkspaceState,
  ) {}

  static async create({database}: StorageServices, workspaceId: string): Promise<void> {
    await (
      await Database.open(database, getWorkspaceDatabasePath(workspaceId), WORKSPACE_MIGRATIONS)
    ).close();
  }

  /** Opens the workspace and removes what an interrupted job left behind. */
  static async open(services: StorageServices, workspaceId: string): Promise<WorkspaceRepository> {
    const database = await openWorkspaceDatabase(services, workspaceId);
    try {
      const state = await readWorkspaceState(database);
      const repository = new WorkspaceRepository(workspaceId, database, services.files, state);
      const pendingRows = await database.execute<{path: string}>('SELECT path FROM pending_paths');
      await repository.deletePaths(pendingRows.map(row => row.path));
      // A full disk must not keep the workspace from opening; the tables stay for the next time.
      await Promise.allSettled([dropStagingTables(database)]);
      return repository;
    } catch (error) {
      await database.close();
      throw toWorkspaceError(error, workspaceId);
    }
  }

  subscribe(listener: StateListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `change` in one transaction. Listeners are notified of the new state only after the
   * commit.
   */
  update<Result>(
    change: (transaction: WorkspaceTransaction) => Promise<Result> | Result,
  ): Promise<Result> {
    return this.database.runExclusively(async sql => {
      const previousState = this.state;
      const transaction = new WorkspaceTransaction(sql, this.workspaceId, previousState);
      const result = await runTransaction(sql, async () => {
        const changeResult = await change(transaction);
        await writeWorkspaceState(sql, transaction.state, previousState);
        for (const path of transaction.releasedPaths) {
          await sql.execute('INSERT OR IGNORE INTO pending_paths VALUES (?)', [path]);
        }
        return changeResult;
      });
      this.state = transaction.state;
      this.listeners.forEach(listener => listener(this.state, previousState));
      this.scheduleDeletion(transaction.releasedPaths);
      return result;
    });
  }

  /** Makes a new directory that the next opening deletes, unless a transaction keeps its path. */
  async createPendingDirectory(directory: string): Promise<void> {
    await this.database.execute('INSERT OR IGNORE INTO pending_paths VALUES (?)', [directory]);
    await this.files.makeDirectory(directory);
  }

  /**
   * Makes a new directory for `fill`. Unless a transaction keeps its path, the directory is
   * deleted when `fill` ends, or at the next opening after a crash.
   */
  async withPendingDirectory<Result>(
    directory: string,
    fill: () => Promise<Result>,
  ): Promise<Result> {
    this.directoriesInUse.add(directory);
    try {
      await this.createPendingDirectory(directory);
      return await fill();
    } catch (error) {
      throw toStorageError(error);
    } finally {
      this.directoriesInUse.delete(directory);
      await this.deletePaths([directory]);
    }
  }

  /**
   * Commits the record of a pending directory again. The first commit after large files were
   * written waits for the disk to store them, so a caller runs this one beside other work.
   */
  async syncPendingDirectory(directory: string): Promise<void> {
    await this.database.execute('UPDATE pending_paths SET path = path WHERE path = ?', [directory]);
  }

  async close(): Promise<void> {
    await Promise.all([...this.deletions]);
    await this.database.close();
  }

  /** Deletes pending paths once the engine has finished its current calls. */
  scheduleDeletion(paths: string[]): void {
    if (paths.length > 0) {
      const deletion: Promise<void> = this.waitForReaders()
        .then(() => this.deletePaths(paths))
        .finally(() => this.deletions.delete(deletion));
      this.deletions.add(deletion);
    }
  }

  /** Deletes those that are still pending. A failure leaves a path for the next opening. */
  private async deletePaths(paths: string[]): Promise<void> {
    await Promise.allSettled(
      paths.map(async path => {
        const rows = await this.database.execute('SELECT 1 FROM pending_paths WHERE path = ?', [
          path,
        ]);
        if (rows.length > 0 && !this.directoriesInUse.has(path)) {
          await this.files.remove(path);
          await this.database.execute('DELETE FROM pending_paths WHERE path = ?', [path]);
        }
      }),
    );
  }
}
