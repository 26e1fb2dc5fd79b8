import {toByteArray} from 'base64-js';
import {serializeError} from '../../model/errors/AppError';
import {
  describePagesLayer,
  describeRows,
  explainReply,
  getPagesBounds,
  getPagesFeatureBounds,
  getViewBox,
  identifyInPages,
  listPagesGeometryKinds,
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
import {expandBoundsByMeters, isWithinDistance} from '../geometry/distance';
import {writeLayerSnapshot} from '../import/writeLayerSnapshot';
import {createMemorySource} from '../io/ByteSource';
import {computeDisplayBounds} from '../render/displayBounds';
import {createFeatureMask} from '../render/FeatureView';
import {createUniformStyling, paintFeatures} from '../render/paintFeatures';
import {handle, type FileAccess, type Handler} from '../runtime/EngineContext';
import {parseCapabilities} from './capabilities';
import {describeProperties, parseFeatureInfo} from './featureInfo';
import {
  createPagesReader,
  decodePages,
  getCachedPages,
  getPagesStore,
  loadReply,
  summarizeLastPage,
} from './featurePages';
import {getPagesContext} from './pagesLayer';
import {paintPageLabels} from './paintPageLabels';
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
  handle(renderTiles, ({tiles, medium, ...view}, context) =>
    drawTiles(context, view, tiles, medium),
  ),
  handle(getViewBox, ({viewport, crs, marginDp}) => findViewBox(viewport, crs, marginDp)),
  handle(summarizePage, (params, context) => summarizeLastPage(context, params)),
  handle(
    getPagesBounds,
    (params, context) => getPagesStore(context, params).computeExtent().bounds,
  ),
  handle(
    listPagesGeometryKinds,
    (params, context) => getPagesStore(context, params).computeExtent().geometryKinds,
  ),

  handle(renderPages, async (params, context) => {
    const features = {store: getPagesStore(context, params), crs: params.decoding.crs, mask: null};
    const items = paintFeatures(params, features, createUniformStyling(params.style));
    const {labels} = params;
    const labelItems = labels ? await paintPageLabels(context, params, features, labels) : [];
    return {items: [...items, ...labelItems]};
  }),

  handle(describePagesLayer, (params, context) =>
    getPagesContext(context, params).workspace.getVectorLayer(params.layerId),
  ),

  handle(getPagesFeatureBounds, ({featureId, ...featurePages}, context) => {
    const store = getPagesStore(context, featurePages);
    const mask = createFeatureMask(store, [featureId]);
    return computeDisplayBounds({store, crs: featurePages.decoding.crs, mask});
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
    const reader = createPagesReader(decodePages(context, params), params.pages[0]?.host ?? '');
    return writeLayerSnapshot(context, params.directory, {
      fields: reader.fields,
      features: reader.readFeatures({withAttributes: true}),
      estimatedCount: reader.estimatedCount,
    });
  }),
];
