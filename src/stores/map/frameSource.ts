import type {DisplayList, ImageItem} from '../../model/displayList';
import type {RenderTarget} from '../../model/protocol/map';
import type {Viewport} from '../../model/viewport';

export interface FrameRequest extends RenderTarget {
  /** Aborted when the frame is no longer needed. */
  signal: AbortSignal;
  /** Shows what there is so far, such as the cached tiles, while the rest is awaited. */
  showPartialFrame(displayList: DisplayList): void;
  /**
   * Takes the frame's first items in order, as they arrive, so that they are painted while the rest
   * is awaited. The frame must start with these same objects.
   */
  paintAhead?(item: ImageItem): void;
}

/** An item of `FrameRequest.paintAhead`. */
export interface EarlyImage {
  sourceId: string;
  viewport: Viewport;
  item: ImageItem;
  /** In the items of its frame. */
  index: number;
}

/** Something that a map draws: a layer, the labels of all layers, the selection or a preview. */
export interface FrameSource {
  id: string;
  /** A new frame is requested when any of these changes its identity. */
  dependencies: unknown[];
  opacity: number;
  /**
   * Sources of one worker take turns, quickest first, and a request that becomes stale while it
   * waits is never sent. Null sends each request at once and aborts it when it becomes stale.
   */
  queue: 'view' | 'raster' | null;
  /** Neighbors of one group are painted together, so a new frame of one repaints the others. */
  group: string;
  /** False for what is not worth drawing coarsely around the viewport, such as labels. */
  hasSurroundings: boolean;
  render(request: FrameRequest): Promise<DisplayList>;
}

/** The latest picture of one source. Its viewport may be an earlier one than the map's. */
export interface Frame extends Pick<FrameSource, 'opacity' | 'group'> {
  viewport: Viewport;
  displayList: DisplayList;
}
