import {buildSketchGeometry} from '../../model/editing/tool';
import type {Selection} from '../../model/feature';
import type {Bounds, Geometry, Position} from '../../model/geometry';
import {createTransformer, mapPositions} from '../../model/projections/transform';
import {makeValid, PreparedGeometry} from '../geometry';
import {createFeatureMask} from '../render/FeatureView';
import {getVisibleFeatures} from '../render/layerData';
import {wrapLongitude} from '../render/projection/searchBoxes';
import type {EngineContext} from '../runtime/EngineContext';
import type {GeometryStore} from '../store/GeometryStore';
import {listLongitudeShifts} from './LayerProbe';
import {loadShownFeatures, type ShownFeatures} from './shownFeatures';

/** A side that is straight on the screen is a curve in another projection. */
const STEPS_PER_SIDE = 32;

function densifyRing(vertices: Position[]): Position[] {
  return vertices.flatMap(([x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length];
    return Array.from({length: STEPS_PER_SIDE}, (_, step) => [
      x + ((nextX - x) * step) / STEPS_PER_SIDE,
      y + ((nextY - y) * step) / STEPS_PER_SIDE,
    ]);
  });
}

function convertPolygon(vertices: Position[], {projection, crs}: ShownFeatures): Geometry | null {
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
  const polygon = buildSketchGeometry({kind: 'polygon', vertices: layerVertices});
  return polygon && makeValid(polygon);
}

/** One vertex decides for every feature but those whose bounds meet the boundary. */
function isIntersecting(polygon: PreparedGeometry, store: GeometryStore, index: number): boolean {
  store.loadVertices(index);
  const offset = store.vertexStarts[store.partStarts[index]] * 2;
  if (
    polygon.locatePoint(store.coordinates[offset], store.coordinates[offset + 1]) !== 'exterior'
  ) {
    return true;
  }
  const {featureBounds} = store;
  const bounds: Bounds = [
    featureBounds[index * 4],
    featureBounds[index * 4 + 1],
    featureBounds[index * 4 + 2],
    featureBounds[index * 4 + 3],
  ];
  const isNearBoundary = polygon.locator?.segments.search(bounds).length !== 0;
  const geometry = isNearBoundary ? store.getGeometry(index) : null;
  return geometry !== null && polygon.intersects(geometry);
}

/** Scans the bounds of all features, which is faster than building an index for one search. */
function findIntersectingIds({store, mask, crs}: ShownFeatures, polygon: Geometry): number[] {
  const {count, featureBounds, featureIds} = store;
  const foundIds = new Set<number>();
  for (const shift of listLongitudeShifts(crs)) {
    const prepared = new PreparedGeometry(mapPositions(polygon, ([x, y]) => [x + shift, y]));
    const [minX, minY, maxX, maxY] = prepared.bounds ?? [NaN, NaN, NaN, NaN];
    for (let index = 0; index < count; index++) {
      if (
        featureBounds[index * 4] <= maxX &&
        featureBounds[index * 4 + 1] <= maxY &&
        featureBounds[index * 4 + 2] >= minX &&
        featureBounds[index * 4 + 3] >= minY &&
        (!mask || mask[index]) &&
        isIntersecting(prepared, store, index)
      ) {
        foundIds.add(featureIds[index]);
      }
    }
  }
  return [...foundIds];
}

export async function selectInPolygon(
  context: EngineContext,
  {vertices, scale, layerId}: {vertices: Position[]; scale: number; layerId: string | null},
): Promise<Selection> {
  const selection: Selection = {};
  for (const features of await loadShownFeatures(context, scale, layerId)) {
    const polygon = convertPolygon(vertices, features);
    selection[features.layer.id] = polygon ? findIntersectingIds(features, polygon) : [];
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
    selection[layerId] = Array.from(unselectedIds);
  }
  return selection;
}
