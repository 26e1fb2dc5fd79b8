import ChartPie from 'lucide-react-native/icons/chart-pie';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ThemeWizard} from '../components/cartography/thematic/ThemeWizard';
import {EmptyState, LoadingView, Screen, useLatestResult} from '../components/controls';
import {useShowMap} from '../components/layout/useShowMap';
import {isVectorLayer, type VectorLayer} from '../model/layer';
import type {ThematicLayer} from '../model/thematicLayer';
import type {ScreenProps} from '../navigation/routes';
import {thematicStore} from '../stores/cartography/thematicStore';
import {useStore} from '../stores/context/useStore';
import {layoutStore} from '../stores/shell/layoutStore';
import {workspaceStore} from '../stores/workspace/workspaceStore';

/** Opens at the classes, or at the fields when those were deleted or have lost their values. */
function ReopenedWizard({layer, layers}: {layer: ThematicLayer; layers: VectorLayer[]}) {
  const {t} = useTranslation('cartography');
  const summarizeTheme = useStore(thematicStore, state => state.summarizeTheme);
  const [savedLayer] = useState(layer);
  const loadDraft = useCallback(async () => {
    const {baseLayerId, theme} = savedLayer;
    return {theme, validTheme: theme, summary: await summarizeTheme(baseLayerId, theme)};
  }, [savedLayer, summarizeTheme]);
  const {value: draft = null, isCurrent} = useLatestResult(loadDraft);
  if (!isCurrent) {
    return (
      <Screen title={t('thematic.title')}>
        <LoadingView />
      </Screen>
    );
  }
  return (
    <ThemeWizard
      layers={layers}
      initialLayerId={savedLayer.baseLayerId}
      initialStep={draft ? 'appearance' : 'fields'}
      saved={{layer: savedLayer, draft}}
    />
  );
}

export function ThematicScreen({route}: ScreenProps<'Thematic'>) {
  const {t} = useTranslation('cartography');
  const allLayers = useStore(workspaceStore, state => state.layers);
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  const showMap = useShowMap();
  const layers = allLayers.filter(isVectorLayer);
  const givenLayer = allLayers.find(layer => layer.id === route.params?.layerId);

  function addData(): void {
    showMap();
    openDataSheet();
  }

  if (givenLayer?.kind === 'thematic') {
    return <ReopenedWizard layer={givenLayer} layers={layers} />;
  }
  if (layers.length === 0) {
    return (
      <Screen title={t('thematic.title')}>
        <EmptyState
          icon={ChartPie}
          title={t('thematic.empty.title')}
          message={t('thematic.empty.message')}
          action={{label: t('thematic.empty.action'), onPress: addData}}
        />
      </Screen>
    );
  }
  const baseLayer = layers.find(layer => layer === givenLayer);
  return (
    <ThemeWizard
      layers={layers}
      initialLayerId={(baseLayer ?? layers[0]).id}
      initialStep={baseLayer ? 'type' : 'layer'}
      saved={null}
    />
  );
}
