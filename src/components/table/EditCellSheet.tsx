import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toAttributeText} from '../../i18n/attributes';
import {parseAttribute} from '../../model/attributes/parseAttribute';
import type {AttributeValue, Field} from '../../model/feature';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {tableEditStore} from '../../stores/table/tableEditStore';
import {Button, ErrorCard, Sheet, useAsyncAction, useDialogs} from '../controls';
import {AttributeInput} from './AttributeInput';
import {describeFieldType} from './attributeText';
import {useUndoToast} from './useUndoToast';

export interface EditedCell {
  featureId: number;
  field: Field;
  value: AttributeValue;
}

interface EditCellSheetProps {
  layer: VectorLayer;
  cell: EditedCell;
  onClose(): void;
}

export function EditCellSheet({layer, cell, onClose}: EditCellSheetProps) {
  const {t} = useTranslation(['table', 'common']);
  const dialogs = useDialogs();
  const showUndoToast = useUndoToast();
  const assignValue = useStore(tableEditStore, state => state.assignValue);
  const {featureId, field} = cell;
  const initialText = toAttributeText(field.type, cell.value);
  const [text, setText] = useState(initialText);
  const {value} = parseAttribute(field, text);
  const isChanged = text !== initialText;

  const saving = useAsyncAction(async () => {
    if (value !== undefined && isChanged) {
      await assignValue(layer.id, [featureId], field.name, value);
      onClose();
      showUndoToast(t('common:saved'));
    }
  });

  async function requestClose() {
    if (!isChanged || (await dialogs.confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={field.name}
      subtitle={`${layer.name} · ${describeFieldType(field)}`}
      onClose={requestClose}
      footer={
        <Button
          grow
          label={t('common:save')}
          disabled={value === undefined || !isChanged}
          working={saving.working}
          onPress={saving.run}
        />
      }
    >
      <AttributeInput
        autoFocus
        field={field}
        label={t('edit.value')}
        text={text}
        onChangeText={setText}
        onSubmit={saving.run}
      />
      <ErrorCard error={saving.error} />
    </Sheet>
  );
}
