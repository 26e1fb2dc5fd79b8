import type {VectorLayer} from '../../model/layer';

interface MoveSelectionButtonProps {
  layer: VectorLayer;
}

/** The icon button of the table's selection bar that moves the selected features on the map. */
export function MoveSelectionButton(_props: MoveSelectionButtonProps) {
  return null;
}
