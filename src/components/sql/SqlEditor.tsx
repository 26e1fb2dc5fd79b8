import SquareFunction from 'lucide-react-native/icons/square-function';
import {useEffect, useMemo, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Snippet} from '../../model/editor/completion';
import {completeSql, findTablesInScope} from '../../model/sql/completion';
import {getErrorRange} from '../../model/sql/errorRange';
import {formatName} from '../../model/sql/names';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {getActiveTarget, sqlStore} from '../../stores/sql/sqlStore';
import {CodeEditor, type CodeEditorHandle} from '../editor/CodeEditor';
import {createSymbolKeys} from '../editor/completionKeys';
import {FunctionSheet} from './FunctionSheet';
import {NameSheet} from './NameSheet';

const SYMBOLS = ['(', ')', '*', '=', "'", ',', '.', '>', '<', '_', '"', '%', '+', '-', '/'];

interface SqlEditorProps {
  editorRef: RefObject<CodeEditorHandle | null>;
  style: StyleProp<ViewStyle>;
}

export function SqlEditor({editorRef, style}: SqlEditorProps) {
  const {t} = useTranslation('sql');
  const {text, textVersion, setText, run, prepareEngine} = useStore(sqlStore, state => state);
  const {tables} = useStore(sqlStore, getActiveTarget);
  const [sheet, setSheet] = useState<'tables' | 'fields' | 'functions' | null>(null);
  const error = run.status === 'failed' && run.sql === text ? run.error : null;
  const errorRange = useMemo(() => error && getErrorRange(error), [error]);
  const insertSnippet = (snippet: Snippet) => editorRef.current?.insert(snippet);
  const {reportError} = useAppContext();
  useEffect(() => {
    prepareEngine().catch(reportError);
  }, [text, prepareEngine, reportError]);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <CodeEditor
        ref={editorRef}
        language="sql"
        label={t('editor')}
        placeholder={`SELECT * FROM ${tables.length > 0 ? formatName(tables[0].name) : '…'}`}
        text={text}
        textVersion={textVersion}
        onChangeText={setText}
        errorRange={errorRange}
        complete={(sql, offset) => completeSql(sql, offset, tables)}
        keys={[
          {label: t('tables'), onPress: () => setSheet('tables')},
          {label: t('fields'), onPress: () => setSheet('fields')},
          {label: t('functions'), icon: SquareFunction, onPress: () => setSheet('functions')},
          ...createSymbolKeys(SYMBOLS, insertSnippet),
        ]}
        style={style}
      />
      {sheet === 'functions' && <FunctionSheet onPick={insertSnippet} onClose={closeSheet} />}
      {sheet === 'tables' && (
        <NameSheet kind={sheet} tables={tables} onPick={insertSnippet} onClose={closeSheet} />
      )}
      {sheet === 'fields' && (
        <NameSheet
          kind={sheet}
          tables={findTablesInScope(text, tables)}
          onPick={insertSnippet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
