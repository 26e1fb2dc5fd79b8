import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldDefinition} from '../../../model/feature';
import {isSameName} from '../../../model/uniqueName';
import {IconButton, ListGroup, ListRow, useDialogs} from '../../controls';
import {describeFieldType} from '../../table/attributeText';
import {AddFieldSheet} from './AddFieldSheet';

interface FieldListProps<Item extends FieldDefinition> {
  title?: string;
  fields: Item[];
  /** Shown in the rename dialog. */
  renameMessage?: string;
  onAdd(definition: FieldDefinition): void | Promise<void>;
  onRename(field: Item, name: string): void | Promise<void>;
  onDelete(field: Item): void;
}

/** The fields of a layer, with the controls that add, rename and delete them. */
export function FieldList<Item extends FieldDefinition>({
  title,
  fields,
  renameMessage,
  onAdd,
  onRename,
  onDelete,
}: FieldListProps<Item>) {
  const {t} = useTranslation(['editing', 'common']);
  const dialogs = useDialogs();
  const [isAdding, setAdding] = useState(false);

  const askForName = (field: Item) =>
    dialogs.prompt({
      title: t('fields.rename', {name: field.name}),
      message: renameMessage,
      label: t('fields.name'),
      confirmLabel: t('common:rename'),
      initialValue: field.name,
      validate: name =>
        fields.some(other => other !== field && isSameName(other.name, name))
          ? t('layer.nameTaken')
          : null,
      onSubmit: async name => onRename(field, name),
    });

  return (
    <>
      <ListGroup title={title} note={fields.length === 0 ? t('fields.empty') : undefined}>
        {fields.map(field => (
          <ListRow
            key={field.name}
            title={field.name}
            subtitle={describeFieldType(field)}
            trailing={
              <>
                <IconButton
                  icon={Pencil}
                  variant="plain"
                  color="textSecondary"
                  label={t('fields.rename', {name: field.name})}
                  onPress={() => askForName(field)}
                />
                <IconButton
                  icon={Trash}
                  variant="plain"
                  color="textSecondary"
                  label={t('fields.delete', {name: field.name})}
                  onPress={() => onDelete(field)}
                />
              </>
            }
          />
        ))}
        <ListRow icon={Plus} title={t('fields.add')} onPress={() => setAdding(true)} />
      </ListGroup>
      {isAdding && <AddFieldSheet fields={fields} onAdd={onAdd} onClose={() => setAdding(false)} />}
    </>
  );
}
