import type {LoggedChange, RestoreChange} from '../../model/changes/change';
import {createId} from '../../model/createId';
import {getParentDirectory, getSnapshotDirectory} from '../../model/paths';
import type {StoredFile} from '../../model/source';
import {isBulkFieldUpdate, isColumnFileCheaper, writeColumnFile} from '../../storage/columnFile';
import type {WorkspaceRepository} from '../../storage/WorkspaceRepository';

/**
 * The column files of the change log, by revision. The database never refers to one: it stays a
 * pending path, and is deleted when its change leaves the log or the workspace closes.
 */
export class ColumnFiles {
  private readonly files = new Map<number, StoredFile>();
  private readonly writes = new Map<number, Promise<void>>();

  constructor(private readonly repository: WorkspaceRepository, closeSignal: AbortSignal) {
    repository.subscribe(({changeLog}) => this.releaseFiles(changeLog));
    closeSignal.addEventListener('abort', () => this.releaseFiles([]));
  }

  has({revision}: LoggedChange): boolean {
    return this.files.has(revision);
  }

  attachFiles(changeLog: LoggedChange[]): LoggedChange[] {
    return changeLog.map(entry => ({...entry, columnFile: this.files.get(entry.revision)}));
  }

  /** Resolves to false where the change needs a snapshot: also when its file cannot be written. */
  async tryWrite(entry: LoggedChange): Promise<boolean> {
    const {revision, change} = entry;
    if (isBulkFieldUpdate(change) && !this.writes.has(revision)) {
      this.writes.set(revision, this.writeFile(revision, change));
    }
    await Promise.allSettled([this.writes.get(revision)]);
    return this.has(entry);
  }

  private async writeFile(revision: number, change: RestoreChange): Promise<void> {
    const {repository} = this;
    if (!(await isColumnFileCheaper(repository, change.layerId))) {
      return;
    }
    const directory = getSnapshotDirectory(repository.workspaceId, createId());
    try {
      await repository.createPendingDirectory(directory);
      this.files.set(revision, await writeColumnFile(repository, directory, change));
    } catch (error) {
      repository.scheduleDeletion([directory]);
      throw error;
    }
    // A snapshot may have taken the change meanwhile.
    this.releaseFiles(repository.state.changeLog);
  }

  private releaseFiles(keptEntries: LoggedChange[]): void {
    for (const [revision, file] of this.files) {
      if (!keptEntries.some(entry => entry.revision === revision)) {
        this.files.delete(revision);
        this.repository.scheduleDeletion([getParentDirectory(file.path)]);
      }
    }
  }
}
