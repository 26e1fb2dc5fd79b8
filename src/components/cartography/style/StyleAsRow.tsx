import Pipette from 'lucide-react-native/icons/pipette';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getLayer, isVectorLayer} from '../../../model/layer';
import type {FeatureReference} from '../../../model/protocol/editing';
import {styleStore} from '../../../stores/cartography/styleStore';
import {useStore, useWorkspaceContext} from '../../../stores/context/useStore';
import {workspaceStore} from '../../../stores/workspace/workspaceStore';
import {ListRow, OptionSheet, useToast} from '../../controls';
import {useUndoToast} from '../../table/useUndoToast';
import {LayerSwatch} from '../LayerSwatch';

interface StyleAsRowProps {
  feature: FeatureReference;
  onDone(): void;
}

/** Makes the style of `feature` the default of a layer that the user chooses. */
export function StyleAsRow({feature, onDone}: StyleAsRowProps) {
  const {t} = useTranslation('cartography');
  const context = useWorkspaceContext();
  const toast = useToast();
  const showUndoToast = useUndoToast();
  const layers = useStore(workspaceStore, state => state.layers).filter(isVectorLayer);
  const [isChoosing, setChoosing] = useState(false);

  async function copyToLayer(layerId: string): Promise<void> {
    const {readFeatureStyle, copyToDefaultStyle} = context.getState(styleStore);
    const source = await readFeatureStyle(feature);
    if (source) {
      await copyToDefaultStyle(source, layerId);
      showUndoToast(t('styleAs.done', {name: getLayer(layers, layerId).name}));
      onDone();
    }
  }
  const chooseLayer = (layerId: string) => copyToLayer(layerId).catch(toast.showError);

  return (
    <>
      <ListRow
        icon={Pipette}
        title={t('styleAs.action')}
        subtitle={t('styleAs.hint')}
        onPress={() => (layers.length > 1 ? setChoosing(true) : chooseLayer(feature.layerId))}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('styleAs.chooseLayer')}
        options={layers.map(layer => ({
          value: layer.id,
          label: layer.name,
          leading: <LayerSwatch layer={layer} />,
        }))}
        value={null}
        onChange={chooseLayer}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
