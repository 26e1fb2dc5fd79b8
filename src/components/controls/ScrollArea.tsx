import {createContext, useCallback, useMemo, useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {theme} from '../../theme';

const VIEW_MARGIN = theme.spacing.sm;

interface ScrollControl {
  /** Keeps `field` in view until it is called with null. */
  setFocusedField(field: View | null): void;
  /** Scrolls to `view` once, unless that could hide a focused field. */
  revealView(view: View | null): void;
}

/** The nearest `ScrollArea`. */
export const ScrollContext = createContext<ScrollControl | null>(null);

interface ScrollAreaProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  /** Draws a line along the lower edge while the content overflows. */
  isAboveFooter?: boolean;
  children?: ReactNode;
}

/** Scrolls a form. The focused field stays in view with its error, and a new error card is shown. */
export function ScrollArea({style, contentStyle, isAboveFooter, children}: ScrollAreaProps) {
  const areaRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const focusedField = useRef<View | null>(null);
  const scrollOffset = useRef(0);
  const [areaHeight, setAreaHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const scrollToView = useCallback((view: View | null, canScrollUp = false) => {
    areaRef.current?.measureInWindow((_areaLeft, areaTop, _areaWidth, visibleHeight) =>
      view?.measureInWindow((_left, top, _width, height) => {
        const spaceAbove = top - areaTop;
        const hiddenHeight = Math.max(0, spaceAbove + height + VIEW_MARGIN - visibleHeight);
        const distance = Math.min(hiddenHeight, spaceAbove);
        if (distance > 0 || (distance < 0 && canScrollUp)) {
          scrollRef.current?.scrollTo({y: scrollOffset.current + distance, animated: false});
        }
      }),
    );
  }, []);
  const control = useMemo<ScrollControl>(
    () => ({
      setFocusedField(field) {
        focusedField.current = field;
        scrollToView(field);
      },
      revealView: view => scrollToView(focusedField.current ? null : view, true),
    }),
    [scrollToView],
  );

  const hasLine = isAboveFooter && areaHeight > 0 && contentHeight > areaHeight + 1;
  return (
    <View ref={areaRef} collapsable={false} style={style}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({nativeEvent}) => {
          setAreaHeight(nativeEvent.layout.height);
          scrollToView(focusedField.current);
        }}
        onContentSizeChange={(_width, height) => {
          setContentHeight(height);
          scrollToView(focusedField.current);
        }}
      >
        <ScrollContext value={control}>{children}</ScrollContext>
      </ScrollView>
      {hasLine && <View style={styles.line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: theme.colors.border,
  },
});
