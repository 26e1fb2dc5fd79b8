import {createId} from '../model/createId';
import {
  createTableShape,
  getBaseTables,
  getCreateViewSql,
  getDropFeatureTableSql,
} from '../model/featureTable';
import type {VectorLayer} from '../model/layer';
import {getSnapshotDirectory} from '../model/paths';
import type {LayerContent, LayerSummary, SnapshotPart} from '../model/protocol/import';
import {executeAll, type SqlExecutor} from './Database';
import {PartMerger} from './PartMerger';
import {splitLargeFile} from './segmentedFiles';
import type {WorkspaceRepository} from './WorkspaceRepository';
import {getFeatureTable, type WorkspaceTransaction} from './WorkspaceTransaction';

/** Tables with this prefix are dropped when the workspace opens. */
export const STAGING_PREFIX = 'staging_';

/**
 * Has the engine write features into `directory`, with `writeLayerSnapshot`. Passing `onPart` to the
 * engine call lets each part be stored while the next is on its way.
 */
export type ContentBuilder<Content extends LayerContent = LayerContent> = (
  directory: string,
  options: {onPart(part: SnapshotPart): void},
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
    const merger = new PartMerger(repository, stagingTable);
    try {
      const content = await build(directory, {onPart: part => merger.add(part)});
      const wholeFile = await merger.finish(content);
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
      await merger.waitUntilIdle();
      // If this fails too, the next opening drops the table.
      await Promise.allSettled([
        executeAll(repository.database, getDropFeatureTableSql(stagingTable)),
      ]);
      throw error;
    }
  });
}
