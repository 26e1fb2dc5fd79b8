import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {ScreenHeader} from '../controls';
import {HistoryButtons} from './HistoryButtons';
import {ShareWorkspaceButton} from './ShareWorkspaceButton';
import {useOpenWorkspace} from './useOpenWorkspace';

export function MapHeader() {
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const workspace = useOpenWorkspace();
  const count = useStore(workspaceStore, state => state.layers.length);
  return (
    <ScreenHeader
      title={workspace?.name ?? ''}
      subtitle={count === 0 ? t('noLayers') : t('layerCount', {count})}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <HistoryButtons />
          <ShareWorkspaceButton />
        </>
      }
    />
  );
}
