import type {VertexPath} from '../../../model/editing/paths';
import type {Position} from '../../../model/geometry';

/** What the active tool draws over the map, in the map CRS. */
export interface ToolScene {
  /** The shape being drawn; the contrast mask leaves it bright. */
  shape?: VertexPath[];
  /** Its solid lines, where they differ from the shape. */
  outline?: VertexPath[];
  handles?: Position[];
  /** Smaller handles that insert a vertex. */
  midpoints?: Position[];
  selectedHandle?: Position;
  /** The vertices from which a dashed guide runs to the crosshair or the finger. */
  guideOrigins?: Position[];
  /** The corner where the drag of a rectangle began. */
  rectangleOrigin?: Position;
  /** Features that follow the crosshair with their `anchor`. */
  moving?: {anchor: Position; paths: VertexPath[]};
}
