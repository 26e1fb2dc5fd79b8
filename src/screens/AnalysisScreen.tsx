import Blend from 'lucide-react-native/icons/blend';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AnalysisWorkbench} from '../components/analysis/AnalysisWorkbench';
import {useAnalysisForm} from '../components/analysis/useAnalysisForm';
import {EmptyState, Screen} from '../components/controls';
import {useShowMap} from '../components/layout/useShowMap';
import {createLayerChoice, resolveForm} from '../model/analysis/form';
import type {ScreenProps} from '../navigation/routes';
import {analysisStore} from '../stores/analysis/analysisStore';
import {useStore} from '../stores/context/useStore';
import {layoutStore} from '../stores/shell/layoutStore';
import {selectionStore} from '../stores/workspace/selectionStore';
import {workspaceStore} from '../stores/workspace/workspaceStore';

export function AnalysisScreen({route}: ScreenProps<'Analysis'>) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  const layers = useStore(workspaceStore, state => state.layers);
  const selection = useStore(selectionStore, state => state.selection);
  const openDataSheet = useStore(layoutStore, state => state.openDataSheet);
  const dismissOutcome = useStore(analysisStore, state => state.dismissOutcome);
  const showMap = useShowMap();
  const resolved = resolveForm(form, layers, selection);

  const layerId = route.params?.layerId;
  useEffect(() => {
    if (layerId) {
      updateForm({input: createLayerChoice(layerId)});
    }
  }, [layerId, updateForm]);
  // A result that the user has seen is cleared when the screen closes.
  useEffect(() => dismissOutcome, [dismissOutcome]);

  function addData(): void {
    showMap();
    openDataSheet();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={resolved ? t(`subtitles.${form.type}`) : undefined}
      scroll={!resolved}
    >
      {resolved ? (
        <AnalysisWorkbench resolved={resolved} />
      ) : (
        <EmptyState
          icon={Blend}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{label: t('empty.action'), onPress: addData}}
        />
      )}
    </Screen>
  );
}
