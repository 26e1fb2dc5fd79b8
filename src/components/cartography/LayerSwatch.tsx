import {legendTexts} from '../../i18n/legendTexts';
import type {Layer} from '../../model/layer';
import {createLegend} from '../../model/legend/legend';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Icon} from '../controls';
import {getLayerIcon} from '../layers/layerIcon';
import {SwatchView} from './SwatchView';

const SWATCH_SIZE = 22;

/** A sample of how the layer is drawn, or the icon of its kind. */
export function LayerSwatch({layer}: {layer: Layer}) {
  const layers = useStore(workspaceStore, state => state.layers);
  // The row of a removed theme can render once more, after its base layer is gone.
  const isRemoved = !layers.some(({id}) => id === layer.id);
  const swatch = isRemoved ? null : createLegend(layer, layers, legendTexts).swatch;
  return swatch ? (
    <SwatchView swatch={swatch} width={SWATCH_SIZE} />
  ) : (
    <Icon icon={getLayerIcon(layer)} color="textSecondary" />
  );
}
