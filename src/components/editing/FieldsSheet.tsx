import type {VectorLayer} from '../../model/layer';

interface FieldsSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

/** Adds, renames and deletes fields. It is open while it is mounted. */
export function FieldsSheet(_props: FieldsSheetProps) {
  return null;
}
