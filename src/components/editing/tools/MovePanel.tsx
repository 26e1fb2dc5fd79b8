import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import type {MoveDraft} from '../../../model/editing/tool';
import type {Position} from '../../../model/geometry';
import {useStore} from '../../../stores/context/useStore';
import {featureEditStore} from '../../../stores/editing/featureEditStore';
import {Row, useAsyncAction} from '../../controls';
import type {MapCamera} from '../../map/useMapCamera';
import {useUndoToast} from '../../table/useUndoToast';
import {LocatedPositionButton, TypedPositionButton} from './positionButtons';
import {PanelButton, PanelHint, ToolPanel} from './ToolPanel';
import {useCrosshair} from './useCrosshair';

/** Moves or copies features, so that their anchor vertex lands on the chosen position. */
export function MovePanel({draft, camera}: {draft: MoveDraft; camera: MapCamera}) {
  const {t} = useTranslation('editing');
  const saveMove = useStore(featureEditStore, state => state.saveMove);
  const showUndoToast = useUndoToast();
  const takeCrosshair = useCrosshair(camera);

  async function moveTo(target: Position): Promise<void> {
    await saveMove(draft, target);
    showUndoToast(t(`saved.${draft.type}`));
  }

  const moveToCrosshair = useAsyncAction(() => takeCrosshair(moveTo));
  const source = {crs: draft.crs, disabled: moveToCrosshair.working, onPosition: moveTo};
  const summary = (
    <Row>
      <PanelHint text={t('tool.moveHint')} />
      <TypedPositionButton
        {...source}
        origin={draft.anchor}
        submitLabel={t(`actions.${draft.type}`)}
      />
    </Row>
  );
  return (
    <ToolPanel summary={summary}>
      <LocatedPositionButton {...source} />
      <PanelButton
        grow
        icon={Check}
        label={t(draft.type === 'move' ? 'tool.moveHere' : 'tool.copyHere')}
        working={moveToCrosshair.working}
        onPress={moveToCrosshair.run}
      />
    </ToolPanel>
  );
}
