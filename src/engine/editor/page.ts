/** The page inside `CodeEditor`: Monaco, driven by `EditorCommand` messages. */
import {editor, Range, Selection} from 'monaco-editor/editor';
import 'monaco-editor/features/codeEditor/register';
import 'monaco-editor/features/placeholderText/register';
import type {EditorCommand, EditorConfiguration, EditorEvent} from '../../model/editor/protocol';
import type {TextRange} from '../../model/sql/tokenize';
import {addAppMessageListener, postAppMessage} from '../io/appMessages';
import './editor.css';
import {defineTheme, registerLanguages, THEME_NAME} from './languages';

const FONT_FAMILY = 'EditorFont';
const LINE_HEIGHT_RATIO = 1.65;
const COMMAND_SOURCE = 'keyRow';
const CURSOR_COMMANDS = {
  left: 'cursorLeft',
  right: 'cursorRight',
  up: 'cursorUp',
  down: 'cursorDown',
};

registerLanguages();
const model = editor.createModel('');
model.setEOL(editor.EndOfLineSequence.LF);
model.updateOptions({tabSize: 4, indentSize: 4, insertSpaces: true});
const view = editor.create(document.getElementById('editor') as HTMLElement, {
  model,
  automaticLayout: true,
  // A text area works with the on-screen keyboards of both platforms; EditContext does not.
  editContext: false,
  wordWrap: 'on',
  wrappingIndent: 'indent',
  minimap: {enabled: false},
  folding: false,
  lineNumbersMinChars: 3,
  lineDecorationsWidth: 12,
  overviewRulerLanes: 0,
  renderLineHighlight: 'none',
  scrollBeyondLastLine: false,
  scrollbar: {verticalScrollbarSize: 4, horizontal: 'hidden', useShadows: false},
  padding: {top: 12, bottom: 12},
  guides: {indentation: false},
  autoClosingBrackets: 'never',
  autoClosingQuotes: 'never',
  fontFamily: `${FONT_FAMILY}, monospace`,
});
model.updateOptions({
  bracketColorizationOptions: {enabled: false, independentColorPoolPerBracketType: false},
});
const errorDecorations = view.createDecorationsCollection();
let isSettingText = false;

function sendEvent(event: EditorEvent): void {
  postAppMessage(JSON.stringify(event));
}

function toRange({start, end}: TextRange): Range {
  return Range.fromPositions(model.getPositionAt(start), model.getPositionAt(end));
}

function getSelectedRange(): TextRange {
  const selection = view.getSelection() ?? model.getFullModelRange();
  return {
    start: model.getOffsetAt(selection.getStartPosition()),
    end: model.getOffsetAt(selection.getEndPosition()),
  };
}

function configureEditor(configuration: EditorConfiguration): void {
  const {language, colors, fontSize, placeholder, accessibilityLabel} = configuration;
  defineTheme(colors);
  editor.setTheme(THEME_NAME);
  editor.setModelLanguage(model, language);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  view.updateOptions({fontSize, lineHeight, placeholder, ariaLabel: accessibilityLabel});
}

/** Replaces `range` as one undo step. */
function replaceText(range: TextRange, text: string, cursorOffset: number): void {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  view.pushUndoStop();
  view.executeEdits(COMMAND_SOURCE, [{range: toRange(range), text: normalizedText}], () => [
    Selection.fromPositions(
      model.getPositionAt(range.start + normalizedText.length + cursorOffset),
    ),
  ]);
  view.pushUndoStop();
}

function setText(text: string): void {
  isSettingText = true;
  if (model.getValueLength() === 0) {
    model.setValue(text);
    model.setEOL(editor.EndOfLineSequence.LF);
    view.setPosition(model.getFullModelRange().getEndPosition());
  } else {
    replaceText({start: 0, end: model.getValueLength()}, text, 0);
  }
  view.setScrollTop(0);
  isSettingText = false;
}

function runCommand(command: EditorCommand): void {
  switch (command.type) {
    case 'configure':
      return configureEditor(command.configuration);
    case 'setText':
      return setText(command.text);
    case 'insert': {
      const {start, end} = getSelectedRange();
      const range = {start: start - (command.replacedLength ?? 0), end};
      replaceText(range, command.text, command.cursorOffset ?? 0);
      view.revealRange(toRange(getSelectedRange()));
      return view.focus();
    }
    case 'moveCursor': {
      const suffix = command.extendsSelection ? 'Select' : '';
      view.trigger(COMMAND_SOURCE, CURSOR_COMMANDS[command.direction] + suffix, null);
      return view.focus();
    }
    case 'markError': {
      const ranges = command.range ? [toRange(command.range)] : [];
      errorDecorations.set(ranges.map(range => ({range, options: {className: 'error-range'}})));
      return ranges.forEach(range => view.revealRangeInCenterIfOutsideViewport(range));
    }
    case 'goTo':
      view.setPosition(model.getPositionAt(command.offset));
      view.revealPositionInCenter(model.getPositionAt(command.offset));
      return view.focus();
    case 'selectAll':
      return view.setSelection(model.getFullModelRange());
    case 'undo':
    case 'redo':
      view.focus();
      return view.trigger(COMMAND_SOURCE, command.type, null);
    case 'indent':
    case 'outdent':
      view.trigger(COMMAND_SOURCE, command.type === 'indent' ? 'tab' : 'outdent', null);
      return view.focus();
    case 'blur':
      return (document.activeElement as HTMLElement | null)?.blur();
  }
}

let reportedVersion = model.getVersionId();
model.onDidChangeContent(() => {
  errorDecorations.clear();
  if (!isSettingText) {
    sendEvent({type: 'text', text: model.getValue()});
  }
});
view.onDidChangeCursorSelection(({source}) => {
  const isTyping = model.getVersionId() !== reportedVersion && source !== COMMAND_SOURCE;
  reportedVersion = model.getVersionId();
  sendEvent({type: 'selection', range: getSelectedRange(), isTyping: isTyping && !isSettingText});
});
// An on-screen keyboard pastes by typing, after which Monaco would indent every line again.
document.addEventListener('beforeinput', event => {
  if (event.inputType === 'insertText' && event.data && /.\n|\n./.test(event.data)) {
    event.preventDefault();
    runCommand({type: 'insert', text: event.data});
  }
});
addAppMessageListener(message => runCommand(JSON.parse(message)));

void document.fonts.load(`1em ${FONT_FAMILY}`).finally(() => {
  editor.remeasureFonts();
  sendEvent({type: 'ready'});
});
