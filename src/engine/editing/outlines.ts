import {convertPaths} from '../../model/editing/convertPosition';
import {listPaths, type VertexPath} from '../../model/editing/paths';
import type {Selection} from '../../model/feature';
import {listIds} from '../../model/featureIds';
import {mergeAllBounds} from '../../model/mapBounds';
import type {EngineContext} from '../runtime/EngineContext';
import type {GeometryStore} from '../store/GeometryStore';

/** Outlines are projected for every frame on the UI thread. */
const MAX_OUTLINE_VERTEX_COUNT = 4000;

function listOutlines(store: GeometryStore, featureIds: number[]): VertexPath[] {
  const indexes = featureIds.map(id => store.indexOf(id)).filter(index => index >= 0);
  const vertexCount = indexes.reduce((sum, index) => sum + store.countVertices(index), 0);
  const bounds = mergeAllBounds(indexes.map(index => store.getBounds(index)));
  if (!bounds || vertexCount <= MAX_OUTLINE_VERTEX_COUNT) {
    return indexes.flatMap(index => store.getGeometry(index) ?? []).flatMap(listPaths);
  }
  const [minX, minY, maxX, maxY] = bounds;
  const vertices = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
  return [{kind: 'polygon', vertices}];
}

export async function readOutlines(
  {workspace}: EngineContext,
  features: Selection,
): Promise<VertexPath[][]> {
  const outlines: VertexPath[][] = [];
  for (const {id, crs} of workspace.layers.filter(layer => features[layer.id])) {
    const mapCrs = workspace.mapProjection?.crs ?? crs;
    const store = await workspace.getGeometryStore(id);
    outlines.push(convertPaths(listOutlines(store, listIds(features[id])), crs, mapCrs));
  }
  return outlines;
}
