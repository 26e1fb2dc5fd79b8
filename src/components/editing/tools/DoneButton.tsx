import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import type {CutDraft, DrawDraft, VertexDraft} from '../../../model/editing/tool';
import {getVectorLayer} from '../../../model/layer';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {featureEditStore} from '../../../stores/editing/featureEditStore';
import {toolStore} from '../../../stores/editing/toolStore';
import {useAsyncAction, useToast} from '../../controls';
import {useUndoToast} from '../../table/useUndoToast';
import {PanelButton} from './ToolPanel';

interface DoneButtonProps {
  draft: DrawDraft | CutDraft | VertexDraft;
  disabled: boolean;
}

/** Saves the draft, or first opens the form of a new feature that has attributes. */
export function DoneButton({draft, disabled}: DoneButtonProps) {
  const {t} = useTranslation(['editing', 'common']);
  const context = useWorkspaceContext();
  const toast = useToast();
  const showUndoToast = useUndoToast();

  const finish = useAsyncAction(async () => {
    const {fields} = getVectorLayer(context.repository.state.layers, draft.layerId);
    if (draft.type === 'draw' && fields.length > 0) {
      context.getState(toolStore).update({...draft, isFormOpen: true});
      return;
    }
    await context
      .getState(featureEditStore)
      .saveDraft(draft)
      .then(() => showUndoToast(t(`saved.${draft.type}`)), toast.showError);
  });

  return (
    <PanelButton
      variant="secondary"
      icon={Check}
      label={t('common:done')}
      disabled={disabled}
      working={finish.working}
      onPress={finish.run}
    />
  );
}
