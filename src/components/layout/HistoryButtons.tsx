import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {IconButton, useToast} from '../controls';

/** Undo, and Redo while there is something to redo. */
export function HistoryButtons({variant}: {variant?: 'raised' | 'plain'}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {canUndo, canRedo, undo, redo} = useStore(workspaceStore, state => state);
  return (
    <>
      {canRedo && (
        <IconButton
          icon={Redo}
          label={t('redo')}
          variant={variant}
          onPress={() => redo().catch(toast.showError)}
        />
      )}
      <IconButton
        icon={Undo}
        label={t('undo')}
        variant={variant}
        disabled={!canUndo}
        onPress={() => undo().catch(toast.showError)}
      />
    </>
  );
}
