import type {Crs} from '../../model/projections/crs';

interface ProjectionPickerProps {
  visible: boolean;
  onSelect(crs: Crs): void;
  onClose(): void;
}

/** A sheet with the searchable list of projections. */
export function ProjectionPicker(_props: ProjectionPickerProps) {
  return null;
}
