import {toByteArray} from 'base64-js';
import {serializeError} from '../../model/errors/AppError';
import {
  describeRows,
  explainReply,
  getPagesBounds,
  getViewBox,
  identifyInPages,
  listViewTiles,
  readCapabilities,
  readFeatureInfo,
  readRows,
  renderPages,
  renderTiles,
  savePages,
  summarizePage,
  type ReplyFile,
} from '../../model/protocol/online';
import {convertNumericProperties, createRecordLayer} from '../formats/common/recordLayer';
import {expandBoundsByMeters, isWithinDistance} from '../geometry/distance';
import {writeLayerSnapshot} from '../import/writeLayerSnapshot';
import {createMemorySource} from '../io/ByteSource';
import {createUniformStyling, paintFeatures} from '../render/paintFeatures';
import {handle, type FileAccess, type Handler} from '../runtime/EngineContext';
import {parseCapabilities} from './capabilities';
import {describeProperties, parseFeatureInfo} from './featureInfo';
import {
  decodePages,
  getCachedPages,
  getPagesStore,
  loadReply,
  summarizeLastPage,
} from './featurePages';
import {decodeReply, findReplyFailure} from './replies';
import {
  describeRowSet,
  formatGeometryValue,
  parseRowSet,
  toAttributeValue,
  type RowSet,
} from './rows';
import {drawTiles, findViewTiles} from './tiles';
import {findViewBox} from './viewBox';

/** The result grid reads one reply many times. */
let latestRowSet: {path: string; rowSet: RowSet} | null = null;

function getRowSet(files: FileAccess, file: ReplyFile): RowSet {
  if (latestRowSet?.path !== file.path) {
    latestRowSet = {path: file.path, rowSet: parseRowSet(loadReply(files, file))};
  }
  return latestRowSet.rowSet;
}

export const onlineHandlers: Handler[] = [
  handle(explainReply, ({base64, host}) => {
    const failure = findReplyFailure(
      decodeReply(createMemorySource(host, toByteArray(base64)), host),
    );
    return failure && serializeError(failure);
  }),

  handle(listViewTiles, findViewTiles),
  handle(renderTiles, ({tiles, ...view}, context) => drawTiles(context, view, tiles)),
  handle(getViewBox, ({viewport, crs, marginDp}) => findViewBox(viewport, crs, marginDp)),
  handle(summarizePage, (params, context) => summarizeLastPage(context, params)),
  handle(
    getPagesBounds,
    (params, context) => getPagesStore(context, params).computeExtent().bounds,
  ),

  handle(renderPages, (params, context) => {
    const features = {store: getPagesStore(context, params), crs: params.decoding.crs, mask: null};
    return {items: paintFeatures(params, features, createUniformStyling(params.style))};
  }),

  handle(identifyInPages, ({point, toleranceMeters, ...params}, context) => {
    const {crs} = params.decoding;
    const records = getCachedPages(context, params).flatMap(page => page.records);
    const hits = getPagesStore(context, params)
      .search(expandBoundsByMeters([...point, ...point], crs, toleranceMeters))
      .sort((first, second) => second - first)
      .map(index => records[index])
      .filter(
        ({geometry}) =>
          geometry &&
          isWithinDistance(geometry, {type: 'Point', coordinates: point}, crs, toleranceMeters),
      );
    return describeProperties(hits.map(record => record.properties));
  }),

  handle(readFeatureInfo, (file, context) => parseFeatureInfo(loadReply(context, file))),
  handle(readCapabilities, (file, context) =>
    parseCapabilities(loadReply(context, file), file.type),
  ),
  handle(describeRows, (file, context) => describeRowSet(getRowSet(context, file), file.host)),

  handle(readRows, ({offset = 0, limit = Infinity, geometryColumn, ...file}, context) => {
    const {columnNames, rows} = getRowSet(context, file);
    return rows
      .slice(offset, offset + limit)
      .map(row =>
        columnNames.map((name, index) =>
          name === geometryColumn ? formatGeometryValue(row[index]) : toAttributeValue(row[index]),
        ),
      );
  }),

  handle(savePages, (params, context) => {
    const pages = decodePages(context, params);
    const records = pages.flatMap(page => page.records);
    if (pages.some(page => page.isUntyped)) {
      convertNumericProperties(records, () => false);
    }
    const name = params.pages[0]?.host ?? '';
    const reader = createRecordLayer({name, crs: null, encoding: null}, records, name);
    return writeLayerSnapshot(context, params.directory, {
      fields: reader.fields,
      features: reader.readFeatures({withAttributes: true}),
      estimatedCount: records.length,
    });
  }),
];
