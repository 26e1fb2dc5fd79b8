import type {Layer} from '../../model/layer';

interface OnlineLayerPropertiesProps {
  layer: Layer;
}

/** A section of layer Properties. It renders nothing for a local layer. */
export function OnlineLayerProperties(_props: OnlineLayerPropertiesProps) {
  return null;
}
