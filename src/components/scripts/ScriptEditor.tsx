import BookOpen from 'lucide-react-native/icons/book-open';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import {useMemo, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Snippet} from '../../model/editor/completion';
import {getLineRange} from '../../model/editor/lines';
import {isVectorLayer} from '../../model/layer';
import {completePython} from '../../model/scripts/completion';
import {getTableSchema} from '../../model/sql/completion';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {CodeEditor, type CodeEditorHandle} from '../editor/CodeEditor';
import {createSymbolKeys} from '../editor/completionKeys';
import {ReferenceSheet} from './ReferenceSheet';

const SYMBOLS = [
  '(',
  ')',
  ':',
  '"',
  '=',
  '.',
  '[',
  ']',
  '_',
  ',',
  '{',
  '}',
  '#',
  '+',
  '-',
  '*',
  '/',
  '<',
  '>',
];

interface ScriptEditorProps {
  editorRef: RefObject<CodeEditorHandle | null>;
  code: string;
  errorLine: number | null;
  onChangeCode(code: string): void;
  onReady(): void;
  style: StyleProp<ViewStyle>;
}

export function ScriptEditor({
  editorRef,
  code,
  errorLine,
  onChangeCode,
  onReady,
  style,
}: ScriptEditorProps) {
  const {t} = useTranslation('scripts');
  const {t: tSql} = useTranslation('sql');
  const layers = useStore(workspaceStore, state => state.layers);
  const tables = useMemo(() => layers.filter(isVectorLayer).map(getTableSchema), [layers]);
  const errorRange = useMemo(
    () => (errorLine === null ? null : getLineRange(code, errorLine)),
    [code, errorLine],
  );
  const [isReferenceOpen, setReferenceOpen] = useState(false);
  const insertSnippet = (snippet: Snippet) => editorRef.current?.insert(snippet);
  return (
    <>
      <CodeEditor
        ref={editorRef}
        language="python"
        label={t('editor')}
        placeholder={t('placeholder')}
        text={code}
        textVersion={0}
        onChangeText={onChangeCode}
        onReady={onReady}
        errorRange={errorRange}
        complete={(text, offset) => completePython(text, offset, tables)}
        keys={[
          {
            label: t('reference.title'),
            icon: BookOpen,
            color: 'activeText',
            onPress: () => setReferenceOpen(true),
          },
          {
            label: tSql('keys.indent'),
            icon: ListIndentIncrease,
            onPress: () => editorRef.current?.send({type: 'indent'}),
          },
          {
            label: tSql('keys.outdent'),
            icon: ListIndentDecrease,
            onPress: () => editorRef.current?.send({type: 'outdent'}),
          },
          ...createSymbolKeys(SYMBOLS, insertSnippet),
        ]}
        style={style}
      />
      {isReferenceOpen && (
        <ReferenceSheet onPick={insertSnippet} onClose={() => setReferenceOpen(false)} />
      )}
    </>
  );
}
