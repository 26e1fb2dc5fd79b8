import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {useIsNarrow} from './useIsTablet';
import {useIsCramped} from './useKeyboardVisible';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button that switches what the screen shows. */
  titleAction?: {label: string; onPress(): void};
  /** Shows a back arrow. */
  onBack?(): void;
  /** Shows a cross instead, for a tool that is left rather than a screen. */
  onClose?(): void;
  /** Shown before the title when there is neither arrow nor cross. */
  leading?: ReactNode;
  /** Icon buttons or compact buttons. */
  actions?: ReactNode;
  /** From 0 to 1; draws a wizard's progress along the lower edge. */
  progress?: number;
}

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  onBack,
  onClose,
  leading,
  actions,
  progress,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const isCramped = useIsCramped();
  const isNarrow = useIsNarrow();
  const hasButton = Boolean(onBack ?? onClose);
  const titles = (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {titleAction && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
      </View>
      {subtitle ? (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={[styles.header, hasButton && styles.withButton, isCramped && styles.hidden]}>
      {onClose && <IconButton icon={X} label={t('close')} variant="plain" onPress={onClose} />}
      {onBack && !onClose && (
        <IconButton icon={ChevronLeft} label={t('back')} variant="plain" onPress={onBack} />
      )}
      {!hasButton && !isNarrow && leading}
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          onPress={() => titleAction.onPress()}
          style={({pressed}) => [styles.titles, pressed && styles.pressed]}
        >
          {titles}
        </Pressable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.actions}>{actions}</View>
      {progress !== undefined && <View style={[styles.progress, {width: `${progress * 100}%`}]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: theme.sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.md,
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
  },
  hidden: {display: 'none'},
  withButton: {paddingLeft: theme.spacing.xs, gap: theme.spacing.xs},
  titles: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs},
  title: {flexShrink: 1},
  pressed: {opacity: theme.disabledOpacity},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 6},
  progress: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
});
