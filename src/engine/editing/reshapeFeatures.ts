import {deleteFeatures, insertFeatures, updateFeatures} from '../../model/changes/buildChanges';
import type {Change} from '../../model/changes/change';
import {applyVertexEdits, withOrdinatesOf} from '../../model/editing/vertexEdits';
import {AppError} from '../../model/errors/AppError';
import type {Feature} from '../../model/feature';
import {listIds} from '../../model/featureIds';
import type {Geometry, Position} from '../../model/geometry';
import type {VectorLayer} from '../../model/layer';
import {mapPositions} from '../../model/projections/transform';
import type {Reshape, ReshapeResult} from '../../model/protocol/editing';
import type {LayerDatabase} from '../database/LayerDatabase';
import {cutHole, getDimension, mergeGeometries, splitByLine, testPredicate} from '../geometry';
import type {EngineContext} from '../runtime/EngineContext';
import {findProblem} from './shapeProblem';
import {SharedVertexEdits} from './SharedVertexEdits';

type ShapedFeature = Feature & {geometry: Geometry};
type ReshapeOf<Type extends Reshape['type']> = Reshape & {type: Type};

function createFeatureChangedError(layer: VectorLayer): AppError {
  return new AppError('featureChanged', `feature was changed or deleted: layer=${layer.name}`, {
    layerName: layer.name,
  });
}

/** Yields the features that exist and have a geometry. */
function* iterateFeatures(
  database: LayerDatabase,
  {fields}: VectorLayer,
  featureIds: number[],
): Generator<ShapedFeature> {
  for (const feature of database.readFeatures({fields, featureIds})) {
    if (feature.geometry) {
      yield feature as ShapedFeature;
    }
  }
}

async function readFeatures(
  {workspace}: EngineContext,
  layer: VectorLayer,
  featureIds: number[],
): Promise<ShapedFeature[]> {
  return [...iterateFeatures(await workspace.getLayerDatabase(layer.id), layer, featureIds)];
}

function buildHoleChanges(layer: VectorLayer, features: ShapedFeature[], hole: Geometry): Change[] {
  const patches = features
    .filter(({geometry}) => getDimension(geometry) === 2)
    .filter(({geometry}) => testPredicate('intersects', geometry, hole))
    .map(({id, geometry}) => ({id, geometry: cutHole(geometry, hole)}));
  if (patches.length === 0) {
    throw new AppError('holeOutsideFeature', `hole meets no polygon: layer=${layer.name}`);
  }
  if (patches.some(patch => patch.geometry === null)) {
    throw new AppError('holeCoversFeature', `hole covers a whole feature: layer=${layer.name}`);
  }
  return updateFeatures(layer, patches);
}

/** The first piece keeps the id; the others are new features with the same attributes. */
function buildSplitChanges(
  layer: VectorLayer,
  features: ShapedFeature[],
  line: Geometry,
): Change[] {
  const splits = features
    .map(feature => ({feature, pieces: splitByLine(feature.geometry, line)}))
    .filter(({pieces}) => pieces.length > 1);
  if (splits.length === 0) {
    throw new AppError('nothingToSplit', `line divides no feature: layer=${layer.name}`);
  }
  const firstPieces = splits.map(({feature, pieces}) => ({id: feature.id, geometry: pieces[0]}));
  const otherPieces = splits.flatMap(({feature, pieces}) =>
    pieces.slice(1).map(geometry => ({...feature, geometry, labelOverride: null})),
  );
  return [...updateFeatures(layer, firstPieces), ...insertFeatures(layer, otherPieces)];
}

function buildMergeChanges(
  layer: VectorLayer,
  features: ShapedFeature[],
  keptId: number,
): Change[] {
  if (!features.some(feature => feature.id === keptId)) {
    throw createFeatureChangedError(layer);
  }
  const geometries = features.map(feature => feature.geometry);
  if (new Set(geometries.map(getDimension)).size > 1) {
    throw new AppError('mixedGeometryKinds', `geometry kinds differ: layer=${layer.name}`);
  }
  const removedIds = features.map(feature => feature.id).filter(id => id !== keptId);
  return [
    ...updateFeatures(layer, [{id: keptId, geometry: mergeGeometries(geometries)}]),
    ...deleteFeatures(layer, removedIds),
  ];
}

