import type {CallOptions} from '../../bridge/EngineClient';
import {createId} from '../../model/createId';
import {createLayerBase, createVectorLayer} from '../../model/createLayer';
import type {Layer, VectorLayer} from '../../model/layer';
import {getMainGeometryKind, getTypicalStyle} from '../../model/legend/legend';
import type {Crs} from '../../model/projections/crs';
import {preloadGeometry, type ImportCandidate} from '../../model/protocol/import';
import {createRasterLayer} from '../../model/rasterLayer';
import type {ScanResults} from '../../model/source';
import {getContentProperties} from '../../storage/layerContent';
import type {WorkspaceContext} from '../context';
import {projectionsStore} from '../projections/projectionsStore';

const MAPINFO_FORMATS = ['TAB', 'MIF'];

/** Lower ranks are drawn on top, since they hide less. */
function getCoverageRank(layer: Layer): number {
  if (layer.kind !== 'vector') {
    return layer.kind === 'thematic' || layer.kind === 'wfs' || layer.kind === 'query' ? 0 : 3;
  }
  return layer.geometryKinds.includes('polygon') ? 2 : Number(layer.geometryKinds.includes('line'));
}

/** A new layer goes on top of the first layer that hides as much as it does, or more. */
function getInsertionIndex(layers: Layer[], layer: Layer): number {
  const index = layers.findIndex(other => getCoverageRank(other) >= getCoverageRank(layer));
  return index < 0 ? layers.length : index;
}

/** Every MapInfo object has its own style. New features get the one that the legend shows. */
function adoptFileStyle(layer: VectorLayer): VectorLayer {
  const {source} = layer;
  return source.type === 'file' && MAPINFO_FORMATS.includes(source.format)
    ? {...layer, defaultStyle: getTypicalStyle(layer, getMainGeometryKind(layer))}
    : layer;
}

function insertLayer(
  {repository}: WorkspaceContext,
  createLayer: (layers: Layer[]) => Layer,
): Promise<Layer> {
  return repository.update(async transaction => {
    const {layers} = transaction.state;
    const layer = createLayer(layers);
    await transaction.addLayer(layer, getInsertionIndex(layers, layer));
    return layer;
  });
}

/** Adds the candidate to the workspace. A vector layer is drawable at once, but still `loading`. */
export async function addCandidateLayer(
  context: WorkspaceContext,
  {name, source, raster}: ImportCandidate,
  declaredCrs: Crs,
  options: CallOptions,
): Promise<{layer: Layer; scanResults?: ScanResults}> {
  const crs = await context.getState(projectionsStore).matchUserCrs(declaredCrs);
  if (raster) {
    const layer = await insertLayer(context, layers =>
      createRasterLayer(createLayerBase({name, crs}, layers), source, raster),
    );
    return {layer};
  }
  const id = createId();
  const {scanResults, ...summary} = await context.engine.call(
    preloadGeometry,
    {layerId: id, source},
    options,
  );
  const layerOptions = {...summary, id, name, crs, source: {...source, encoding: summary.encoding}};
  const layer = await insertLayer(context, layers =>
    adoptFileStyle({
      ...createVectorLayer(layerOptions, layers),
      ...getContentProperties(summary),
      state: 'loading',
    }),
  );
  return {layer, scanResults};
}
