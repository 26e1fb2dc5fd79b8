import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VectorLayer} from '../../model/layer';
import {getMapBounds} from '../../model/mapBounds';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {ANALYSIS_PREVIEW_STYLE} from '../../theme/analysisStyles';
import {Tag} from '../controls';
import {MapCanvas} from '../map/MapCanvas';
import type {PreviewState} from './useAnalysisPreview';

interface AnalysisMapProps extends PreviewState {
  /** The layers that take part; the map shows only these, even when they are hidden. */
  inputLayerId: string;
  otherLayerId: string | undefined;
  resultLayer: VectorLayer | undefined;
}

/** Shows the input layers under the preview, or under the layer that was just added. */
export function AnalysisMap({
  inputLayerId,
  otherLayerId,
  resultLayer,
  ...previewState
}: AnalysisMapProps) {
  const {preview} = previewState;
  const allLayers = useStore(workspaceStore, state => state.layers);
  const crs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const resultLayerId = resultLayer?.id;
  const layers = useMemo(
    () =>
      allLayers
        .filter(({id}) => [inputLayerId, otherLayerId, resultLayerId].includes(id))
        .map(layer => ({...layer, visible: true, scaleRange: {min: null, max: null}})),
    [allLayers, inputLayerId, otherLayerId, resultLayerId],
  );
  const overlays = useMemo(
    () =>
      preview && crs ? [{geometries: preview.geometries, crs, style: ANALYSIS_PREVIEW_STYLE}] : [],
    [preview, crs],
  );
  // The view stays where it is while an invalid form has no preview.
  const bounds = useRef(preview?.bounds);
  const resultBounds =
    crs && resultLayer?.bounds && getMapBounds(resultLayer.bounds, resultLayer.crs, crs);
  bounds.current = resultBounds ?? preview?.bounds ?? bounds.current;

  return (
    <>
      <MapCanvas layers={layers} overlays={overlays} initialBounds={bounds.current} />
      <View style={styles.caption}>
        <PreviewCaption {...previewState} />
      </View>
    </>
  );
}

function PreviewCaption({preview, hasFailed}: PreviewState) {
  const {t} = useTranslation('analysis');
  if (!preview) {
    return hasFailed ? <Tag tone="warning" label={t('preview.failed')} /> : null;
  }
  const {sampleCount, inputCount, geometries} = preview;
  const isSample = sampleCount < inputCount;
  if (geometries.length === 0) {
    return (
      <Tag
        tone="warning"
        label={isSample ? t('preview.emptySample', {sampleCount}) : t('preview.empty')}
      />
    );
  }
  return (
    <Tag
      tone="accent"
      label={isSample ? t('preview.sample', {sampleCount, inputCount}) : t('preview.whole')}
    />
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: theme.spacing.sm,
    bottom: theme.spacing.sm,
    pointerEvents: 'none',
  },
});
