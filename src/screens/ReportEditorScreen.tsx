import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ReportEditorScreen({route}: ScreenProps<'ReportEditor'>) {
  return <Screen title={route.name} />;
}
