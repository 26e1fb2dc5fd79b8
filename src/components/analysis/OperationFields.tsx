import SquaresIntersect from 'lucide-react-native/icons/squares-intersect';
import SquaresSubtract from 'lucide-react-native/icons/squares-subtract';
import SquaresUnite from 'lucide-react-native/icons/squares-unite';
import Crop from 'lucide-react-native/icons/crop';
import {useTranslation} from 'react-i18next';
import {needsDistance, type ResolvedForm} from '../../model/analysis/form';
import {keepsOtherFields, OVERLAY_METHODS, SPATIAL_RELATIONS} from '../../model/analysis/operation';
import {MAX_BUFFER_SEGMENTS, MIN_BUFFER_SEGMENTS} from '../../model/limits';
import {ListGroup, SelectField, Stepper, SwitchRow} from '../controls';
import {DistanceField} from './DistanceField';
import {LayerChoiceField} from './LayerChoiceField';
import {NumericFieldChips} from './NumericFieldChips';
import {useAnalysisForm} from './useAnalysisForm';

const METHOD_ICONS = {
  intersect: SquaresIntersect,
  union: SquaresUnite,
  difference: SquaresSubtract,
  clip: Crop,
};
const SEGMENT_STEP = 4;
/** No field has an empty name. */
const ALL_FEATURES = '';

interface FieldsProps {
  resolved: ResolvedForm;
  /** How distances are measured, once the preview has told. */
  measureText?: string;
}

/** The fields of the chosen operation. */
export function OperationFields(props: FieldsProps) {
  const [form] = useAnalysisForm();
  const Fields = FIELDS_BY_OPERATION[form.type];
  return <Fields {...props} />;
}

const FIELDS_BY_OPERATION = {
  buffer: BufferFields,
  overlay: OverlayFields,
  dissolve: DissolveFields,
  query: QueryFields,
};

function BufferFields({resolved, measureText}: FieldsProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  return (
    <>
      <DistanceField isInvalid={resolved.hasInvalidDistance} hint={measureText} />
      <Stepper
        label={t('segments')}
        value={form.segments}
        min={MIN_BUFFER_SEGMENTS}
        max={MAX_BUFFER_SEGMENTS}
        step={SEGMENT_STEP}
        onChange={segments => updateForm({segments})}
      />
      <ListGroup>
        <SwitchRow
          title={t('dissolveBuffers')}
          value={form.dissolvesBuffers}
          onChange={dissolvesBuffers => updateForm({dissolvesBuffers})}
        />
      </ListGroup>
    </>
  );
}

function OverlayFields({resolved}: FieldsProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  const input = {formKey: 'input', layer: resolved.inputLayer} as const;
  const other = {formKey: 'other', layer: resolved.otherLayer} as const;
  const keptSources = keepsOtherFields(form.method) ? [input, other] : [input];
  return (
    <>
      <LayerChoiceField
        {...other}
        label={t('otherLayer.overlay')}
        error={resolved.lacksOtherLayer ? t('problems.otherLayer') : null}
      />
      <SelectField
        label={t('method')}
        options={OVERLAY_METHODS.map(value => ({
          value,
          label: t(`methods.${value}`),
          description: t(`methodHints.${value}`),
          icon: METHOD_ICONS[value],
        }))}
        value={form.method}
        onChange={method => updateForm({method})}
        hint={t(`methodHints.${form.method}`)}
      />
      <NumericFieldChips
        label={t('proportional')}
        hint={t('proportionalNote')}
        sources={keptSources.filter(({layer}) =>
          layer.geometryKinds.some(kind => kind !== 'point'),
        )}
      />
    </>
  );
}

function DissolveFields({resolved: {inputLayer}}: FieldsProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  const fieldNames = inputLayer.fields.map(field => field.name);
  return (
    <>
      <SelectField
        label={t('dissolveField')}
        options={[
          {value: ALL_FEATURES, label: t('allObjects')},
          ...fieldNames.map(name => ({value: name, label: name})),
        ]}
        value={fieldNames.find(name => name === form.dissolveField) ?? ALL_FEATURES}
        onChange={name => updateForm({dissolveField: name === ALL_FEATURES ? null : name})}
      />
      <NumericFieldChips
        label={t('sums')}
        hint={t('sumsNote')}
        sources={[{formKey: 'input', layer: inputLayer}]}
      />
    </>
  );
}

function QueryFields({resolved, measureText}: FieldsProps) {
  const {t} = useTranslation('analysis');
  const [form, updateForm] = useAnalysisForm();
  return (
    <>
      <SelectField
        label={t('relation')}
        options={SPATIAL_RELATIONS.map(value => ({value, label: t(`relations.${value}`)}))}
        value={form.relation}
        onChange={relation => updateForm({relation})}
      />
      <LayerChoiceField
        formKey="other"
        layer={resolved.otherLayer}
        label={t('otherLayer.query')}
        error={resolved.lacksOtherLayer ? t('problems.otherLayer') : null}
      />
      {needsDistance(form) && (
        <DistanceField isInvalid={resolved.hasInvalidDistance} hint={measureText} />
      )}
    </>
  );
}
