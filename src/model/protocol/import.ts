import type {SerializedError} from '../errors/AppError';
import type {FieldDefinition} from '../feature';
import type {GeometryExtent} from '../geometryParts';
import type {Crs} from '../projections/crs';
import type {RasterDescription} from '../rasterLayer';
import type {FileSource, ScanResults, StoredFile} from '../source';
import type {FeatureStyle} from '../style';
import {defineMethod} from './method';

/** A layer of a picked dataset that is not in the workspace yet. */
export interface ImportCandidate {
  name: string;
  source: FileSource;
  /** Null when the dataset declares no CRS or an unknown one. */
  crs: Crs | null;
  /** The absent sibling that would have declared the CRS, such as `roads.prj`. */
  missingCrsFile: string | null;
  fields: FieldDefinition[];
  /** Approximate feature count; null for a raster. */
  estimatedCount: number | null;
  /** Null for a vector layer. */
  raster: RasterDescription | null;
}

export interface Inspection {
  /** The layers of each dataset that opened. */
  datasets: ImportCandidate[][];
  failures: SerializedError[];
}

export interface LayerSummary extends GeometryExtent {
  fields: FieldDefinition[];
  featureCount: number;
  styles: Record<string, FeatureStyle>;
}

/** Features that the engine has written as one or more snapshot files. */
export interface LayerContent extends LayerSummary {
  parts: StoredFile[];
}

/** What a handler that returns `LayerContent` sends ahead, once each of its `parts` is written. */
export interface SnapshotPart {
  file: StoredFile;
  fields: FieldDefinition[];
}

/** Finds the datasets among the copies of picked files. */
export const inspectFiles = defineMethod<{directory: string; files: StoredFile[]}, Inspection>(
  'inspectFiles',
  'open',
);

/** Reads the geometry of a source and hands it to the view worker for the layer `layerId`. */
export const preloadGeometry = defineMethod<
  {layerId: string; source: FileSource},
  LayerSummary & {encoding: string | null; scanResults: ScanResults}
>('preloadGeometry', 'open');

/** With the `scanResults` of `preloadGeometry`, it reads the source once instead of twice. */
export const buildSnapshot = defineMethod<
  {source: FileSource; directory: string; scanResults?: ScanResults},
  LayerContent
>('buildSnapshot', 'import');
