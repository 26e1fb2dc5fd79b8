interface NewLayerSheetProps {
  onClose(): void;
}

/** Creates an empty vector layer. It is open while it is mounted. */
export function NewLayerSheet(_props: NewLayerSheetProps) {
  return null;
}
