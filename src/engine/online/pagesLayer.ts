/** Presents the loaded pages of an online layer as a vector layer, for the table and for SQL. */
import {insertFeatures} from '../../model/changes/buildChanges';
import {createVectorLayer} from '../../model/createLayer';
import type {FieldDefinition} from '../../model/feature';
import {createEmptyExtent, mergeExtents} from '../../model/geometryParts';
import type {Layer} from '../../model/layer';
import type {FeaturePages} from '../../model/protocol/online';
import type {EngineContext} from '../runtime/EngineContext';
import {EngineWorkspace} from '../runtime/EngineWorkspace';
import {createPagesReader, getCachedPages} from './featurePages';

/** Each holds an SQLite database in memory. */
const MAX_CACHED_LAYER_COUNT = 4;

interface PagesLayerRequest {
  layerId: string;
  featurePages?: FeaturePages;
  /** Those that the pages lack are added as empty fields. */
  fieldNames?: string[];
}

/** In the order of their last use. */
const cacheByLayerId = new Map<string, {key: string; workspace: EngineWorkspace}>();

function createWorkspace(
  context: EngineContext,
  {id, name, crs}: Layer,
  featurePages: FeaturePages,
  fieldNames: string[],
): EngineWorkspace {
  const reader = createPagesReader(getCachedPages(context, featurePages), name);
  const emptyFields = fieldNames
    .filter(fieldName => !reader.fields.some(field => field.name === fieldName))
    .map((fieldName): FieldDefinition => ({name: fieldName, type: 'char', width: null}));
  const fields = [...reader.fields, ...emptyFields];
  const source = {type: 'derived', origin: 'query'} as const;
  const layer = createVectorLayer({id, name, crs, source, fields, geometryKinds: []}, []);
  const features = Array.from(reader.readFeatures({withAttributes: true}), feature => ({
    geometry: feature.geometry,
    attributes: Object.fromEntries(
      feature.values.map((value, index) => [layer.fields[index].name, value]),
    ),
  }));
  const changes = insertFeatures(layer, features);
  const extent = changes.reduce(
    (merged, change) => mergeExtents(merged, change.extent),
    createEmptyExtent(),
  );
  const featureCount = features.length;
  const workspace = new EngineWorkspace(context);
  workspace.applyUpdate({
    layerIds: [id],
    addedLayerIds: [id],
    mapProjection: null,
    changedSelection: {},
    changedLayers: [{...layer, ...extent, featureCount, lastFeatureId: featureCount}],
    changes: changes.map(change => ({revision: 0, change})),
  });
  return workspace;
}

function closeWorkspace(layerId: string): void {
  cacheByLayerId.get(layerId)?.workspace.close();
  cacheByLayerId.delete(layerId);
}

/**
 * Returns a context in which `layerId` is a vector layer of the features of `featurePages`, with
 * ids in the order of the records. Without `featurePages` it returns `context`.
 */
export function getPagesContext(
  context: EngineContext,
  {layerId, featurePages, fieldNames = []}: PagesLayerRequest,
): EngineContext {
  if (!featurePages) {
    return context;
  }
  const layer = context.workspace.getLayer(layerId);
  const key = JSON.stringify([layer.name, featurePages, fieldNames]);
  if (cacheByLayerId.get(layerId)?.key !== key) {
    closeWorkspace(layerId);
  }
  const workspace =
    cacheByLayerId.get(layerId)?.workspace ??
    createWorkspace(context, layer, featurePages, fieldNames);
  cacheByLayerId.delete(layerId);
  cacheByLayerId.set(layerId, {key, workspace});
  [...cacheByLayerId.keys()].slice(0, -MAX_CACHED_LAYER_COUNT).forEach(closeWorkspace);
  return {...context, workspace};
}
