import Database from 'lucide-react-native/icons/database';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {sqlHistoryStore} from '../../stores/sql/sqlHistoryStore';
import {getActiveTarget, sqlStore} from '../../stores/sql/sqlStore';
import {theme} from '../../theme';
import {
  Button,
  IconButton,
  OptionSheet,
  Row,
  ScreenHeader,
  Text,
  useIsWide,
  useKeyboardVisible,
} from '../controls';
import type {CodeEditorHandle} from '../editor/CodeEditor';
import {QueryLibrarySheet, type LibraryTab} from './QueryLibrarySheet';
import {QueryOutput} from './QueryOutput';
import {SqlEditor} from './SqlEditor';

interface SqlSectionProps {
  /** In the tablet's docked panel there is no screen header. */
  docked: boolean;
  /** False while another section covers it. */
  active: boolean;
}

/** The SQL window. It fills its parent and stays mounted once it has been shown. */
export function SqlSection({docked, active}: SqlSectionProps) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const {reportError} = useAppContext();
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardVisible();
  const editor = useRef<CodeEditorHandle>(null);
  const [sheet, setSheet] = useState<LibraryTab | 'target' | null>(null);
  const target = useStore(sqlStore, getActiveTarget);
  const targets = useStore(sqlStore, state => state.targets);
  const setTarget = useStore(sqlStore, state => state.setTarget);
  const refreshTargets = useStore(sqlStore, state => state.refreshTargets);
  const runQuery = useStore(sqlStore, state => state.runQuery);
  const isRunning = useStore(sqlStore, state => state.run.status === 'running');
  const hasText = useStore(sqlStore, state => state.text.trim() !== '');
  const hasHistory = useStore(sqlHistoryStore, state => state.entries.length > 0);

  useEffect(() => {
    if (active) {
      refreshTargets().catch(reportError);
    } else {
      editor.current?.send({type: 'blur'});
    }
  }, [active, refreshTargets, reportError]);

  function submitQuery(): void {
    editor.current?.send({type: 'blur'});
    runQuery();
  }

  const targetName = target.name ?? t('localTables');
  const actions = (
    <>
      {targets.length > 1 && (
        <IconButton icon={Database} label={t('target')} onPress={() => setSheet('target')} />
      )}
      <IconButton
        icon={History}
        label={t('library')}
        onPress={() => setSheet(hasHistory ? 'history' : 'examples')}
      />
      <Button
        compact
        collapsible
        icon={Play}
        label={tCommon('run')}
        disabled={!hasText}
        working={isRunning}
        onPress={submitQuery}
      />
    </>
  );
  return (
    <View style={styles.fill}>
      {!docked && <ScreenHeader title={t('title')} subtitle={targetName} actions={actions} />}
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View style={styles.editor}>
          {docked && (
            <Row style={styles.toolbar}>
              <Text variant="secondary" color="textTertiary" numberOfLines={1} style={styles.fill}>
                {targetName}
              </Text>
              {actions}
            </Row>
          )}
          <SqlEditor editorRef={editor} style={styles.fill} />
        </View>
        <View
          style={isWide ? styles.sideOutput : [styles.output, isKeyboardVisible && styles.hidden]}
        >
          <QueryOutput
            compact={isWide}
            onShowExamples={() => setSheet('examples')}
            onGoTo={offset => editor.current?.send({type: 'goTo', offset})}
          />
        </View>
      </View>
      {(sheet === 'history' || sheet === 'examples') && (
        <QueryLibrarySheet initialTab={sheet} onClose={() => setSheet(null)} />
      )}
      <OptionSheet
        visible={sheet === 'target'}
        title={t('target')}
        options={targets.map(({id, name}) => ({value: id, label: name ?? t('localTables')}))}
        value={target.id}
        onChange={setTarget}
        onClose={() => setSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  toolbar: {
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.sm,
    paddingTop: theme.spacing.xs,
  },
  editor: {flex: 1, minWidth: 0, backgroundColor: theme.colors.background},
  output: {flex: 1.6},
  sideOutput: {flex: 1, minWidth: 0, borderLeftColor: theme.colors.border, borderLeftWidth: 1},
  hidden: {display: 'none'},
});
