import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function LabelsScreen({route}: ScreenProps<'Labels'>) {
  return <Screen title={route.name} />;
}
