import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {createMapProjection} from '../../model/projections/mapProjection';
import type {RasterLayer} from '../../model/rasterLayer';
import {theme} from '../../theme';
import {MapCanvas} from '../map/MapCanvas';

const PREVIEW_HEIGHT = 190;

/** The layer by itself, in its own projection. It takes no gestures, so the page scrolls over it. */
export function RasterPreview({layer}: {layer: RasterLayer}) {
  const {crs, bounds} = layer;
  const layers = useMemo(
    () => [{...layer, visible: true, opacity: 1, scaleRange: {min: null, max: null}}],
    [layer],
  );
  const projection = useMemo(() => createMapProjection(crs, bounds), [crs, bounds]);
  return (
    <View style={styles.frame}>
      <MapCanvas layers={layers} projection={projection} initialBounds={bounds} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: PREVIEW_HEIGHT,
    borderRadius: theme.radii.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
