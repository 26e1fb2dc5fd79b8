import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ImagePlacementScreen({route}: ScreenProps<'ImagePlacement'>) {
  return <Screen title={route.name} />;
}
