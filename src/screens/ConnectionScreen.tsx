import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ConnectionScreen({route}: ScreenProps<'Connection'>) {
  return <Screen title={route.name} />;
}
