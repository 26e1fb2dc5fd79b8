import {AppError} from '../../model/errors/AppError';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {getNameKey} from '../../model/projections/projectionsFile';
import {
  findProjectionEntry,
  formatCrsTexts,
  isBundledProjectionName,
  listProjectionCategories,
  readProjectionsFile,
  resolveCrsDeclarations,
  resolveProjectionEntry,
  searchProjections,
} from '../../model/protocol/projections';
import {decodeText, detectFileEncoding} from '../formats/common/encoding';
import {readAllBytes} from '../io/ByteSource';
import {handle} from '../runtime/EngineContext';
import {getCatalog} from './catalog';
import {getCatalogIndex, searchCatalog} from './catalogSearch';
import {findMatchingEntry} from './findMatchingEntry';
import {importProjections} from './importProjections';
import {formatCoordSys} from './mapInfo/coordSys';
import {createCoordSys} from './mapInfo/createCoordSys';
import {resolveCrs} from './resolveCrs';
import {resolveEntry} from './resolveEntry';
import {formatWkt} from './wkt/formatWkt';

/** A complete `MAPINFOW.PRJ` is under one megabyte. */
const MAX_PROJECTIONS_FILE_BYTES = 8 * BYTES_PER_MEGABYTE;

function createNotProjectionsError(file: string): AppError {
  return new AppError('projectionFileEmpty', `no projection lines: file=${file}`, {file});
}

export const projectionsHandlers = [
  handle(resolveCrsDeclarations, ({declarations}, context) =>
    declarations.map(declaration => resolveCrs(declaration, context)),
  ),

  handle(listProjectionCategories, (_, context) => getCatalogIndex(getCatalog(context)).categories),

  handle(searchProjections, ({limit, ...query}, context) => {
    const entries = searchCatalog(getCatalog(context), query);
    return {entries: entries.slice(0, limit), totalCount: entries.length};
  }),

  handle(resolveProjectionEntry, ({entry}, context) => resolveEntry(entry, getCatalog(context))),

  handle(findProjectionEntry, ({crs, entries}, context) =>
    findMatchingEntry(crs, entries, context),
  ),

  handle(formatCrsTexts, ({crs}, context) => {
    const coordSys = createCoordSys(crs);
    return {
      proj: crs.proj4,
      mapInfo: coordSys && formatCoordSys(coordSys),
      wkt: formatWkt(crs, 'ogc', context),
    };
  }),

  handle(isBundledProjectionName, ({name}, context) =>
    getCatalogIndex(getCatalog(context)).nameKeys.has(getNameKey(name)),
  ),

  handle(readProjectionsFile, ({file, userNames}, context) => {
    if (file.size > MAX_PROJECTIONS_FILE_BYTES) {
      throw createNotProjectionsError(file.name);
    }
    const source = context.openFile(file);
    const text = decodeText(readAllBytes(source), detectFileEncoding(source));
    const {nameKeys} = getCatalogIndex(getCatalog(context));
    const result = importProjections(text, [...nameKeys, ...userNames.map(getNameKey)]);
    if (result.entries.length === 0 && result.skippedLines.every(line => line.name === null)) {
      throw createNotProjectionsError(file.name);
    }
    return result;
  }),
];
