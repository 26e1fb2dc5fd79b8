import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ErrorCard,
  IconButton,
  LoadingView,
  Screen,
  ScreenBody,
  useBackHandler,
} from '../components/controls';
import {WorkspaceImportButton} from '../components/export/WorkspaceImportButton';
import {AppMark} from '../components/workspaces/AppMark';
import {useWorkspaceActions} from '../components/workspaces/useWorkspaceActions';
import {WorkspaceList} from '../components/workspaces/WorkspaceList';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {workspaceListStore} from '../stores/workspace/workspaceListStore';

export function WorkspacesScreen({navigation}: ScreenProps<'Workspaces'>) {
  const {t} = useTranslation('shell');
  const {workspaces, loadError, load} = useStore(workspaceListStore, state => state);
  const {createWorkspace} = useWorkspaceActions();
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasWorkspaces = workspaces !== null && workspaces.length > 0;
  useBackHandler(searchText !== null, () => setSearchText(null));
  useEffect(() => {
    load();
  }, [load]);

  return (
    <Screen
      title={t('appName')}
      subtitle={t('workspaces.title')}
      leading={<AppMark />}
      scroll={false}
      actions={
        <>
          {hasWorkspaces && (
            <IconButton
              icon={Search}
              label={t(searchText === null ? 'workspaces.search' : 'workspaces.closeSearch')}
              active={searchText !== null}
              onPress={() => setSearchText(searchText === null ? '' : null)}
            />
          )}
          <WorkspaceImportButton />
          <IconButton
            icon={Settings}
            label={t('tools.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        hasWorkspaces && (
          <Button grow icon={Plus} label={t('workspaces.create')} onPress={createWorkspace} />
        )
      }
    >
      {workspaces && (
        <WorkspaceList workspaces={workspaces} searchText={searchText} onSearch={setSearchText} />
      )}
      {!workspaces && (
        <ScreenBody>
          {loadError ? <ErrorCard error={loadError} onRetry={load} /> : <LoadingView />}
        </ScreenBody>
      )}
    </Screen>
  );
}
