import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {legendTexts} from '../../../i18n/legendTexts';
import {createLayerBase} from '../../../model/createLayer';
import {getVectorLayer, type VectorLayer} from '../../../model/layer';
import {createLegend} from '../../../model/legend/legend';
import {getFieldName} from '../../../model/thematic/themeFields';
import type {ThematicLayer} from '../../../model/thematicLayer';
import {legendStore} from '../../../stores/cartography/legendStore';
import {thematicStore} from '../../../stores/cartography/thematicStore';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {layoutStore} from '../../../stores/shell/layoutStore';
import {
  Button,
  Card,
  ErrorCard,
  TextField,
  useAsyncAction,
  useBackHandler,
  useDiscardGuard,
} from '../../controls';
import {EditorScreen} from '../EditorScreen';
import {LayerPreview} from '../LayerPreview';
import {LegendBlock} from '../legend/LegendBlock';
import {AppearanceStep} from './AppearanceStep';
import {FieldsStep, LayerStep, TypeStep} from './ChoiceSteps';
import {useThemeWizard, type SavedTheme} from './useThemeWizard';

const STEPS = ['layer', 'type', 'fields', 'appearance', 'preview'] as const;
const PREVIEW_LAYER_ID = 'thematicPreview';

interface ThemeWizardProps {
  /** The layers that a theme can be based on; `initialLayerId` is one of them. */
  layers: VectorLayer[];
  initialLayerId: string;
  initialStep: (typeof STEPS)[number];
  saved: SavedTheme | null;
}

export function ThemeWizard({layers, initialLayerId, initialStep, saved}: ThemeWizardProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const context = useWorkspaceContext();
  const {choice, draft, error, isPreparing, changeChoice, changeTheme} = useThemeWizard(
    layers,
    initialLayerId,
    saved,
  );
  const [stepIndex, setStepIndex] = useState(STEPS.indexOf(initialStep));
  const [typedName, setTypedName] = useState<string | null>(null);
  const leave = useDiscardGuard(draft !== (saved?.draft ?? null) || typedName !== null);
  useBackHandler(stepIndex > STEPS.indexOf(initialStep), () => setStepIndex(stepIndex - 1));

  const step = STEPS[stepIndex];
  const layer = getVectorLayer(layers, choice.baseLayerId);
  const fieldNames = choice.columns.map(column => getFieldName(layer, column)).join(', ');
  const name = typedName ?? saved?.layer.name ?? `${layer.name}: ${fieldNames}`;
  const validTheme = draft?.validTheme;
  const layerId = saved?.layer.id ?? null;
  const thematicLayer = useMemo((): ThematicLayer | null => {
    const common = createLayerBase({id: layerId ?? PREVIEW_LAYER_ID, name, crs: layer.crs}, []);
    return validTheme
      ? {...common, kind: 'thematic', baseLayerId: layer.id, theme: validTheme}
      : null;
  }, [layerId, name, layer, validTheme]);

  const apply = useAsyncAction(async (_control, {theme}: ThematicLayer) => {
    const {saveTheme} = context.getState(thematicStore);
    await saveTheme({layerId, baseLayerId: layer.id, name: name.trim(), theme});
    context.getState(legendStore).setExpanded(true);
    context.getState(layoutStore).showSection('map');
    leave();
  });

  const isThemeReady = draft !== null && draft.theme === draft.validTheme;
  const mainButton =
    step === 'preview' && thematicLayer ? (
      <Button
        grow
        label={t('common:apply')}
        disabled={name.trim() === ''}
        working={apply.working}
        onPress={() => apply.run(thematicLayer)}
      />
    ) : (
      <Button
        grow
        label={t(step === 'appearance' ? 'thematic.steps.preview' : 'common:next')}
        disabled={(step === 'fields' || step === 'appearance') && !isThemeReady}
        working={step === 'fields' && isPreparing}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );

  return (
    <EditorScreen
      title={t(`thematic.steps.${step}`)}
      subtitle={t('thematic.progress', {step: stepIndex + 1, stepCount: STEPS.length})}
      progress={(stepIndex + 1) / STEPS.length}
      pageKey={step}
      mapSize={step === 'preview' ? 'large' : 'small'}
      map={<LayerPreview layer={layer} thematicLayer={thematicLayer} />}
      footer={
        <>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('thematic.previousStep')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          {mainButton}
        </>
      }
    >
      <ErrorCard error={step === 'preview' ? apply.error : error} />
      {step === 'layer' && <LayerStep layers={layers} choice={choice} onChange={changeChoice} />}
      {step === 'type' && <TypeStep layer={layer} choice={choice} onChange={changeChoice} />}
      {step === 'fields' && <FieldsStep layer={layer} choice={choice} onChange={changeChoice} />}
      {step === 'appearance' && draft && (
        <AppearanceStep layer={layer} draft={draft} onChange={changeTheme} />
      )}
      {step === 'preview' && thematicLayer && (
        <>
          <TextField
            label={t('thematic.layerName')}
            value={name}
            onChangeText={setTypedName}
            error={name.trim() === '' ? t('common:nameRequired') : null}
          />
          <Card>
            <LegendBlock
              legend={createLegend(thematicLayer, layers, legendTexts)}
              layer={thematicLayer}
              layers={layers}
            />
          </Card>
        </>
      )}
    </EditorScreen>
  );
}
