import type {AnalysisErrorCode} from './analysis';
import type {CartographyErrorCode} from './cartography';
import type {CoreErrorCode} from './core';
import type {EditingErrorCode} from './editing';
import type {ExportErrorCode} from './export';
import type {FormatsErrorCode} from './formats';
import type {MapErrorCode} from './map';
import type {OnlineErrorCode} from './online';
import type {ProjectionsErrorCode} from './projections';
import type {RasterErrorCode} from './raster';
import type {ReportsErrorCode} from './reports';
import type {ScriptsErrorCode} from './scripts';
import type {ShellErrorCode} from './shell';
import type {SqlErrorCode} from './sql';
import type {TableErrorCode} from './table';

export type ErrorCode =
  | AnalysisErrorCode
  | CartographyErrorCode
  | CoreErrorCode
  | EditingErrorCode
  | ExportErrorCode
  | FormatsErrorCode
  | MapErrorCode
  | OnlineErrorCode
  | ProjectionsErrorCode
  | RasterErrorCode
  | ReportsErrorCode
  | ScriptsErrorCode
  | ShellErrorCode
  | SqlErrorCode
  | TableErrorCode;
