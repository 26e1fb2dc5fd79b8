import type {Bounds} from '../../src/model/geometry';
import type {Layer} from '../../src/model/layer';
import {getMapBounds} from '../../src/model/mapBounds';
import {fitBounds} from '../../src/model/viewport';
import type {WorkspaceContext} from '../../src/stores/context';
import {renderMap} from '../../src/stores/map/renderMap';

const PHONE_SCREEN = {width: 390, height: 844, pixelRatio: 3};

/** Has the engine draw `bounds` of a layer for a phone's screen. Returns the count of items. */
export async function drawLayer(
  context: WorkspaceContext,
  layer: Layer,
  bounds: Bounds | null = layer.bounds,
): Promise<number> {
  const projection = context.repository.state.mapProjection;
  const mapBounds = projection && bounds && getMapBounds(bounds, layer.crs, projection.crs);
  if (!mapBounds) {
    throw new Error(`the layer has no bounds on the map: name=${layer.name}`);
  }
  const viewport = {...fitBounds(mapBounds, PHONE_SCREEN, projection), ...PHONE_SCREEN, projection};
  const frames = await renderMap(context, {layers: [layer]}, {viewport, medium: 'screen'});
  return frames.flatMap(frame => frame.displayList.items).length;
}
