import {createId} from '../model/createId';
import {
  createTableShape,
  getBaseTables,
  getCopyFeaturesSql,
  getCreateBaseTablesSql,
  getCreateViewSql,
  getDropFeatureTableSql,
  SNAPSHOT_TABLE,
} from '../model/featureTable';
import type {VectorLayer} from '../model/layer';
import {getSnapshotDirectory} from '../model/paths';
import type {LayerContent, LayerSummary} from '../model/protocol/import';
import type {StoredFile} from '../model/source';
import {executeAll, type SqlExecutor} from './Database';
import {splitLargeFile} from './segmentedFiles';
import {executeWithSnapshot, writeSnapshotFile} from './snapshots';
import type {WorkspaceRepository} from './WorkspaceRepository';
import {getFeatureTable, type WorkspaceTransaction} from './WorkspaceTransaction';

/** Tables with this prefix are dropped when the workspace opens. */
export const STAGING_PREFIX = 'staging_';

/** Has the engine write features into `directory`, with `writeLayerSnapshot`. */
export type ContentBuilder<Content extends LayerContent = LayerContent> = (
  directory: string,
) => Promise<Content>;

/** The properties of a layer that follow from its features. */
export function getContentProperties(summary: LayerSummary) {
  const {bounds, geometryKinds, featureCount, styles} = summary;
  return {
    ...createTableShape(summary.fields),
    bounds,
    geometryKinds,
    featureCount,
    lastFeatureId: featureCount,
    styles,
  };
}

export async function dropStagingTables(sql: SqlExecutor): Promise<void> {
  const tables = await sql.execute<{name: string}>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB ?",
    [`${STAGING_PREFIX}*`],
  );
  await executeAll(
    sql,
    tables.map(({name}) => `DROP TABLE ${name}`),
  );
}

/** Copies the parts into `table`, and returns one snapshot file that holds them all. */
async function copyParts(
  {database, files}: WorkspaceRepository,
  content: LayerContent,
  table: string,
  directory: string,
): Promise<StoredFile> {
  const shape = createTableShape(content.fields);
  await executeAll(database, getCreateBaseTablesSql(table, shape));
  for (const part of content.parts) {
    const copy = getCopyFeaturesSql(`snapshot.${SNAPSHOT_TABLE}`, `main.${table}`);
    await database.runExclusively(sql => executeWithSnapshot(sql, files, part.path, copy));
    if (content.parts.length > 1) {
      await files.remove(part.path);
    }
  }
  return content.parts.length === 1
    ? content.parts[0]
    : database.runExclusively(sql => writeSnapshotFile(sql, files, directory, table, shape));
}

function getReplaceTableSql(stagingTable: string, table: string): string[] {
  const newNames = getBaseTables(table);
  return [
    ...getDropFeatureTableSql(table),
    ...getBaseTables(stagingTable).map(
      (name, index) => `ALTER TABLE ${name} RENAME TO ${newNames[index]}`,
    ),
    getCreateViewSql(table),
  ];
}

/**
 * Makes what `build` writes the features of the layer `layerId`. `saveLayer` adds or replaces the
 * layer in the transaction that switches to them, so a failure or a crash changes nothing.
 */
export function storeLayerContent<Content extends LayerContent>(
  repository: WorkspaceRepository,
  layerId: string,
  build: ContentBuilder<Content>,
  saveLayer: (
    transaction: WorkspaceTransaction,
    properties: Partial<VectorLayer>,
  ) => Promise<void> | void,
): Promise<Content> {
  const snapshotId = createId();
  const directory = getSnapshotDirectory(repository.workspaceId, snapshotId);
  const stagingTable = STAGING_PREFIX + snapshotId;
  return repository.withPendingDirectory(directory, async () => {
    const content = await build(directory);
    try {
      const wholeFile = await copyParts(repository, content, stagingTable, directory);
      const snapshot = {file: await splitLargeFile(repository.files, wholeFile), revision: 0};
      await repository.update(async transaction => {
        await saveLayer(transaction, {...getContentProperties(content), snapshot, state: 'ready'});
        await executeAll(
          transaction.sql,
          getReplaceTableSql(stagingTable, getFeatureTable(layerId)),
        );
        await transaction.keepPath(directory);
      });
      return content;
    } catch (error) {
      // If this fails too, the next opening drops the table.
      await Promise.allSettled([
        executeAll(repository.database, getDropFeatureTableSql(stagingTable)),
      ]);
      throw error;
    }
  });
}
