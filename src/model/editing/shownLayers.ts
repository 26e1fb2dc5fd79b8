import {isVectorLayer, type Layer, type VectorLayer} from '../layer';
import {getScaleDenominator, isInScaleRange} from '../viewport';
import type {MapProjection} from '../workspace';

/** Returns the layers whose features can be edited, topmost first. */
export function listEditableLayers(layers: Layer[]): VectorLayer[] {
  return layers.filter(isVectorLayer).filter(layer => layer.state === 'ready');
}

/** Returns the layers that the map draws at `scale`, themselves or through a thematic map. */
export function listShownLayers(
  layers: Layer[],
  projection: MapProjection,
  scale: number,
): VectorLayer[] {
  const denominator = getScaleDenominator(scale, projection);
  const shownIds = layers
    .filter(layer => layer.visible && isInScaleRange(layer.scaleRange, denominator))
    .map(layer => (layer.kind === 'thematic' ? layer.baseLayerId : layer.id));
  return listEditableLayers(layers).filter(layer => shownIds.includes(layer.id));
}
