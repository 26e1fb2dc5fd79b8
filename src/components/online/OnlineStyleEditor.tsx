import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {Style} from '../../model/style';
import {listStyleParts} from '../../model/styleRules';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {EditorScreen} from '../cartography/EditorScreen';
import {LayerPreview} from '../cartography/LayerPreview';
import {StyleFields} from '../cartography/style/StyleFields';
import {Button, ErrorCard, useAsyncAction, useDiscardGuard, useToast} from '../controls';
import {LayerDisplaySection} from '../layers/LayerDisplaySection';
import type {OnlineEditorProps} from './PagesLayerScreen';

export function OnlineStyleEditor({layer, pagesLayer}: OnlineEditorProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const toast = useToast();
  const updateLayer = useStore(workspaceStore, state => state.updateLayer);
  const [draft, setDraft] = useState<Style | null>(null);
  const leave = useDiscardGuard(draft !== null);
  const defaultStyle = draft ?? layer.defaultStyle;
  const previewLayer = useMemo(() => ({...layer, defaultStyle}), [layer, defaultStyle]);

  const save = useAsyncAction(async () => {
    await updateLayer<OnlineFeatureLayer>(layer.id, {defaultStyle});
    toast.show({message: t('style.saved')});
    leave();
  });

  return (
    <EditorScreen
      title={t('style.title')}
      subtitle={layer.name}
      map={<LayerPreview layer={previewLayer} />}
      footer={<Button grow label={t('common:save')} working={save.working} onPress={save.run} />}
    >
      <ErrorCard error={save.error} />
      <StyleFields
        parts={listStyleParts(pagesLayer.layer)}
        style={defaultStyle}
        onChange={setDraft}
      />
      <LayerDisplaySection layer={layer} />
    </EditorScreen>
  );
}
