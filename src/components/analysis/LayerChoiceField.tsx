import {useTranslation} from 'react-i18next';
import {createLayerChoice} from '../../model/analysis/form';
import {countIds} from '../../model/featureIds';
import {isVectorLayer, type VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {selectionStore} from '../../stores/workspace/selectionStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {Column, ListGroup, SelectField, SwitchRow} from '../controls';
import {getLayerIcon} from '../layers/layerIcon';
import {useAnalysisForm} from './useAnalysisForm';

interface LayerChoiceFieldProps {
  formKey: 'input' | 'other';
  label: string;
  layer: VectorLayer;
  error?: string | null;
}

/** Chooses a layer and, when it has a selection, whether only that takes part. */
export function LayerChoiceField({formKey, label, layer, error}: LayerChoiceFieldProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  const layers = useStore(workspaceStore, state => state.layers);
  const selectedCount = useStore(selectionStore, state => countIds(state.selection[layer.id]));
  const options = layers.filter(isVectorLayer).map(option => ({
    value: option.id,
    label: option.name,
    description:
      option.state === 'ready'
        ? t('objectCount', {count: option.featureCount})
        : t('layerNotReady'),
    icon: getLayerIcon(option),
  }));
  return (
    <Column gap="sm">
      <SelectField
        label={label}
        options={options}
        value={layer.id}
        onChange={layerId => updateForm({[formKey]: createLayerChoice(layerId)})}
        error={layer.state === 'ready' ? error : t('layerNotReady')}
        hint={layer.filter ? t('filtered') : undefined}
      />
      <ListGroup>
        {selectedCount > 0 && (
          <SwitchRow
            title={t('selectedOnly')}
            subtitle={t('selectedCount', {count: selectedCount})}
            value={form[formKey].selectedOnly}
            onChange={selectedOnly => updateForm({[formKey]: {...form[formKey], selectedOnly}})}
          />
        )}
      </ListGroup>
    </Column>
  );
}
