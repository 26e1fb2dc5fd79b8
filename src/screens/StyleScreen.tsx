import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function StyleScreen({route}: ScreenProps<'Style'>) {
  return <Screen title={route.name} />;
}
