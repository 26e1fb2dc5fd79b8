import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatPosition} from '../../i18n';
import type {Bounds} from '../../model/geometry';
import type {Layer} from '../../model/layer';
import type {Crs} from '../../model/projections/crs';
import {canShareMap, createMapProjection} from '../../model/projections/mapProjection';
import type {SourcePreview} from '../../model/protocol/formats';
import {useStore} from '../../stores/context/useStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {IMPORT_PREVIEW_STYLE} from '../../theme/formatsStyles';
import {Text} from '../controls';
import {MapCanvas} from '../map/MapCanvas';

const HEIGHT = 200;
const NO_LAYERS: Layer[] = [];
/** Shows the shape of the data while it has no projection, or lies outside of its own. */
const PLAIN_GRID: Crs = {
  id: 'preview',
  name: 'preview',
  epsg: null,
  kind: 'nonEarth',
  proj4: null,
  metersPerUnit: 1,
};

interface AxisPreviewMapProps {
  preview: SourcePreview;
  bounds: Bounds;
  crs: Crs | null;
  /** False draws the features alone, since the layers cannot be placed around them. */
  isPlaced: boolean;
}

/** The features of a file over the layers of the workspace, in the projection chosen for it. */
export function AxisPreviewMap({preview, bounds, crs, isPlaced}: AxisPreviewMapProps) {
  const layers = useStore(workspaceStore, state => state.layers);
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const coordinateFormat = useStore(settingsStore, state => state.coordinateFormat);
  const shownCrs = crs && isPlaced ? crs : PLAIN_GRID;
  const projection = useMemo(() => createMapProjection(shownCrs, bounds), [shownCrs, bounds]);
  const overlays = useMemo(
    () => [{geometries: preview.geometries, crs: shownCrs, style: IMPORT_PREVIEW_STYLE}],
    [preview, shownCrs],
  );
  const showsLayers = shownCrs === crs && mapCrs && canShareMap(mapCrs, shownCrs);
  const center = [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
  return (
    <View style={styles.frame}>
      <MapCanvas
        layers={showsLayers ? layers : NO_LAYERS}
        overlays={overlays}
        projection={projection}
        initialBounds={bounds}
      />
      <View style={styles.status}>
        <Text variant="smallMono" color="textSecondary" numberOfLines={1}>
          {formatPosition(center, shownCrs, coordinateFormat)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: HEIGHT, overflow: 'hidden', borderRadius: theme.radii.lg},
  status: {
    alignItems: 'center',
    paddingVertical: theme.spacing.xs,
    backgroundColor: theme.colors.background,
  },
});
