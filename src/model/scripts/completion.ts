import {
  createCallSnippet,
  filterCompletions,
  NO_COMPLETIONS,
  type Completion,
  type CompletionList,
  type Snippet,
} from '../editor/completion';
import type {TableSchema} from '../sql/completion';
import {listReferenceEntries, type ReferenceEntry} from './reference';

const KEYWORDS =
  'and break continue def elif else except False for from if import in is lambda None not or return True try while with'.split(
    ' ',
  );
const BUILTINS = 'print len range enumerate sorted sum min max round int float str list dict'.split(
  ' ',
);
const MAX_CONTEXT_LENGTH = 80;
const NAME_PATTERN = /[A-Za-z_\u0400-\u04ff][\w\u0400-\u04ff]*/g;

export function createReferenceSnippet({name, parameters}: ReferenceEntry): Snippet {
  if (parameters === null) {
    return {label: name, text: name};
  }
  return parameters === '' ? {label: name, text: `${name}()`} : createCallSnippet(name);
}

function completeMembers(objectName: string): Completion[] {
  const entries =
    objectName === 'mensula'
      ? listReferenceEntries('mensula')
      : [...listReferenceEntries('layer'), ...listReferenceEntries('feature')];
  return entries.map(entry => ({
    kind: entry.parameters === null ? 'field' : 'function',
    ...createReferenceSnippet(entry),
  }));
}

function completeNames(code: string): Completion[] {
  const words = [...new Set(['mensula', ...(code.match(NAME_PATTERN) ?? [])])].filter(
    word => !KEYWORDS.includes(word) && !BUILTINS.includes(word),
  );
  return [
    ...BUILTINS.map((name): Completion => ({kind: 'function', ...createCallSnippet(name)})),
    ...KEYWORDS.map((label): Completion => ({kind: 'keyword', label, text: label})),
    ...words.map((label): Completion => ({kind: 'field', label, text: label})),
  ];
}

/** Completes a member after a dot, a layer or field name in quotes, or a word of the script. */
export function completePython(
  code: string,
  offset: number,
  tables: TableSchema[],
): CompletionList {
  const line = code.slice(code.lastIndexOf('\n', offset - 1) + 1, offset);
  const quoted = /(get_layer\(|\[)(["'])([^"']*)$/.exec(line);
  if (quoted) {
    const [, opening, quote, prefix] = quoted;
    const isField = opening === '[';
    const names = isField
      ? tables.flatMap(table => table.columnNames.slice(0, -1))
      : tables.map(table => table.name);
    const closing = code[offset] === quote ? '' : quote;
    const candidates = names.map(
      (label): Completion => ({kind: isField ? 'field' : 'table', label, text: label + closing}),
    );
    return {replacedLength: prefix.length, items: filterCompletions(candidates, prefix)};
  }
  const [, objectName, prefix] =
    /(?:([\w\u0400-\u04ff]*[A-Za-z_\u0400-\u04ff)\]]\d*)\.)?([\w\u0400-\u04ff]*)$/.exec(
      line.slice(-MAX_CONTEXT_LENGTH),
    ) ?? [];
  if (line.includes('#') || (!objectName && !prefix)) {
    return NO_COMPLETIONS;
  }
  const candidates = objectName ? completeMembers(objectName) : completeNames(code);
  return {replacedLength: prefix.length, items: filterCompletions(candidates, prefix)};
}
