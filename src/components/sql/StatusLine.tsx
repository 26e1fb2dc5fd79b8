import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatNumber} from '../../i18n';
import {theme} from '../../theme';
import {Column, Icon, Row, Text} from '../controls';

interface StatusLineProps {
  message: string;
  detail?: string;
  durationMs: number;
  children?: ReactNode;
}

/** Says what a successful statement did and how long it took. */
export function StatusLine({message, detail, durationMs, children}: StatusLineProps) {
  const {t} = useTranslation('sql');
  const seconds = formatNumber(durationMs / 1000, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return (
    <Row role="status" style={[styles.line, Boolean(children) && styles.withButtons]}>
      <Icon icon={CircleCheck} size={17} color="success" />
      <Column grow style={styles.texts}>
        <Text variant="cell" numberOfLines={2}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="secondary" color="textTertiary">
        {t('seconds', {value: seconds})}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing.lg},
  withButtons: {paddingRight: theme.spacing.xs},
  texts: {gap: 0, paddingVertical: theme.spacing.xs},
});
