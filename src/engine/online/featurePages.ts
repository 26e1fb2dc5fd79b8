import {AppError, getErrorMessage} from '../../model/errors/AppError';
import {getGeometryBounds} from '../../model/geometryParts';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {ROW_COUNT_COLUMN} from '../../model/online/connection';
import {createServerError} from '../../model/online/problems';
import type {
  FeatureDecoding,
  FeaturePages,
  PageSummary,
  ReplyFile,
} from '../../model/protocol/online';
import {
  createRecordReader,
  RecordSchemaBuilder,
  type FeatureRecord,
} from '../formats/common/recordLayer';
import type {VectorReader} from '../formats/driver';
import {ByteLimitedCache} from '../raster/ByteLimitedCache';
import type {FileAccess} from '../runtime/EngineContext';
import {GeometryStore} from '../store/GeometryStore';
import {parseFeatureCollection} from './featureCollection';
import {projectFeatures, type WfsDecoding} from './projectFeatures';
import {decodeReply, type Reply} from './replies';
import {parseGeometryValue, parseRowSet} from './rows';

/** Counts the text of the replies; their records take a few times as much. */
const MAX_CACHED_BYTES = 48 * BYTES_PER_MEGABYTE;

export interface FeaturePage {
  /** In the layer CRS. */
  records: FeatureRecord[];
  /** What identifies each record; empty where the server is trusted to page. */
  keys: string[];
  matchedCount: number | null;
  /** True when every value arrived as text, as in GML. */
  isUntyped: boolean;
  byteLength: number;
}

const pageCache = new ByteLimitedCache<FeaturePage>(MAX_CACHED_BYTES);
const storeCache = new ByteLimitedCache<{store: GeometryStore; byteLength: number}>(
  MAX_CACHED_BYTES,
);

export function loadReply(files: FileAccess, {path, host}: ReplyFile): Reply {
  return decodeReply(files.loadFile(path), host);
}

/** A position outside the domain of the layer CRS is NaN. Its feature keeps only its attributes. */
function removeNonFiniteGeometry(record: FeatureRecord): FeatureRecord {
  const bounds = record.geometry && getGeometryBounds(record.geometry);
  return !bounds || bounds.every(Number.isFinite) ? record : {...record, geometry: null};
}

function decodeServicePage(
  files: FileAccess,
  reply: Reply,
  decoding: WfsDecoding,
): Omit<FeaturePage, 'byteLength'> {
  const collection = parseFeatureCollection(reply);
  const {format, features, matchedCount} = collection;
  const keys = features.map(feature => feature.id ?? JSON.stringify(feature));
  return {
    records: projectFeatures(collection, decoding, files).map(removeNonFiniteGeometry),
    keys,
    matchedCount,
    isUntyped: format === 'gml',
  };
}

function decodeRowPage(
  reply: Reply,
  geometryColumn: string | null,
): Omit<FeaturePage, 'byteLength'> {
  const {columnNames, rows} = parseRowSet(reply);
  const geometryIndex = columnNames.indexOf(geometryColumn ?? '');
  const countIndex = columnNames.indexOf(ROW_COUNT_COLUMN);
  const records = rows.map(row => ({
    geometry: parseGeometryValue(row[geometryIndex]).geometry,
    properties: Object.fromEntries(
      columnNames
        .map((name, index) => [name, row[index] ?? null])
        .filter((_, index) => index !== geometryIndex && index !== countIndex),
    ),
  }));
  const matchedCount = countIndex < 0 ? null : Number(rows[0]?.[countIndex] ?? 0);
  return {records: records.map(removeNonFiniteGeometry), keys: [], matchedCount, isUntyped: false};
}

function decodePage(files: FileAccess, file: ReplyFile, decoding: FeatureDecoding): FeaturePage {
  const reply = loadReply(files, file);
  const byteLength = reply.text.length;
  if (decoding.type === 'wfs') {
    return {...decodeServicePage(files, reply, decoding), byteLength};
  }
  try {
    return {...decodeRowPage(reply, decoding.geometryColumn), byteLength};
  } catch (error) {
    const isReplyError = error instanceof AppError && 'host' in error.parameters;
    throw isReplyError
      ? error
      : createServerError('geometryUnreadable', file.host, {
          column: decoding.geometryColumn ?? '',
          detail: getErrorMessage(error),
        });
  }
}

export function decodePages(files: FileAccess, {pages, decoding}: FeaturePages): FeaturePage[] {
  return pages.map(file => decodePage(files, file, decoding));
}

/** Returns the features of all pages, with the field types that their values imply. */
export function createPagesReader(pages: FeaturePage[], name: string): VectorReader {
  const isUntyped = pages.some(page => page.isUntyped);
  const builder = new RecordSchemaBuilder(name, () => isUntyped);
  const records = pages.flatMap(page => page.records);
  records.forEach(record => builder.addRecord(record));
  return createRecordReader({name, crs: null, encoding: null}, builder.getSchema(), () => records);
}

export function getCachedPages(files: FileAccess, {pages, decoding}: FeaturePages): FeaturePage[] {
  return pages.map(file => {
    const key = JSON.stringify([file.path, decoding]);
    const page = pageCache.get(key) ?? decodePage(files, file, decoding);
    pageCache.set(key, page);
    return page;
  });
}

/** Returns the geometry of all pages. Feature indexes follow the order of the records. */
export function getPagesStore(files: FileAccess, {pages, decoding}: FeaturePages): GeometryStore {
  const key = JSON.stringify([pages, decoding]);
  const cachedStore = storeCache.get(key)?.store;
  if (cachedStore) {
    return cachedStore;
  }
  const store = new GeometryStore();
  getCachedPages(files, {pages, decoding})
    .flatMap(page => page.records)
    .forEach((record, index) => store.setFeature(index + 1, record));
  storeCache.set(key, {
    store,
    byteLength: store.coordinates.byteLength + store.featureBounds.byteLength,
  });
  return store;
}

/** Repeats are sought in the first and the previous page, where a server that cannot page has them. */
export function summarizeLastPage(files: FileAccess, {pages, decoding}: FeaturePages): PageSummary {
  const comparedPages = pages.filter((_, index) => index === 0 || index >= pages.length - 2);
  const [page, ...earlierPages] = getCachedPages(files, {pages: comparedPages, decoding}).reverse();
  const earlierKeys = new Set(earlierPages.flatMap(({keys}) => keys));
  return {
    featureCount: page.records.length,
    matchedCount: page.matchedCount,
    repeatCount: page.keys.filter(key => earlierKeys.has(key)).length,
  };
}
