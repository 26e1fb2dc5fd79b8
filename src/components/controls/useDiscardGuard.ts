import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDialogs} from './DialogProvider';

/**
 * Asks before the route is left while `hasUnsavedInput`. Returns the function that leaves without
 * asking, to be called after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isSaved.current || (await dialogs.confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
