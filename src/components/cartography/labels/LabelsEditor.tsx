import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../../i18n';
import {legendTexts} from '../../../i18n/legendTexts';
import {createDefaultLabelRule} from '../../../model/defaultStyle';
import type {VectorLayer} from '../../../model/layer';
import {getMainGeometryKind} from '../../../model/legend/legend';
import type {OnlineFeatureLayer} from '../../../model/onlineLayer';
import type {FeaturePages} from '../../../model/protocol/online';
import {validateExpression} from '../../../model/protocol/sql';
import {formatName} from '../../../model/sql/names';
import type {LabelRule} from '../../../model/style';
import {useWorkspaceContext} from '../../../stores/context/useStore';
import {
  Button,
  ErrorCard,
  FieldFrame,
  NumberField,
  SegmentedTabs,
  useAsyncAction,
  useDiscardGuard,
  useLatestResult,
} from '../../controls';
import {ExpressionField} from '../../sql/ExpressionField';
import {EditorScreen} from '../EditorScreen';
import {LayerPreview} from '../LayerPreview';
import {TextStyleFields} from '../TextStyleFields';

const CHECK_DELAY_MS = 300;
const SAMPLE_COUNT = 3;
const PLACEMENTS = ['center', 'above', 'along'] as const;
const DEFAULT_PLACEMENTS = {polygon: 'center', point: 'above', line: 'along'} as const;

/** Starts with the first text field, which is most often a name. */
function suggestRule(layer: VectorLayer): LabelRule {
  const field = layer.fields.find(({type}) => type === 'char') ?? layer.fields.at(0);
  const placement = DEFAULT_PLACEMENTS[getMainGeometryKind(layer)];
  return createDefaultLabelRule(field ? formatName(field.name) : '', placement);
}

/** Validates `expression` once typing pauses. The value is null for an empty one. */
function useExpressionCheck(layerId: string, expression: string, featurePages?: FeaturePages) {
  const {engine} = useWorkspaceContext();
  const check = useCallback(
    async () =>
      expression === ''
        ? null
        : {
            expression,
            ...(await engine.call(validateExpression, {layerId, expression, featurePages})),
          },
    [engine, layerId, expression, featurePages],
  );
  return useLatestResult(check, CHECK_DELAY_MS);
}

interface LabelsEditorProps {
  layer: VectorLayer;
  /** Set when `layer` holds the loaded features of an online layer. */
  featurePages?: FeaturePages;
  /** Returns the layer as the map draws it with `rule`. Keep its identity between renders. */
  createPreviewLayer(rule: LabelRule | null): VectorLayer | OnlineFeatureLayer;
  /** Stores the rule and tells the user. Null removes the labels. */
  saveRule(rule: LabelRule | null): Promise<void>;
}

export function LabelsEditor({
  layer,
  featurePages,
  createPreviewLayer,
  saveRule,
}: LabelsEditorProps) {
  const {t} = useTranslation(['cartography', 'common']);
  const [initialRule] = useState(() => layer.labelRule ?? suggestRule(layer));
  const [rule, setRule] = useState(initialRule);
  const leave = useDiscardGuard(rule !== initialRule);
  const expression = rule.expression.trim();
  const check = useExpressionCheck(layer.id, expression, featurePages);

  const isMaxScaleValid = rule.maxScale !== 0;
  const validExpression = check.value?.expression;
  const previewLayer = useMemo(
    () =>
      createPreviewLayer(
        validExpression ? {...rule, expression: validExpression, maxScale: undefined} : null,
      ),
    [createPreviewLayer, rule, validExpression],
  );

  const save = useAsyncAction(async (_control, savedRule: LabelRule | null) => {
    await saveRule(savedRule);
    leave();
  });

  function changeRule(patch: Partial<LabelRule>): void {
    setRule({...rule, ...patch});
    save.clearError();
  }

  const problem = check.isCurrent && check.error ? describeError(check.error) : null;
  const samples = check.value?.samples
    .slice(0, SAMPLE_COUNT)
    .map(sample => legendTexts.formatValue(sample).replace(/\n/g, ' '));
  return (
    <EditorScreen
      title={t('labels.title')}
      subtitle={layer.name}
      map={<LayerPreview layer={previewLayer} />}
      footer={
        <>
          {layer.labelRule && (
            <Button variant="secondary" label={t('labels.remove')} onPress={() => save.run(null)} />
          )}
          <Button
            grow
            label={t('common:save')}
            disabled={expression === '' || problem !== null || !isMaxScaleValid}
            working={save.working}
            onPress={() => save.run({...rule, expression})}
          />
        </>
      }
    >
      {!problem && <ErrorCard error={save.error} />}
      <ExpressionField
        layer={layer}
        label={t('labels.expression')}
        value={rule.expression}
        onChangeText={text => changeRule({expression: text})}
        error={problem && `${problem.title}. ${problem.body}`}
        hint={
          samples?.length ? t('labels.samples', {samples: samples.join(' · ')}) : t('labels.hint')
        }
      />
      <FieldFrame label={t('labels.placement')}>
        <SegmentedTabs
          label={t('labels.placement')}
          options={PLACEMENTS.map(value => ({value, label: t(`labels.placements.${value}`)}))}
          value={rule.placement}
          onChange={placement => changeRule({placement})}
        />
      </FieldFrame>
      <TextStyleFields value={rule} onChange={changeRule} />
      <NumberField
        label={t('labels.maxScale')}
        placeholder={t('labels.anyScale')}
        hint={t('labels.maxScaleHint')}
        error={isMaxScaleValid ? null : t('labels.maxScaleInvalid')}
        value={rule.maxScale ?? null}
        onChange={maxScale => changeRule({maxScale: maxScale ?? undefined})}
      />
    </EditorScreen>
  );
}
