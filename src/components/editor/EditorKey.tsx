import {Pressable, StyleSheet, View} from 'react-native';
import {theme, type ColorName} from '../../theme';
import {Icon, Text, type IconComponent} from '../controls';

export interface EditorKeyProps {
  /** Shown unless there is an icon, and read by screen readers. */
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  active?: boolean;
  onPress(): void;
}

export function EditorKey({label, icon, color = 'text', active, onPress}: EditorKeyProps) {
  const contentColor = active ? 'activeText' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={active}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {({pressed}) => (
        <View style={[styles.key, active && styles.active, pressed && styles.pressed]}>
          {icon ? (
            <Icon icon={icon} size={18} color={contentColor} />
          ) : (
            <Text variant="mono" color={contentColor} numberOfLines={1}>
              {label}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: {minWidth: theme.sizes.touchTarget, paddingHorizontal: 2.5, paddingVertical: 6},
  key: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 9,
    backgroundColor: theme.colors.raised,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.sm,
    borderWidth: 1,
  },
  active: {backgroundColor: theme.colors.activeFill, borderColor: theme.colors.activeBorder},
  pressed: {backgroundColor: theme.colors.pressed},
});
