import Code from 'lucide-react-native/icons/code';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  LoadingView,
  Screen,
  useDiscardGuard,
  useIsWide,
  useKeyboardVisible,
} from '../components/controls';
import type {CodeEditorHandle} from '../components/editor/CodeEditor';
import {ConsoleStatus} from '../components/scripts/ConsoleStatus';
import {ConsoleView} from '../components/scripts/ConsoleView';
import {ScriptEditor} from '../components/scripts/ScriptEditor';
import {ScriptMenu} from '../components/scripts/ScriptMenu';
import {usePythonPage, useScripts} from '../components/scripts/useScripts';
import {getLineRange} from '../model/editor/lines';
import type {Script} from '../model/scripts/script';
import type {ScreenProps} from '../navigation/routes';
import {useStore} from '../stores/context/useStore';
import {scriptListStore} from '../stores/scripts/scriptListStore';
import {isRunActive, scriptRunStore} from '../stores/scripts/scriptRunStore';
import {theme} from '../theme';

export function ScriptEditorScreen({route}: ScreenProps<'ScriptEditor'>) {
  const {t} = useTranslation('scripts');
  const scripts = useScripts();
  const script = scripts?.find(({id}) => id === route.params.scriptId);
  usePythonPage();
  return script ? (
    <OpenScript key={script.id} script={script} initialLine={route.params.line} />
  ) : (
    <Screen title={t('title')}>
      {scripts ? <EmptyState icon={Code} title={t('missing')} /> : <LoadingView />}
    </Screen>
  );
}

function OpenScript({script, initialLine}: {script: Script; initialLine?: number}) {
  const {t} = useTranslation('scripts');
  const {t: tCommon} = useTranslation();
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardVisible();
  const editor = useRef<CodeEditorHandle>(null);
  const update = useStore(scriptListStore, state => state.update);
  const {run: lastRun, runScript, stop} = useStore(scriptRunStore, state => state);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [hasSaveFailed, setSaveFailed] = useState(false);
  const leaveScreen = useDiscardGuard(hasSaveFailed);
  const run = lastRun?.script.id === script.id ? lastRun : null;

  function saveCode(code: string): void {
    update(script.id, {code}).then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }

  function goToLine(line: number): void {
    editor.current?.send({type: 'goTo', offset: getLineRange(script.code, line).start});
  }

  function startRun(): void {
    editor.current?.send({type: 'blur'});
    runScript(script);
  }

  return (
    <Screen
      scroll={false}
      title={script.name}
      subtitle={hasSaveFailed ? undefined : t('saved')}
      top={
        hasSaveFailed && (
          <Banner
            tone="error"
            message={t('notSaved')}
            action={{label: tCommon('retry'), onPress: () => saveCode(script.code)}}
          />
        )
      }
      actions={
        <>
          <IconButton icon={Ellipsis} label={tCommon('more')} onPress={() => setMenuOpen(true)} />
          {isRunActive(lastRun) ? (
            <Button
              compact
              collapsible
              variant="danger"
              icon={Square}
              label={t('stop')}
              onPress={stop}
            />
          ) : (
            <Button compact collapsible icon={Play} label={tCommon('run')} onPress={startRun} />
          )}
        </>
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <ScriptEditor
          editorRef={editor}
          code={script.code}
          errorLine={run?.script.code === script.code ? run.error?.line ?? null : null}
          onChangeCode={saveCode}
          onReady={() => initialLine && goToLine(initialLine)}
          style={styles.editor}
        />
        <View
          style={[styles.console, isWide ? styles.sideConsole : isKeyboardVisible && styles.hidden]}
        >
          <ConsoleStatus run={run} />
          <ConsoleView run={run} onGoToLine={goToLine} />
        </View>
      </View>
      {isMenuOpen && (
        <ScriptMenu script={script} onClose={() => setMenuOpen(false)} onDelete={leaveScreen} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  editor: {flex: 3, minWidth: 0},
  console: {flex: 2, minWidth: 0, backgroundColor: theme.colors.surface},
  sideConsole: {borderLeftColor: theme.colors.border, borderLeftWidth: 1},
  hidden: {display: 'none'},
});
