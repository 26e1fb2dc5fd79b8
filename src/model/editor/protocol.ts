/** Messages between `CodeEditor` and its Monaco page. Each travels as one JSON string. */
import type {TextRange} from '../sql/tokenize';

export const EDITOR_PAGE_NAME = 'editor.html';

export type CodeLanguage = 'sql' | 'python';

export type EditorColors = Record<
  | 'background'
  | 'text'
  | 'lineNumber'
  | 'cursor'
  | 'selection'
  | 'keyword'
  | 'function'
  | 'number'
  | 'string'
  | 'comment'
  | 'error'
  | 'errorFill',
  string
>;

export interface EditorConfiguration {
  language: CodeLanguage;
  colors: EditorColors;
  fontSize: number;
  placeholder: string;
  accessibilityLabel: string;
}

export type CursorDirection = 'left' | 'right' | 'up' | 'down';

export type EditorCommand =
  | {type: 'configure'; configuration: EditorConfiguration}
  | {type: 'setText'; text: string}
  /** Replaces the selection and `replacedLength` characters before it. */
  | {type: 'insert'; text: string; replacedLength?: number; cursorOffset?: number}
  | {type: 'moveCursor'; direction: CursorDirection; extendsSelection: boolean}
  | {type: 'markError'; range: TextRange | null}
  | {type: 'goTo'; offset: number}
  | {type: 'selectAll' | 'undo' | 'redo' | 'indent' | 'outdent' | 'blur'};

export type EditorEvent =
  | {type: 'ready'}
  | {type: 'text'; text: string}
  /** `isTyping` is true when the cursor moved because a character was typed or deleted. */
  | {type: 'selection'; range: TextRange; isTyping: boolean};
