import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Terminal from 'lucide-react-native/icons/terminal';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import {isRunActive, scriptRunStore} from '../../stores/scripts/scriptRunStore';
import {EmptyState, IconButton, ScreenBody} from '../controls';
import {ConsoleStatus} from './ConsoleStatus';
import {ConsoleView} from './ConsoleView';
import {useScripts} from './useScripts';

/** The output of the last script, in the tablet's docked panel. */
export function ConsolePanel() {
  const {t} = useTranslation('scripts');
  const navigation = useNavigation();
  const {run, runScript, stop} = useStore(scriptRunStore, state => state);
  const script = useScripts()?.find(({id}) => id === run?.script.id);

  if (!run) {
    const action = {
      label: t('console.openScripts'),
      variant: 'secondary',
      onPress: () => navigation.navigate('Scripts'),
    } as const;
    return (
      <ScreenBody>
        <EmptyState icon={Terminal} title={t('console.emptyTitle')} action={action} />
      </ScreenBody>
    );
  }
  const editScript = (line?: number) =>
    navigation.navigate('ScriptEditor', {scriptId: run.script.id, line});
  return (
    <ScreenBody
      scroll={false}
      top={
        <ConsoleStatus run={run} scriptName={script?.name ?? run.script.name}>
          {script && (
            <IconButton
              variant="plain"
              icon={Pencil}
              label={t('console.edit')}
              onPress={() => editScript()}
            />
          )}
          {isRunActive(run) ? (
            <IconButton
              variant="plain"
              icon={Square}
              color="error"
              label={t('stop')}
              onPress={stop}
            />
          ) : (
            script && (
              <IconButton
                variant="plain"
                icon={Play}
                label={t('console.runAgain')}
                onPress={() => runScript(script)}
              />
            )
          )}
        </ConsoleStatus>
      }
    >
      <ConsoleView run={run} onGoToLine={editScript} />
    </ScreenBody>
  );
}
