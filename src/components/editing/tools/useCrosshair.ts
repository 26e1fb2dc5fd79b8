import type {Position} from '../../../model/geometry';
import {useStore} from '../../../stores/context/useStore';
import {sketchStore} from '../../../stores/editing/sketchStore';
import {useToast} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';

/**
 * Returns the function that passes the snapped position under the crosshair, in the tool's CRS, to
 * `onPosition`, and reports a failure. It reads the camera, since the store's view lags a gesture.
 */
export function useCrosshair(camera: MapCamera) {
  const toast = useToast();
  const resolvePosition = useStore(sketchStore, state => state.resolvePosition);
  return (onPosition: (position: Position) => void | Promise<void>): Promise<void> => {
    const {centerX, centerY, scale} = camera.view.get();
    return resolvePosition({position: [centerX, centerY], scale})
      .then(onPosition)
      .catch(toast.showError);
  };
}
