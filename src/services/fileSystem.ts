import type {PickedFile} from './documentPicker';

export interface DirectoryEntry {
  name: string;
  size: number;
  isDirectory: boolean;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Every `path` is relative to the app's data directory. Writes need the parent directory. */
export interface FileSystem {
  /** True where the WebView that loads these files is WebKit, as on iOS. */
  readonly isLoadedByWebKit?: boolean;
  /** For SQL `ATTACH`. It changes between app updates, so it is never stored. */
  getAbsolutePath(path: string): string;
  /** The address at which a WebView or an Image loads the file. `''` gives the root, ending in `/`. */
  getUrl(path: string): string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Also creates missing parents. */
  makeDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string, range?: {offset: number; length: number}): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Creates the file when absent. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  move(path: string, destinationPath: string): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  copy(path: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Resolves when `path` is absent. */
  remove(path: string): Promise<void>;
  /** Copies a picked document and leaves the original untouched. */
  copyPickedFile(file: PickedFile, destinationPath: string): Promise<void>;
  /** Reads a text file of the bundled engine assets, by its name within them. */
  readEngineAsset(name: string): Promise<string>;
  /** Copies all bundled engine assets to `destinationPath`, which must not exist. */
  copyEngineAssets(destinationPath: string): Promise<void>;
}
