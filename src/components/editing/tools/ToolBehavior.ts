import type {SharedValue} from 'react-native-reanimated';
import type {Tool} from '../../../model/editing/tool';
import type {Crs} from '../../../model/projections/crs';
import type {MapProbe} from '../../../model/protocol/editing';
import type {Point} from '../../../model/viewport';
import type {MapCamera} from '../../map/useMapCamera';
import type {MapGestureHandlers} from '../../map/useMapGestures';
import type {ToolScene} from '../canvas/ToolScene';

export interface ToolEnvironment {
  tool: Tool | null;
  mapCrs: Crs;
  camera: MapCamera;
  dragPosition: SharedValue<Point | null>;
}

/** How a tool looks on the map and answers touches. Its hook returns null for other tools. */
export interface ToolBehavior {
  scene: ToolScene;
  gestures: MapGestureHandlers;
  hasCrosshair: boolean;
  /** Set while a finger, rather than the crosshair, is what snaps. */
  dragProbe?: MapProbe | null;
}
