import {Pressable, StyleSheet, View} from 'react-native';
import {theme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  selected?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  role?: 'button' | 'tab';
  /** Without it the chip only shows information. */
  onPress?(): void;
}

/** Put chips in a `<Row wrap>` or a horizontal ScrollView. */
export function Chip({
  label,
  icon,
  iconColor,
  selected,
  invalid,
  disabled,
  role = 'button',
  onPress,
}: ChipProps) {
  const validColor = selected ? 'activeText' : 'textSecondary';
  const color = invalid ? 'error' : validColor;
  const renderPill = (pressed: boolean) => (
    <View
      style={[
        styles.pill,
        selected && styles.selected,
        invalid && styles.invalid,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon icon={icon} size={14} color={iconColor ?? color} />}
      <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return renderPill(false);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.touchArea, disabled && styles.disabled]}
    >
      {({pressed}) => renderPill(pressed)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: theme.sizes.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    minWidth: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    borderColor: theme.colors.borderStrong,
    borderRadius: theme.radii.pill,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  selected: {backgroundColor: theme.colors.activeFill, borderColor: theme.colors.activeBorder},
  invalid: {borderColor: theme.colors.error},
  pressed: {backgroundColor: theme.colors.pressed},
  disabled: {opacity: theme.disabledOpacity},
});
