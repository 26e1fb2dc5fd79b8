import {matchBaseMapCamera, type BaseMapMismatch} from '../../model/online/baseMapCamera';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {baseMapStore} from '../../stores/online/baseMapStore';
import {networkStore} from '../../stores/online/networkStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';

export type BaseMapState = 'off' | 'noKey' | BaseMapMismatch | 'offline' | 'slow' | 'shown';

/** Returns `shown`, or why the base map is not. */
export function useBaseMapState(): BaseMapState {
  const hasKey = useAppContext().services.BaseMap !== null;
  const projection = useStore(workspaceStore, state => state.mapProjection);
  const isEnabled = useStore(baseMapStore, state => state.isRestored && state.isEnabled);
  const isSlow = useStore(baseMapStore, state => state.status === 'slow');
  const isOnline = useStore(networkStore, state => state.isOnline);
  const mismatch = useStore(mapViewStore, ({view, size}) => {
    const match =
      isEnabled &&
      hasKey &&
      view &&
      size &&
      projection &&
      matchBaseMapCamera({...view, ...size, projection});
    return typeof match === 'string' ? match : null;
  });
  if (!isEnabled || !projection) {
    return 'off';
  }
  if (!hasKey) {
    return 'noKey';
  }
  if (mismatch) {
    return mismatch;
  }
  if (!isOnline) {
    return 'offline';
  }
  return isSlow ? 'slow' : 'shown';
}
