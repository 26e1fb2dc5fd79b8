import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Layer} from '../../model/layer';
import {listOmissions} from '../../model/omissions';
import {isRasterLayer} from '../../model/rasterLayer';
import type {PickedFile} from '../../services/documentPicker';
import {useStore, useWorkspaceContext} from '../../stores/context/useStore';
import {layoutStore} from '../../stores/shell/layoutStore';
import {recentFileStore} from '../../stores/shell/recentFileStore';
import {settingsStore} from '../../stores/shell/settingsStore';
import {importStore} from '../../stores/workspace/importStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Banner, Button, ErrorCard, ProgressCard, useAsyncAction} from '../controls';
import {OmissionBanners} from '../formats/OmissionBanners';
import {FormatList} from './FormatList';
import {ImportFailureCard} from './ImportFailureCard';
import {ImportQuestionStep} from './ImportQuestionStep';
import {OpenDataTabBody} from './OpenDataTab';
import {RecentFileList} from './RecentFileList';

function hasOmissions(layer: Layer): boolean {
  return listOmissions(layer).length > 0;
}

export function FileTab() {
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const context = useWorkspaceContext();
  const {activity, question, failures, openFiles, cancel} = useStore(importStore, state => state);
  const [addedLayers, setAddedLayers] = useState<Layer[]>([]);

  function finishImport(layerIds: string[]) {
    const layout = context.getState(layoutStore);
    const layers = context.getState(workspaceStore).layers.filter(({id}) => layerIds.includes(id));
    setAddedLayers(layers);
    context.getState(recentFileStore).remember(layers).catch(context.reportError);
    if (context.getState(importStore).failures.length > 0 || layers.some(hasOmissions)) {
      layout.openDataSheet('file');
    } else if (layerIds.length > 0 && layout.openDataTab === 'file') {
      layout.closeDataSheet();
      const unplacedImage = layers.find(layer => isRasterLayer(layer) && !layer.geoTransform);
      if (unplacedImage) {
        navigation.navigate('ImagePlacement', {layerId: unplacedImage.id});
      }
    }
  }

  const picking = useAsyncAction(async (_control, recentFiles: PickedFile[] | null) => {
    const startDirectory = context.getState(settingsStore).defaultDirectories.file ?? null;
    const files =
      recentFiles ?? (await context.services.documentPicker.pickFiles({startDirectory}));
    if (files.length > 0) {
      setAddedLayers([]);
      finishImport(await openFiles(files));
    }
  });

  const isWorking = picking.working || activity !== null;
  if (question) {
    return <ImportQuestionStep question={question} />;
  }
  return (
    <OpenDataTabBody
      footer={
        <Button
          grow
          label={t('openData.chooseFiles')}
          working={isWorking}
          onPress={() => picking.run(null)}
        />
      }
    >
      <ProgressCard
        working={activity !== null}
        label={activity ? t(`openData.steps.${activity.step}`, {name: activity.name}) : undefined}
        fraction={activity?.fraction}
        onCancel={cancel}
      />
      {addedLayers.length > 0 && (failures.length > 0 || addedLayers.some(hasOmissions)) && (
        <Banner
          rounded
          tone="success"
          icon={CircleCheck}
          message={t('openData.added', {count: addedLayers.length})}
        />
      )}
      {addedLayers.map(layer => (
        <OmissionBanners key={layer.id} layer={layer} />
      ))}
      <ErrorCard error={picking.error} />
      {failures.map((failure, index) => (
        <ImportFailureCard key={index} failure={failure} />
      ))}
      <RecentFileList disabled={isWorking} onOpen={picking.run} />
      <FormatList />
    </OpenDataTabBody>
  );
}
