import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {VectorLayer} from '../../../model/layer';
import type {LabelRule} from '../../../model/style';
import {styleStore} from '../../../stores/cartography/styleStore';
import {useStore} from '../../../stores/context/useStore';
import {useUndoToast} from '../../table/useUndoToast';
import {LabelsEditor} from './LabelsEditor';

export function LocalLabelsEditor({layer}: {layer: VectorLayer}) {
  const {t} = useTranslation('cartography');
  const showUndoToast = useUndoToast();
  const setLabelRule = useStore(styleStore, state => state.setLabelRule);
  const createPreviewLayer = useCallback(
    (labelRule: LabelRule | null) => ({...layer, labelRule}),
    [layer],
  );

  async function saveRule(rule: LabelRule | null): Promise<void> {
    await setLabelRule(layer.id, rule);
    showUndoToast(t(rule ? 'labels.saved' : 'labels.removed'));
  }

  return <LabelsEditor layer={layer} createPreviewLayer={createPreviewLayer} saveRule={saveRule} />;
}
