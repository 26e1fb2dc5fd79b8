import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {theme} from '../../theme';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP = 80;

interface ResizeHandleProps {
  label: string;
  /** Receives each vertical movement in dp; downwards is positive. */
  onDrag(deltaY: number): void;
}

/** The grip on the upper edge of a panel under the map. */
export function ResizeHandle({label, onDrag}: ResizeHandleProps) {
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onUpdate: event => onDrag(event.changeY),
  });
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onDrag(nativeEvent.actionName === 'increment' ? -ACCESSIBILITY_STEP : ACCESSIBILITY_STEP)
        }
        style={styles.strip}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.surface,
  },
  grip: {
    width: 38,
    height: 4,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
});
