import {toStorageError} from '../../model/errors/storageError';
import {compressArchive, decompressArchive} from '../../model/protocol/archive';
import {getSafeBaseName} from '../../model/safeFileName';
import type {StoredFile} from '../../model/source';
import type {SignCatalog} from '../../model/symbols';
import type {WorkspaceSummary} from '../../model/workspace';
import type {PickedFile} from '../../services/documentPicker';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_MIME_TYPE,
  type TransferOptions,
} from '../../storage/archive/archiveLayout';
import {readArchive} from '../../storage/archive/readArchive';
import {writeArchive} from '../../storage/archive/writeArchive';
import {splitLargeFile} from '../../storage/segmentedFiles';
import {SIGN_CATALOG_KIND} from '../../storage/signCatalogs';
import {withTemporaryDirectory} from '../../storage/temporaryDirectory';
import {defineAppStore} from '../context';
import {signStore} from '../map/signStore';
import {workspaceListStore} from '../workspace/workspaceListStore';
import {deliverFile, type Destination} from './deliverFile';

/** Copying into or out of the tar file takes less time than the compression. */
const TAR_PROGRESS_SHARE = 0.25;

interface ArchiveState {
  /** Resolves to the file's name, or to null when the user cancels the save dialog. */
  exportWorkspace(
    workspace: Pick<WorkspaceSummary, 'id' | 'name'>,
    destination: Destination,
    options?: TransferOptions,
  ): Promise<string | null>;
  /** Opens the system picker. Resolves to the new workspace's name, or to null when cancelled. */
  importWorkspace(options?: TransferOptions): Promise<string | null>;
}

function rethrowAsStorageError(error: unknown): never {
  throw toStorageError(error);
}

/** Returns the options of the step that takes the progress from `start` to `end`. */
function getStepOptions(
  {signal, onProgress}: TransferOptions,
  start: number,
  end: number,
): TransferOptions {
  return {signal, onProgress: fraction => onProgress?.(start + fraction * (end - start))};
}

export const archiveStore = defineAppStore<ArchiveState>(context => {
  const {services, catalog, engine, appDocuments} = context;
  const {files, documentPicker} = services;

  async function prepareForEngine(name: string, path: string): Promise<StoredFile> {
    return splitLargeFile(files, {name, path, size: await files.getSize(path)});
  }

  async function packWorkspace(
    {id, name}: Pick<WorkspaceSummary, 'id' | 'name'>,
    outputPath: string,
    options: TransferOptions,
  ): Promise<void> {
    const {repository} = await context.getState(workspaceListStore).open(id);
    const signCatalogs = await appDocuments.list<SignCatalog>(SIGN_CATALOG_KIND);
    await withTemporaryDirectory(files, async directory => {
      const tarOptions = getStepOptions(options, 0, TAR_PROGRESS_SHARE);
      const tarPath = await writeArchive(
        services,
        repository,
        {name, signCatalogs},
        directory,
        tarOptions,
      );
      await engine.call(
        compressArchive,
        {file: await prepareForEngine(name, tarPath), outputPath},
        getStepOptions(options, TAR_PROGRESS_SHARE, 1),
      );
    });
  }

  /** The size limit of a dataset does not apply, since an archive holds many. */
  function decompressPickedFile(
    pickedFile: PickedFile,
    outputPath: string,
    options: TransferOptions,
  ): Promise<null> {
    return withTemporaryDirectory(files, async directory => {
      const path = `${directory}/archive`;
      await files.copyPickedFile(pickedFile, path);
      return engine.call(
        decompressArchive,
        {file: await prepareForEngine(pickedFile.name, path), outputPath},
        getStepOptions(options, 0, 1 - TAR_PROGRESS_SHARE),
      );
    });
  }

  return {
    async exportWorkspace(workspace, destination, options = {}) {
      return withTemporaryDirectory(files, async directory => {
        const path = `${directory}/archive`;
        await packWorkspace(workspace, path, options).catch(rethrowAsStorageError);
        const fileName = `${getSafeBaseName(workspace.name)}.${ARCHIVE_EXTENSION}`;
        return (await deliverFile(services, destination, {
          path,
          fileName,
          mimeType: ARCHIVE_MIME_TYPE,
        }))
          ? fileName
          : null;
      });
    },

    async importWorkspace(options = {}) {
      const pickedFiles = await documentPicker.pickFiles({startDirectory: null});
      if (pickedFiles.length === 0) {
        return null;
      }
      options.onProgress?.(0);
      try {
        const name = await withTemporaryDirectory(files, async directory => {
          const archive = {name: pickedFiles[0].name, path: `${directory}/archive.tar`};
          await decompressPickedFile(pickedFiles[0], archive.path, options).catch(
            rethrowAsStorageError,
          );
          return readArchive(services, catalog, archive, {
            ...getStepOptions(options, 1 - TAR_PROGRESS_SHARE, 1),
            saveSignCatalogs: context.getState(signStore).addCatalogs,
          });
        });
        await context.getState(workspaceListStore).load();
        return name;
      } finally {
        await documentPicker.releaseFiles(pickedFiles);
      }
    },
  };
});
