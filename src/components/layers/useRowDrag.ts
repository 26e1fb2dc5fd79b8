import {useEffect, useState} from 'react';
import {
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useListScroll} from './ListScrollView';

/** The list scrolls while the dragged row is this close to an edge, and faster the closer it is. */
const EDGE_ZONE_DP = 72;
const MAX_SCROLL_DP_PER_MS = 1.2;
/** After a stalled frame the list must not leap. */
const MAX_FRAME_MS = 50;

export interface RowDrag {
  /** Of the dragged or just dropped row. The list resets it once it shows the new order. */
  position: SharedValue<{fromIndex: number; toIndex: number; offset: number} | null>;
  draggedIndex: number | null;
  /** The three are worklets. */
  start(index: number): void;
  move(translationY: number): void;
  /** Returns the index at which the row was dropped. */
  finish(): number | null;
}

/** The state of dragging one of a list's rows, which scrolls the list at its edges. */
export function useRowDrag(rowCount: number, rowHeight: number): RowDrag {
  const {scrollRef, scrollOffset, viewportHeight} = useListScroll();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const position: RowDrag['position'] = useSharedValue<RowDrag['position']['value']>(null);
  const touch = useSharedValue<{index: number; startScroll: number; translationY: number} | null>(
    null,
  );

  const updatePosition = () => {
    'worklet';
    const current = touch.get();
    if (current) {
      const {index, startScroll, translationY} = current;
      const distance = translationY + scrollOffset.get() - startScroll;
      const offset = Math.max(
        -index * rowHeight,
        Math.min((rowCount - 1 - index) * rowHeight, distance),
      );
      position.set({fromIndex: index, toIndex: index + Math.round(offset / rowHeight), offset});
    }
  };
  useAnimatedReaction(() => scrollOffset.get(), updatePosition);

  const autoScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    const current = touch.get();
    if (!current) {
      return;
    }
    const {index, startScroll, translationY} = current;
    const rowTop = index * rowHeight - startScroll + translationY;
    const edgeDistance = translationY < 0 ? rowTop : viewportHeight.get() - rowTop - rowHeight;
    const edgeProximity = Math.min(1, 1 - edgeDistance / EDGE_ZONE_DP);
    if (edgeProximity > 0) {
      const elapsedMs = Math.min(MAX_FRAME_MS, timeSincePreviousFrame ?? 0);
      const step = Math.sign(translationY) * edgeProximity * MAX_SCROLL_DP_PER_MS * elapsedMs;
      scrollTo(scrollRef, 0, Math.max(0, scrollOffset.get() + step), false);
    }
  }, false);
  useEffect(() => autoScroll.setActive(draggedIndex !== null), [autoScroll, draggedIndex]);

  return {
    position,
    draggedIndex,
    start: index => {
      'worklet';
      touch.set({index, startScroll: scrollOffset.get(), translationY: 0});
      scheduleOnRN(setDraggedIndex, index);
    },
    move: translationY => {
      'worklet';
      const current = touch.get();
      touch.set(current && {...current, translationY});
      updatePosition();
    },
    finish: () => {
      'worklet';
      const last = position.get();
      touch.set(null);
      position.set(last && {...last, offset: (last.toIndex - last.fromIndex) * rowHeight});
      scheduleOnRN(setDraggedIndex, null);
      return last && last.toIndex;
    },
  };
}
