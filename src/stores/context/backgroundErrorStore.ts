import {isCancellation, serializeError, type SerializedError} from '../../model/errors/AppError';
import {defineAppStore} from './defineStore';

interface BackgroundErrorState {
  /** The latest failure of work that no screen awaits. Each report is a new object. */
  error: SerializedError | null;
  report(error: unknown): void;
}

export const backgroundErrorStore = defineAppStore<BackgroundErrorState>((_context, set) => ({
  error: null,
  report(error) {
    if (!isCancellation(error)) {
      set({error: serializeError(error)});
    }
  },
}));
