import {createContext, useCallback, useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {theme} from '../../theme';

const FIELD_MARGIN = theme.spacing.sm;

/** Tells the nearest `ScrollArea` which field to keep in view; null when it loses the focus. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

interface ScrollAreaProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  /** Draws a line along the lower edge while the content overflows. */
  isAboveFooter?: boolean;
  children?: ReactNode;
}

/** Scrolls a form. The focused field stays in view, with its label and its error. */
export function ScrollArea({style, contentStyle, isAboveFooter, children}: ScrollAreaProps) {
  const areaRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const focusedField = useRef<View | null>(null);
  const scrollOffset = useRef(0);
  const [areaHeight, setAreaHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const revealField = useCallback((field: View | null) => {
    focusedField.current = field;
    areaRef.current?.measureInWindow((_areaLeft, areaTop, _areaWidth, visibleHeight) =>
      field?.measureInWindow((_left, top, _width, height) => {
        const spaceAbove = top - areaTop;
        const hiddenHeight = spaceAbove + height + FIELD_MARGIN - visibleHeight;
        const distance = Math.min(hiddenHeight, spaceAbove);
        if (distance > 0) {
          scrollRef.current?.scrollTo({y: scrollOffset.current + distance, animated: false});
        }
      }),
    );
  }, []);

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
          revealField(focusedField.current);
        }}
        onContentSizeChange={(_width, height) => {
          setContentHeight(height);
          revealField(focusedField.current);
        }}
      >
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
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
