import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Move from 'lucide-react-native/icons/move';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Scissors from 'lucide-react-native/icons/scissors';
import Spline from 'lucide-react-native/icons/spline';
import SquareDot from 'lucide-react-native/icons/square-dot';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {countIds, listIds, type FeatureIds} from '../../../model/featureIds';
import type {GeometryKind} from '../../../model/geometry';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {identifyStore} from '../../../stores/editing/identifyStore';
import {toolLaunchStore} from '../../../stores/editing/toolLaunchStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {mapViewStore} from '../../../stores/map/mapViewStore';
import {layoutStore} from '../../../stores/shell/layoutStore';
import {tableEditStore} from '../../../stores/table/tableEditStore';
import {useToast, type MenuAction} from '../../controls';
import {useUndoToast} from '../../table/useUndoToast';
import {useDraftGuard} from '../useDraftGuard';

interface FeatureTarget {
  layerId: string;
  featureIds: FeatureIds;
  geometryKinds: GeometryKind[];
}

/** Returns the function that lists what can be done to one feature, or to several of one layer. */
export function useFeatureActions() {
  const {t} = useTranslation('editing');
  const context = useWorkspaceContext();
  const toast = useToast();
  const showUndoToast = useUndoToast();
  const guardDraft = useDraftGuard();

  return ({layerId, featureIds, geometryKinds}: FeatureTarget) => {
    const {startMoving, startCutting, startVertexEditing} = context.getState(toolLaunchStore);
    const {zoomToFeatures, panToFeatures} = context.getState(mapViewStore);
    const closeSheet = context.getState(identifyStore).close;
    const isSingle = countIds(featureIds) === 1;

    async function deleteFeatures(): Promise<void> {
      await context.getState(tableEditStore).deleteRows(layerId, featureIds);
      closeSheet();
      showUndoToast(t('saved.deleted', {count: countIds(featureIds)}));
    }

    function showTable(): void {
      closeSheet();
      context.getState(toolStore).suspend();
      context.getState(layoutStore).showTable(layerId);
    }

    const viewActions: MenuAction[] = [
      {
        label: t(isSingle ? 'actions.zoom' : 'select.zoom'),
        icon: ScanSearch,
        onPress: () => zoomToFeatures(layerId, featureIds).then(closeSheet),
      },
      {
        label: t(isSingle ? 'actions.pan' : 'select.pan'),
        icon: Crosshair,
        onPress: () => panToFeatures(layerId, featureIds).then(closeSheet),
      },
      {label: t('actions.table'), icon: Table, onPress: showTable},
    ];
    const editActions: (MenuAction | false)[] = [
      {
        label: t('actions.move'),
        icon: Move,
        onPress: () => guardDraft(() => startMoving('move', layerId, featureIds)),
      },
      {
        label: t('actions.duplicate'),
        icon: Copy,
        onPress: () => guardDraft(() => startMoving('duplicate', layerId, featureIds)),
      },
      geometryKinds.some(kind => kind !== 'point') && {
        label: t('actions.split'),
        icon: Scissors,
        onPress: () => guardDraft(() => startCutting('split', layerId, featureIds)),
      },
      geometryKinds.includes('polygon') && {
        label: t('actions.hole'),
        icon: SquareDot,
        onPress: () => guardDraft(() => startCutting('hole', layerId, featureIds)),
      },
    ];
    const deleteAction: MenuAction = {
      label: t('actions.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => deleteFeatures().catch(toast.showError),
    };
    const vertexAction: MenuAction | false = isSingle && {
      label: t('feature.editVerticesLabel'),
      icon: Spline,
      onPress: () => guardDraft(() => startVertexEditing(layerId, listIds(featureIds, 1)[0])),
    };
    return {viewActions, editActions, vertexAction, deleteAction};
  };
}
