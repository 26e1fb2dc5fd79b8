import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {isVectorLayer, type Layer} from '../../src/model/layer';
import {getWorkspaceDirectory, WORKSPACE_DATABASE_NAME} from '../../src/model/paths';
import {getFeatures} from '../../src/model/protocol/features';
import {isRasterLayer} from '../../src/model/rasterLayer';
import type {WorkspaceContext} from '../../src/stores/context';
import {workspaceListStore} from '../../src/stores/workspace/workspaceListStore';
import {waitForImports, type HeadlessApp} from '../headless';

async function describeLayer(context: WorkspaceContext, layer: Layer) {
  const {name, state} = layer;
  if (!isVectorLayer(layer)) {
    return {name, state, hasPyramid: isRasterLayer(layer) && layer.pyramid !== null};
  }
  const featureIds = Array.from({length: layer.lastFeatureId}, (_, index) => index + 1);
  const features = await context.engine.call(getFeatures, {layerId: layer.id, featureIds});
  return {name, state, featureCount: layer.featureCount, features};
}

/** Returns what the user would find in the open workspace, as text to compare. */
export async function describeWorkspace(context: WorkspaceContext): Promise<string> {
  await waitForImports(context);
  const {layers} = context.repository.state;
  return JSON.stringify(await Promise.all(layers.map(layer => describeLayer(context, layer))));
}

function listLayerPaths(layer: Layer): string[] {
  const files = 'source' in layer && layer.source.type === 'file' ? [...layer.source.files] : [];
  if (isVectorLayer(layer) && layer.snapshot) {
    files.push(layer.snapshot.file);
  } else if (isRasterLayer(layer) && layer.pyramid) {
    files.push(layer.pyramid.file);
  }
  return files.map(file => file.path);
}

async function assertDatabaseIsSound({repository}: WorkspaceContext): Promise<void> {
  const [{integrity_check: verdict}] = await repository.database.execute('PRAGMA integrity_check');
  if (verdict !== 'ok') {
    throw new Error(`integrity_check failed: ${verdict}`);
  }
  const tables = await repository.database.execute(
    "SELECT name FROM sqlite_master WHERE name GLOB 'staging_*'",
  );
  if (tables.length > 0) {
    throw new Error(`staging tables are left: ${JSON.stringify(tables)}`);
  }
}

/** Opens every workspace and describes it. Throws for a damaged database or an orphan file. */
export async function inspectData(app: HeadlessApp): Promise<string> {
  const list = app.context.getState(workspaceListStore);
  const descriptions: string[] = [];
  const expectedPaths: string[] = [];
  for (const {id} of await app.context.catalog.listWorkspaces()) {
    const context = await list.open(id);
    descriptions.push(await describeWorkspace(context));
    await assertDatabaseIsSound(context);
    await list.close();
    expectedPaths.push(
      `${getWorkspaceDirectory(id)}/${WORKSPACE_DATABASE_NAME}`,
      ...context.repository.state.layers.flatMap(listLayerPaths),
    );
  }
  const orphanPaths = readdirSync(app.dataDirectory, {recursive: true, encoding: 'utf8'})
    .filter(filePath => /^(workspaces|temporary)\//.test(filePath))
    .filter(filePath => statSync(path.join(app.dataDirectory, filePath)).isFile())
    // SQLite ignores a journal that was never completed, and reuses it at the next write.
    .filter(filePath => !expectedPaths.includes(filePath.replace(/-journal$/, '')));
  if (orphanPaths.length > 0) {
    throw new Error(`orphan files: ${orphanPaths.join(', ')}`);
  }
  return descriptions.join('\n');
}
