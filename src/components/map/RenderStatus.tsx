import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../../i18n';
import type {ErrorCode} from '../../model/errors/codes';
import type {Layer} from '../../model/layer';
import {theme} from '../../theme';
import {Banner, ProgressBar, useDelayedFlag} from '../controls';
import type {SceneState} from './useMapScene';

/** The other causes stay until the user changes the layer. */
const RETRYABLE_CODES: ErrorCode[] = ['engineStopped', 'fileUnreadable', 'unexpected'];

interface RenderStatusProps {
  layers: Layer[];
  scene: SceneState;
}

/** A progress line over a map that is slow to draw, and a banner under one that has failed. */
export function RenderStatus({layers, scene}: RenderStatusProps) {
  const {t} = useTranslation('map');
  const {t: translateCommon} = useTranslation();
  const isSlow = useDelayedFlag(!scene.isComplete);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const failure = Object.entries(scene.errors).find(
    entry => !dismissedKeys.includes(JSON.stringify(entry)),
  );
  const isRetryable = failure && RETRYABLE_CODES.includes(failure[1].code);

  function describeFailure([sourceId, error]: NonNullable<typeof failure>): string {
    const {title, body} = describeError(error);
    const reason = isRetryable ? `${title}.` : `${title}. ${body}`;
    const name = layers.find(layer => layer.id === sourceId)?.name;
    return name ? t('layerNotDrawn', {name, reason}) : t('mapNotDrawn', {reason});
  }

  return (
    <>
      {isSlow && (
        <View style={styles.progress}>
          <ProgressBar fraction={null} label={t('drawing')} />
        </View>
      )}
      {failure && (
        <View style={styles.failure}>
          <Banner
            rounded
            tone="error"
            icon={TriangleAlert}
            message={describeFailure(failure)}
            action={
              isRetryable ? {label: translateCommon('retry'), onPress: scene.retry} : undefined
            }
            onDismiss={() => setDismissedKeys([...dismissedKeys, JSON.stringify(failure)])}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {position: 'absolute', top: -1, left: 0, right: 0, pointerEvents: 'none'},
  // Clear of the scale bar below and the tool bar beside it.
  failure: {
    position: 'absolute',
    left: theme.spacing.md,
    right: theme.sizes.mapTouchTarget + 2 * theme.spacing.lg,
    bottom: theme.sizes.mapTouchTarget + theme.spacing.sm,
    maxWidth: theme.sizes.maxContentWidth,
  },
});
