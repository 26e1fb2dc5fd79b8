import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {LabelRule} from '../../model/style';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {createOnlineLabels, setOnlineLabelRule} from '../../stores/online/pagesLayer';
import {LabelsEditor} from '../cartography/labels/LabelsEditor';
import {useToast} from '../controls';
import type {OnlineEditorProps} from './PagesLayerScreen';

export function OnlineLabelsEditor({layer, pagesLayer}: OnlineEditorProps) {
  const {t} = useTranslation('cartography');
  const context = useWorkspaceContext();
  const toast = useToast();
  const createPreviewLayer = useCallback(
    (rule: LabelRule | null) => ({...layer, labels: createOnlineLabels(pagesLayer, rule)}),
    [layer, pagesLayer],
  );

  async function saveRule(rule: LabelRule | null): Promise<void> {
    await setOnlineLabelRule(context, pagesLayer, rule);
    toast.show({message: t(rule ? 'labels.saved' : 'labels.removed')});
  }

  return (
    <LabelsEditor
      layer={{...pagesLayer.layer, labelRule: layer.labels?.rule ?? null}}
      featurePages={pagesLayer.featurePages}
      createPreviewLayer={createPreviewLayer}
      saveRule={saveRule}
    />
  );
}
