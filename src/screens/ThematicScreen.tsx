import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ThematicScreen({route}: ScreenProps<'Thematic'>) {
  return <Screen title={route.name} />;
}
