import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {NO_COMPLETIONS, type CompletionList, type Snippet} from '../../model/editor/completion';
import {
  EDITOR_PAGE_NAME,
  type CodeLanguage,
  type EditorCommand,
  type EditorEvent,
} from '../../model/editor/protocol';
import type {TextRange} from '../../model/sql/tokenize';
import type {WebViewHandle} from '../../services/views';
import {useAppContext} from '../../stores/context/useStore';
import {theme} from '../../theme';
import {editorColors} from '../../theme/editorColors';
import {LoadingView, useFontScale} from '../controls';
import {createCompletionKeys} from './completionKeys';
import type {EditorKeyProps} from './EditorKey';
import {EditorKeyRow} from './EditorKeyRow';
import {useAssetUrl} from './useAssetUrl';
import {useEditingKeys} from './useEditingKeys';

const RESTART_DELAY_MS = 500;

export interface CodeEditorHandle {
  send(command: EditorCommand): void;
  /** Replaces the selection. */
  insert(snippet: Snippet): void;
}

interface CodeEditorProps {
  ref?: Ref<CodeEditorHandle>;
  language: CodeLanguage;
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  text: string;
  /** Typing runs ahead of `text`, so the page takes `text` only when this number changes. */
  textVersion: number;
  onChangeText(text: string): void;
  /** Called when the page has loaded and has its text. */
  onReady?(): void;
  errorRange: TextRange | null;
  complete(text: string, offset: number): CompletionList;
  keys: EditorKeyProps[];
  style?: StyleProp<ViewStyle>;
}

/** Monaco in a WebView, over its row of keys and completions. */
export function CodeEditor({
  ref,
  language,
  label,
  placeholder,
  text,
  textVersion,
  onChangeText,
  onReady,
  errorRange,
  complete,
  keys,
  style,
}: CodeEditorProps) {
  const {services} = useAppContext();
  const url = useAssetUrl(EDITOR_PAGE_NAME);
  const fontScale = useFontScale();
  const fontSize = Math.round(theme.typography.cell.fontSize * fontScale);
  const page = useRef<WebViewHandle>(null);
  const latestText = useRef(text);
  const selection = useRef<TextRange>({start: 0, end: 0});
  const [restartCount, setRestartCount] = useState(0);
  /** Counts the page's loads; 0 while it is not ready. */
  const [loadCount, setLoadCount] = useState(0);
  const [completions, setCompletions] = useState(NO_COMPLETIONS);

  const send = useCallback(
    (command: EditorCommand) => page.current?.postMessage(JSON.stringify(command)),
    [],
  );
  const insertSnippet = (snippet: Snippet, replacedLength = 0) =>
    send({type: 'insert', text: snippet.text, cursorOffset: snippet.cursorOffset, replacedLength});
  useImperativeHandle(ref, () => ({send, insert: insertSnippet}));
  const editingKeys = useEditingKeys(send, () =>
    latestText.current.slice(selection.current.start, selection.current.end),
  );

  useEffect(() => {
    latestText.current = text;
  }, [text]);
  useEffect(() => {
    const configuration = {
      language,
      colors: editorColors,
      fontSize,
      placeholder,
      accessibilityLabel: label,
    };
    send({type: 'configure', configuration});
  }, [send, loadCount, language, fontSize, placeholder, label]);
  useEffect(
    () => send({type: 'setText', text: latestText.current}),
    [send, loadCount, textVersion],
  );
  useEffect(() => send({type: 'markError', range: errorRange}), [send, loadCount, errorRange]);
  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    if (loadCount > 0) {
      notifyReady();
    }
  }, [loadCount]);

  function receiveEvent(event: EditorEvent): void {
    if (event.type === 'ready') {
      setLoadCount(count => count + 1);
    } else if (event.type === 'text') {
      latestText.current = event.text;
      onChangeText(event.text);
    } else {
      selection.current = event.range;
      setCompletions(
        event.isTyping ? complete(latestText.current, event.range.end) : NO_COMPLETIONS,
      );
    }
  }

  function restartPage(): void {
    setLoadCount(0);
    setTimeout(() => setRestartCount(count => count + 1), RESTART_DELAY_MS);
  }

  return (
    <View style={style}>
      <View style={styles.fill}>
        {url && (
          <services.WebView
            key={restartCount}
            ref={page}
            url={url}
            accessibilityLabel={label}
            style={styles.fill}
            onMessage={message => receiveEvent(JSON.parse(message))}
            onTerminate={restartPage}
          />
        )}
        {loadCount === 0 && (
          <View style={[StyleSheet.absoluteFill, styles.fill]}>
            <LoadingView />
          </View>
        )}
      </View>
      <EditorKeyRow
        keys={keys}
        completionKeys={createCompletionKeys(completions.items, item =>
          insertSnippet(item, completions.replacedLength),
        )}
        editingKeys={editingKeys}
        onHideKeyboard={() => send({type: 'blur'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: theme.colors.background},
});
