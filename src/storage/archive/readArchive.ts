import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {isVectorLayer, type Layer} from '../../model/layer';
import {getParentDirectory, getWorkspaceDirectory} from '../../model/paths';
import type {SignCatalog} from '../../model/symbols';
import {getUniqueName} from '../../model/uniqueName';
import type {FileSystem} from '../../services/fileSystem';
import type {Catalog, StorageServices} from '../Catalog';
import {extractEmbeddedCatalogs} from '../signCatalogs';
import {refreshSnapshot} from '../snapshots';
import {openWorkspaceDatabase, toWorkspaceError} from '../workspaceDatabase';
import {WorkspaceRepository} from '../WorkspaceRepository';
import {readWorkspaceState} from '../workspaceState';
import {
  ARCHIVE_FORMAT,
  MANIFEST_NAME,
  trackTransfer,
  type Manifest,
  type TransferOptions,
} from './archiveLayout';
import {extractTarEntry, listTarEntries, type TarEntry} from './tarFile';

const MAX_MANIFEST_BYTES = 65_536;
const IDENTIFIER = /^\w+$/;
const PATH_PROPERTY = /^(path|directory|pyramidPath)$/;

interface ArchiveFile {
  /** The name that the user knows. */
  name: string;
  /** In a temporary directory, where the manifest is unpacked beside it. */
  path: string;
}

function createInvalidError(archive: ArchiveFile, detail: string): AppError {
  return new AppError(
    'archiveInvalid',
    `invalid workspace archive: name=${archive.name}, ${detail}`,
    {fileName: archive.name},
  );
}

/** Blames the archive for what is wrong with its database. A full disk stays a storage error. */
function toArchiveError({code, message, parameters}: AppError, archive: ArchiveFile): AppError {
  return code === 'workspaceDamaged'
    ? createInvalidError(archive, message)
    : new AppError(code, message, code === 'storageFailed' ? parameters : {fileName: archive.name});
}

async function readManifest(
  files: FileSystem,
  archive: ArchiveFile,
  entry: TarEntry | undefined,
): Promise<Manifest> {
  if (entry?.name !== MANIFEST_NAME || entry.size > MAX_MANIFEST_BYTES) {
    throw createInvalidError(archive, 'no manifest');
  }
  const path = `${getParentDirectory(archive.path)}/${MANIFEST_NAME}`;
  await extractTarEntry(files, archive.path, entry, path, () => {});
  try {
    const {format, name, workspaceId}: Manifest = JSON.parse(await files.readText(path));
    if (format !== ARCHIVE_FORMAT || !name.trim() || !IDENTIFIER.test(workspaceId)) {
      throw new Error('unknown manifest');
    }
    return {format, name, workspaceId};
  } catch (error) {
    throw createInvalidError(archive, getErrorMessage(error));
  }
}

/** The app deletes a layer's paths and puts its id and columns into SQL, so each is validated. */
function assertLayerContained(layer: Layer, directory: string): void {
  const fields = isVectorLayer(layer) ? layer.fields : [];
  if (![layer, ...fields].every(({name}) => typeof name === 'string')) {
    throw new Error(`a layer or field has no name: layerId=${layer.id}`);
  }
  if (isVectorLayer(layer) && layer.snapshot && typeof layer.snapshot.file.path !== 'string') {
    throw new Error(`a snapshot has no path: layerId=${layer.id}`);
  }
  const identifiers = [layer.id, ...fields.map(field => field.column)];
  if (!identifiers.every(name => typeof name === 'string' && IDENTIFIER.test(name))) {
    throw new Error(`invalid identifier in layer ${layer.name}`);
  }
  JSON.stringify(layer, (property, value) => {
    const isPath = PATH_PROPERTY.test(property) && typeof value === 'string';
    if (isPath && (!value.startsWith(`${directory}/`) || value.includes('..'))) {
      throw new Error(`path outside the workspace: path=${value}`);
    }
    return value;
  });
}

/** Checks the unpacked database, points its paths at the new workspace, and returns its signs. */
async function adoptDatabase(
  services: StorageServices,
  previousId: string,
  workspaceId: string,
): Promise<SignCatalog[]> {
  const directory = getWorkspaceDirectory(workspaceId);
  const database = await openWorkspaceDatabase(services, workspaceId);
  try {
    const [{quick_check: result}] = await database.execute<{quick_check: string}>(
      'PRAGMA quick_check(1)',
    );
    if (result !== 'ok') {
      throw new Error(result);
    }
    // A trigger could put back the paths that are checked below.
    const triggers = await database.execute("SELECT 1 FROM sqlite_master WHERE type = 'trigger'");
    if (triggers.length > 0) {
      throw new Error('the database has triggers');
    }
    for (const table of ['layers', 'documents']) {
      await database.execute(`UPDATE ${table} SET json = replace(json, ?, ?)`, [
        getWorkspaceDirectory(previousId),
        directory,
      ]);
    }
    await database.execute('DELETE FROM history');
    await database.execute('DELETE FROM pending_paths');
    (await readWorkspaceState(database)).layers.forEach(layer =>
      assertLayerContained(layer, directory),
    );
    return await extractEmbeddedCatalogs(database);
  } finally {
    await database.close();
  }
}

/** Returns the number of layers. */
async function rebuildSnapshots(services: StorageServices, workspaceId: string): Promise<number> {
  const repository = await WorkspaceRepository.open(services, workspaceId);
  try {
    for (const layer of repository.state.layers.filter(isVectorLayer)) {
      if (layer.snapshot) {
        await refreshSnapshot(repository, layer.id);
      }
    }
    return repository.state.layers.length;
  } finally {
    await repository.close();
  }
}

interface ReadOptions extends TransferOptions {
  /** Gets the user's sign catalogs that came with the workspace, before the workspace is listed. */
  saveSignCatalogs(signCatalogs: SignCatalog[]): Promise<void>;
}

/** Adds the uncompressed archive as a new workspace and returns its name. A failure adds none. */
export async function readArchive(
  services: StorageServices,
  catalog: Catalog,
  archive: ArchiveFile,
  options: ReadOptions,
): Promise<string> {
  const {files} = services;
  const [manifestEntry, ...entries] = (await listTarEntries(files, archive.path)) ?? [];
  const manifest = await readManifest(files, archive, manifestEntry);
  const takenNames = (await catalog.listWorkspaces()).map(workspace => workspace.name);
  const name = getUniqueName(manifest.name, takenNames);
  await catalog.createWorkspace(name, async workspaceId => {
    const onChunk = trackTransfer(entries, options);
    for (const entry of entries) {
      const path = `${getWorkspaceDirectory(workspaceId)}/${entry.name}`;
      await files.makeDirectory(getParentDirectory(path));
      await extractTarEntry(files, archive.path, entry, path, onChunk);
    }
    try {
      const signCatalogs = await adoptDatabase(services, manifest.workspaceId, workspaceId);
      const layerCount = await rebuildSnapshots(services, workspaceId);
      await options.saveSignCatalogs(signCatalogs);
      return layerCount;
    } catch (error) {
      throw toArchiveError(toWorkspaceError(error, workspaceId), archive);
    }
  });
  return name;
}
