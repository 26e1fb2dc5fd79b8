export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the document provider does not report it. */
  size: number | null;
  /** Set for a recent file, which is the app's own copy. Relative to the data directory. */
  storedPath?: string;
}

export interface PickedDirectory {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(options: {startDirectory: PickedDirectory | null}): Promise<PickedFile[]>;
  /** Ends access to picked files once they have been copied. */
  releaseFiles(files: PickedFile[]): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Saves a copy of the app file at `path` where the user chooses. False when cancelled. */
  saveFile(options: {
    path: string;
    fileName: string;
    mimeType: string;
    startDirectory: PickedDirectory | null;
  }): Promise<boolean>;
}
