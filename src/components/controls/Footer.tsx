import {StyleSheet, View, type ViewProps} from 'react-native';
import {theme} from '../../theme';
import {useIsCramped} from './useKeyboardVisible';

/** The row of buttons at the bottom of a screen or a sheet. Renders nothing without children. */
export function Footer({style, children}: Pick<ViewProps, 'style' | 'children'>) {
  const isCramped = useIsCramped();
  if (!children) {
    return null;
  }
  return <View style={[styles.footer, style, isCramped && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  hidden: {display: 'none'},
});
