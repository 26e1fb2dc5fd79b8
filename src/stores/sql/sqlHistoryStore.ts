import {defineWorkspaceStore} from '../context';

const DOCUMENT_KIND = 'sqlHistory';
const MAX_ENTRY_COUNT = 50;

export interface HistoryEntry {
  sql: string;
  /** Milliseconds since the epoch. */
  ranAt: number;
}

interface SqlHistoryState {
  /** Statements that succeeded, latest first. */
  entries: HistoryEntry[];
  add(sql: string): Promise<void>;
  clear(): Promise<void>;
}

export const sqlHistoryStore = defineWorkspaceStore<SqlHistoryState>((context, set, get) => {
  const loading = context.documents
    .get<HistoryEntry[]>(DOCUMENT_KIND, '')
    .then(entries => set({entries: entries ?? []}), context.reportError);

  async function saveEntries(entries: HistoryEntry[]): Promise<void> {
    set({entries});
    await context.documents.put(DOCUMENT_KIND, '', entries);
  }

  return {
    entries: [],
    async add(sql) {
      await loading;
      const otherEntries = get().entries.filter(entry => entry.sql !== sql);
      await saveEntries([{sql, ranAt: Date.now()}, ...otherEntries].slice(0, MAX_ENTRY_COUNT));
    },
    clear: () => saveEntries([]),
  };
});
