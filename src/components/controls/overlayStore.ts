import type {ReactNode} from 'react';
import {createStore} from 'zustand';
import {theme} from '../../theme';

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** Hides whatever is beneath from screen readers. */
  modal: boolean;
  /** True while the exit animation plays. */
  closing: boolean;
}

interface OverlayState {
  /** From bottom to top. */
  entries: OverlayEntry[];
  showEntry(entry: OverlayEntry): void;
  closeEntry(id: string): void;
}

export function createOverlayStore() {
  return createStore<OverlayState>(set => ({
    entries: [],
    showEntry: entry =>
      set(({entries}) => ({
        entries: entries.some(({id}) => id === entry.id)
          ? entries.map(other => (other.id === entry.id ? entry : other))
          : [...entries, entry],
      })),
    closeEntry: id => {
      set(({entries}) => ({
        entries: entries.map(entry => (entry.id === id ? {...entry, closing: true} : entry)),
      }));
      setTimeout(
        () =>
          set(({entries}) => ({
            entries: entries.filter(entry => entry.id !== id || !entry.closing),
          })),
        theme.durations.fastMs,
      );
    },
  }));
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;
