import type {VectorLayer} from '../../model/layer';

interface LayerFilterSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

/** Edits `layer.filter`. It is open while it is mounted. */
export function LayerFilterSheet(_props: LayerFilterSheetProps) {
  return null;
}
