import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {formatNumber} from '../../i18n';
import {theme} from '../../theme';
import {Text} from './Text';

const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called for each step of a drag. */
  onChange?(value: number): void;
  /** Called once, when the finger lifts. */
  onCommit?(value: number): void;
  formatValue?(value: number): string;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  onCommit,
  formatValue = formatNumber,
}: SliderProps) {
  const [width, setWidth] = useState(0);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;
  const travel = Math.max(1, width - THUMB_SIZE);
  const offset = Math.min(1, Math.max(0, (shownValue - min) / (max - min))) * travel;

  const snapValue = (raw: number) => {
    const stepped = Number((min + Math.round((raw - min) / step) * step).toPrecision(12));
    return Math.min(max, Math.max(min, stepped));
  };
  const getValueAt = (x: number) => snapValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  const commitValue = (nextValue: number) => {
    onChange?.(nextValue);
    onCommit?.(nextValue);
    setDraggedValue(null);
  };

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: event => {
      const nextValue = getValueAt(event.x);
      if (nextValue !== shownValue) {
        setDraggedValue(nextValue);
        onChange?.(nextValue);
      }
    },
    onDeactivate: event => commitValue(getValueAt(event.x)),
  });
  const tap = useTapGesture({runOnJS: true, onActivate: event => commitValue(getValueAt(event.x))});
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="smallLabel" color="textSecondary">
          {label}
        </Text>
        <Text variant="cell">{formatValue(shownValue)}</Text>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={formatValue(shownValue)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            commitValue(snapValue(value + (nativeEvent.actionName === 'increment' ? step : -step)))
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View style={[styles.filled, {width: offset + THUMB_SIZE / 2}]} />
          </View>
          <View style={[styles.thumb, {left: offset}]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  touchArea: {height: theme.sizes.touchTarget, justifyContent: 'center'},
  track: {height: 4, borderRadius: theme.radii.pill, backgroundColor: theme.colors.borderStrong},
  filled: {height: 4, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: theme.colors.onPrimary,
    borderColor: theme.colors.accent,
    borderRadius: theme.radii.pill,
    borderWidth: 4,
  },
});
