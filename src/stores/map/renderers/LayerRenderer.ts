import type {DisplayList} from '../../../model/displayList';
import type {Layer} from '../../../model/layer';
import type {WorkspaceContext} from '../../context';
import type {FrameRequest, FrameSource} from '../frameSource';

export interface LayerRequest extends FrameRequest {
  context: WorkspaceContext;
  /** The layers of this map, which in a preview differ from the workspace's. */
  layers: Layer[];
}

/**
 * Draws the layers of one kind, on the screen and in reports. The caller applies visibility,
 * opacity and scale range. A rejection is shown to the user as that layer's error.
 */
export interface LayerRenderer<Kind extends Layer> {
  queue: FrameSource['queue'];
  /** The layer is drawn again when any of these changes its identity. */
  listDependencies(layer: Kind, layers: Layer[], context: WorkspaceContext): unknown[];
  render(layer: Kind, request: LayerRequest): Promise<DisplayList>;
}
