import {useLayoutEffect} from 'react';
import {useStore} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';

/** While `active`, hides the workspace's header and bottom bar so that a map tool shows its own. */
export function useMapToolMode(active: boolean): void {
  const setMapToolActive = useStore(layoutStore, state => state.setMapToolActive);
  useLayoutEffect(() => {
    if (!active) {
      return undefined;
    }
    setMapToolActive(true);
    return () => setMapToolActive(false);
  }, [active, setMapToolActive]);
}
