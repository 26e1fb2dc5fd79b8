/** A file in the app's data directory. */
export interface StoredFile {
  /** The name that the user knows, with its extension. */
  name: string;
  /** Relative to the data directory. */
  path: string;
  size: number;
  /** When set, the content is in `<path>.0`, `<path>.1`, ..., each of this size but the last. */
  segmentSize?: number;
}

/** The app's own copy of a picked dataset. */
export interface FileSource {
  type: 'file';
  /** `FormatDriver.format`, such as `SHP`. */
  format: string;
  /** Directory of the copies, relative to the data directory. Layers of one pick share it. */
  directory: string;
  files: StoredFile[];
  /** Name of the dataset's main file; for an archive member, `<archive name>/<member path>`. */
  entry: string;
  /** The layer within a dataset that has several. */
  layerName: string | null;
  options: ReadOptions;
  /** Encoding that the text was read with, or null where the format has no choice. */
  encoding: string | null;
  /** Format-specific facts, such as a MapInfo `CoordSys` clause for export, or omissions. */
  metadata: Record<string, string>;
}

/** The user's choices of how to read a dataset. */
export interface ReadOptions {
  /** Replaces the declared or detected encoding. */
  encoding?: string;
  swapAxes?: boolean;
  /** The geometry columns of a table without its own geometry. */
  geometryColumns?: {x: string; y: string} | {wkt: string};
}

/**
 * What the engine's readers found by scanning the files of a pick, such as the fields of a GeoJSON,
 * as JSON by key. It is opaque to the app and never stored.
 */
export type ScanResults = Record<string, string>;

/** A layer that was made in the app. */
export interface DerivedSource {
  type: 'derived';
  origin: 'drawing' | 'query' | 'analysis' | 'script';
}
