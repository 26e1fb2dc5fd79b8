import {Screen} from '../components/controls';
import type {ScreenProps} from '../navigation/routes';

export function ScriptEditorScreen({route}: ScreenProps<'ScriptEditor'>) {
  return <Screen title={route.name} />;
}
