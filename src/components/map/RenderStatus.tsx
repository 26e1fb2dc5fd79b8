import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../../i18n';
import type {Layer} from '../../model/layer';
import {theme} from '../../theme';
import {Banner, ProgressBar, useDelayedFlag} from '../controls';
import type {SceneState} from './useMapScene';

interface RenderStatusProps {
  layers: Layer[];
  scene: SceneState;
}

/** A progress line over a map that is slow to draw, and a banner under one that has failed. */
export function RenderStatus({layers, scene}: RenderStatusProps) {
  const {t} = useTranslation('map');
  const {t: translateCommon} = useTranslation();
  const isSlow = useDelayedFlag(!scene.isComplete);
  const [failure] = Object.entries(scene.errors);

  function describeFailure([sourceId, error]: typeof failure): string {
    const {title, body} = describeError(error);
    const reason = `${title}. ${body}`;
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
            action={{label: translateCommon('retry'), onPress: scene.retry}}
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
