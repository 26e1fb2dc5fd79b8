import type {FieldDefinition} from '../../model/feature';
import type {FileSource, ReadOptions} from '../../model/source';

interface AxisMappingStepProps {
  source: FileSource;
  fields: FieldDefinition[];
  options: ReadOptions;
  onChange(options: ReadOptions): void;
}

/** The fields of the Open Data sheet that choose geometry columns and axis order. */
export function AxisMappingStep(_props: AxisMappingStepProps) {
  return null;
}
