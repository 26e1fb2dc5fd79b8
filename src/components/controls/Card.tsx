import {createContext, useContext} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {theme} from '../../theme';

/** True inside a sheet, whose own fill is that of a card. */
export const OnSurfaceContext = createContext(false);

interface CardProps extends ViewProps {
  /** When false the children reach the border. */
  padded?: boolean;
}

export function Card({padded = true, style, ...props}: CardProps) {
  const isOnSurface = useContext(OnSurfaceContext);
  return (
    <View
      style={[styles.card, isOnSurface && styles.raised, padded && styles.padded, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  raised: {backgroundColor: theme.colors.raised},
  padded: {padding: 14, gap: theme.spacing.md},
  divider: {height: 1, backgroundColor: theme.colors.border},
});
