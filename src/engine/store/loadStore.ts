import type {FeatureChange} from '../../model/changes/change';
import {getChangedIdsStatement} from '../../model/changes/changeSql';
import {getAttributeTable, SNAPSHOT_TABLE, SYSTEM_COLUMNS} from '../../model/featureTable';
import {MAX_FEATURE_COUNT} from '../../model/limits';
import {readJsonColumn, type LayerDatabase} from '../database/LayerDatabase';
import type {Statement} from '../database/Statement';
import {createSearchStore, type StoreFactory} from './createStore';
import type {GeometryStore, StoreEntry} from './GeometryStore';
import {BYTES_PER_VERTEX} from './PackedGeometries';

const STORE_COLUMNS = SYSTEM_COLUMNS.join(', ');

let createStore: StoreFactory = createSearchStore;

/** Chooses the stores that this worker loads from snapshots. */
export function provideStoreFactory(factory: StoreFactory): void {
  createStore = factory;
}

/**
 * Returns a function that copies the statement's row of `fid` and the system columns into the
 * store. It reuses its objects, whose garbage would otherwise be larger than a store of points.
 */
function createRowCopier({sqlite}: LayerDatabase, statement: Statement, store: GeometryStore) {
  const wkb = {buffer: sqlite.wasm.heap8u().buffer, byteOffset: 0};
  const entry: StoreEntry = {geometry: null};
  return () => {
    entry.styleId = statement.getText(2);
    entry.labelOverride = readJsonColumn(statement, 3);
    entry.textObject = readJsonColumn(statement, 4);
    // Last, because the address and the buffer are valid only until the next allocation in SQLite.
    wkb.byteOffset = statement.getBlobAddress(1);
    wkb.buffer = sqlite.wasm.heap8u().buffer;
    entry.geometry = wkb.byteOffset === 0 ? null : wkb;
    store.setFeature(statement.getNumber(0), entry);
  };
}

export function loadGeometryStore(database: LayerDatabase): GeometryStore {
  const byteCount = database.file.size;
  const lastId = database.connection.selectValue(
    `SELECT max(fid) FROM ${getAttributeTable(SNAPSHOT_TABLE)}`,
  );
  const store = createStore(byteCount);
  // Capacity that is never written takes no memory. Ids are 1 to the count until rows are deleted.
  store.reserveFeatures(Math.min(Number(lastId), MAX_FEATURE_COUNT));
  store.reserveVertices(Math.ceil(byteCount / BYTES_PER_VERTEX));
  const statement = database.prepare(`SELECT fid, ${STORE_COLUMNS} FROM ${SNAPSHOT_TABLE}`);
  const copyRow = createRowCopier(database, statement, store);
  try {
    while (statement.step()) {
      copyRow();
    }
  } finally {
    statement.finalize();
  }
  return store;
}

/** False for a change of attributes alone. */
export function affectsGeometryStore(change: FeatureChange): boolean {
  if (change.type === 'insert' || change.type === 'delete') {
    return true;
  }
  const columns = change.type === 'assign' ? Object.keys(change.values) : change.columns;
  return columns.some(column => SYSTEM_COLUMNS.includes(column));
}

/** Reloads the features that `change` names from a database that has already applied it. */
export function refreshGeometryStore(
  store: GeometryStore,
  database: LayerDatabase,
  change: FeatureChange,
): void {
  const changedIds = getChangedIdsStatement(change);
  const isDeletedColumn = 1 + SYSTEM_COLUMNS.length;
  const statement = database.prepare(
    `WITH changed(id) AS (${changedIds.sql})
     SELECT id, ${STORE_COLUMNS}, fid IS NULL FROM changed LEFT JOIN ${SNAPSHOT_TABLE} ON fid = id`,
  );
  const copyRow = createRowCopier(database, statement, store);
  try {
    statement.bindAll(changedIds.parameters);
    while (statement.step()) {
      if (statement.getNumber(isDeletedColumn)) {
        store.deleteFeature(statement.getNumber(0));
      } else {
        copyRow();
      }
    }
  } finally {
    statement.finalize();
  }
}
