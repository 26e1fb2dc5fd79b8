import type {FeatureChange} from '../../model/changes/change';
import {getChangedIdsStatement} from '../../model/changes/changeSql';
import {
  getAttributeTable,
  getGeometryTable,
  SNAPSHOT_TABLE,
  SYSTEM_COLUMNS,
} from '../../model/featureTable';
import {MAX_FEATURE_COUNT} from '../../model/limits';
import {readJsonColumn, type LayerDatabase} from '../database/LayerDatabase';
import type {Statement} from '../database/Statement';
import {createSearchStore, type StoreFactory} from './createStore';
import type {GeometryStore, StoreEntry} from './GeometryStore';
import {BYTES_PER_VERTEX} from './PackedGeometries';

const STORE_COLUMNS = SYSTEM_COLUMNS.join(', ');
/** Null for most features of most layers. */
const DETAIL_COLUMNS = SYSTEM_COLUMNS.slice(1).join(', ');

let createStore: StoreFactory = createSearchStore;

/** Chooses the stores that this worker loads from snapshots. */
export function provideStoreFactory(factory: StoreFactory): void {
  createStore = factory;
}

/**
 * Returns a function that copies a feature into the store: `geom` from the row of
 * `statement`, and the other system columns from that of `details`, or none. It reuses its objects,
 * whose garbage would otherwise be larger than a store of points.
 */
function createRowCopier({sqlite}: LayerDatabase, statement: Statement, store: GeometryStore) {
  let heap = sqlite.wasm.heap8u();
  const wkb = {buffer: heap.buffer, byteOffset: 0};
  const entry: StoreEntry = {geometry: null};
  return (featureId: number, details: Statement | null) => {
    entry.styleId = details && details.getText(2);
    entry.labelOverride = details && readJsonColumn(details, 3);
    entry.textObject = details && readJsonColumn(details, 4);
    // Last, because the address and the buffer are valid only until the next allocation in SQLite.
    wkb.byteOffset = statement.getBlobAddress(1);
    if (heap.length === 0) {
      heap = sqlite.wasm.heap8u();
      wkb.buffer = heap.buffer;
    }
    entry.geometry = wkb.byteOffset === 0 ? null : wkb;
    store.setFeature(featureId, entry);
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
  // The view would look up each geometry. Here both tables are read in the order of their ids.
  const geometries = database.prepare(
    `SELECT fid, geom FROM ${getGeometryTable(SNAPSHOT_TABLE)} ORDER BY fid`,
  );
  const details = database.prepare(
    `SELECT fid, NULL, ${DETAIL_COLUMNS} FROM ${getAttributeTable(SNAPSHOT_TABLE)}
     WHERE coalesce(${DETAIL_COLUMNS}) IS NOT NULL ORDER BY fid`,
  );
  const stepDetails = () => (details.step() ? details.getNumber(0) : Infinity);
  const copyRow = createRowCopier(database, geometries, store);
  try {
    let detailedId = stepDetails();
    while (geometries.step()) {
      const featureId = geometries.getNumber(0);
      while (detailedId < featureId) {
        detailedId = stepDetails();
      }
      copyRow(featureId, detailedId === featureId ? details : null);
    }
  } finally {
    geometries.finalize();
    details.finalize();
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
        copyRow(statement.getNumber(0), statement);
      }
    }
  } finally {
    statement.finalize();
  }
}
