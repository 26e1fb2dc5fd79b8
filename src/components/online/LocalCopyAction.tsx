import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {MAX_COPY_FEATURE_COUNT} from '../../model/online/limits';
import type {OnlineFeatureLayer} from '../../model/onlineLayer';
import {useWorkspaceContext} from '../../stores/context/useStore';
import {copyOnlineLayer} from '../../stores/online/copyOnlineLayer';
import {ErrorCard, ListGroup, ListRow, ProgressCard, useAsyncAction, useToast} from '../controls';

/** Saves a WFS or database layer as a local one. */
export function LocalCopyAction({layer}: {layer: OnlineFeatureLayer}) {
  const {t} = useTranslation('online');
  const context = useWorkspaceContext();
  const toast = useToast();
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
    </>
  );
}
