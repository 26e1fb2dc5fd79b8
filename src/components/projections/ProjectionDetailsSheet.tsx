import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash-2';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../i18n';
import type {Bounds} from '../../model/geometry';
import {getCrsName} from '../../model/projections/displayName';
import type {ProjectionEntry} from '../../model/projections/projectionsFile';
import {useStore} from '../../stores/context/useStore';
import {projectionsStore} from '../../stores/projections/projectionsStore';
import {
  Button,
  ErrorCard,
  ListGroup,
  ListRow,
  LoadingView,
  Sheet,
  useAsyncAction,
  useDialogs,
  useLatestResult,
  useToast,
} from '../controls';
import {DatumRows} from './DatumRows';
import {DefinitionCard} from './DefinitionCard';

interface ProjectionDetailsSheetProps {
  entry: ProjectionEntry;
  /** Starts a new projection from `definition`. */
  onDuplicate(definition: string): void;
  onClose(): void;
}

function formatAreaOfUse([west, south, east, north]: Bounds): string {
  const formatLongitude = (value: number) =>
    `${formatNumber(Math.abs(value))}°${value < 0 ? 'W' : 'E'}`;
  const formatLatitude = (value: number) =>
    `${formatNumber(Math.abs(value))}°${value < 0 ? 'S' : 'N'}`;
  return `${formatLongitude(west)} – ${formatLongitude(east)}\n${formatLatitude(
    south,
  )} – ${formatLatitude(north)}`;
}

export function ProjectionDetailsSheet({entry, onDuplicate, onClose}: ProjectionDetailsSheetProps) {
  const {t, i18n} = useTranslation('projections');
  const {t: common} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const resolveEntry = useStore(projectionsStore, state => state.resolveEntry);
  const getTexts = useStore(projectionsStore, state => state.getTexts);
  const remove = useStore(projectionsStore, state => state.remove);
  const {name} = entry;

  const {value, error, retry} = useLatestResult(
    useCallback(async () => {
      const crs = await resolveEntry(entry);
      return {crs, texts: await getTexts(crs)};
    }, [entry, resolveEntry, getTexts]),
  );

  const removal = useAsyncAction(async () => {
    const confirmation = {
      title: t('remove.title', {name}),
      message: t('remove.message'),
      confirmLabel: common('delete'),
      destructive: true,
    };
    if (await dialogs.confirm(confirmation)) {
      await remove(name);
      toast.show({message: t('remove.done', {name})});
      onClose();
    }
  });

  const footer = (
    <>
      {entry.isUserDefined && (
        <Button label={common('delete')} icon={Trash} variant="secondary" onPress={removal.run} />
      )}
      <Button
        label={t('details.duplicate')}
        variant="secondary"
        grow
        onPress={() =>
          onDuplicate((!entry.isUserDefined && value?.texts.mapInfo) || entry.definition)
        }
      />
    </>
  );

  return (
    <Sheet
      title={getCrsName(entry, i18n.language)}
      subtitle={
        entry.isUserDefined ? t('userDefined') : entry.epsg ? `EPSG:${entry.epsg}` : undefined
      }
      icon={Globe}
      footer={footer}
      onClose={onClose}
    >
      <ErrorCard error={error} onRetry={retry} />
      <ErrorCard error={removal.error} />
      {!value && !error && <LoadingView />}
      {value && (
        <>
          <ListGroup>
            <ListRow title={t('details.kind')} value={t(`details.${value.crs.kind}`)} />
            {value.crs.kind !== 'nonEarth' && <DatumRows crs={value.crs} />}
            {value.crs.areaOfUse && (
              <ListRow title={t('details.area')} value={formatAreaOfUse(value.crs.areaOfUse)} />
            )}
          </ListGroup>
          <DefinitionCard texts={value.texts} />
        </>
      )}
    </Sheet>
  );
}
