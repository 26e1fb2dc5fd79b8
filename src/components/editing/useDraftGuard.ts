import {useWorkspaceContext} from '../../stores/context/useStore';
import {getUnsavedDraft, toolStore} from '../../stores/editing/toolStore';
import {useDialogs, useToast} from '../controls';

/** Returns the function that runs an action which drops the unsaved draft, after asking. */
export function useDraftGuard(): (action: () => void | Promise<void>) => void {
  const context = useWorkspaceContext();
  const dialogs = useDialogs();
  const toast = useToast();

  async function runIfConfirmed(action: () => void | Promise<void>): Promise<void> {
    if (!getUnsavedDraft(context.getState(toolStore)) || (await dialogs.confirmDiscard())) {
      await action();
    }
  }

  return action => {
    runIfConfirmed(action).catch(toast.showError);
  };
}
