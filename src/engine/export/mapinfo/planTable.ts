import {AppError} from '../../../model/errors/AppError';
import type {Bounds} from '../../../model/geometry';
import type {ExportWarning} from '../../../model/protocol/export';
import {UTF_8} from '../../formats/common/encoding';
import {findCharsetEncoding, MAPINFO_CHARSETS} from '../../formats/mapinfo/charsets';
import type {CoordSys} from '../../projections/mapInfo/coordSys';
import {createCoordSys} from '../../projections/mapInfo/createCoordSys';
import {MAX_DBF_TEXT_BYTES} from '../dbfFile';
import {
  createTextEncoder,
  getMaxByteCount,
  getOriginalEncoding,
  selectEncoding,
} from '../encodings';
import type {ExportJob} from '../ExportJob';
import {fitNames, warnAboutRenames} from '../fieldNames';
import {warnAbout, warnIf} from '../warnings';
import {cleanColumnName, createColumn, getColumnVersion, type MapInfoColumn} from './columns';
import {containsBounds, createGridBounds, getOriginalBounds} from './tableBounds';

const MAX_NAME_BYTES = 31;
const MAX_FIELD_COUNT = 250;
const BASE_VERSION = 300;
const UNICODE_VERSION = 1520;
const NEUTRAL_CHARSET = 'Neutral';
/** A grid of 1e-8 degrees is slightly coarser than a millimeter. */
const MAX_SILENT_STEP_METERS = 0.004;

/** What TAB and MIF have in common. */
export interface MapInfoTable {
  coordSys: CoordSys & {bounds: Bounds};
  columns: MapInfoColumn[];
  encoding: string;
  charset: string;
  /** The oldest version that has the columns and the charset, or the original one if newer. */
  version: number;
  /** For TAB alone, since a MIF is not rounded to the grid. */
  gridWarnings: ExportWarning[];
  warnings: ExportWarning[];
}

function getCharset(job: ExportJob, encoding: string): string | undefined {
  const original = job.origin?.metadata.charset;
  // A table that declared no charset goes back without one, in the encoding that it was read with.
  if (original && (findCharsetEncoding(original) ?? job.origin?.encoding) === encoding) {
    return original;
  }
  if (job.summary.characters.size === 0) {
    return NEUTRAL_CHARSET;
  }
  const codePage = /^cp(\d{3})$/.exec(encoding);
  return (
    Object.keys(MAPINFO_CHARSETS).find(name => MAPINFO_CHARSETS[name] === encoding) ??
    (codePage ? `CodePage${codePage[1]}` : undefined)
  );
}

export function planTable(job: ExportJob): MapInfoTable {
  const {fields, summary, crs, origin} = job;
  const coordSys = createCoordSys(crs);
  if (!coordSys) {
    throw new AppError('exportCrsUnsupported', `no MapInfo equivalent: crs=${crs.id}`, {
      projection: crs.name,
    });
  }
  const originalBounds = getOriginalBounds(job);
  const keptBounds =
    originalBounds && containsBounds(originalBounds, summary.bounds) ? originalBounds : null;
  const grid = createGridBounds(job);

  const originalEncoding = origin?.metadata.charset ? getOriginalEncoding(job) : null;
  const canKeepEncoding =
    originalEncoding !== null && getCharset(job, originalEncoding) !== undefined;
  const encoding = selectEncoding(job, canKeepEncoding ? originalEncoding : null);
  const charset = getCharset(job, encoding) ?? NEUTRAL_CHARSET;
  const isUnicode = findCharsetEncoding(charset) === UTF_8;

  const names = fitNames(
    fields.map(field => cleanColumnName(field.name)),
    MAX_NAME_BYTES * (encoding === UTF_8 ? 2 : 1),
    createTextEncoder(encoding),
  );
  const columns = fields.map((field, index) =>
    createColumn(names[index], field, summary.fields[index], encoding),
  );
  const cutFields = fields.filter(
    (_, index) => getMaxByteCount(summary.fields[index], encoding) > MAX_DBF_TEXT_BYTES,
  );
  const zeroedFields = fields.filter(
    ({type}, index) => type !== 'char' && type !== 'date' && summary.fields[index].hasNull,
  );
  const requiredVersion = Math.max(
    isUnicode ? UNICODE_VERSION : BASE_VERSION,
    ...columns.map(getColumnVersion),
  );
  const originalVersion =
    (origin?.metadata.charset && Number(origin.metadata.version)) || BASE_VERSION;
  return {
    coordSys: {...coordSys, bounds: keptBounds ?? grid.bounds},
    columns,
    encoding,
    charset,
    version: Math.max(requiredVersion, originalVersion),
    gridWarnings: warnIf(!keptBounds && grid.stepMeters > MAX_SILENT_STEP_METERS, 'coarseGrid', [
      String(Math.round(grid.stepMeters * 100)),
    ]),
    warnings: [
      ...warnAboutRenames(fields, names),
      ...warnAbout(
        'textCut',
        cutFields.map(field => field.name),
      ),
      ...warnAbout(
        'nullsReplaced',
        zeroedFields.map(field => field.name),
      ),
      ...warnIf(fields.length > MAX_FIELD_COUNT, 'tooManyFields', [String(MAX_FIELD_COUNT)]),
      ...warnIf(summary.hasZ, 'zDropped'),
      ...warnIf(summary.hasM, 'mDropped'),
      ...warnIf(originalBounds !== null && !keptBounds, 'boundsChanged'),
      ...warnIf(originalEncoding !== null && originalEncoding !== encoding, 'encodingChanged', [
        encoding,
      ]),
      ...warnIf(
        requiredVersion >= UNICODE_VERSION && originalVersion < UNICODE_VERSION,
        'needsUnicodeMapInfo',
      ),
    ],
  };
}
