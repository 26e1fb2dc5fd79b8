import {useMemo} from 'react';
import type {Bounds} from '../../../model/geometry';
import type {Crs} from '../../../model/projections/crs';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {applyPlacement, type Placement} from '../../../model/raster/placement';
import type {RasterLayer} from '../../../model/rasterLayer';
import type {MapProjection} from '../../../model/workspace';
import {useStore} from '../../../stores/context/useStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';

const PIXEL_CRS: Crs = {
  id: 'pixels',
  name: 'Pixels',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};
/** X is the column and Y is minus the row. */
const PIXEL_TRANSFORM: GeoTransform = [0, 1, 0, 0, 0, -1];
/** Lets the features to aim at show through the placed image. */
const PREVIEW_OPACITY = 0.55;
const ALWAYS_SHOWN = {visible: true, scaleRange: {min: null, max: null}};

export const PIXEL_PROJECTION: MapProjection = {crs: PIXEL_CRS, aspect: 1};

/** What the two panes draw: the image by itself, and the map with the image as fitted so far. */
export function usePlacementLayers(layer: RasterLayer, placement: Placement) {
  const layers = useStore(workspaceStore, state => state.layers);
  const imageLayers = useMemo(
    () => [
      {...applyPlacement(layer, PIXEL_TRANSFORM, []), ...ALWAYS_SHOWN, crs: PIXEL_CRS, opacity: 1},
    ],
    [layer],
  );
  const mapLayers = useMemo(() => {
    const otherLayers = layers.filter(({id}) => id !== layer.id);
    return placement.state === 'fitted'
      ? [
          {
            ...applyPlacement(layer, placement.geoTransform, []),
            ...ALWAYS_SHOWN,
            opacity: PREVIEW_OPACITY,
          },
          ...otherLayers,
        ]
      : otherLayers;
  }, [layers, layer, placement]);
  const imageBounds: Bounds = [0, -layer.description.height, layer.description.width, 0];
  return {
    imageLayers,
    imageBounds,
    mapLayers,
    hasReferenceLayers: layers.some(({id, visible}) => id !== layer.id && visible),
  };
}
