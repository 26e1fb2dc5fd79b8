import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ProjectionsScreen({route}: ScreenProps<'Projections'>) {
  return <Screen title={route.name} />;
}
