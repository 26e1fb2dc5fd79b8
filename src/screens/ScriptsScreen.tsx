import Code from 'lucide-react-native/icons/code';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorCard,
  IconButton,
  ListGroup,
  LoadingView,
  Screen,
  useAsyncAction,
  useToast,
} from '../components/controls';
import {NewScriptSheet} from '../components/scripts/NewScriptSheet';
import {ScriptMenu} from '../components/scripts/ScriptMenu';
import {ScriptRow} from '../components/scripts/ScriptRow';
import {usePythonPage, useScripts} from '../components/scripts/useScripts';
import type {Script} from '../model/scripts/script';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {scriptListStore} from '../stores/scripts/scriptListStore';

export function ScriptsScreen({navigation}: ScreenProps<'Scripts'>) {
  const {t} = useTranslation('scripts');
  const toast = useToast();
  const scripts = useScripts();
  const {error, load, importFiles} = useStore(scriptListStore, state => state);
  const [isCreating, setCreating] = useState(false);
  const [menuScript, setMenuScript] = useState<Script | null>(null);
  const importScripts = useAsyncAction(async () => {
    const {length: count} = await importFiles();
    if (count > 0) {
      toast.show({message: t('imported', {count})});
    }
  });
  usePythonPage();

  const openScript = (scriptId: string) => navigation.navigate('ScriptEditor', {scriptId});
  const newScript = {icon: Plus, label: t('new'), onPress: () => setCreating(true)};
  const sortedScripts = [...(scripts ?? [])].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      actions={
        <IconButton
          icon={FileInput}
          label={t('importFiles')}
          disabled={importScripts.working}
          onPress={importScripts.run}
        />
      }
      footer={sortedScripts.length > 0 && <Button grow {...newScript} />}
    >
      <ErrorCard error={error} onRetry={load} />
      <ErrorCard error={importScripts.error} />
      {!scripts && !error && <LoadingView />}
      {scripts?.length === 0 && (
        <EmptyState
          icon={Code}
          title={t('empty.title')}
          message={t('empty.message')}
          action={newScript}
        />
      )}
      <ListGroup>
        {sortedScripts.map(script => (
          <ScriptRow
            key={script.id}
            script={script}
            onOpen={() => openScript(script.id)}
            onShowMenu={() => setMenuScript(script)}
          />
        ))}
      </ListGroup>
      {isCreating && <NewScriptSheet onCreate={openScript} onClose={() => setCreating(false)} />}
      {menuScript && <ScriptMenu script={menuScript} onClose={() => setMenuScript(null)} />}
    </Screen>
  );
}
