import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../stores/context/useStore';
import type {QueryUpdate} from '../../stores/sql/queryTarget';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Banner, Button, ErrorCard, ScreenBody, useAsyncAction} from '../controls';
import {StatusLine} from './StatusLine';

export function UpdateSummary({update, durationMs}: {update: QueryUpdate; durationMs: number}) {
  const {t} = useTranslation('sql');
  const {t: tCommon} = useTranslation();
  const layers = useStore(workspaceStore, state => state.layers);
  const undo = useStore(workspaceStore, state => state.undo);
  const [layersAfterUpdate] = useState(layers);
  const [isUndone, setUndone] = useState(false);
  const undoUpdate = useAsyncAction(() => undo().then(() => setUndone(true)));
  // After any other edit, Undo would take back that edit instead.
  const isLatestEdit = layers === layersAfterUpdate && update.updatedCount > 0;

  if (isUndone) {
    return (
      <ScreenBody>
        <Banner rounded tone="info" message={t('updateUndone')} />
      </ScreenBody>
    );
  }
  const message = t('updated', {count: update.updatedCount, name: update.tableName});
  return (
    <ScreenBody top={<StatusLine message={message} durationMs={durationMs} />}>
      {isLatestEdit && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={tCommon('undo')}
          working={undoUpdate.working}
          onPress={undoUpdate.run}
        />
      )}
      <ErrorCard error={undoUpdate.error} />
    </ScreenBody>
  );
}
