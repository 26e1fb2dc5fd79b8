import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isRasterLayer} from '../../model/rasterLayer';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {importStore} from '../../stores/workspace/importStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Banner, Button, ErrorCard, ProgressCard, useAsyncAction} from '../controls';
import {FormatList} from './FormatList';
import {ImportFailureCard} from './ImportFailureCard';
import {ImportQuestionStep} from './ImportQuestionStep';
import {OpenDataTabBody} from './OpenDataTab';

export function FileTab() {
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const context = useWorkspaceContext();
  const {activity, question, failures, openFiles, cancel} = useStore(importStore, state => state);
  const [addedCount, setAddedCount] = useState(0);

  function finishImport(layerIds: string[]) {
    const layout = context.getState(layoutStore);
    setAddedCount(layerIds.length);
    if (context.getState(importStore).failures.length > 0) {
      layout.openDataSheet('file');
    } else if (layerIds.length > 0 && layout.openDataTab === 'file') {
      layout.closeDataSheet();
      const unplacedImage = context
        .getState(workspaceStore)
        .layers.find(
          layer => layerIds.includes(layer.id) && isRasterLayer(layer) && !layer.geoTransform,
        );
      if (unplacedImage) {
        navigation.navigate('ImagePlacement', {layerId: unplacedImage.id});
      }
    }
  }

  const picking = useAsyncAction(async () => {
    const startDirectory = context.getState(settingsStore).defaultDirectories.file ?? null;
    const files = await context.services.documentPicker.pickFiles({startDirectory});
    if (files.length > 0) {
      setAddedCount(0);
      finishImport(await openFiles(files));
    }
  });

  if (question) {
    return <ImportQuestionStep question={question} />;
  }
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t('openData.chooseFiles')}
          working={picking.working || activity !== null}
          onPress={picking.run}
        />
      }
    >
      <ProgressCard
        working={activity !== null}
        label={activity ? t(`openData.steps.${activity.step}`, {name: activity.name}) : undefined}
        fraction={activity?.fraction}
        onCancel={cancel}
      />
      {addedCount > 0 && failures.length > 0 && (
        <Banner
          rounded
          tone="success"
          icon={CircleCheck}
          message={t('openData.added', {count: addedCount})}
        />
      )}
      <ErrorCard error={picking.error} />
      {failures.map((failure, index) => (
        <ImportFailureCard key={index} failure={failure} />
      ))}
      <FormatList />
    </OpenDataTabBody>
  );
}
