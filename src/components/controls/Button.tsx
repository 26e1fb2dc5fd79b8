import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {theme, type ColorName} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {useIsNarrow} from './useIsTablet';

interface ButtonColors {
  fill: ColorName;
  pressedFill: ColorName;
  border: ColorName;
  content: ColorName;
}

const VARIANTS = {
  primary: {
    fill: 'primary',
    pressedFill: 'primaryPressed',
    border: 'transparent',
    content: 'onPrimary',
  },
  secondary: {fill: 'raised', pressedFill: 'pressed', border: 'borderStrong', content: 'text'},
  danger: {fill: 'errorFill', pressedFill: 'errorBorder', border: 'errorBorder', content: 'error'},
  ghost: {
    fill: 'transparent',
    pressedFill: 'pressed',
    border: 'transparent',
    content: 'activeText',
  },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** 44 dp high instead of 50, for headers and bars. */
  compact?: boolean;
  /** On a narrow screen, keeps the icon and drops the label instead of the reverse. */
  collapsible?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  working?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  collapsible,
  grow,
  disabled,
  working,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {fill, pressedFill, border, content} = VARIANTS[variant];
  const isNarrow = useIsNarrow();
  const showsIcon = !isNarrow || collapsible;
  const showsLabel = !isNarrow || !collapsible;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={working}
      disabled={disabled || working}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {
          backgroundColor: theme.colors[pressed ? pressedFill : fill],
          borderColor: theme.colors[border],
        },
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {working ? (
        <ActivityIndicator size="small" color={theme.colors[content]} />
      ) : (
        icon && showsIcon && <Icon icon={icon} size={18} color={content} />
      )}
      {showsLabel && (
        <Text
          variant="button"
          color={content}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  compact: {
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.md,
  },
  grow: {flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.spacing.sm},
  disabled: {opacity: theme.disabledOpacity},
  label: {flexShrink: 1, paddingVertical: 2},
});
