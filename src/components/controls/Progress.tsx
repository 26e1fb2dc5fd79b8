import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {formatPercent} from '../../i18n';
import {theme} from '../../theme';
import {Button} from './Button';
import {Card} from './Card';
import {Column, Row} from './Stack';
import {Text} from './Text';

const PROGRESS_DELAY_MS = 300;
const SWEEP_DURATION_MS = 1100;

/** Becomes true once `active` has held for 300 ms, so that quick work shows no progress. */
export function useDelayedFlag(active: boolean): boolean {
  const [hasElapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!active) {
      return undefined;
    }
    const timer = setTimeout(() => setElapsed(true), PROGRESS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setElapsed(false);
    };
  }, [active]);
  return active && hasElapsed;
}

function SweepingFill() {
  const position = useSharedValue(0);
  useEffect(() => {
    position.value = withRepeat(withTiming(1, {duration: SWEEP_DURATION_MS}), -1);
  }, [position]);
  const sweepStyle = useAnimatedStyle(() => ({left: `${position.value * 135 - 35}%`}));
  return <Animated.View style={[styles.fill, styles.sweep, sweepStyle]} />;
}

/** `fraction` runs from 0 to 1; null means unknown. */
export function ProgressBar({fraction, label}: {fraction: number | null; label: string}) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuetext={fraction === null ? undefined : formatPercent(fraction)}
      style={styles.track}
    >
      {fraction === null ? (
        <SweepingFill />
      ) : (
        <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
      )}
    </View>
  );
}

interface ProgressCardProps {
  /** The card appears 300 ms after this becomes true. */
  working: boolean;
  label?: string;
  fraction?: number | null;
  onCancel?(): void;
}

export function ProgressCard({working, label, fraction = null, onCancel}: ProgressCardProps) {
  const {t} = useTranslation();
  if (!useDelayedFlag(working)) {
    return null;
  }
  const text = label ?? t('working');
  return (
    <Card>
      <Row gap="md">
        <Column grow gap="sm">
          <Row>
            <Text variant="smallLabel" numberOfLines={2} style={styles.label}>
              {text}
            </Text>
            {fraction !== null && (
              <Text variant="cell" color="textSecondary">
                {formatPercent(fraction)}
              </Text>
            )}
          </Row>
          <ProgressBar fraction={fraction} label={text} />
        </Column>
        {onCancel && <Button compact variant="secondary" label={t('cancel')} onPress={onCancel} />}
      </Row>
    </Card>
  );
}

/** Fills its parent while content loads; the spinner appears after 300 ms. */
export function LoadingView() {
  const {t} = useTranslation();
  const isVisible = useDelayedFlag(true);
  return (
    <View style={styles.loading}>
      {isVisible && <ActivityIndicator aria-label={t('working')} color={theme.colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
  fill: {height: 3, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent},
  sweep: {width: '35%'},
  label: {flex: 1},
  loading: {flexGrow: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center'},
});
