import FolderInput from 'lucide-react-native/icons/folder-input';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {archiveStore} from '../../stores/export/archiveStore';
import {
  ErrorCard,
  IconButton,
  ProgressCard,
  Sheet,
  useAsyncAction,
  useDelayedFlag,
  useToast,
} from '../controls';

/** The icon button of the Workspaces header that opens a workspace archive. */
export function WorkspaceImportButton() {
  const {t} = useTranslation('export');
  const toast = useToast();
  const importWorkspace = useStore(archiveStore, state => state.importWorkspace);
  const {run, cancel, working, progress, error, clearError} = useAsyncAction(async control => {
    const name = await importWorkspace(control);
    if (name) {
      toast.show({message: t('archive.imported', {name})});
    }
  });
  // There is no progress while the system picker is open.
  const isUnpacking = useDelayedFlag(working && progress !== null);

  return (
    <>
      <IconButton icon={FolderInput} label={t('archive.import')} disabled={working} onPress={run} />
      <Sheet
        visible={isUnpacking || Boolean(error)}
        title={t('archive.import')}
        icon={FolderInput}
        onClose={working ? cancel : clearError}
      >
        <ProgressCard
          working={working}
          label={t('archive.unpacking')}
          fraction={progress}
          onCancel={cancel}
        />
        <ErrorCard error={error} />
      </Sheet>
    </>
  );
}
