import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useContext, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../../i18n';
import {theme} from '../../theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {ScrollContext} from './ScrollArea';
import {Text} from './Text';

interface ErrorCardProps {
  /** Any thrown value or `SerializedError`. The card renders nothing for null or undefined. */
  error: unknown;
  onRetry?(): void;
  /** Chips or buttons under the text. */
  children?: ReactNode;
}

export function ErrorCard({error, onRetry, children}: ErrorCardProps) {
  const {t} = useTranslation();
  const scroll = useContext(ScrollContext);
  const cardRef = useRef<View>(null);
  const revealedCard = useRef<View | null>(null);
  if (error === null || error === undefined) {
    return null;
  }

  function revealOnce(): void {
    if (revealedCard.current !== cardRef.current) {
      revealedCard.current = cardRef.current;
      scroll?.revealView(cardRef.current);
    }
  }

  const {title, body} = describeError(error);
  return (
    <View ref={cardRef} role="alert" onLayout={revealOnce} style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={CircleAlert} color="error" />
        <Text variant="button" color="error" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text selectable variant="secondary" color="textSecondary">
        {body}
      </Text>
      {children}
      {onRetry && (
        <Button
          compact
          variant="secondary"
          label={t('retry')}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.sm,
    padding: 14,
    backgroundColor: theme.colors.errorFill,
    borderColor: theme.colors.errorBorder,
    borderRadius: theme.radii.lg,
    borderWidth: 1,
  },
  heading: {flexDirection: 'row', gap: theme.spacing.sm},
  title: {flex: 1},
  retry: {alignSelf: 'flex-start'},
});
