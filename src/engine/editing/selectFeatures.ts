import type {Selection} from '../../model/feature';
import {packIds} from '../../model/featureIds';
import type {Position} from '../../model/geometry';
import {createTransformer} from '../../model/projections/transform';
import {computePathBounds} from '../geometry/bounds';
import {listSegments} from '../geometry/SegmentIndex';
import {createFeatureMask} from '../render/FeatureView';
import {getVisibleFeatures} from '../render/layerData';
import {wrapLongitude} from '../render/projection/searchBoxes';
import type {EngineContext} from '../runtime/EngineContext';
import {listLongitudeShifts} from './LayerProbe';
import {meetsFeature} from './meetsFeature';
import {placeBounds} from './placeBounds';
import {loadShownFeatures, type ShownFeatures} from './shownFeatures';

/** A side that is straight on the screen is a curve in another projection. */
const STEPS_PER_SIDE = 32;
/** A closed triangle. */
const MIN_RING_LENGTH = 4;

function densifyRing(vertices: Position[]): Position[] {
  return vertices.flatMap(([x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length];
    return Array.from({length: STEPS_PER_SIDE}, (_, step) => [
      x + ((nextX - x) * step) / STEPS_PER_SIDE,
      y + ((nextY - y) * step) / STEPS_PER_SIDE,
    ]);
  });
}

/** Returns the closed ring in the layer's CRS, without vertices outside its domain. */
function convertRing(vertices: Position[], {projection, crs}: ShownFeatures): Position[] {
  const {isIdentity, transformPoint} = createTransformer(projection.crs, crs);
  const layerVertices = (isIdentity ? vertices : densifyRing(vertices))
    .map(([x, y]) => transformPoint(x, y))
    .filter(([x]) => Number.isFinite(x));
  if (crs.kind === 'geographic' && !isIdentity) {
    // Keeps the ring in one piece across the antimeridian.
    layerVertices.slice(1).forEach((vertex, previousIndex) => {
      vertex[0] = wrapLongitude(vertex[0], layerVertices[previousIndex][0]);
    });
  }
  return [...layerVertices, ...layerVertices.slice(0, 1)];
}

/** Scans the bounds of all features, which is faster than building an index for one search. */
function findIdsInRing({store, mask}: ShownFeatures, ring: Position[]): number[] {
  const {count, featureBounds, featureIds} = store;
  const segments = listSegments([ring]);
  const [minX, minY, maxX, maxY] = computePathBounds([ring]);
  const foundIds: number[] = [];
  for (let index = 0; index < count; index++) {
    if (
      featureBounds[index * 4] <= maxX &&
      featureBounds[index * 4 + 1] <= maxY &&
      featureBounds[index * 4 + 2] >= minX &&
      featureBounds[index * 4 + 3] >= minY &&
      (!mask || mask[index])
    ) {
      const placement = placeBounds(segments, featureBounds, index * 4);
      if (
        placement === 'inside' ||
        (placement === 'onBoundary' && meetsFeature(segments, store, index))
      ) {
        foundIds.push(featureIds[index]);
      }
    }
  }
  return foundIds;
}

function findIntersectingIds(features: ShownFeatures, vertices: Position[]): number[] {
  const ring = convertRing(vertices, features);
  if (ring.length < MIN_RING_LENGTH) {
    return [];
  }
  const idLists = listLongitudeShifts(features.crs).map(shift =>
    findIdsInRing(
      features,
      ring.map(([x, y]) => [x + shift, y]),
    ),
  );
  return idLists.length === 1 ? idLists[0] : [...new Set(idLists.flat())];
}

export async function selectInPolygon(
  context: EngineContext,
  {vertices, scale, layerId}: {vertices: Position[]; scale: number; layerId: string | null},
): Promise<Selection> {
  const selection: Selection = {};
  for (const features of await loadShownFeatures(context, scale, layerId)) {
    selection[features.layer.id] = packIds(findIntersectingIds(features, vertices));
  }
  return selection;
}

export async function selectUnselected(
  context: EngineContext,
  layerIds: string[],
): Promise<Selection> {
  const {workspace} = context;
  const selection: Selection = {};
  for (const layerId of layerIds) {
    const {store, mask} = await getVisibleFeatures(context, workspace.getVectorLayer(layerId));
    const isSelected = createFeatureMask(store, workspace.getSelection(layerId));
    const unselectedIds = store.featureIds
      .subarray(0, store.count)
      .filter(
        (_, index) => !isSelected[index] && !store.isDeleted(index) && (!mask || mask[index]),
      );
    selection[layerId] = packIds(Array.from(unselectedIds));
  }
  return selection;
}
