/** Text that a key, a list or a completion puts into the editor. */
export interface Snippet {
  label: string;
  text: string;
  /** Where the cursor goes, counted from the end of `text`: -1 is before its last character. */
  cursorOffset?: number;
}

export interface Completion extends Snippet {
  kind: 'field' | 'table' | 'function' | 'keyword';
}

export interface CompletionList {
  /** Length of the text before the cursor that a completion replaces. */
  replacedLength: number;
  items: Completion[];
}

export const NO_COMPLETIONS: CompletionList = {replacedLength: 0, items: []};

const MAX_COMPLETION_COUNT = 20;

/** Keeps the candidates that start with `prefix`, then those in which a later word does. */
export function filterCompletions(candidates: Completion[], prefix: string): Completion[] {
  const search = prefix.toLowerCase();
  const matches = [
    ...candidates.filter(({label}) => label.toLowerCase().startsWith(search)),
    ...candidates.filter(
      ({label}) => search.length > 1 && label.toLowerCase().includes(`_${search}`),
    ),
  ];
  const matchesByLabel = new Map(matches.map(match => [match.label, match]));
  return [...matchesByLabel.values()]
    .filter(({text}) => text !== prefix)
    .slice(0, MAX_COMPLETION_COUNT);
}

export function createCallSnippet(functionName: string): Snippet {
  return {label: functionName, text: `${functionName}()`, cursorOffset: -1};
}
