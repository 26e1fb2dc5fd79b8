import {editor, languages} from 'monaco-editor/editor';
import * as python from 'monaco-editor/languages/definitions/python/python';
import type {EditorColors} from '../../model/editor/protocol';
import {RESERVED_WORDS} from '../../model/sql/names';

export const THEME_NAME = 'mensula';

/** Monaco's own SQL grammar is T-SQL: it colours `status` as a keyword and splits Cyrillic names. */
const SQL_GRAMMAR: languages.IMonarchLanguage = {
  ignoreCase: true,
  keywords: [...RESERVED_WORDS, 'ASC', 'DESC', 'OVER', 'PARTITION', 'RECURSIVE', 'TRUE', 'FALSE'],
  tokenizer: {
    root: [
      [/--.*/, 'comment'],
      [/\/\*/, 'comment', '@comment'],
      [/'[^']*'?/, 'string'],
      [/"[^"]*"?/, 'identifier'],
      [/\d+\.?\d*(e[+-]?\d+)?/, 'number'],
      [/\w+(?=\()/, {cases: {'@keywords': 'keyword', '@default': 'function'}}],
      [/[\w\u0080-\uffff]+/, {cases: {'@keywords': 'keyword', '@default': 'identifier'}}],
    ],
    comment: [
      [/\*\//, 'comment', '@pop'],
      [/./, 'comment'],
    ],
  },
};

export function registerLanguages(): void {
  languages.register({id: 'sql'});
  languages.setMonarchTokensProvider('sql', SQL_GRAMMAR);
  languages.register({id: 'python'});
  languages.setMonarchTokensProvider('python', python.language);
  languages.setLanguageConfiguration('python', python.conf);
}

export function defineTheme(colors: EditorColors): void {
  const tokens = ['keyword', 'function', 'number', 'string', 'comment'] as const;
  editor.defineTheme(THEME_NAME, {
    base: 'vs-dark',
    inherit: false,
    rules: [
      {token: '', foreground: colors.text},
      ...tokens.map(token => ({token, foreground: colors[token]})),
    ],
    colors: {
      'editor.background': colors.background,
      'editor.foreground': colors.text,
      'editor.placeholder.foreground': colors.comment,
      'editor.selectionBackground': colors.selection,
      'editor.inactiveSelectionBackground': colors.selection,
      'editorCursor.foreground': colors.cursor,
      'editorLineNumber.foreground': colors.lineNumber,
      'editorLineNumber.activeForeground': colors.lineNumber,
    },
  });
  document.body.style.setProperty('--error', colors.error);
  document.body.style.setProperty('--error-fill', colors.errorFill);
}
