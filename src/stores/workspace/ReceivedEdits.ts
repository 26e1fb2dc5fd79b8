import type {RowsChange} from '../../model/changes/change';
import {createId} from '../../model/createId';
import {mergeExtents} from '../../model/geometryParts';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {assertScriptData} from '../../model/scripts/buildScriptChanges';
import {executeAll, type SqlExecutor} from '../../storage/Database';
import {STAGING_PREFIX} from '../../storage/layerContent';
import {stageRows} from '../../storage/stagedRows';

/** Rows beyond this much JSON are staged, and the engine gets them in a new snapshot. */
const MAX_HELD_ROWS_LENGTH = 4 * BYTES_PER_MEGABYTE;
/** A script that commits each feature must not create a table for each. */
const MIN_STAGED_ROWS_LENGTH = 64 * 1024;
/** Column names become SQL text, and a script can send anything. */
const COLUMN_PATTERN = /^[a-z0-9_]+$/;

function isRowsChange<Edit extends {type: string}>(edit: Edit): edit is Edit & RowsChange {
  return edit.type === 'insert' || edit.type === 'update';
}

function haveSameTarget(first: RowsChange, second: RowsChange): boolean {
  return (
    first.type === second.type &&
    first.layerId === second.layerId &&
    first.columns.join() === second.columns.join()
  );
}

/** Collects the edits of a script or an engine call as they arrive, and moves large ones into the database. */
export class ReceivedEdits<Edit extends {type: string}> {
  /** The edits of all complete commits. */
  readonly committed: Edit[] = [];
  /** The table with the rows of each staged edit, whose own `rowsJson` is empty. */
  readonly stagedTables = new Map<Edit, string>();
  private uncommitted: Edit[] = [];
  private heldLength = 0;
  private staging: Promise<void> = Promise.resolve();

  constructor(private readonly database: SqlExecutor) {}

  add(edit: Edit): void {
    if (!isRowsChange(edit)) {
      this.uncommitted.push(edit);
      return;
    }
    const {length} = edit.rowsJson;
    if (length >= MIN_STAGED_ROWS_LENGTH && this.heldLength + length > MAX_HELD_ROWS_LENGTH) {
      this.stage(edit);
    } else {
      this.heldLength += length;
      this.uncommitted.push(edit);
    }
  }

  commit(): void {
    this.uncommitted.forEach(edit => this.committed.push(edit));
    this.uncommitted = [];
  }

  /** Rejects when any rows could not be staged. */
  waitUntilStaged(): Promise<void> {
    return this.staging;
  }

  async dropStagedTables(): Promise<void> {
    await Promise.allSettled([this.staging]);
    const tables = [...this.stagedTables.values()];
    await executeAll(
      this.database,
      tables.map(table => `DROP TABLE IF EXISTS ${table}`),
    );
  }

  /** Consecutive changes of the same columns become one edit, with one table. */
  private stage(change: Edit & RowsChange): void {
    assertScriptData(
      change.columns.every(column => COLUMN_PATTERN.test(column)),
      'column',
    );
    const previous = this.uncommitted[this.uncommitted.length - 1];
    const previousTable = this.stagedTables.get(previous);
    const isContinued = previousTable && isRowsChange(previous) && haveSameTarget(previous, change);
    const table = isContinued ? previousTable : STAGING_PREFIX + createId();
    if (isContinued) {
      previous.extent = change.extent && mergeExtents(change.extent, previous.extent);
    } else {
      const edit = {...change, rowsJson: ''};
      this.stagedTables.set(edit, table);
      this.uncommitted.push(edit);
    }
    this.staging = this.staging.then(() => stageRows(this.database, table, change));
    // Its failure is thrown by `waitUntilStaged`.
    Promise.allSettled([this.staging]);
  }
}
