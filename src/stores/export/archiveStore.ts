import {toStorageError} from '../../model/errors/storageError';
import {getSafeBaseName} from '../../model/safeFileName';
import type {WorkspaceSummary} from '../../model/workspace';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_MIME_TYPE,
  type TransferOptions,
} from '../../storage/archive/archiveLayout';
import {readArchive} from '../../storage/archive/readArchive';
import {writeArchive} from '../../storage/archive/writeArchive';
import {withTemporaryDirectory} from '../../storage/temporaryDirectory';
import {defineAppStore} from '../context';
import {workspaceListStore} from '../workspace/workspaceListStore';
import {deliverFile, type Destination} from './deliverFile';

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

export const archiveStore = defineAppStore<ArchiveState>(context => {
  const {services, catalog} = context;
  const {files, documentPicker} = services;
  return {
    async exportWorkspace({id, name}, destination, options = {}) {
      const {repository} = await context.getState(workspaceListStore).open(id);
      return withTemporaryDirectory(files, async directory => {
        const path = await writeArchive(services, repository, name, directory, options).catch(
          rethrowAsStorageError,
        );
        const fileName = `${getSafeBaseName(name)}.${ARCHIVE_EXTENSION}`;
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
        // The size limit of a dataset does not apply, since an archive holds many.
        const name = await withTemporaryDirectory(files, async directory => {
          const archive = {name: pickedFiles[0].name, path: `${directory}/archive`};
          await files.copyPickedFile(pickedFiles[0], archive.path).catch(rethrowAsStorageError);
          return readArchive(services, catalog, archive, options);
        });
        await context.getState(workspaceListStore).load();
        return name;
      } finally {
        await documentPicker.releaseFiles(pickedFiles);
      }
    },
  };
});
