import {measureShape} from '../../model/editing/measureShape';
import {countPathVertices, listPaths} from '../../model/editing/paths';
import type {Feature} from '../../model/feature';
import {PartKind} from '../../model/geometryParts';
import type {VectorLayer} from '../../model/layer';
import type {
  FeatureDetails,
  FeatureHit,
  FeatureReference,
  MapProbe,
} from '../../model/protocol/editing';

import type {EngineContext} from '../runtime/EngineContext';
import {LayerProbe} from './LayerProbe';
import {loadShownFeatures, type ShownFeatures} from './shownFeatures';

const TAP_RADIUS_DP = 14;
const MAX_HITS_PER_LAYER = 20;
const MAX_PREPARED_LAYER_COUNT = 5;
/** Indexing a larger layer would hold up the map for a tap that may never come. */
const MAX_PREPARED_FEATURE_COUNT = 300_000;
const NAME_FIELD_PATTERN = /name|title|назв|наимен|имя/i;

/** Returns the text of a text object, a field named like a name, or the first text value. */
function getTitle({fields}: VectorLayer, {attributes, textObject}: Feature): string | null {
  const textFields = fields.filter(({type, name}) => type === 'char' && attributes[name]);
  const field = textFields.find(({name}) => NAME_FIELD_PATTERN.test(name)) ?? textFields[0];
  return textObject?.text ?? (field ? String(attributes[field.name]) : null);
}

/** Returns the existing features among `featureIds`, in that order. */
export async function readHits(
  {workspace}: EngineContext,
  layerId: string,
  featureIds: number[],
): Promise<FeatureHit[]> {
  if (featureIds.length === 0) {
    return [];
  }
  const layer = workspace.getVectorLayer(layerId);
  const database = await workspace.getLayerDatabase(layerId);
  return [...database.readFeatures({fields: layer.fields, featureIds, withGeometry: false})]
    .sort((first, second) => featureIds.indexOf(first.id) - featureIds.indexOf(second.id))
    .map(feature => ({layerId, featureId: feature.id, title: getTitle(layer, feature)}));
}

/** A tap inside a polygon does not also find the neighbors whose edges are near it. */
function findTappedIds(features: ShownFeatures, mapProbe: MapProbe): number[] {
  const {store, mask, crs, projection} = features;
  const candidates = LayerProbe.create(mapProbe, projection, crs).flatMap(probe =>
    store
      .search(probe.getBox(TAP_RADIUS_DP))
      .filter(index => !mask || mask[index])
      .map(index => {
        const {isInside, vertex, edge} = probe.measureProximity(store, index);
        const distanceDp = isInside ? 0 : Math.min(vertex.distanceDp, edge.distanceDp);
        const isPolygon = store.partKinds[store.partStarts[index]] === PartKind.shell;
        return {index, isInside, distanceDp, isPolygon};
      }),
  );
  const isInsideAny = candidates.some(candidate => candidate.isInside);
  return candidates
    .filter(({distanceDp}) => distanceDp <= TAP_RADIUS_DP)
    .filter(({isInside, isPolygon}) => isInside || !isPolygon || !isInsideAny)
    .sort(
      (first, second) =>
        Number(first.isPolygon) - Number(second.isPolygon) ||
        first.distanceDp - second.distanceDp ||
        second.index - first.index,
    )
    .slice(0, MAX_HITS_PER_LAYER)
    .map(({index}) => store.featureIds[index]);
}

export async function findFeatureHits(
  context: EngineContext,
  probe: MapProbe,
  layerId: string | null,
): Promise<FeatureHit[]> {
  const hits: FeatureHit[] = [];
  for (const features of await loadShownFeatures(context, probe.scale, layerId)) {
    hits.push(...(await readHits(context, features.layer.id, findTappedIds(features, probe))));
  }
  return hits;
}

export async function prepareLayers(context: EngineContext, scale: number): Promise<void> {
  const shownFeatures = await loadShownFeatures(context, scale);
  for (const {layer, store} of shownFeatures.slice(0, MAX_PREPARED_LAYER_COUNT)) {
    await context.workspace.getLayerDatabase(layer.id);
    if (store.count <= MAX_PREPARED_FEATURE_COUNT) {
      // The first search builds the index.
      store.search([0, 0, 0, 0]);
    }
  }
}

export async function readFeatureDetails(
  {workspace}: EngineContext,
  {layerId, featureId}: FeatureReference,
): Promise<FeatureDetails | null> {
  const layer = workspace.getVectorLayer(layerId);
  const database = await workspace.getLayerDatabase(layerId);
  const [feature] = [...database.readFeatures({fields: layer.fields, featureIds: [featureId]})];
  if (!feature) {
    return null;
  }
  const {geometry, ...properties} = feature;
  const paths = geometry ? listPaths(geometry) : [];
  const vertexCount = countPathVertices(paths);
  return {
    ...properties,
    title: getTitle(layer, feature),
    geometryKinds: [...new Set(paths.map(path => path.kind))],
    vertexCount,
    position: vertexCount === 1 ? paths[0].vertices[0] : null,
    measures: measureShape(geometry, layer.crs),
  };
}
