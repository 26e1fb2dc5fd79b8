import type {SerializedError} from '../errors/AppError';
import type {Bounds, Geometry} from '../geometry';
import type {FileSource, ReadOptions} from '../source';
import {defineMethod} from './method';

export interface PreviewColumn {
  name: string;
  /** The first value that is not blank. */
  example: string;
  holdsWkt: boolean;
}

export interface SourcePreview {
  /** Empty for a format with geometry of its own. */
  columns: PreviewColumn[];
  /** The chosen or recognized columns; null when the user has yet to choose. */
  geometryColumns: NonNullable<ReadOptions['geometryColumns']> | null;
  /** True when the coordinate columns are named longitude and latitude. */
  hasGeographicNames: boolean;
  /** A sample that is spread over the file and small enough to draw on the app thread. */
  geometries: Geometry[];
  bounds: Bounds | null;
  featureCount: number;
  /** Why the source cannot be read with its options. The columns are listed even then. */
  error: SerializedError | null;
}

/** Reads a source with its `options`, to show where its features would land. */
export const previewSource = defineMethod<{source: FileSource}, SourcePreview>(
  'previewSource',
  'open',
);
