import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TILE_CACHE_BYTES} from '../../model/limits';
import {useAppContext, useStore} from '../../stores/context/useStore';
import {tileCacheStore} from '../../stores/online/tileCacheStore';
import {
  ErrorCard,
  ListGroup,
  ListRow,
  ProgressCard,
  useAsyncAction,
  useDialogs,
  useToast,
} from '../controls';

/** The tile cache's section of Settings. */
export function TileCacheSettings() {
  const {t} = useTranslation(['online', 'common']);
  const {reportError} = useAppContext();
  const dialogs = useDialogs();
  const toast = useToast();
  const {cache, byteCount} = useStore(tileCacheStore, state => state);
  useEffect(() => {
    cache.load().catch(reportError);
  }, [cache, reportError]);

  const clearing = useAsyncAction(async () => {
    await cache.clear();
    toast.show({message: t('cache.cleared')});
  });

  async function clearIfConfirmed(): Promise<void> {
    const confirmation = {
      title: t('cache.confirmTitle'),
      message: t('cache.confirmMessage'),
      confirmLabel: t('common:clear'),
      destructive: true,
    };
    if (await dialogs.confirm(confirmation)) {
      await clearing.run();
    }
  }

  return (
    <>
      <ListGroup title={t('cache.title')} note={t('cache.note')}>
        <ListRow
          icon={HardDrive}
          title={t('cache.used')}
          value={
            byteCount === null
              ? '…'
              : t('cache.size', {size: byteCount, limit: MAX_TILE_CACHE_BYTES})
          }
        />
        <ListRow
          destructive
          icon={Trash}
          title={t('cache.clear')}
          disabled={!byteCount || clearing.working}
          onPress={clearIfConfirmed}
        />
      </ListGroup>
      <ProgressCard working={clearing.working} label={t('cache.clearing')} />
      <ErrorCard error={clearing.error} />
    </>
  );
}
