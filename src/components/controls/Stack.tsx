import {StyleSheet, View, type ViewProps} from 'react-native';
import {theme} from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof theme.spacing;
  /** Takes the free space of the parent. */
  grow?: boolean;
}

/** Lays its children out from top to bottom. */
export function Column({gap = 'md', grow, style, ...props}: StackProps) {
  return <View style={[{gap: theme.spacing[gap]}, grow && styles.grow, style]} {...props} />;
}

/** Lays its children out from left to right, centred vertically. Wrapped rows have no gap. */
export function Row({gap = 'sm', grow, wrap, style, ...props}: StackProps & {wrap?: boolean}) {
  return (
    <View
      style={[
        styles.row,
        {columnGap: theme.spacing[gap]},
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1, minWidth: 0},
  wrap: {flexWrap: 'wrap'},
});
