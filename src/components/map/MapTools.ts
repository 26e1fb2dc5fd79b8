import type {ReactNode} from 'react';
import type {MapGestureHandlers} from './useMapGestures';

/** What the tools add to the workspace's map. */
export interface MapTools {
  gestures?: MapGestureHandlers;
  /** Skia elements in screen dp, over the layers. They cannot read the app's React contexts. */
  canvasOverlay?: ReactNode;
  /** Views that position themselves over the canvas, and the tools' sheets. */
  viewOverlay?: ReactNode;
  /** At the top of the map. */
  searchField?: ReactNode;
  /** Stacked in the bottom right corner. */
  toolBar?: ReactNode;
  /** While set, it replaces the workspace's header and bottom bar, the search and the legend. */
  mode: {header: ReactNode; panel: ReactNode} | null;
}
