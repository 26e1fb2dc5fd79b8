import Pyramid from 'lucide-react-native/icons/pyramid';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {MIN_PYRAMID_LEVEL_PIXELS} from '../../model/limits';
import {canBuildPyramid, listPyramidLevels} from '../../model/raster/pyramidLevels';
import type {RasterLayer} from '../../model/rasterLayer';
import {useStore} from '../../stores/context/useStore';
import {pyramidStore} from '../../stores/raster/pyramidStore';
import {
  Button,
  Column,
  ErrorCard,
  IconButton,
  ListGroup,
  ListRow,
  ProgressCard,
  Section,
  useDialogs,
  useToast,
} from '../controls';

export function PyramidSection({layer}: {layer: RasterLayer}) {
  const {t} = useTranslation('raster');
  const {t: tCommon} = useTranslation();
  const dialogs = useDialogs();
  const toast = useToast();
  const {jobs, buildPyramid, cancelBuild, removePyramid} = useStore(pyramidStore, state => state);
  const {pyramid, description} = layer;
  const job = jobs[layer.id];
  const isBuilding = job?.state === 'building';
  const canBuild = canBuildPyramid(description);

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: t('pyramid.removeTitle', {name: layer.name}),
      message: t('pyramid.removeMessage'),
      confirmLabel: tCommon('delete'),
      destructive: true,
    };
    if (await dialogs.confirm(question)) {
      await removePyramid(layer.id).catch(toast.showError);
    }
  }

  function getHint(): string {
    if (canBuild) {
      return t(description.overviewCount > 0 ? 'pyramid.overviewsHint' : 'pyramid.absentHint');
    }
    return listPyramidLevels(description).length === 0
      ? t('pyramid.smallHint', {pixels: MIN_PYRAMID_LEVEL_PIXELS})
      : t('pyramid.tilesHint');
  }

  return (
    <Section title={t('pyramid.title')}>
      <Column>
        <ListGroup>
          {pyramid ? (
            <ListRow
              icon={Pyramid}
              title={t('pyramid.saved')}
              subtitle={t('pyramid.summary', {count: pyramid.levelCount, size: pyramid.file.size})}
              trailing={
                <IconButton
                  variant="plain"
                  icon={Trash2}
                  label={t('pyramid.remove')}
                  onPress={confirmRemoval}
                />
              }
            />
          ) : (
            <ListRow
              icon={Pyramid}
              title={t(canBuild ? 'pyramid.absent' : 'pyramid.needless')}
              subtitle={getHint()}
            />
          )}
        </ListGroup>
        <ErrorCard error={job?.state === 'failed' ? job.error : null} />
        <ProgressCard
          working={isBuilding}
          label={t('pyramid.building')}
          fraction={isBuilding ? job.fraction : null}
          onCancel={() => cancelBuild(layer.id)}
        />
        {canBuild && !pyramid && !isBuilding && (
          <Button
            variant="secondary"
            label={t('pyramid.build')}
            onPress={() => buildPyramid(layer.id)}
          />
        )}
      </Column>
    </Section>
  );
}
