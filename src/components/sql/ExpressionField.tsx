import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type TextInput} from 'react-native';
import type {Snippet} from '../../model/editor/completion';
import type {VectorLayer} from '../../model/layer';
import {completeSql, getTableSchema} from '../../model/sql/completion';
import {formatName} from '../../model/sql/names';
import type {TextRange} from '../../model/sql/tokenize';
import {Column, TextField} from '../controls';
import {createCompletionKeys, createSymbolKeys} from '../editor/completionKeys';
import {EditorKey} from '../editor/EditorKey';
import {FunctionSheet} from './FunctionSheet';

const SYMBOLS = ["'", '=', '>', '<', '+', '||', '(', ')'];

interface ExpressionFieldProps {
  layer: VectorLayer;
  label: string;
  value: string;
  onChangeText(text: string): void;
  error?: string | null;
  hint?: string;
  placeholder?: string;
}

/** A text field for an SQL expression over `layer`, with keys for its fields and the functions. */
export function ExpressionField({layer, value, onChangeText, ...field}: ExpressionFieldProps) {
  const {t} = useTranslation('sql');
  const table = useMemo(() => getTableSchema(layer), [layer]);
  const input = useRef<TextInput>(null);
  const [reportedRange, setReportedRange] = useState<TextRange | null>(null);
  /** Set from an insertion until the input reports its selection, so typing is never overridden. */
  const [forcedRange, setForcedRange] = useState<TextRange | undefined>();
  const [isFunctionSheetOpen, setFunctionSheetOpen] = useState(false);
  const {start, end} = reportedRange ?? {start: value.length, end: value.length};
  const completions = completeSql(value, end, [table]);

  function insertSnippet({text, cursorOffset = 0}: Snippet, replacedLength = 0): void {
    const head = value.slice(0, start - replacedLength) + text;
    const cursor = {start: head.length + cursorOffset, end: head.length + cursorOffset};
    onChangeText(head + value.slice(end));
    setReportedRange(cursor);
    setForcedRange(cursor);
    input.current?.focus();
  }

  function changeText(text: string): void {
    // The selection event may come later, or not at all.
    const offset = Math.max(0, text.length - (value.length - end));
    setReportedRange({start: offset, end: offset});
    setForcedRange(undefined);
    onChangeText(text);
  }

  const nameKeys =
    reportedRange && start === end && completions.items.length > 0
      ? createCompletionKeys(completions.items, item =>
          insertSnippet(item, completions.replacedLength),
        )
      : table.columnNames.map(label => ({
          label,
          onPress: () => insertSnippet({label, text: formatName(label)}),
        }));
  const symbolKeys = [
    {label: t('functions'), onPress: () => setFunctionSheetOpen(true)},
    ...createSymbolKeys(SYMBOLS, insertSnippet),
  ];
  return (
    <Column gap="xs">
      <TextField
        ref={input}
        mono
        multiline
        value={value}
        onChangeText={changeText}
        selection={forcedRange}
        onSelectionChange={({nativeEvent}) => {
          setReportedRange(nativeEvent.selection);
          setForcedRange(undefined);
        }}
        {...field}
      />
      {[nameKeys, symbolKeys].map((keys, rowIndex) => (
        <ScrollView
          key={rowIndex}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          {keys.map(key => (
            <EditorKey key={key.label} {...key} />
          ))}
        </ScrollView>
      ))}
      {isFunctionSheetOpen && (
        <FunctionSheet onPick={insertSnippet} onClose={() => setFunctionSheetOpen(false)} />
      )}
    </Column>
  );
}
