import type {MapCamera} from '../map/useMapCamera';

interface BaseMapUnderlayProps {
  camera: MapCamera;
}

/** The base map under the layers of the workspace's map. It positions itself absolutely. */
export function BaseMapUnderlay(_props: BaseMapUnderlayProps) {
  return null;
}
