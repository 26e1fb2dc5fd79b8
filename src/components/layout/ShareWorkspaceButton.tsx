import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Sheet} from '../controls';
import {WorkspaceArchiveActions} from '../export/WorkspaceArchiveActions';
import {useOpenWorkspace} from './useOpenWorkspace';

export function ShareWorkspaceButton() {
  const {t} = useTranslation('shell');
  const workspace = useOpenWorkspace();
  const [isOpen, setOpen] = useState(false);
  const closeMenu = () => setOpen(false);
  return (
    <>
      <IconButton icon={Share} label={t('workspaces.share')} onPress={() => setOpen(true)} />
      {isOpen && workspace && (
        <Sheet
          icon={Share}
          title={t('workspaces.share')}
          subtitle={workspace.name}
          onClose={closeMenu}
        >
          <WorkspaceArchiveActions workspace={workspace} onDone={closeMenu} />
        </Sheet>
      )}
    </>
  );
}
