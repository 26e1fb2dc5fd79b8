import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Plug from 'lucide-react-native/icons/plug';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Screen} from '../components/controls';
import {TileCacheSettings} from '../components/online/TileCacheSettings';
import {DefaultDirectorySettings} from '../components/settings/DefaultDirectorySettings';
import {DisplaySettings} from '../components/settings/DisplaySettings';
import type {ScreenProps} from '../navigation/routes';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation('shell');
  return (
    <Screen title={t('tools.settings.title')}>
      <DisplaySettings />
      <DefaultDirectorySettings />
      <TileCacheSettings />
      <ListGroup title={t('settings.catalogs')}>
        <ListRow
          chevron
          icon={Globe}
          title={t('tools.projections.title')}
          onPress={() => navigation.navigate('Projections')}
        />
        <ListRow
          chevron
          icon={Plug}
          title={t('tools.connections.title')}
          onPress={() => navigation.navigate('Connections')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          chevron
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}
