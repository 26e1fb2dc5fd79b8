import {listNumericFields} from '../../model/analysis/form';
import type {VectorLayer} from '../../model/layer';
import {Chip, FieldFrame, Row} from '../controls';
import {useAnalysisForm} from './useAnalysisForm';

interface NumericFieldChipsProps {
  label: string;
  hint: string;
  sources: {formKey: 'input' | 'other'; layer: VectorLayer}[];
}

/** Toggles the numeric fields of one or two layers. It renders nothing when they have none. */
export function NumericFieldChips({label, hint, sources}: NumericFieldChipsProps) {
  const [form, updateForm] = useAnalysisForm();
  const chips = sources.flatMap(({formKey, layer}) =>
    listNumericFields(layer).map(({name}) => {
      const chosen = form[formKey].numericFields;
      const isChosen = chosen.includes(name);
      const numericFields = isChosen ? chosen.filter(other => other !== name) : [...chosen, name];
      return (
        <Chip
          key={`${formKey} ${name}`}
          label={formKey === 'other' ? `${layer.name}.${name}` : name}
          selected={isChosen}
          onPress={() => updateForm({[formKey]: {...form[formKey], numericFields}})}
        />
      );
    }),
  );
  if (chips.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={label} hint={hint}>
      <Row wrap>{chips}</Row>
    </FieldFrame>
  );
}
