import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {theme} from '../../theme';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP = 80;
const STRIP_HEIGHT = 22;

interface ResizeHandleProps {
  label: string;
  /** Receives each vertical movement in dp; downwards is positive. */
  onDrag(deltaY: number): void;
}

/** The grip on the upper edge of a panel under the map. Its touch area overlaps the map. */
export function ResizeHandle({label, onDrag}: ResizeHandleProps) {
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onUpdate: event => onDrag(event.changeY),
  });
  return (
    <View style={styles.strip}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            onDrag(
              nativeEvent.actionName === 'increment' ? -ACCESSIBILITY_STEP : ACCESSIBILITY_STEP,
            )
          }
          style={styles.touchArea}
        >
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {height: STRIP_HEIGHT, alignItems: 'center', backgroundColor: theme.colors.surface},
  touchArea: {
    position: 'absolute',
    bottom: 0,
    width: 140,
    height: theme.sizes.touchTarget,
    paddingTop: theme.sizes.touchTarget - STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 38,
    height: 4,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
});
