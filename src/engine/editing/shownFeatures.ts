import {listShownLayers} from '../../model/editing/shownLayers';
import type {VectorLayer} from '../../model/layer';
import type {MapProjection} from '../../model/workspace';
import type {FeatureSet} from '../render/FeatureView';
import {getVisibleFeatures} from '../render/layerData';
import type {EngineContext} from '../runtime/EngineContext';

export interface ShownFeatures extends FeatureSet {
  layer: VectorLayer;
  projection: MapProjection;
}

/** Returns what the map draws of each layer at `scale`, or of `layerId` alone; topmost first. */
export async function loadShownFeatures(
  context: EngineContext,
  scale: number,
  layerId: string | null = null,
): Promise<ShownFeatures[]> {
  const {layers, mapProjection: projection} = context.workspace;
  if (!projection) {
    return [];
  }
  return Promise.all(
    listShownLayers(layers, projection, scale)
      .filter(layer => layerId === null || layer.id === layerId)
      .map(async layer => ({...(await getVisibleFeatures(context, layer)), layer, projection})),
  );
}
