import type {MapTools} from '../map/MapTools';
import type {MapCamera} from '../map/useMapCamera';

/** The tools of the workspace's map: search, selection, measuring and drawing. */
export function useMapTools(_camera: MapCamera): MapTools {
  return {mode: null};
}
