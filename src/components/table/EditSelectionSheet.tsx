import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseAttribute} from '../../model/attributes/parseAttribute';
import {countIds} from '../../model/featureIds';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {tableEditStore} from '../../stores/table/tableEditStore';
import {
  Button,
  ErrorCard,
  ProgressCard,
  SegmentedTabs,
  SelectField,
  Sheet,
  useAsyncAction,
  useDialogs,
} from '../controls';
import {ExpressionField} from '../sql/ExpressionField';
import {AttributeInput} from './AttributeInput';
import {describeFieldType} from './attributeText';
import {useSelectedIds} from './useTableLayer';
import {useUndoToast} from './useUndoToast';

/** Fills one field of all the layer's selected rows with a value or an expression. */
export function EditSelectionSheet({layer, onClose}: {layer: VectorLayer; onClose(): void}) {
  const {t} = useTranslation('table');
  const dialogs = useDialogs();
  const showUndoToast = useUndoToast();
  const {assignValue, assignExpression} = useStore(tableEditStore, state => state);
  const selectedIds = useSelectedIds(layer.id);
  const [column, setColumn] = useState<string | null>(null);
  const [mode, setMode] = useState<'value' | 'expression'>('value');
  const [text, setText] = useState('');
  const [expression, setExpression] = useState('');
  const field = layer.fields.find(candidate => candidate.column === column);
  const value = field && parseAttribute(field, text).value;
  const isComplete = mode === 'value' ? value !== undefined : expression.trim() !== '';
  const count = countIds(selectedIds);

  const applying = useAsyncAction(async control => {
    if (!field || !isComplete) {
      return;
    }
    if (mode === 'expression') {
      await assignExpression(layer.id, field.name, expression, control);
    } else {
      await assignValue(layer.id, selectedIds, field.name, value ?? null);
    }
    onClose();
    showUndoToast(t('edit.updated', {count}));
  });

  async function requestClose() {
    if ((text === '' && expression === '') || (await dialogs.confirmDiscard())) {
      applying.cancel();
      onClose();
    }
  }

  return (
    <Sheet
      icon={Pencil}
      title={t('selection.edit')}
      subtitle={`${layer.name} · ${t('rowCount', {count})}`}
      onClose={requestClose}
      footer={
        <Button
          grow
          label={t('edit.apply', {count})}
          disabled={!field || !isComplete}
          working={applying.working}
          onPress={applying.run}
        />
      }
    >
      <SelectField
        label={t('edit.field')}
        options={layer.fields.map(option => ({
          value: option.column,
          label: option.name,
          description: describeFieldType(option),
        }))}
        value={column}
        onChange={setColumn}
      />
      {field && (
        <SegmentedTabs
          label={t('edit.mode')}
          options={[
            {value: 'value', label: t('edit.value')},
            {value: 'expression', label: t('edit.expression')},
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {field && mode === 'value' && (
        <AttributeInput
          field={field}
          label={t('edit.newValue')}
          hint={t('edit.emptyHint')}
          text={text}
          onChangeText={setText}
          onSubmit={applying.run}
        />
      )}
      {field && mode === 'expression' && (
        <ExpressionField
          layer={layer}
          label={t('edit.expressionLabel')}
          value={expression}
          onChangeText={setExpression}
          error={null}
        />
      )}
      <ProgressCard
        working={applying.working}
        fraction={applying.progress}
        onCancel={mode === 'expression' ? applying.cancel : undefined}
      />
      <ErrorCard error={applying.error} />
    </Sheet>
  );
}
