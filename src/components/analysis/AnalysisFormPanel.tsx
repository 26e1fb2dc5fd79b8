import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AnalysisForm, ResolvedForm} from '../../model/analysis/form';
import type {MeasureMethod} from '../../model/measure/surface';
import {getUniqueName} from '../../model/uniqueName';
import {analysisStore} from '../../stores/analysis/analysisStore';
import {useStore} from '../../stores/context/useStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {theme} from '../../theme';
import {
  Button,
  Column,
  ErrorCard,
  ProgressCard,
  ScreenBody,
  SegmentedTabs,
  TextField,
} from '../controls';
import {FeatureIssues} from './FeatureIssues';
import {LayerChoiceField} from './LayerChoiceField';
import {OperationFields} from './OperationFields';
import {useAnalysisForm} from './useAnalysisForm';
import {useMeasureText} from './useMeasureText';

const OPERATION_TYPES: AnalysisForm['type'][] = ['buffer', 'overlay', 'dissolve', 'query'];

interface AnalysisFormPanelProps {
  resolved: ResolvedForm;
  measureMethods: MeasureMethod[] | undefined;
}

export function AnalysisFormPanel({resolved, measureMethods}: AnalysisFormPanelProps) {
  const {t} = useTranslation(['analysis', 'common']);
  const [form, updateForm] = useAnalysisForm();
  const {isRunning, progress, error, run, cancel} = useStore(analysisStore, state => state);
  const layers = useStore(workspaceStore, state => state.layers);
  const measureText = useMeasureText(measureMethods);
  const {inputLayer, request} = resolved;
  const suffix = t(`nameSuffixes.${form.type === 'overlay' ? form.method : form.type}`);
  const suggestedName = getUniqueName(
    `${inputLayer.name}_${suffix}`,
    layers.map(layer => layer.name),
  );

  const footer = (
    <Column grow gap="sm">
      <ErrorCard error={error} />
      <ProgressCard
        working={isRunning}
        label={t('running')}
        fraction={progress}
        onCancel={cancel}
      />
      <Button
        icon={Play}
        label={t('common:run')}
        disabled={!request}
        working={isRunning}
        onPress={() => request && run(request, form.outputName.trim() || suggestedName)}
      />
    </Column>
  );

  return (
    <ScreenBody footer={footer}>
      <Column gap="lg" aria-disabled={isRunning} style={isRunning && styles.running}>
        <FeatureIssues />
        <SegmentedTabs
          label={t('operation')}
          options={OPERATION_TYPES.map(value => ({value, label: t(`operations.${value}`)}))}
          value={form.type}
          onChange={type => updateForm({type})}
        />
        <LayerChoiceField formKey="input" label={t('inputLayer')} layer={inputLayer} />
        <OperationFields resolved={resolved} measureText={measureText} />
        <TextField
          label={t('outputName')}
          placeholder={suggestedName}
          value={form.outputName}
          onChangeText={outputName => updateForm({outputName})}
        />
      </Column>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  running: {opacity: theme.disabledOpacity, pointerEvents: 'none'},
});
