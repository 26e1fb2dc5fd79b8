import Columns from 'lucide-react-native/icons/columns-3';
import {useTranslation} from 'react-i18next';
import type {Field} from '../../model/feature';
import type {VectorLayer} from '../../model/layer';
import {useStore} from '../../stores/context/useStore';
import {layerSchemaStore} from '../../stores/editing/layerSchemaStore';
import {Sheet, useDialogs, useToast} from '../controls';
import {FieldList} from './layer/FieldList';

interface FieldsSheetProps {
  layer: VectorLayer;
  onClose(): void;
}

/** Adds, renames and deletes fields. It is open while it is mounted. */
export function FieldsSheet({layer, onClose}: FieldsSheetProps) {
  const {t} = useTranslation(['editing', 'common']);
  const dialogs = useDialogs();
  const toast = useToast();
  const {addField, renameField, deleteField} = useStore(layerSchemaStore, state => state);

  async function deleteIfConfirmed({name, column}: Field): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('fields.deleteTitle', {name}),
      message: t('fields.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteField(layer.id, column);
    }
  }

  return (
    <Sheet title={t('fields.title')} subtitle={layer.name} icon={Columns} onClose={onClose}>
      <FieldList
        fields={layer.fields}
        renameMessage={layer.filter || layer.labelRule ? t('fields.renameHint') : undefined}
        onAdd={definition => addField(layer.id, definition)}
        onRename={(field, name) => renameField(layer.id, field.column, name)}
        onDelete={field => deleteIfConfirmed(field).catch(toast.showError)}
      />
    </Sheet>
  );
}
