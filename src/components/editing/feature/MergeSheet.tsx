import Check from 'lucide-react-native/icons/check';
import Combine from 'lucide-react-native/icons/combine';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {countIds, listIds, type FeatureIds} from '../../../model/featureIds';
import {getFeatureTitles} from '../../../model/protocol/editing';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {featureEditStore} from '../../../stores/editing/featureEditStore';
import {
  Button,
  ErrorCard,
  Icon,
  ListGroup,
  LoadingView,
  Sheet,
  useAsyncAction,
  useLatestResult,
} from '../../controls';
import {useUndoToast} from '../../table/useUndoToast';
import {HitRow} from './HitRow';

const MAX_OFFERED_FEATURES = 100;

interface MergeSheetProps {
  layerId: string;
  featureIds: FeatureIds;
  onClose(): void;
}

/** Asks whose attributes the merged feature keeps. */
export function MergeSheet({layerId, featureIds, onClose}: MergeSheetProps) {
  const {t} = useTranslation('editing');
  const {engine} = useWorkspaceContext();
  const mergeFeatures = useStore(featureEditStore, state => state.merge);
  const showUndoToast = useUndoToast();
  const [keptId, setKeptId] = useState(() => listIds(featureIds, 1)[0]);
  const hits = useLatestResult(
    useCallback(
      () =>
        engine.call(getFeatureTitles, {
          layerId,
          featureIds: listIds(featureIds, MAX_OFFERED_FEATURES),
        }),
      [engine, layerId, featureIds],
    ),
  );
  const merge = useAsyncAction(async () => {
    await mergeFeatures(layerId, featureIds, keptId);
    onClose();
    showUndoToast(t('saved.merge'));
  });

  return (
    <Sheet
      title={t('merge.title')}
      subtitle={t('merge.subtitle', {count: countIds(featureIds)})}
      icon={Combine}
      onClose={onClose}
      footer={
        <Button grow label={t('actions.merge')} working={merge.working} onPress={merge.run} />
      }
    >
      <ErrorCard error={merge.error ?? hits.error} />
      {!hits.isCurrent && <LoadingView />}
      <ListGroup>
        {hits.value?.map(hit => (
          <HitRow
            key={hit.featureId}
            hit={hit}
            role="radio"
            checked={hit.featureId === keptId}
            accessory={hit.featureId === keptId && <Icon icon={Check} color="accent" />}
            selected={hit.featureId === keptId}
            onPress={() => setKeptId(hit.featureId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
