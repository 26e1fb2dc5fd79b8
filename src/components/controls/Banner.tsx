import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon, type IconComponent} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {TONES, type Tone} from './tones';
import {useIsNarrow} from './useIsTablet';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
  /** For use among cards rather than from edge to edge. */
  rounded?: boolean;
}

export function Banner({message, tone = 'warning', icon, action, onDismiss, rounded}: BannerProps) {
  const {t} = useTranslation();
  const {fill, content} = TONES[tone];
  const isNarrow = useIsNarrow();
  return (
    <View
      role="status"
      style={[styles.banner, rounded && styles.rounded, {backgroundColor: theme.colors[fill]}]}
    >
      {icon && !isNarrow && <Icon icon={icon} size={18} color={content} />}
      <Text variant="secondary" color={content} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          style={({pressed}) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="smallLabel" color={content} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('close')}
          variant="plain"
          color={content}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.sm,
  },
  rounded: {borderRadius: theme.radii.md, paddingLeft: theme.spacing.md},
  message: {flex: 1, paddingVertical: theme.spacing.sm},
  action: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.sm,
  },
  actionLabel: {fontFamily: theme.fonts.semiBold},
  pressed: {opacity: theme.disabledOpacity},
});
