import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ReportsScreen({route}: ScreenProps<'Reports'>) {
  return <Screen title={route.name} />;
}
