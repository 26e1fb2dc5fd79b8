import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedRef,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

interface ListScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportHeight: SharedValue<number>;
}

interface ListScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ListScrollContext = createContext<ListScroll | null>(null);

/** A scroll view that the list at the top of its content can follow and scroll. */
export function ListScrollView({contentStyle, children}: ListScrollViewProps) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const viewportHeight = useSharedValue(0);
  const scroll = useMemo(
    () => ({scrollRef, scrollOffset, viewportHeight}),
    [scrollRef, scrollOffset, viewportHeight],
  );
  return (
    <Animated.ScrollView
      ref={scrollRef}
      style={styles.fill}
      contentContainerStyle={contentStyle}
      onLayout={event => viewportHeight.set(event.nativeEvent.layout.height)}
    >
      <ListScrollContext value={scroll}>{children}</ListScrollContext>
    </Animated.ScrollView>
  );
}

export function useListScroll(): ListScroll {
  const scroll = useContext(ListScrollContext);
  if (!scroll) {
    throw new Error('useListScroll must be called inside ListScrollView');
  }
  return scroll;
}

const styles = StyleSheet.create({fill: {flex: 1}});
