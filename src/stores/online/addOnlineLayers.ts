import {createLayerBase} from '../../model/createLayer';
import {createDefaultStyle} from '../../model/defaultStyle';
import {AppError} from '../../model/errors/AppError';
import type {Bounds} from '../../model/geometry';
import type {Layer} from '../../model/layer';
import type {Capabilities, ServiceLayer} from '../../model/online/capabilities';
import type {DatabaseTable} from '../../model/online/connection';
import type {TileDefinition} from '../../model/online/sourceDefinition';
import {getHost} from '../../model/online/url';
import {isOnlineImageLayer, type DatabaseLayer, type OnlineLayer} from '../../model/onlineLayer';
import {WEB_MERCATOR, WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import {getPagesBounds} from '../../model/protocol/online';
import {resolveCrsDeclarations} from '../../model/protocol/projections';
import {isRasterLayer} from '../../model/rasterLayer';
import {describeTable} from '../../online/databaseCatalog';
import type {WorkspaceContext} from '../context';
import {workspaceStore} from '../workspace/workspaceStore';
import {connectionStore} from './connectionStore';
import {copyOnlineLayer} from './copyOnlineLayer';
import {coverageStore} from './coverageStore';
import {getFeatureDecoding, isReadByView} from './readLayerFeatures';
import {listCrsChoices} from './serviceCrsChoices';
import {sourceStore} from './sourceStore';

/** A wider extent is cut to a system's area of use, far outside which coordinates are invalid. */
const MAX_UNCLIPPED_DEGREES = 30;

function projectBounds(bounds: Bounds | null, crs: Crs): Bounds | null {
  const area = crs.areaOfUse;
  if (!bounds || !area || area[0] > area[2] || bounds[2] - bounds[0] <= MAX_UNCLIPPED_DEGREES) {
    return bounds && createTransformer(WGS84, crs).transformBounds(bounds);
  }
  const clipped: Bounds = [
    Math.max(bounds[0], area[0]),
    Math.max(bounds[1], area[1]),
    Math.min(bounds[2], area[2]),
    Math.min(bounds[3], area[3]),
  ];
  return createTransformer(WGS84, crs).transformBounds(clipped);
}

/** Tiles go to the bottom and WMS under the features, since an image may hide what is below. */
function getInsertionIndex(layer: OnlineLayer, layers: Layer[]): number {
  if (!isOnlineImageLayer(layer)) {
    return 0;
  }
  const imageIndex = layers.findIndex(other => isOnlineImageLayer(other) || isRasterLayer(other));
  return layer.kind === 'tiles' || imageIndex < 0 ? layers.length : imageIndex;
}

async function addLayer(context: WorkspaceContext, layer: OnlineLayer): Promise<string> {
  const {layers, addLayer: insertLayer} = context.getState(workspaceStore);
  await insertLayer(layer, getInsertionIndex(layer, layers));
  return layer.id;
}

export async function addTileLayer(
  context: WorkspaceContext,
  definition: TileDefinition,
): Promise<string> {
  const {name: typedName, ...source} = definition;
  const name = typedName.trim() || getHost(source.template);
  const bounds = projectBounds([-180, -90, 180, 90], WEB_MERCATOR);
  const base = createLayerBase({name, crs: WEB_MERCATOR, bounds}, context.repository.state.layers);
  const layerId = await addLayer(context, {...base, kind: 'tiles', source});
  await context.getState(sourceStore).remember({...definition, name});
  return layerId;
}

export interface ServiceChoice {
  url: string;
  capabilities: Capabilities;
  layer: ServiceLayer;
  /** The best system is taken instead where the layer is not offered in this one. */
  crsCode?: string;
  styleName?: string;
  /** Null is the GML of a WFS. The default is the preferred format. */
  format?: string | null;
}

export async function addServiceLayer(
  context: WorkspaceContext,
  choice: ServiceChoice,
): Promise<string> {
  const {
    url,
    capabilities,
    layer,
    styleName = '',
    format = capabilities.formats[0] ?? null,
  } = choice;
  const crsChoices = await listCrsChoices(context, capabilities, layer);
  const crsChoice = crsChoices.find(({code}) => code === choice.crsCode) ?? crsChoices.at(0);
  if (!crsChoice) {
    throw new AppError('serviceCrsUnknown', `no known CRS: layer=${layer.name}`, {
      layerName: layer.title,
    });
  }
  const {crs, code: crsCode} = crsChoice;
  const {layers} = context.repository.state;
  const base = createLayerBase(
    {name: layer.title, crs, bounds: projectBounds(layer.bounds, crs)},
    layers,
  );
  const name = layer.name ?? '';
  if (capabilities.type === 'wfs') {
    const {version, featureCap} = capabilities;
    return addLayer(context, {
      ...base,
      kind: 'wfs',
      source: {
        type: 'wfs',
        url,
        version,
        typeName: name,
        crsCode,
        outputFormat: format,
        featureCap,
        swapAxes: false,
      },
      defaultStyle: createDefaultStyle(layers.length),
    });
  }
  return addLayer(context, {
    ...base,
    kind: 'wms',
    source: {
      type: 'wms',
      url,
      version: capabilities.version,
      layerName: name,
      styleName,
      format: format ?? 'image/png',
      crsCode,
      infoFormat: layer.isQueryable ? capabilities.infoFormat : null,
      attribution: layer.attribution,
    },
  });
}

interface TableChoice {
  connectionId: string;
  table: DatabaseTable;
  /** Used when the table declares no known CRS. */
  fallbackCrs?: Crs;
}

/**
 * Rejects with `tableCrsUnknown` when `fallbackCrs` is needed. A table without geometry has nothing
 * to draw, so it is added as a local copy.
 */
export async function addDatabaseLayer(
  context: WorkspaceContext,
  {connectionId, table, fallbackCrs}: TableChoice,
  signal?: AbortSignal,
): Promise<string> {
  const endpoint = await context.getState(connectionStore).openEndpoint(connectionId);
  const {source, srid, bounds} = await describeTable(endpoint, table, signal);
  const {layers, mapProjection} = context.repository.state;
  const hasGeometry = source.geometryColumn !== null;
  const crs = hasGeometry
    ? (await resolveSrid(context, srid)) ?? fallbackCrs
    : mapProjection?.crs ?? WGS84;
  if (!crs) {
    throw new AppError('tableCrsUnknown', `no known CRS: table=${table.name}, srid=${srid}`, {
      tableName: table.name,
    });
  }
  const layer: DatabaseLayer = {
    ...createLayerBase({name: table.name, crs, bounds}, layers),
    kind: 'query',
    source: {...source, connectionId},
    defaultStyle: createDefaultStyle(layers.length),
  };
  if (!hasGeometry) {
    return copyOnlineLayer(context, layer, {signal});
  }
  return addLayer(context, isReadByView(layer) ? layer : await loadExtent(context, layer, signal));
}

/** Reads a table that has no spatial catalog; its first frame then comes from the cache. */
async function loadExtent(
  context: WorkspaceContext,
  layer: DatabaseLayer,
  signal = context.closeSignal,
): Promise<DatabaseLayer> {
  const {pages} = await context.getState(coverageStore).loadCoverage(layer, null, signal);
  const decoding = getFeatureDecoding(layer);
  return {...layer, bounds: await context.engine.call(getPagesBounds, {pages, decoding}, {signal})};
}

export async function resolveSrid(
  context: WorkspaceContext,
  srid: number | null,
): Promise<Crs | null> {
  const declarations = srid ? [{type: 'epsg', code: srid} as const] : [];
  return (await context.engine.call(resolveCrsDeclarations, {declarations}))[0] ?? null;
}
