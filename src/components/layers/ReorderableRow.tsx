import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {theme} from '../../theme';
import {Icon} from '../controls';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const SHIFT_DURATION_MS = theme.durations.fastMs;

/** The row that is being dragged, shared by all rows of one list. */
export type RowDrag = {fromIndex: number; toIndex: number; offset: number} | null;

interface ReorderableRowProps {
  index: number;
  rowCount: number;
  height: number;
  drag: SharedValue<RowDrag>;
  handleLabel: string;
  /** The list resets `drag` once it shows the new order. */
  onMove(toIndex: number): void;
  children: ReactNode;
}

/** A row of fixed height with a drag handle. The other rows make way for a dragged one. */
export function ReorderableRow({
  index,
  rowCount,
  height,
  drag,
  handleLabel,
  onMove,
  children,
}: ReorderableRowProps) {
  const moveTo = (toIndex: number) => onMove(Math.max(0, Math.min(rowCount - 1, toIndex)));
  const pan = usePanGesture({
    minDistance: 2,
    onUpdate: ({translationY}) => {
      const offset = Math.max(
        -index * height,
        Math.min((rowCount - 1 - index) * height, translationY),
      );
      drag.value = {fromIndex: index, toIndex: index + Math.round(offset / height), offset};
    },
    onDeactivate: () => {
      const toIndex = drag.value?.toIndex ?? index;
      drag.value = {fromIndex: index, toIndex, offset: (toIndex - index) * height};
      scheduleOnRN(moveTo, toIndex);
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    if (drag.value === null) {
      return {zIndex: 0, transform: [{translateY: 0}]};
    }
    const {fromIndex, toIndex, offset} = drag.value;
    if (fromIndex === index) {
      return {zIndex: 1, transform: [{translateY: offset}]};
    }
    const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
    const shift = isPassed ? Math.sign(fromIndex - index) * height : 0;
    return {zIndex: 0, transform: [{translateY: withTiming(shift, {duration: SHIFT_DURATION_MS})}]};
  });

  return (
    <Animated.View style={[styles.row, {height}, positionStyle]}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          aria-label={handleLabel}
          aria-valuetext={`${index + 1} / ${rowCount}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            moveTo(index + (nativeEvent.actionName === 'increment' ? -1 : 1))
          }
          style={styles.handle}
        >
          <Icon icon={GripVertical} size={18} color="textTertiary" />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    backgroundColor: theme.colors.surface,
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
  },
  handle: {width: 36, alignItems: 'center', justifyContent: 'center'},
});
