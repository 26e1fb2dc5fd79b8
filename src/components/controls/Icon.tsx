import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme, type ColorName} from '../../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Memoized, since an SVG is costly to render and its props seldom change. */
export const Icon = memo(({icon: Glyph, size = 20, color = 'text'}: IconProps) => {
  return (
    <View aria-hidden style={styles.glyph}>
      <Glyph size={size} color={theme.colors[color]} strokeWidth={1.8} />
    </View>
  );
});

/** An icon on a tinted square, for sheet headers, cards and empty states. */
export function IconTile({icon, size = 40}: {icon: IconComponent; size?: number}) {
  return (
    <View style={[styles.tile, {width: size, height: size, borderRadius: size / 4}]}>
      <Icon icon={icon} size={size / 2} color="activeText" />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: {pointerEvents: 'none'},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.activeFill,
    borderColor: theme.colors.activeBorder,
    borderWidth: 1,
  },
});
