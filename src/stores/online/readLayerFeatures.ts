import type {Bounds} from '../../model/geometry';
import {MAX_TABLE_ROW_COUNT, MAX_VIEW_FEATURE_COUNT} from '../../model/online/limits';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {FeatureDecoding} from '../../model/protocol/online';
import type {PageReader} from '../../online/PageReader';
import {readRowsInBox, readTableRows} from '../../online/readTableRows';
import {readWfsFeatures} from '../../online/readWfsFeatures';
import type {AppContext} from '../context';
import {connectionStore} from './connectionStore';

export function getFeatureDecoding({source, crs, bounds}: OnlineFeatureLayer): FeatureDecoding {
  return source.type === 'wfs'
    ? {
        type: 'wfs',
        crs,
        swapAxes: source.swapAxes,
        expectsRegistryOrder: source.version !== '1.0.0',
        bounds,
      }
    : {type: 'rows', crs, geometryColumn: source.geometryColumn};
}

/** False for a table that is read whole, because its database cannot filter by box. */
export function isReadByView({source}: OnlineFeatureLayer): boolean {
  return source.type === 'wfs' || source.postgisSrid !== null;
}

/** Reads what a view of `box` shows. Resolves to true when no limit cut it short. */
export async function readViewFeatures(
  context: AppContext,
  layer: OnlineFeatureLayer,
  reader: PageReader,
  box: Bounds | null,
): Promise<boolean> {
  if (layer.kind === 'wfs') {
    return readWfsFeatures(reader, layer, box, MAX_VIEW_FEATURE_COUNT);
  }
  const endpoint = await context.getState(connectionStore).openEndpoint(layer.source.connectionId);
  return isReadByView(layer)
    ? readRowsInBox(reader, endpoint, layer.source, box, MAX_VIEW_FEATURE_COUNT)
    : readTableRows(reader, endpoint, layer.source, MAX_TABLE_ROW_COUNT);
}

/** Reads the whole layer. Resolves to true when no limit cut it short. */
export async function readAllFeatures(
  context: AppContext,
  layer: OnlineFeatureLayer,
  reader: PageReader,
  limit: number,
): Promise<boolean> {
  if (layer.kind === 'wfs') {
    return readWfsFeatures(reader, layer, null, limit);
  }
  const endpoint = await context.getState(connectionStore).openEndpoint(layer.source.connectionId);
  return readTableRows(reader, endpoint, layer.source, limit);
}
