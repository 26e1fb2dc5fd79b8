import {PythonClient} from '../../bridge/PythonClient';
import {defineAppStore} from '../context';

interface PythonState {
  client: PythonClient;
  /** The host mounts a new page whenever this changes. */
  pageNumber: number;
  /** The page is mounted while a screen or a run holds it. */
  holderCount: number;
  /** Returns the function that ends the hold. */
  holdPage(): () => void;
}

export const pythonStore = defineAppStore<PythonState>((_context, set, get) => ({
  client: new PythonClient(() => set({pageNumber: get().pageNumber + 1})),
  pageNumber: 0,
  holderCount: 0,
  holdPage() {
    set({holderCount: get().holderCount + 1});
    return () => set({holderCount: get().holderCount - 1});
  },
}));
