import {useTranslation} from 'react-i18next';
import {Screen} from '../components/controls';
import {ConnectionList, NewConnectionButton} from '../components/online/ConnectionList';
import type {ScreenProps} from '../navigation/routes';

export function ConnectionsScreen({navigation}: ScreenProps<'Connections'>) {
  const {t} = useTranslation('online');
  return (
    <Screen
      title={t('connections.title')}
      subtitle={t('connections.subtitle')}
      footer={<NewConnectionButton />}
    >
      <ConnectionList onSelect={({id}) => navigation.navigate('Connection', {connectionId: id})} />
    </Screen>
  );
}
