import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function AnalysisScreen({route}: ScreenProps<'Analysis'>) {
  return <Screen title={route.name} />;
}
