import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {MAX_COPY_FEATURE_COUNT} from '../../model/online/limits';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import type {Style} from '../../model/style';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {copyOnlineLayer} from '../../stores/online/copyOnlineLayer';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {
  ColorField,
  ErrorCard,
  ListGroup,
  ListRow,
  ProgressCard,
  Section,
  useAsyncAction,
  useToast,
} from '../controls';

function setStrokeColor(style: Style, color: string): Style {
  const {outline, line, symbol} = style;
  return {
    ...style,
    outline: {...outline, color},
    line: {...line, color},
    symbol: {...symbol, color},
  };
}

/** The local copy and the colors of a WFS or database layer. */
export function OnlineFeatureOptions({layer}: {layer: OnlineFeatureLayer}) {
  const {t} = useTranslation('online');
  const context = useWorkspaceContext();
  const toast = useToast();
  const updateLayer = useStore(workspaceStore, state => state.updateLayer);
  const style = layer.defaultStyle;
  const setStyle = (defaultStyle: Style) =>
    updateLayer<OnlineFeatureLayer>(layer.id, {defaultStyle}).catch(toast.showError);

  const copying = useAsyncAction(async control => {
    await copyOnlineLayer(context, layer, control);
    toast.show({message: t('properties.copied')});
  });

  return (
    <>
      <ListGroup note={t('properties.copyHint', {limit: MAX_COPY_FEATURE_COUNT})}>
        <ListRow
          icon={Download}
          title={t('properties.copy')}
          disabled={copying.working}
          onPress={copying.run}
        />
      </ListGroup>
      <ProgressCard
        working={copying.working}
        label={t('properties.copying')}
        fraction={copying.progress}
        onCancel={copying.cancel}
      />
      <ErrorCard error={copying.error} />
      <Section title={t('properties.colors')}>
        <ColorField
          label={t('properties.fillColor')}
          value={style.fill.color ?? style.line.color}
          onChange={color => setStyle({...style, fill: {...style.fill, color}})}
        />
        <ColorField
          label={t('properties.strokeColor')}
          value={style.line.color}
          onChange={color => setStyle(setStrokeColor(style, color))}
        />
      </Section>
    </>
  );
}
