import {useMemo} from 'react';
import type {Bounds} from '../../model/geometry';
import type {VectorLayer} from '../../model/layer';
import {getMapBounds} from '../../model/mapBounds';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {ThematicLayer} from '../../model/thematicLayer';
import type {MapView} from '../../model/workspace';
import {useStore} from '../../stores/context/useStore';
import {mapViewStore} from '../../stores/map/mapViewStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {MapCanvas, type MapCanvasProps} from '../map/MapCanvas';

interface LayerPreviewProps extends Pick<MapCanvasProps, 'overlays' | 'onTap'> {
  /** An edited copy of a layer; keep its identity while it is unchanged. */
  layer: VectorLayer | OnlineFeatureLayer;
  /** Drawn over `layer`. */
  thematicLayer?: ThematicLayer | null;
  /** In the layer CRS. By default the main map's view, unless that is off the layer. */
  focusBounds?: Bounds | null;
}

function containsCenter([minX, minY, maxX, maxY]: Bounds, {centerX, centerY}: MapView): boolean {
  return centerX >= minX && centerX <= maxX && centerY >= minY && centerY <= maxY;
}

/** The workspace's map with an edited layer, which shows at any scale and under no other theme. */
export function LayerPreview({layer, thematicLayer, focusBounds, ...canvas}: LayerPreviewProps) {
  const storedLayers = useStore(workspaceStore, state => state.layers);
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const mainView = useStore(mapViewStore, state => state.view);

  const layers = useMemo(() => {
    const editedLayer = {...layer, visible: true, scaleRange: {min: null, max: null}};
    return storedLayers.flatMap(stored => {
      if (stored.id === layer.id) {
        return thematicLayer ? [thematicLayer, editedLayer] : [editedLayer];
      }
      const isReplaced = stored.id === thematicLayer?.id;
      const coversLayer = stored.kind === 'thematic' && stored.baseLayerId === layer.id;
      return isReplaced || coversLayer ? [] : [stored];
    });
  }, [storedLayers, layer, thematicLayer]);

  const {crs, bounds} = layer;
  const initialBounds = useMemo(() => {
    const layerBounds = focusBounds ?? bounds;
    const mapBounds = layerBounds && mapCrs ? getMapBounds(layerBounds, crs, mapCrs) : null;
    const isInView = mapBounds && mainView && containsCenter(mapBounds, mainView);
    return isInView && !focusBounds ? null : mapBounds;
  }, [focusBounds, bounds, crs, mapCrs, mainView]);

  return <MapCanvas {...canvas} layers={layers} initialBounds={initialBounds} />;
}
