import {useNavigation} from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Connection} from '../../model/online/connection';
import type {SourceDefinition} from '../../model/online/sourceDefinition';
import {getHost} from '../../model/online/url';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {connectionStore} from '../../stores/online/connectionStore';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  LoadingView,
  Tag,
  useDialogs,
  useToast,
} from '../controls';
import {OpenDefinitionRow, SourceMenuButton} from './SourceActions';

function ConnectionRow({connection, onPress}: {connection: Connection; onPress(): void}) {
  const {t} = useTranslation(['online', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const toast = useToast();
  const remove = useStore(connectionStore, state => state.remove);
  const {id, name, url, user, lastTestOk} = connection;

  async function confirmRemoval() {
    const confirmation = {
      title: t('connections.deleteTitle', {name}),
      message: t('connections.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await dialogs.confirm(confirmation)) {
      await remove(id);
    }
  }

  return (
    <ListRow
      icon={Database}
      title={name}
      subtitle={[getHost(url), user].filter(Boolean).join(' · ')}
      accessory={
        lastTestOk !== null && (
          <Tag
            tone={lastTestOk ? 'success' : 'error'}
            label={t(lastTestOk ? 'connections.works' : 'states.error')}
          />
        )
      }
      onPress={onPress}
      trailing={
        <SourceMenuButton
          definition={{type: 'database', name, url, user}}
          actions={[
            {
              icon: Pencil,
              label: t('common:edit'),
              onPress: () => navigation.navigate('Connection', {connectionId: id}),
            },
            {
              icon: Trash,
              label: t('common:delete'),
              destructive: true,
              onPress: () => confirmRemoval().catch(toast.showError),
            },
          ]}
        />
      }
    />
  );
}

/** The saved connections, for the Connections screen and the Database tab. */
export function ConnectionList({onSelect}: {onSelect(connection: Connection): void}) {
  const {t} = useTranslation('online');
  const navigation = useNavigation();
  const {reportError} = useAppContext();
  const {connections, load, save} = useStore(connectionStore, state => state);
  useEffect(() => {
    load().catch(reportError);
  }, [load, reportError]);

  async function importDefinition(definition: SourceDefinition) {
    if (definition.type === 'database') {
      const name = definition.name || getHost(definition.url);
      navigation.navigate('Connection', {
        connectionId: await save({...definition, name, secret: ''}),
      });
    }
  }

  if (!connections) {
    return <LoadingView />;
  }
  return (
    <>
      {connections.length === 0 && (
        <EmptyState
          icon={Database}
          title={t('connections.emptyTitle')}
          message={t('connections.emptyMessage')}
        />
      )}
      <ListGroup>
        {connections.map(connection => (
          <ConnectionRow
            key={connection.id}
            connection={connection}
            onPress={() => onSelect(connection)}
          />
        ))}
        <OpenDefinitionRow type="database" onOpen={importDefinition} />
      </ListGroup>
    </>
  );
}

export function NewConnectionButton() {
  const {t} = useTranslation('online');
  const navigation = useNavigation();
  return (
    <Button
      grow
      icon={Plus}
      label={t('connections.new')}
      onPress={() => navigation.navigate('Connection')}
    />
  );
}