/** Holds one feature at a time, since a whole layer may be moved. */
function buildMoveChanges(
  database: LayerDatabase,
  layer: VectorLayer,
  {type, featureIds, from, to}: ReshapeOf<'move' | 'duplicate'>,
): Change[] {
  // In this order of operations, a vertex at `from` lands exactly on `to`.
  const shiftPosition = ([x, y]: Position): [number, number] => [
    x - from[0] + to[0],
    y - from[1] + to[1],
  ];
  function* generatePatches() {
    for (const feature of iterateFeatures(database, layer, listIds(featureIds))) {
      const {id, geometry, labelOverride} = feature;
      yield {
        ...(type === 'move' ? {id} : feature),
        geometry: mapPositions(geometry, position =>
          withOrdinatesOf(shiftPosition(position), position),
        ),
        labelOverride: labelOverride?.position
          ? {...labelOverride, position: shiftPosition(labelOverride.position)}
          : labelOverride,
      };
    }
  }
  const changes = (type === 'move' ? updateFeatures : insertFeatures)(layer, generatePatches());
  if (changes.length === 0) {
    throw createFeatureChangedError(layer);
  }
  return changes;
}

async function editNeighbors(
  context: EngineContext,
  layer: VectorLayer,
  {featureId, original, edits}: ReshapeOf<'vertices'>,
): Promise<{id: number; geometry: Geometry}[]> {
  const sharedEdits = new SharedVertexEdits(original, edits);
  const store = await context.workspace.getGeometryStore(layer.id);
  const neighborIds = sharedEdits.affectedPositions
    .flatMap(([x, y]) => store.search([x, y, x, y]))
    .map(index => store.featureIds[index])
    .filter(id => id !== featureId);
  return (await readFeatures(context, layer, neighborIds)).flatMap(({id, geometry}) => {
    const edited = sharedEdits.applyTo(geometry);
    if (edited && findProblem(edited) && !findProblem(geometry)) {
      throw new AppError('invalidNeighbor', `neighbor becomes invalid: featureId=${id}`, {id});
    }
    return edited ? [{id, geometry: edited}] : [];
  });
}

async function buildChanges(
  context: EngineContext,
  layer: VectorLayer,
  reshape: Reshape,
): Promise<Change[]> {
  if ('from' in reshape) {
    return buildMoveChanges(await context.workspace.getLayerDatabase(layer.id), layer, reshape);
  }
  const featureIds =
    reshape.type === 'vertices' ? [reshape.featureId] : listIds(reshape.featureIds);
  const features = await readFeatures(context, layer, featureIds);
  if (features.length === 0) {
    throw createFeatureChangedError(layer);
  }
  switch (reshape.type) {
    case 'hole':
      return buildHoleChanges(layer, features, reshape.cutter);
    case 'split':
      return buildSplitChanges(layer, features, reshape.cutter);
    case 'merge':
      return buildMergeChanges(layer, features, reshape.keptFeatureId);
    case 'vertices': {
      const [{id, geometry}] = features;
      if (JSON.stringify(geometry) !== JSON.stringify(reshape.original)) {
        throw createFeatureChangedError(layer);
      }
      return updateFeatures(layer, [
        {id, geometry: applyVertexEdits(geometry, reshape.edits)},
        ...(reshape.movesSharedVertices ? await editNeighbors(context, layer, reshape) : []),
      ]);
    }
  }
}

export async function reshapeFeatures(
  context: EngineContext,
  layerId: string,
  reshape: Reshape,
): Promise<ReshapeResult> {
  const layer = context.workspace.getVectorLayer(layerId);
  return {changes: await buildChanges(context, layer, reshape), revision: layer.revision};
}
