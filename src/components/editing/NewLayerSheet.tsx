import LayersIcon from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {GeometryKind} from '../../model/geometry';
import {WEB_MERCATOR, WGS84} from '../../model/projections/crs';
import {getCrsName} from '../../model/projections/displayName';
import {isSameName} from '../../model/uniqueName';
import {useStore} from '../../stores/context/useStore';
import {layerSchemaStore, type NewLayerForm} from '../../stores/editing/layerSchemaStore';
import {workspaceStore} from '../../stores/workspace/workspaceStore';
import {
  Button,
  ErrorCard,
  FieldFrame,
  PickerField,
  SegmentedTabs,
  Sheet,
  TextField,
  useAsyncAction,
  useToast,
} from '../controls';
import {ProjectionPicker} from '../projections/ProjectionPicker';
import {FieldList} from './layer/FieldList';
import {GEOMETRY_KINDS} from './layer/geometryKinds';

interface NewLayerSheetProps {
  onClose(): void;
  onCreated?(layerId: string, kind: GeometryKind): void;
}

/** Creates an empty vector layer. It is open while it is mounted; closing it keeps the input. */
export function NewLayerSheet({onClose, onCreated}: NewLayerSheetProps) {
  const {t, i18n} = useTranslation(['editing', 'common']);
  const toast = useToast();
  const layers = useStore(workspaceStore, state => state.layers);
  const mapCrs = useStore(workspaceStore, state => state.mapProjection?.crs);
  const {form: storedForm, setForm, createLayer} = useStore(layerSchemaStore, state => state);
  const [isPickingCrs, setPickingCrs] = useState(false);
  const form: NewLayerForm = storedForm ?? {
    name: '',
    kind: 'point',
    // Web Mercator serves tiles, but its meters are of no use to a survey.
    crs: mapCrs && mapCrs.id !== WEB_MERCATOR.id ? mapCrs : WGS84,
    fields: [{name: t('layer.defaultFieldName'), type: 'char', width: null}],
  };
  const name = form.name.trim();
  const isNameTaken = layers.some(layer => isSameName(layer.name, name));
  const updateForm = (patch: Partial<NewLayerForm>) => setForm({...form, ...patch});

  const create = useAsyncAction(async () => {
    const layerId = await createLayer(form);
    onClose();
    if (onCreated) {
      onCreated(layerId, form.kind);
    } else {
      toast.show({message: t('layer.created', {name})});
    }
  });

  return (
    <>
      <Sheet
        title={t('layer.title')}
        icon={LayersIcon}
        onClose={onClose}
        footer={
          <Button
            grow
            label={t('common:create')}
            disabled={name === '' || isNameTaken}
            working={create.working}
            onPress={create.run}
          />
        }
      >
        <ErrorCard error={create.error} />
        <TextField
          label={t('common:name')}
          value={form.name}
          error={isNameTaken && !create.working ? t('layer.nameTaken') : null}
          onChangeText={text => updateForm({name: text})}
        />
        <FieldFrame label={t('layer.geometry')}>
          <SegmentedTabs
            label={t('layer.geometry')}
            options={GEOMETRY_KINDS.map(value => ({value, label: t(`kinds.${value}`)}))}
            value={form.kind}
            onChange={kind => updateForm({kind})}
          />
        </FieldFrame>
        <PickerField
          label={t('layer.projection')}
          valueText={getCrsName(form.crs, i18n.language)}
          onPress={() => setPickingCrs(true)}
        />
        <FieldList
          title={t('fields.title')}
          fields={form.fields}
          onAdd={definition => updateForm({fields: [...form.fields, definition]})}
          onRename={(renamed, newName) =>
            updateForm({
              fields: form.fields.map(field =>
                field === renamed ? {...field, name: newName} : field,
              ),
            })
          }
          onDelete={deleted => updateForm({fields: form.fields.filter(field => field !== deleted)})}
        />
      </Sheet>
      <ProjectionPicker
        visible={isPickingCrs}
        onSelect={crs => {
          updateForm({crs});
          setPickingCrs(false);
        }}
        onClose={() => setPickingCrs(false)}
      />
    </>
  );
}
