import {Pressable, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {theme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from './Icon';

export interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  onLongPress?(): void;
  /** `plain` has no fill or border until it is pressed or active. */
  variant?: 'raised' | 'plain';
  active?: boolean;
  disabled?: boolean;
  color?: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'raised',
  active,
  disabled,
  color = 'text',
  size = theme.sizes.touchTarget,
  style,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={active}
      disabled={disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({pressed}) => [
        styles.button,
        {width: size, height: size},
        variant === 'raised' && styles.raised,
        variant === 'raised' && active && styles.activeBorder,
        active && styles.active,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={active ? 'activeText' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.md},
  raised: {backgroundColor: theme.colors.raised, borderColor: theme.colors.border, borderWidth: 1},
  active: {backgroundColor: theme.colors.activeFill},
  activeBorder: {borderColor: theme.colors.activeBorder},
  pressed: {backgroundColor: theme.colors.pressed},
  disabled: {opacity: theme.disabledOpacity},
});
