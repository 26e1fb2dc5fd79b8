import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {formatNumber} from '../../../i18n';
import {theme} from '../../../theme';
import {Text} from '../../controls';
import {ROW_HEIGHT} from './gridModel';

const THUMB_HEIGHT = 48;

interface FastScrollerProps {
  rowCount: number;
  firstVisibleRow: SharedValue<number>;
  onJump(rowIndex: number): void;
}

function ScrollThumb({rowCount, firstVisibleRow, onJump}: FastScrollerProps) {
  const {t} = useTranslation('table');
  const [travel, setTravel] = useState(1);
  const [draggedRow, setDraggedRow] = useState<number | null>(null);
  const startRow = useSharedValue(0);

  const getRowAt = (translationY: number) =>
    Math.max(
      0,
      Math.min(rowCount - 1, Math.round(startRow.get() + (translationY / travel) * rowCount)),
    );
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 1,
    onBegin: () => startRow.set(firstVisibleRow.get()),
    onUpdate: event => setDraggedRow(getRowAt(event.translationY)),
    onDeactivate: event => {
      onJump(getRowAt(event.translationY));
      setDraggedRow(null);
    },
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateY: ((draggedRow ?? firstVisibleRow.value) / rowCount) * travel}],
  }));

  return (
    <View
      style={styles.track}
      onLayout={event => setTravel(Math.max(1, event.nativeEvent.layout.height - THUMB_HEIGHT))}
    >
      <Animated.View style={[styles.slider, thumbStyle]}>
        {draggedRow !== null && (
          <View style={styles.bubble}>
            <Text variant="cell" color="onPrimary">
              {formatNumber(draggedRow + 1)}
            </Text>
          </View>
        )}
        <GestureDetector gesture={drag}>
          <View accessible role="scrollbar" aria-label={t('scrollRows')} style={styles.touchArea}>
            <View style={[styles.thumb, draggedRow !== null && styles.draggedThumb]} />
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

/** A scroll thumb over all the rows. It shows the row number while dragged and jumps on release. */
export const FastScroller = memo(ScrollThumb);

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: ROW_HEIGHT,
    right: 0,
    bottom: 0,
    width: 160,
    pointerEvents: 'box-none',
  },
  slider: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end'},
  touchArea: {
    width: theme.sizes.touchTarget,
    height: THUMB_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 3,
  },
  thumb: {
    width: 5,
    height: 36,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.textTertiary,
  },
  draggedThumb: {backgroundColor: theme.colors.accent},
  bubble: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 6,
    backgroundColor: theme.colors.primary,
    borderRadius: theme.radii.pill,
  },
});
