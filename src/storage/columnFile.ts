/**
 * Fast path, "column file": after a bulk update of fields, a new snapshot would copy all the
 * geometry too, and the map would load it again. Until there is one, the engine replays the update
 * from a file of the changed columns.
 */
import {COLUMN_FILE_TABLE, type FeatureChange, type RestoreChange} from '../model/changes/change';
import {getAttributeColumns, getAttributeTable, SYSTEM_COLUMNS} from '../model/featureTable';
import {getVectorLayer} from '../model/layer';
import {BYTES_PER_MEGABYTE} from '../model/limits';
import type {StoredFile} from '../model/source';
import {executeAll, selectValue} from './Database';
import {splitLargeFile} from './segmentedFiles';
import {NEW_SNAPSHOT_PRAGMAS, withAttachedSnapshot} from './snapshots';
import type {WorkspaceRepository} from './WorkspaceRepository';
import {getFeatureTable} from './WorkspaceTransaction';

const COLUMN_FILE_NAME = 'columns.sqlite';
/** Each worker that replays the update then holds all attributes in memory. */
const MAX_ATTRIBUTE_BYTES = 64 * BYTES_PER_MEGABYTE;
/** Past this share of the snapshot, the replay costs as much as a new snapshot. */
const MAX_ATTRIBUTE_SHARE = 0.5;
const SAMPLE_ROW_COUNT = 1000;

/** True for a change that is too large for JSON and only sets fields. */
export function isBulkFieldUpdate(change: FeatureChange): change is RestoreChange {
  return (
    change.type === 'restore' &&
    change.operation === 'update' &&
    !change.columns.some(column => SYSTEM_COLUMNS.includes(column))
  );
}

/** Estimates the size of the layer's attributes from its first rows. */
export function isColumnFileCheaper(
  repository: WorkspaceRepository,
  layerId: string,
): Promise<boolean> {
  return repository.database.runExclusively(async sql => {
    const {columnCount, featureCount, snapshot} = getVectorLayer(repository.state.layers, layerId);
    const lengths = getAttributeColumns(columnCount).map(
      column => `ifnull(octet_length(${column}), 0)`,
    );
    const rowByteCount = await selectValue<number>(
      sql,
      `SELECT ifnull(avg(${lengths.join(' + ')}), 0) AS value FROM
       (SELECT * FROM ${getAttributeTable(getFeatureTable(layerId))} LIMIT ${SAMPLE_ROW_COUNT})`,
    );
    const maxShareBytes = (snapshot?.file.size ?? 0) * MAX_ATTRIBUTE_SHARE;
    return rowByteCount * featureCount < Math.min(MAX_ATTRIBUTE_BYTES, maxShareBytes);
  });
}

/**
 * Writes the current values of the change's columns, for every feature. They may be later than the
 * change, which is harmless: the engine replays the later changes too.
 */
export async function writeColumnFile(
  {database, files}: WorkspaceRepository,
  directory: string,
  {layerId, columns}: RestoreChange,
): Promise<StoredFile> {
  const path = `${directory}/${COLUMN_FILE_NAME}`;
  await database.runExclusively(sql =>
    withAttachedSnapshot(sql, files, path, () =>
      executeAll(sql, [
        ...NEW_SNAPSHOT_PRAGMAS,
        `CREATE TABLE snapshot.${COLUMN_FILE_TABLE} AS SELECT ${['fid', ...columns].join()}
         FROM main.${getAttributeTable(getFeatureTable(layerId))}`,
      ]),
    ),
  );
  return splitLargeFile(files, {name: COLUMN_FILE_NAME, path, size: await files.getSize(path)});
}
