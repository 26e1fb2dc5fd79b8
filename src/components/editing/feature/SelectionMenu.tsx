import Combine from 'lucide-react-native/icons/combine';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listEditableLayers} from '../../../model/editing/shownLayers';
import {countIds} from '../../../model/featureIds';
import {useStore} from '../../../stores/context/useStore';
import {countSelected, mapSelectionStore} from '../../../stores/editing/mapSelectionStore';
import {selectionStore} from '../../../stores/workspace/selectionStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {ActionMenu, ListGroup, ListRow, Sheet, useToast} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {formatNumber} from '../../../i18n';
import {MergeSheet} from './MergeSheet';
import {useFeatureActions} from './useFeatureActions';

/** The actions on the selection. One that spans layers is first narrowed to a layer. */
export function SelectionMenu({onClose}: {onClose(): void}) {
  const {t} = useTranslation('editing');
  const toast = useToast();
  const {selection, setSelection} = useStore(selectionStore, state => state);
  const zoomToSelection = useStore(mapSelectionStore, state => state.zoomToSelection);
  const allLayers = useStore(workspaceStore, state => state.layers);
  const layers = listEditableLayers(allLayers).filter(({id}) => selection[id]);
  const listActions = useFeatureActions();
  const [isMerging, setMerging] = useState(false);
  const title = t('select.count', {count: countSelected(selection)});

  if (layers.length !== 1) {
    const zoomAndClose = () => zoomToSelection().then(onClose, toast.showError);
    return (
      <Sheet title={title} subtitle={t('select.oneLayerOnly')} onClose={onClose}>
        <ListGroup>
          {layers.map(layer => (
            <ListRow
              key={layer.id}
              chevron
              icon={getLayerIcon(layer)}
              title={layer.name}
              value={formatNumber(countIds(selection[layer.id]))}
              onPress={() => setSelection({[layer.id]: selection[layer.id]})}
            />
          ))}
          <ListRow icon={ScanSearch} title={t('select.zoom')} onPress={zoomAndClose} />
        </ListGroup>
      </Sheet>
    );
  }

  const [{id: layerId, name, geometryKinds}] = layers;
  const featureIds = selection[layerId];
  if (isMerging) {
    return <MergeSheet layerId={layerId} featureIds={featureIds} onClose={onClose} />;
  }
  const {viewActions, editActions, vertexAction, deleteAction} = listActions({
    layerId,
    featureIds,
    geometryKinds,
  });
  return (
    <ActionMenu
      title={title}
      subtitle={name}
      actions={[vertexAction, ...editActions, ...viewActions, deleteAction]}
      onClose={onClose}
    >
      {countIds(featureIds) > 1 && (
        <ListGroup>
          <ListRow
            chevron
            icon={Combine}
            title={t('actions.merge')}
            onPress={() => setMerging(true)}
          />
        </ListGroup>
      )}
    </ActionMenu>
  );
}
