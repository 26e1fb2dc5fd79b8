import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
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
  onBack,
  onClose,
  leading,
  actions,
  progress,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const hasButton = Boolean(onBack ?? onClose);
  return (
    <View style={[styles.header, hasButton && styles.withButton]}>
      {onClose && <IconButton icon={X} label={t('close')} variant="plain" onPress={onClose} />}
      {onBack && !onClose && (
        <IconButton icon={ChevronLeft} label={t('back')} variant="plain" onPress={onBack} />
      )}
      {!hasButton && leading}
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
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
  withButton: {paddingLeft: theme.spacing.xs, gap: theme.spacing.xs},
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 6},
  progress: {
    position: 'absolute',
    left: 0,
    bottom: -1,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
});
