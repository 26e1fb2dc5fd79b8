import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ResolvedForm} from '../../model/analysis/form';
import {needsOtherLayer} from '../../model/analysis/operation';
import {isVectorLayer} from '../../model/layer';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {useIsWide, useKeyboardVisible} from '../controls';
import {AnalysisFormPanel} from './AnalysisFormPanel';
import {AnalysisMap} from './AnalysisMap';
import {AnalysisResultPanel} from './AnalysisResultPanel';
import {useAnalysisPreview} from './useAnalysisPreview';

/** Of the window's height, in portrait. */
const MAP_HEIGHT_FRACTION = 0.26;
const SIDE_PANEL_WIDTH = 400;

/** The live map with the form, or with the result of the last run. */
export function AnalysisWorkbench({resolved}: {resolved: ResolvedForm}) {
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardVisible();
  const {height} = useWindowDimensions();
  const isRunning = useStore(analysisStore, state => state.isRunning);
  const hasOtherLayer = useStore(analysisStore, state => needsOtherLayer(state.form.type));
  const resultLayerId = useStore(analysisStore, state => state.resultLayerId);
  const resultLayer = useStore(workspaceStore, state =>
    state.layers.filter(isVectorLayer).find(layer => layer.id === resultLayerId),
  );
  const previewState = useAnalysisPreview(resultLayer ? null : resolved.request, isRunning);
  const portraitMapStyle = {
    height: isKeyboardVisible ? 0 : Math.round(height * MAP_HEIGHT_FRACTION),
  };

  return (
    <View style={isWide ? styles.row : styles.fill}>
      <View style={[styles.map, isWide ? styles.fill : portraitMapStyle]}>
        <AnalysisMap
          {...previewState}
          inputLayerId={resolved.inputLayer.id}
          otherLayerId={hasOtherLayer ? resolved.otherLayer.id : undefined}
          resultLayer={resultLayer}
        />
      </View>
      <View style={isWide ? styles.sidePanel : styles.fill}>
        {resultLayer ? (
          <AnalysisResultPanel layer={resultLayer} />
        ) : (
          <AnalysisFormPanel
            resolved={resolved}
            measureMethods={previewState.preview?.measureMethods}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row-reverse'},
  map: {overflow: 'hidden'},
  sidePanel: {width: SIDE_PANEL_WIDTH, maxWidth: '60%'},
});
