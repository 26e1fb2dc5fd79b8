import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {mapToScreen, type Point} from '../../../model/viewport';
import {theme} from '../../../theme';
import {Text} from '../../controls';
import {CenterMark} from '../../map/CenterMark';
import {MapCanvas, type MapCanvasProps} from '../../map/MapCanvas';
import type {MapCamera} from '../../map/useMapCamera';

const MARKER_SIZE = 22;
const DOT_SIZE = 8;

interface PlacementPaneProps
  extends Pick<MapCanvasProps, 'layers' | 'projection' | 'initialBounds'> {
  title: string;
  camera: MapCamera;
  /** The control points, in the pane's projection. */
  positions: Point[];
}

function PointMarker({
  camera,
  position,
  label,
}: {
  camera: MapCamera;
  position: Point;
  label: number;
}) {
  const {geometry} = camera;
  const placement = useAnimatedStyle(() => {
    const [translateX, translateY] = mapToScreen(geometry.get(), position);
    return {transform: [{translateX}, {translateY}]};
  }, [geometry, position]);
  return (
    <Animated.View aria-hidden style={[styles.marker, placement]}>
      <View style={styles.dot} />
      <View style={styles.badge}>
        <Text variant="tiny" color="onPrimary" maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

/** A map that moves under a fixed crosshair, with the numbered control points on it. */
export function PlacementPane({title, positions, ...canvas}: PlacementPaneProps) {
  return (
    <View role="group" aria-label={title} style={styles.pane}>
      <MapCanvas {...canvas} />
      {positions.map(
        (position, index) =>
          Number.isFinite(position[0]) && (
            <PointMarker key={index} camera={canvas.camera} position={position} label={index + 1} />
          ),
      )}
      <CenterMark />
      <View style={styles.title}>
        <Text variant="smallLabel">{title}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, overflow: 'hidden'},
  title: {
    position: 'absolute',
    top: theme.spacing.sm,
    left: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
  marker: {position: 'absolute', top: 0, left: 0, width: 0, height: 0, pointerEvents: 'none'},
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: theme.radii.pill,
    borderWidth: 1.5,
    borderColor: theme.colors.onPrimary,
    backgroundColor: theme.colors.primary,
  },
  badge: {
    position: 'absolute',
    top: -MARKER_SIZE - 2,
    left: 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    borderBottomLeftRadius: 0,
    backgroundColor: theme.colors.primary,
  },
});
