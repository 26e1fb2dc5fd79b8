import type {Size} from '../../model/viewport';
import {useStore} from '../../stores/context/useStore';
import {baseMapStore} from '../../stores/online/baseMapStore';

/** Google draws its logo in the bottom left corner, and its terms forbid covering it. */
const LOGO_CORNER: Size = {width: 76, height: 32};

/** Returns the size of the map's bottom left corner that must stay uncovered, or null. */
export function useBaseMapLogoCorner(): Size | null {
  return useStore(baseMapStore, ({status}) => (status === 'loaded' ? LOGO_CORNER : null));
}
