import type {Crs} from '../projections/crs';
import type {LayerContent} from './import';
import {defineMethod} from './method';

export const EXPORT_FORMATS = {
  SHP: {extension: 'zip', mimeType: 'application/zip'},
  TAB: {extension: 'zip', mimeType: 'application/zip'},
  MIF: {extension: 'zip', mimeType: 'application/zip'},
  GPKG: {extension: 'gpkg', mimeType: 'application/geopackage+sqlite3'},
  GeoJSON: {extension: 'geojson', mimeType: 'application/geo+json'},
  KML: {extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml'},
  CSV: {extension: 'csv', mimeType: 'text/csv'},
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** `semicolon` also has decimal commas, as Excel expects in Russia. */
export type CsvDialect = 'comma' | 'semicolon';

export type ExportSource =
  | {type: 'layer'; layerId: string; selectionOnly: boolean}
  /** Features that the engine has written for a query. */
  | {type: 'content'; name: string; crs: Crs; content: LayerContent};

export interface ExportOptions {
  format: ExportFormat;
  /** KML ignores it and is always in WGS 84. */
  crs: Crs;
  csvDialect: CsvDialect;
}

export interface ExportRequest extends ExportOptions {
  source: ExportSource;
}

export type ExportWarningCode =
  | 'fieldsRenamed'
  | 'textCut'
  | 'storedAsText'
  | 'nullsReplaced'
  | 'tooManyFields'
  | 'splitByGeometry'
  | 'zDropped'
  | 'mDropped'
  | 'stylesDropped'
  | 'tooManyStyles'
  | 'textObjectsAsPoints'
  | 'crsNotStored'
  | 'encodingChanged'
  | 'needsUnicodeMapInfo'
  | 'boundsChanged'
  | 'coarseGrid'
  | 'formulasEscaped';

/** Something that the format cuts or changes. */
export interface ExportWarning {
  code: ExportWarningCode;
  /** Field names, file names or values for the message. */
  items?: string[];
}

/** Rejects when the format cannot hold the data at all. */
export const listExportWarnings = defineMethod<ExportRequest, ExportWarning[]>(
  'listExportWarnings',
  'job',
);

/** Writes the export to `path` and returns its file name for the user. */
export const exportFeatures = defineMethod<ExportRequest & {path: string}, {fileName: string}>(
  'exportFeatures',
  'job',
);

/** Writes the vertices of one feature, in the layer's CRS, to `path` as CSV. */
export const exportVertices = defineMethod<
  {layerId: string; featureId: number; csvDialect: CsvDialect; path: string},
  {fileName: string}
>('exportVertices', 'job');
