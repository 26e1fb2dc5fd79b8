import type {VectorLayer} from '../../model/layer';

interface ExportSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

/** Exports a layer or its selection. It is open while it is mounted. */
export function ExportSheet(_props: ExportSheetProps) {
  return null;
}
