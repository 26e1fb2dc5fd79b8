import {AppError} from '../../model/errors/AppError';
import type {AttributeValue} from '../../model/feature';
import {SNAPSHOT_TABLE} from '../../model/featureTable';
import type {VectorLayer} from '../../model/layer';
import type {LayerReference} from '../../model/protocol/map';
import {readAttribute} from '../database/LayerDatabase';
import type {EngineContext} from '../runtime/EngineContext';
import {getFilteredFeatureIds} from '../sql/expressions';
import type {GeometryStore} from '../store/GeometryStore';
import {createFeatureMask} from './FeatureView';
import type {FeatureSet} from './FeatureView';

/** Bounds the memory of previews, which try many filters and fields. */
const MAX_CACHED_VALUES = 16;

interface RevisionCache {
  revision: number;
  valuesByKey: Map<string, unknown>;
}

const cachesByStore = new WeakMap<GeometryStore, RevisionCache>();

/** Returns what `compute` gave for `key` since the last edit of the layer. */
async function getCached<Value>(
  {revision}: VectorLayer,
  store: GeometryStore,
  key: string,
  compute: () => Promise<Value>,
): Promise<Value> {
  let cache = cachesByStore.get(store);
  if (cache?.revision !== revision || cache.valuesByKey.size > MAX_CACHED_VALUES) {
    cache = {revision, valuesByKey: new Map()};
    cachesByStore.set(store, cache);
  }
  const {valuesByKey} = cache;
  if (!valuesByKey.has(key)) {
    valuesByKey.set(key, await compute());
  }
  return valuesByKey.get(key) as Value;
}

export function resolveLayer(
  {workspace}: EngineContext,
  {layerId, overrides}: LayerReference,
): VectorLayer {
  return {...workspace.getVectorLayer(layerId), ...overrides};
}

/** Returns the features of the layer that pass its filter. */
export async function getVisibleFeatures(
  context: EngineContext,
  layer: VectorLayer,
): Promise<FeatureSet> {
  const store = await context.workspace.getGeometryStore(layer.id);
  const {filter, crs} = layer;
  if (!filter) {
    return {store, crs, mask: null};
  }
  const key = JSON.stringify([filter, crs.id, layer.fields]);
  const mask = await getCached(layer, store, key, async () => {
    const featureIds = await getFilteredFeatureIds(context, layer.id, filter);
    return featureIds && createFeatureMask(store, featureIds);
  });
  return {store, crs, mask};
}

/** Returns the features with these ids, or all for null. The filter does not apply. */
export async function getFeaturesById(
  {workspace}: EngineContext,
  layerId: string,
  featureIds: number[] | null,
): Promise<FeatureSet> {
  const {crs} = workspace.getVectorLayer(layerId);
  const store = await workspace.getGeometryStore(layerId);
  return {store, crs, mask: featureIds && createFeatureMask(store, featureIds)};
}

/** Returns the values of a column by store index. */
export async function getColumnValues(
  {workspace}: EngineContext,
  layer: VectorLayer,
  store: GeometryStore,
  column: string,
): Promise<AttributeValue[]> {
  const field = layer.fields.find(candidate => candidate.column === column);
  if (!field) {
    throw new AppError('themeFieldMissing', `no field: layer=${layer.name}, column=${column}`, {
      layerName: layer.name,
    });
  }
  return getCached(layer, store, column, async () => {
    const database = await workspace.getLayerDatabase(layer.id);
    const values = new Array<AttributeValue>(store.count).fill(null);
    const statement = database.prepare(`SELECT fid, ${field.column} FROM ${SNAPSHOT_TABLE}`);
    try {
      for (let index = 0; statement.step(); index++) {
        const featureId = statement.getNumber(0);
        // Rows come in the order of the store, except after deletions.
        index = store.featureIds[index] === featureId ? index : store.indexOf(featureId);
        values[index] = readAttribute(statement, 1, field);
      }
    } finally {
      statement.finalize();
    }
    return values;
  });
}
