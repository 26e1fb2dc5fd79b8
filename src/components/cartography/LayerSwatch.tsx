import type {Layer} from '../../model/layer';
import {Icon} from '../controls';
import {getLayerIcon} from '../layers/layerIcon';

/** A 22 dp sample of how the layer is drawn. */
export function LayerSwatch({layer}: {layer: Layer}) {
  return <Icon icon={getLayerIcon(layer)} color="textSecondary" />;
}
