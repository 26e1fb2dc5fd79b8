import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import type {FeatureIssue} from '../../model/protocol/analysis';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {Banner} from '../controls';
import {useShowMap} from '../layout/useShowMap';

const MAX_LISTED_ID_COUNT = 10;

/** Names the features that the last run repaired or left out, and offers to select them. */
export function FeatureIssues() {
  const {t} = useTranslation('analysis');
  const context = useWorkspaceContext();
  const showMap = useShowMap();
  const issues = useStore(analysisStore, state => state.report?.issues) ?? [];

  function selectInTable({layerId, featureIds}: FeatureIssue): void {
    context.getState(selectionStore).select(layerId, featureIds);
    showMap();
    context.getState(layoutStore).showTable(layerId);
  }

  return issues.map(issue => {
    const {kind, layerId, layerName, featureIds} = issue;
    const ids = featureIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
    const unlistedCount = featureIds.length - MAX_LISTED_ID_COUNT;
    const summary = t(`issues.${kind}`, {layer: layerName, count: featureIds.length});
    const list =
      unlistedCount > 0 ? t('result.moreIds', {ids, count: unlistedCount}) : t('result.ids', {ids});
    return (
      <Banner
        key={`${kind} ${layerId}`}
        rounded
        icon={TriangleAlert}
        message={`${summary}\n${list}`}
        action={{label: t('result.select'), onPress: () => selectInTable(issue)}}
      />
    );
  });
}
