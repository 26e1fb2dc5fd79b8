import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  ErrorCard,
  ProgressCard,
  Screen,
  SelectField,
  TextField,
  useAsyncAction,
  useDiscardGuard,
  useToast,
} from '../components/controls';
import {UrlField} from '../components/online/UrlField';
import type {ConnectionForm} from '../model/online/connection';
import {findUrlProblem} from '../model/online/url';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {connectionStore, keepsSecret} from '../stores/online/connectionStore';
import {theme} from '../theme';

export function ConnectionScreen({route}: ScreenProps<'Connection'>) {
  const {t} = useTranslation(['online', 'common']);
  const toast = useToast();
  const {connections, save, testForm} = useStore(connectionStore, state => state);
  const connectionId = route.params?.connectionId;
  const connection = connections?.find(({id}) => id === connectionId);
  const [edits, setEdits] = useState<Partial<ConnectionForm>>({});
  const [testedEdits, setTestedEdits] = useState<typeof edits | null>(null);
  const isEdited = Object.keys(edits).length > 0;
  const leave = useDiscardGuard(isEdited);
  const typed: ConnectionForm = {name: '', url: '', user: '', secret: '', ...connection, ...edits};
  const form = {
    name: typed.name.trim(),
    url: typed.url.trim(),
    user: typed.user.trim(),
    secret: typed.secret,
  };
  const urlProblem = findUrlProblem(form.url);

  const testing = useAsyncAction(async ({signal}) => {
    setTestedEdits(null);
    await testForm(form, connectionId, signal);
    setTestedEdits(edits);
  });
  const hasPassed = testedEdits === edits;

  const saving = useAsyncAction(async () => {
    const untestedOutcome = isEdited ? null : connection?.lastTestOk;
    await save(form, connectionId, hasPassed || (testing.error ? false : untestedOutcome));
    toast.show({message: t('common:saved')});
    leave();
  });

  function editForm(patch: Partial<ConnectionForm>) {
    testing.clearError();
    setEdits({...edits, ...patch});
  }

  function describeSecret(): string {
    if (keepsSecret(connection, form.url)) {
      return t('connections.secretKept');
    }
    return t(connection?.secretRef ? 'connections.secretDropped' : 'connections.secretHint');
  }

  const error = saving.error ?? testing.error;
  return (
    <Screen
      title={t(connection ? 'connections.one' : 'connections.new')}
      subtitle={connection?.name}
      top={
        (hasPassed || testing.working || error !== null) && (
          <View style={styles.outcome}>
            <ProgressCard
              working={testing.working}
              label={t('connections.testing')}
              onCancel={testing.cancel}
            />
            {hasPassed && (
              <Banner
                rounded
                tone="success"
                icon={CircleCheck}
                message={t('connections.testPassed')}
              />
            )}
            <ErrorCard error={error} />
          </View>
        )
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t('connections.test')}
            disabled={urlProblem !== null}
            working={testing.working}
            onPress={testing.run}
          />
          <Button
            grow
            label={t('common:save')}
            disabled={form.name === '' || urlProblem !== null}
            working={saving.working}
            onPress={saving.run}
          />
        </>
      }
    >
      <TextField
        label={t('common:name')}
        value={typed.name}
        error={isEdited && form.name === '' ? t('common:nameRequired') : null}
        onChangeText={name => editForm({name})}
      />
      <SelectField
        disabled
        label={t('connections.kind')}
        options={[{value: 'restSql', label: t('connections.restSql')}]}
        value="restSql"
        onChange={() => {}}
      />
      <UrlField
        label={t('connections.url')}
        placeholder="https://…"
        hint={t('connections.urlHint')}
        value={typed.url}
        problem={urlProblem}
        onChangeText={url => editForm({url})}
      />
      <TextField
        label={t('connections.user')}
        value={typed.user}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={user => editForm({user})}
      />
      <TextField
        secureTextEntry
        label={t('connections.secret')}
        hint={describeSecret()}
        value={typed.secret}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={secret => editForm({secret})}
      />
      {/^http:/i.test(form.url) && form.secret !== '' && (
        <Banner rounded message={t('connections.unencrypted')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: {
    paddingBottom: theme.spacing.sm,
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
  },
});
