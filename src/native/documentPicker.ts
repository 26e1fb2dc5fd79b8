import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker, PickedDirectory} from '../services/documentPicker';
import {createOutgoingFile} from './outgoingFile';

async function resolveCancellation<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The last segment of a file URL or of a document id such as `primary%3AMaps%2FTown`. */
function getDisplayName(uri: string): string {
  return decodeURIComponent(uri).split(/[/:]/).filter(Boolean).pop() ?? uri;
}

/** Android's picker starts at a document, whereas `pickDirectory` returns a tree. */
function getDocumentUri(treeUri: string): string {
  return treeUri.replace(/\/tree\/([^/]+)$/, '/tree/$1/document/$1');
}

/** Options that the library's native code reads although its types omit them. */
function getUntypedOptions(startDirectory: PickedDirectory | null): object {
  return {
    showFileExtensions: true,
    ...(startDirectory && {
      // iOS; Android's open dialog; Android's save dialog.
      initialDirectoryUri: startDirectory.uri,
      initialDirectoryUrl: getDocumentUri(startDirectory.uri),
      initialUri: getDocumentUri(startDirectory.uri),
    }),
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({startDirectory}) {
    const documents = await resolveCancellation(
      pick({
        // Unlike `import`, this mode reports sizes before anything is copied.
        mode: 'open',
        // Map formats have no dependable MIME type or type identifier.
        type: types.allFiles,
        allowMultiSelection: true,
        ...getUntypedOptions(startDirectory),
      }),
    );
    return (documents ?? []).map(({uri, name, size}) => ({
      uri,
      name: name ?? getDisplayName(uri),
      size,
    }));
  },

  async releaseFiles(files) {
    await releaseSecureAccess(files.map(file => file.uri));
  },

  async pickDirectory() {
    const directory = await resolveCancellation(pickDirectory({requestLongTermAccess: false}));
    if (!directory) {
      return null;
    }
    // The directory is only a hint for later dialogs, so the app needs no access to it.
    await releaseSecureAccess([directory.uri]);
    return {uri: directory.uri, name: getDisplayName(directory.uri)};
  },

  async saveFile({path, fileName, mimeType, startDirectory}) {
    const sourceUris = [await createOutgoingFile(path, fileName)];
    const documents = await resolveCancellation(
      saveDocuments({
        sourceUris,
        fileName,
        mimeType,
        copy: true,
        ...getUntypedOptions(startDirectory),
      }),
    );
    if (documents?.[0].error) {
      throw new Error(`Saving ${fileName} failed: ${documents[0].error}`);
    }
    return documents !== null;
  },
};
