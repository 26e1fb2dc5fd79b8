import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ConnectionsScreen({route}: ScreenProps<'Connections'>) {
  return <Screen title={route.name} />;
}
