import {useTranslation} from 'react-i18next';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useToast} from '../controls';

/** Returns the function that reports the edit that has just committed, and offers to undo it. */
export function useUndoToast(): (message: string) => void {
  const {t} = useTranslation();
  const context = useWorkspaceContext();
  const toast = useToast();
  return message => {
    const {revision, undo} = context.getState(workspaceStore);
    // After a further edit, the offer would undo that one instead.
    const undoEdit = () =>
      context.getState(workspaceStore).revision === revision && undo().catch(toast.showError);
    toast.show({message, action: {label: t('undo'), onPress: undoEdit}});
  };
}
