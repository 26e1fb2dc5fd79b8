import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldDefinition, FieldType} from '../../../model/feature';
import {isSameName} from '../../../model/uniqueName';
import {
  Button,
  ErrorCard,
  NumberField,
  SelectField,
  Sheet,
  TextField,
  useAsyncAction,
  useDialogs,
} from '../../controls';

const FIELD_TYPES: FieldType[] = ['char', 'int', 'float', 'date', 'logical'];

interface AddFieldSheetProps {
  fields: FieldDefinition[];
  onAdd(definition: FieldDefinition): void | Promise<void>;
  onClose(): void;
}

export function AddFieldSheet({fields, onAdd, onClose}: AddFieldSheetProps) {
  const {t} = useTranslation(['editing', 'table', 'common']);
  const dialogs = useDialogs();
  const [typedName, setTypedName] = useState('');
  const [type, setType] = useState<FieldType>('char');
  const [typedWidth, setTypedWidth] = useState<number | null>(null);
  const name = typedName.trim();
  const width = type === 'char' ? typedWidth : null;
  const isNameTaken = fields.some(field => isSameName(field.name, name));
  const isWidthValid = width === null || (Number.isInteger(width) && width > 0);

  const add = useAsyncAction(async () => {
    await onAdd({name, type, width});
    onClose();
  });

  async function closeIfConfirmed(): Promise<void> {
    if (name === '' || (await dialogs.confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('fields.newField')}
      onClose={closeIfConfirmed}
      footer={
        <Button
          grow
          label={t('common:add')}
          disabled={name === '' || isNameTaken || !isWidthValid}
          working={add.working}
          onPress={add.run}
        />
      }
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        label={t('fields.name')}
        value={typedName}
        error={isNameTaken && !add.working ? t('layer.nameTaken') : null}
        onChangeText={setTypedName}
      />
      <SelectField
        label={t('fields.type')}
        options={FIELD_TYPES.map(value => ({value, label: t(`table:fieldTypes.${value}`)}))}
        value={type}
        onChange={setType}
      />
      {type === 'char' && (
        <NumberField
          label={t('fields.width')}
          hint={t('fields.widthHint')}
          error={isWidthValid ? null : t('fields.invalidWidth')}
          value={typedWidth}
          onChange={setTypedWidth}
        />
      )}
      <ErrorCard error={add.error} />
    </Sheet>
  );
}
