import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import type {WorkspaceSummary} from '../../model/workspace';
import {useStore} from '../../stores/context/useStore';
import {archiveStore} from '../../stores/export/archiveStore';
import type {Destination} from '../../stores/export/deliverFile';
import {ErrorCard, ListGroup, ListRow, ProgressCard, useAsyncAction, useToast} from '../controls';

interface WorkspaceArchiveActionsProps {
  workspace: WorkspaceSummary;
  /** Closes the sheet. */
  onDone(): void;
}

/** Rows that save or share a workspace as one file, inside a sheet. */
export function WorkspaceArchiveActions({workspace, onDone}: WorkspaceArchiveActionsProps) {
  const {t} = useTranslation('export');
  const toast = useToast();
  const exportWorkspace = useStore(archiveStore, state => state.exportWorkspace);
  const {run, cancel, working, progress, error} = useAsyncAction(
    async (control, destination: Destination) => {
      const fileName = await exportWorkspace(workspace, destination, control);
      if (fileName && destination === 'save') {
        toast.show({message: t('saved', {fileName})});
      }
      if (fileName) {
        onDone();
      }
    },
  );

  return (
    <>
      <ListGroup note={t('archive.note')}>
        <ListRow
          title={t('archive.share')}
          icon={Share}
          disabled={working}
          onPress={() => run('share')}
        />
        <ListRow
          title={t('archive.save')}
          icon={Download}
          disabled={working}
          onPress={() => run('save')}
        />
      </ListGroup>
      <ProgressCard
        working={working}
        label={t('archive.packing')}
        fraction={progress}
        onCancel={cancel}
      />
      <ErrorCard error={error} />
    </>
  );
}
