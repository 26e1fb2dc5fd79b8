import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {theme} from '../../theme';
import {Icon} from '../controls';
import type {RowDrag} from './useRowDrag';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const SHIFT_DURATION_MS = theme.durations.fastMs;

interface ReorderableRowProps {
  index: number;
  rowCount: number;
  height: number;
  drag: RowDrag;
  handleLabel: string;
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
  const {position, start, move, finish} = drag;
  const pan = usePanGesture({
    minDistance: 2,
    onActivate: () => start(index),
    onUpdate: event => move(event.translationY),
    onDeactivate: () => scheduleOnRN(moveTo, finish() ?? index),
  });

  const positionStyle = useAnimatedStyle(() => {
    if (position.value === null) {
      return {zIndex: 0, transform: [{translateY: 0}]};
    }
    const {fromIndex, toIndex, offset} = position.value;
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
  handle: {width: theme.sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
});
