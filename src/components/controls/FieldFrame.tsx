import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {theme} from '../../theme';
import {ScrollContext} from './ScrollArea';
import {Text} from './Text';

export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers only. */
  hideLabel?: boolean;
  /** Replaces `hint` under the field. */
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above any input and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  style,
  focused,
  children,
}: FieldFrameProps & {focused?: boolean; children: ReactNode}) {
  const frameRef = useRef<View>(null);
  const scroll = useContext(ScrollContext);
  useEffect(() => {
    if (!focused) {
      return undefined;
    }
    scroll?.setFocusedField(frameRef.current);
    return () => scroll?.setFocusedField(null);
  }, [focused, scroll]);

  return (
    <View ref={frameRef} collapsable={false} style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="smallLabel" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="error">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({frame: {gap: 6}});

export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    backgroundColor: theme.colors.raised,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.md,
    borderWidth: 1,
  },
  focused: {borderColor: theme.colors.accent},
  invalid: {borderColor: theme.colors.error},
  pressed: {backgroundColor: theme.colors.pressed},
  disabled: {opacity: theme.disabledOpacity},
});
