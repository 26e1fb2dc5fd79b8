import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../i18n';
import {hasErrorCode} from '../../model/online/problems';
import type {WorkspaceSummary} from '../../model/workspace';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {workspaceListStore} from '../../stores/workspace/workspaceListStore';
import {useDialogs, useToast} from '../controls';

/** The actions of the workspace list, with their dialogs. None of them rejects. */
export function useWorkspaceActions() {
  const {t} = useTranslation(['shell', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const {create, open, rename, remove} = useStore(workspaceListStore, state => state);

  async function showWorkspace(workspaceId: string): Promise<void> {
    const context = await open(workspaceId);
    context.getState(layoutStore).showSection('map');
    navigation.navigate('Workspace');
  }

  async function deleteWorkspace({id, name}: WorkspaceSummary): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('workspaces.deleteTitle', {name}),
      message: t('workspaces.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await remove(id).catch(toast.showError);
    }
  }

  async function showOpeningError(workspace: WorkspaceSummary, error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'workspaceDamaged')) {
      toast.showError(error);
      return;
    }
    const {title, body} = describeError(error);
    const isDeletionChosen = await dialogs.confirm({
      title,
      message: body,
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:close'),
      destructive: true,
    });
    if (isDeletionChosen) {
      await deleteWorkspace(workspace);
    }
  }

  return {
    openWorkspace: (workspace: WorkspaceSummary) =>
      showWorkspace(workspace.id).catch(error => {
        // Not awaited, so that the card stops showing progress behind the dialog.
        showOpeningError(workspace, error);
      }),

    createWorkspace: () =>
      dialogs.prompt({
        title: t('workspaces.newTitle'),
        label: t('common:name'),
        placeholder: t('workspaces.namePlaceholder'),
        confirmLabel: t('common:create'),
        onSubmit: async name => showWorkspace(await create(name)).catch(toast.showError),
      }),

    renameWorkspace: ({id, name}: WorkspaceSummary) =>
      dialogs.prompt({
        title: t('workspaces.renameTitle'),
        label: t('common:name'),
        initialValue: name,
        confirmLabel: t('common:save'),
        onSubmit: newName => rename(id, newName),
      }),

    deleteWorkspace,
  };
}
