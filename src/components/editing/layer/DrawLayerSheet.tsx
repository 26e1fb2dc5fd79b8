import PenTool from 'lucide-react-native/icons/pen-tool';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listEditableLayers} from '../../../model/editing/shownLayers';
import type {GeometryKind} from '../../../model/geometry';
import type {VectorLayer} from '../../../model/layer';
import {useStore} from '../../../stores/context/useStore';
import {toolLaunchStore} from '../../../stores/editing/toolLaunchStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {Button, EmptyState, ListGroup, ListRow, Sheet, useToast} from '../../controls';
import {getLayerIcon} from '../../layers/layerIcon';
import {NewLayerSheet} from '../NewLayerSheet';
import {GEOMETRY_KINDS} from './geometryKinds';

function listDrawableKinds({geometryKinds}: VectorLayer): GeometryKind[] {
  return geometryKinds.length === 1 ? geometryKinds : GEOMETRY_KINDS;
}

/** Asks which layer to draw in, and starts the tool. */
export function DrawLayerSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('editing');
  const toast = useToast();
  const layers = listEditableLayers(useStore(workspaceStore, state => state.layers));
  const startDrawing = useStore(toolLaunchStore, state => state.startDrawing);
  const [isCreating, setCreating] = useState(false);

  function drawInLayer(layerId: string, kind: GeometryKind): void {
    onClose();
    startDrawing(layerId, kind).catch(toast.showError);
  }

  if (isCreating) {
    return <NewLayerSheet onClose={onClose} onCreated={drawInLayer} />;
  }
  const footer = (
    <Button
      grow
      icon={Plus}
      variant={layers.length > 0 ? 'secondary' : 'primary'}
      label={t('layer.title')}
      onPress={() => setCreating(true)}
    />
  );
  return (
    <Sheet title={t('draw.chooseLayer')} icon={PenTool} footer={footer} onClose={onClose}>
      {layers.length === 0 ? (
        <EmptyState
          icon={PenTool}
          title={t('draw.noLayerTitle')}
          message={t('draw.noLayerMessage')}
        />
      ) : (
        <ListGroup>
          {layers.flatMap(layer =>
            listDrawableKinds(layer).map(kind => (
              <ListRow
                key={`${layer.id} ${kind}`}
                icon={getLayerIcon({...layer, geometryKinds: [kind]})}
                title={layer.name}
                value={t(`kinds.${kind}`)}
                onPress={() => drawInLayer(layer.id, kind)}
              />
            )),
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
