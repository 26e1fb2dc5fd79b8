import type {EditorColors} from '../model/editor/protocol';
import {colors} from './colors';

export const editorColors: EditorColors = {
  background: colors.background,
  text: colors.text,
  lineNumber: colors.textTertiary,
  cursor: colors.accent,
  selection: colors.activeBorder,
  keyword: colors.activeText,
  function: colors.info,
  number: colors.warning,
  string: colors.success,
  comment: colors.textTertiary,
  error: colors.error,
  errorFill: colors.errorBorder,
};
