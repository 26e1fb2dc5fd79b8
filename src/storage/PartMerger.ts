import {
  createTableShape,
  getAttributeTable,
  getCopyFeaturesSql,
  getCreateBaseTablesSql,
  getGeometryTable,
  SNAPSHOT_TABLE,
} from '../model/featureTable';
import type {LayerContent, SnapshotPart} from '../model/protocol/import';
import type {StoredFile} from '../model/source';
import {executeAll, runTransaction, selectValue, type SqlExecutor} from './Database';
import {withAttachedSnapshot} from './snapshots';
import type {WorkspaceRepository} from './WorkspaceRepository';

/**
 * Copies the parts of a new layer into `table` while the engine is sending the later ones, and
 * extends the first part into the snapshot of all of them.
 */
export class PartMerger {
  private readonly parts: StoredFile[] = [];
  private merging: Promise<void> = Promise.resolve();

  constructor(private readonly repository: WorkspaceRepository, private readonly table: string) {}

  /** Parts must be added in order. A failure is reported by `finish`. */
  add(part: SnapshotPart): void {
    const isFirst = this.parts.push(part.file) === 1;
    this.merging = this.merging.then(() => this.mergePart(part, isFirst));
    Promise.allSettled([this.merging]);
  }

  /** Merges the parts that were not added, and returns the snapshot. */
  async finish({parts, fields}: LayerContent): Promise<StoredFile> {
    parts.slice(this.parts.length).forEach(file => this.add({file, fields}));
    await this.merging;
    const [snapshot] = parts;
    if (parts.length === 1) {
      return snapshot;
    }
    // Appended part by part, attributes would be spread over the file, and a scan would read it all.
    await this.extendSnapshot(getAttributeTable);
    return {...snapshot, size: await this.repository.files.getSize(snapshot.path)};
  }

  /** Resolves when no file or table is in use, whether or not a part has failed. */
  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.merging]);
  }

  private async mergePart({file, fields}: SnapshotPart, isFirst: boolean): Promise<void> {
    const statements = [
      ...(isFirst ? getCreateBaseTablesSql(this.table, createTableShape(fields)) : []),
      ...getCopyFeaturesSql(`snapshot.${SNAPSHOT_TABLE}`, `main.${this.table}`),
    ];
    await this.useFile(file, async sql => {
      // With two journals on disk, the commit writes a super-journal that a crash leaves behind.
      await sql.execute('PRAGMA snapshot.journal_mode = MEMORY');
      await runTransaction(sql, () => executeAll(sql, statements));
    });
    if (!isFirst) {
      await this.repository.files.remove(file.path);
      await this.extendSnapshot(getGeometryTable);
    }
  }

  /** Appends the rows that one base table of the snapshot lacks. */
  private extendSnapshot(getBaseTable: (table: string) => string): Promise<void> {
    const source = `main.${getBaseTable(this.table)}`;
    const target = `snapshot.${getBaseTable(SNAPSHOT_TABLE)}`;
    return this.useFile(this.parts[0], async sql => {
      // The file counts only once the workspace refers to it, so it needs no journal.
      await sql.execute('PRAGMA snapshot.journal_mode = OFF');
      // As a subquery, this would make SQLite copy the new rows into memory first.
      const lastId = await selectValue<number>(sql, `SELECT max(fid) AS value FROM ${target}`);
      await sql.execute(`INSERT INTO ${target} SELECT * FROM ${source} WHERE fid > ?`, [lastId]);
    });
  }

  private useFile({path}: StoredFile, run: (sql: SqlExecutor) => Promise<void>): Promise<void> {
    const {database, files} = this.repository;
    return database.runExclusively(sql => withAttachedSnapshot(sql, files, path, () => run(sql)));
  }
}
