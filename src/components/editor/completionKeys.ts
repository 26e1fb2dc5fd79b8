import type {Completion, Snippet} from '../../model/editor/completion';
import type {ColorName} from '../../theme';
import type {EditorKeyProps} from './EditorKey';

const COMPLETION_COLORS: Record<Completion['kind'], ColorName> = {
  field: 'text',
  table: 'success',
  function: 'info',
  keyword: 'activeText',
};

export function createCompletionKeys(
  completions: Completion[],
  insert: (snippet: Snippet) => void,
): EditorKeyProps[] {
  return completions.map(completion => ({
    label: completion.label,
    color: COMPLETION_COLORS[completion.kind],
    onPress: () => insert(completion),
  }));
}

/** Returns a key for each symbol, which inserts it. */
export function createSymbolKeys(
  symbols: string[],
  insert: (snippet: Snippet) => void,
): EditorKeyProps[] {
  return symbols.map(label => ({label, onPress: () => insert({label, text: label})}));
}
