import {CATALOG_DATABASE_PATH, TEMPORARY_DIRECTORY, WORKSPACES_DIRECTORY} from '../model/paths';
import type {StorageServices} from './Catalog';
import {Database} from './Database';
import {CATALOG_MIGRATIONS} from './migrations';
import {readClosedWorkspace} from './workspaceDatabase';

const NEW_CATALOG_PATH = `${TEMPORARY_DIRECTORY}/catalog.sqlite`;

/** True when there are workspaces but no catalog, which SQLite would create anew and empty. */
export async function isCatalogLost({files}: StorageServices): Promise<boolean> {
  const hasCatalog =
    (await files.exists(CATALOG_DATABASE_PATH)) && (await files.getSize(CATALOG_DATABASE_PATH)) > 0;
  return !hasCatalog && files.exists(WORKSPACES_DIRECTORY);
}

async function insertStoredWorkspaces(services: StorageServices, catalog: Database): Promise<void> {
  await services.files.makeDirectory(WORKSPACES_DIRECTORY);
  const entries = await services.files.listDirectory(WORKSPACES_DIRECTORY);
  for (const {name: id, modifiedAt} of entries.filter(entry => entry.isDirectory)) {
    // One that cannot be read is listed too, so that the user can see why, and delete it.
    const [reading] = await Promise.allSettled([readClosedWorkspace(services, id)]);
    const layers = (reading.status === 'fulfilled' && reading.value?.layers) || [];
    await catalog.execute('INSERT INTO workspaces VALUES (?, ?, ?, ?, ?, 0)', [
      id,
      layers[0]?.name ?? id,
      modifiedAt,
      modifiedAt,
      layers.length,
    ]);
  }
}

/** Copies the connections, scripts and sign catalogs, if their table is not the damaged part. */
async function salvageDocuments({files}: StorageServices, catalog: Database): Promise<void> {
  await Promise.allSettled([
    catalog.execute('ATTACH ? AS damaged', [files.getAbsolutePath(CATALOG_DATABASE_PATH)]),
    catalog.execute('INSERT INTO documents SELECT * FROM damaged.documents'),
  ]);
}

/** Replaces the damaged catalog with one that lists the stored workspaces. The old file is kept. */
export async function rebuildCatalog(services: StorageServices): Promise<void> {
  const {database, files} = services;
  const catalog = await Database.open(database, NEW_CATALOG_PATH, CATALOG_MIGRATIONS);
  try {
    await insertStoredWorkspaces(services, catalog);
    await salvageDocuments(services, catalog);
  } finally {
    await catalog.close();
  }
  if (await files.exists(CATALOG_DATABASE_PATH)) {
    await files.move(CATALOG_DATABASE_PATH, `${CATALOG_DATABASE_PATH}.damaged-${Date.now()}`);
  }
  await files.move(NEW_CATALOG_PATH, CATALOG_DATABASE_PATH);
}
