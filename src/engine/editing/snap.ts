import type {Selection} from '../../model/feature';
import {createIdTest, listIds, type FeatureIds} from '../../model/featureIds';
import type {Position} from '../../model/geometry';
import type {Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import {SNAP_RADIUS_DP, type MapProbe, type SnapPoint} from '../../model/protocol/editing';
import type {EngineContext} from '../runtime/EngineContext';
import {LayerProbe, type NearestPoint} from './LayerProbe';
import {loadShownFeatures, type ShownFeatures} from './shownFeatures';

/** With more features under the crosshair, none of them can be told apart on the screen. */
const MAX_CANDIDATE_COUNT = 1000;

type Candidate = NearestPoint & {kind: SnapPoint['kind']; features: ShownFeatures};

function listCandidates(
  features: ShownFeatures,
  mapProbe: MapProbe,
  isExcluded: (featureId: number) => boolean,
): Candidate[] {
  const {store, mask, projection, crs} = features;
  return LayerProbe.create(mapProbe, projection, crs).flatMap(probe => {
    const indexes = store.search(probe.getBox(SNAP_RADIUS_DP));
    return (indexes.length > MAX_CANDIDATE_COUNT ? [] : indexes)
      .filter(index => (!mask || mask[index]) && !isExcluded(store.featureIds[index]))
      .flatMap((index): Candidate[] => {
        const {vertex, edge} = probe.measureProximity(store, index);
        return [
          {...vertex, kind: 'vertex', features},
          {...edge, kind: 'edge', features},
        ];
      });
  });
}

export async function findSnap(
  context: EngineContext,
  {crs, excluded, ...probe}: MapProbe & {crs: Crs; excluded: Selection},
): Promise<SnapPoint | null> {
  const candidates = (await loadShownFeatures(context, probe.scale))
    .filter(({store}) => store.hasExactVertices())
    .flatMap(features => listCandidates(features, probe, createIdTest(excluded[features.layer.id])))
    .filter(({distanceDp}) => distanceDp <= SNAP_RADIUS_DP)
    .sort((first, second) => first.distanceDp - second.distanceDp);
  const nearest = candidates.find(({kind}) => kind === 'vertex') ?? candidates[0];
  if (!nearest) {
    return null;
  }
  const {kind, features} = nearest;
  const convert = (target: Crs) =>
    createTransformer(features.crs, target).transformPoint(...nearest.position);
  const position = convert(crs);
  return position.every(Number.isFinite)
    ? {kind, position, mapPosition: convert(features.projection.crs)}
    : null;
}

export async function findNearestFeatureVertex(
  {workspace}: EngineContext,
  {layerId, featureIds, position}: {layerId: string; featureIds: FeatureIds; position: Position},
): Promise<Position | null> {
  const store = await workspace.getGeometryStore(layerId);
  const {coordinates, vertexStarts} = store;
  let nearest: Position | null = null;
  let nearestDistance = Infinity;
  for (const index of listIds(featureIds)
    .map(id => store.indexOf(id))
    .filter(found => found >= 0)) {
    store.loadVertices(index);
    const end = vertexStarts[store.partEnds[index]] * 2;
    for (let offset = vertexStarts[store.partStarts[index]] * 2; offset < end; offset += 2) {
      const x = coordinates[offset];
      const y = coordinates[offset + 1];
      const distance = (x - position[0]) ** 2 + (y - position[1]) ** 2;
      if (distance < nearestDistance) {
        nearest = [x, y];
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}
