import Move from 'lucide-react-native/icons/move';
import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {toolLaunchStore} from '../../stores/editing/toolLaunchStore';
import {IconButton} from '../controls';
import {useSelectedIds} from '../table/useTableLayer';
import {useDraftGuard} from './useDraftGuard';

/** The icon button of the table's selection bar that moves the selected features on the map. */
export function MoveSelectionButton({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation('editing');
  const startMoving = useStore(toolLaunchStore, state => state.startMoving);
  const selectedIds = useSelectedIds(layer.id);
  const guardDraft = useDraftGuard();
  return (
    <IconButton
      icon={Move}
      label={t('actions.moveSelection')}
      disabled={layer.state !== 'ready'}
      onPress={() => guardDraft(() => startMoving('move', layer.id, selectedIds))}
    />
  );
}
