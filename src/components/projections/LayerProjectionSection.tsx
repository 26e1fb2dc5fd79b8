import type {Layer} from '../../model/layer';

interface LayerProjectionSectionProps {
  layer: Layer;
}

/** The section of layer Properties with the projection and the datum shift in use. */
export function LayerProjectionSection(_props: LayerProjectionSectionProps) {
  return null;
}
