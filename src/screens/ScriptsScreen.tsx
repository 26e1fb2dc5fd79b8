import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ScriptsScreen({route}: ScreenProps<'Scripts'>) {
  return <Screen title={route.name} />;
}
