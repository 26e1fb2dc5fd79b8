import type {VectorLayer} from '../../model/layer';
import type {FeatureDetails} from '../../model/protocol/editing';

interface FeatureSheetExtrasProps {
  layer: VectorLayer;
  feature: FeatureDetails;
  /** Closes the feature's sheet, which unmounts this component. */
  onClose(): void;
}

/** The style and label actions at the end of a feature's sheet. */
export function FeatureSheetExtras(_props: FeatureSheetExtrasProps) {
  return null;
}
