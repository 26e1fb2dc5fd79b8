import {useEffect} from 'react';
import type {Script} from '../../model/scripts/script';
import {useStore} from '../../stores/context/useStore';
import {pythonStore} from '../../stores/scripts/pythonStore';
import {scriptListStore} from '../../stores/scripts/scriptListStore';

/** Returns the scripts, or null until they are loaded. */
export function useScripts(): Script[] | null {
  const load = useStore(scriptListStore, state => state.load);
  useEffect(() => {
    load();
  }, [load]);
  return useStore(scriptListStore, state => state.scripts);
}

/** Starts Python ahead of the first run, and keeps it while the screen is mounted. */
export function usePythonPage(): void {
  const holdPage = useStore(pythonStore, state => state.holdPage);
  useEffect(holdPage, [holdPage]);
}
