import {statSync} from 'node:fs';
import {basename} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {DocumentPicker, PickedDirectory, PickedFile} from '../../src/services/documentPicker';
import type {ExportedFile, ExportFile} from './nodeOutput';

/** A picker whose answers are queued in advance. With an empty queue the user "cancels". */
export interface NodeDocumentPicker extends DocumentPicker {
  /** Queues the answer to one `pickFiles` call. */
  queueFiles(absolutePaths: string[]): void;
  /** Queues the answer to one `pickDirectory` call. */
  queueDirectory(absolutePath: string): void;
  /** Makes the next `saveFile` call resolve to false; the others succeed. */
  cancelNextSave(): void;
  savedFiles: ExportedFile[];
  /** The `startDirectory` of each `pickFiles` and `saveFile` call. */
  startDirectories: (PickedDirectory | null)[];
}

/** Describes a file on disk as the system picker would. */
export function createPickedFile(absolutePath: string): PickedFile {
  return {
    uri: pathToFileURL(absolutePath).href,
    name: basename(absolutePath),
    size: statSync(absolutePath).size,
  };
}

export function createNodeDocumentPicker(exportFile: ExportFile): NodeDocumentPicker {
  const fileAnswers: PickedFile[][] = [];
  const directoryAnswers: PickedDirectory[] = [];
  const savedFiles: ExportedFile[] = [];
  const startDirectories: (PickedDirectory | null)[] = [];
  let isNextSaveCancelled = false;

  return {
    savedFiles,
    startDirectories,
    queueFiles(absolutePaths) {
      fileAnswers.push(absolutePaths.map(createPickedFile));
    },
    queueDirectory(absolutePath) {
      directoryAnswers.push({uri: pathToFileURL(absolutePath).href, name: basename(absolutePath)});
    },
    cancelNextSave() {
      isNextSaveCancelled = true;
    },
    async pickFiles({startDirectory}) {
      startDirectories.push(startDirectory);
      return fileAnswers.shift() ?? [];
    },
    releaseFiles: async () => {},
    pickDirectory: async () => directoryAnswers.shift() ?? null,
    async saveFile(options) {
      startDirectories.push(options.startDirectory);
      if (isNextSaveCancelled) {
        isNextSaveCancelled = false;
        return false;
      }
      savedFiles.push(await exportFile(options));
      return true;
    },
  };
}
