import {addFields, addLayer} from '../../model/changes/buildChanges';
import type {Change} from '../../model/changes/change';
import {deleteField, renameField} from '../../model/changes/fieldChanges';
import {createId} from '../../model/createId';
import {createVectorLayer} from '../../model/createLayer';
import type {Field, FieldDefinition} from '../../model/feature';
import type {GeometryKind} from '../../model/geometry';
import {getVectorLayer, type VectorLayer} from '../../model/layer';
import type {Crs} from '../../model/projections/crs';
import {defineWorkspaceStore} from '../context';
import {createLatestWriter} from '../createLatestWriter';
import {workspaceStore} from '../workspace/workspaceStore';

const FORM_KIND = 'newLayerForm';

export interface NewLayerForm {
  name: string;
  kind: GeometryKind;
  crs: Crs;
  fields: FieldDefinition[];
}

/** Each edit is one undo step. */
interface LayerSchemaState {
  /** What has been entered for a layer that is not created yet. It is stored as it is typed. */
  form: NewLayerForm | null;
  restored: Promise<void>;
  setForm(form: NewLayerForm): void;
  /** Resolves to the id of the new layer. */
  createLayer(form: NewLayerForm): Promise<string>;
  addField(layerId: string, definition: FieldDefinition): Promise<void>;
  renameField(layerId: string, column: Field['column'], name: string): Promise<void>;
  deleteField(layerId: string, column: Field['column']): Promise<void>;
}

export const layerSchemaStore = defineWorkspaceStore<LayerSchemaState>((context, set, get) => {
  const {documents, reportError} = context;
  const writeForm = createLatestWriter((form: NewLayerForm) => documents.put(FORM_KIND, '', form));
  let lastWrite = Promise.resolve();

  const editLayer = (layerId: string, build: (layer: VectorLayer) => Change[]) =>
    context.getState(workspaceStore).applyChanges(layers => build(getVectorLayer(layers, layerId)));

  return {
    form: null,
    restored: documents
      .get<NewLayerForm>(FORM_KIND, '')
      .then(form => set({form: get().form ?? form}), reportError),

    setForm(form) {
      set({form});
      lastWrite = writeForm(form).catch(reportError);
    },

    async createLayer({name, kind, crs, fields}) {
      const id = createId();
      const source = {type: 'derived', origin: 'drawing'} as const;
      const options = {id, name: name.trim(), crs, source, fields, geometryKinds: [kind]};
      await lastWrite;
      await context
        .getState(workspaceStore)
        .applyChanges(layers => addLayer(createVectorLayer(options, layers)), {
          updateDocuments: transactionDocuments => transactionDocuments.remove(FORM_KIND, ''),
        });
      set({form: null});
      return id;
    },

    addField: (layerId, definition) => editLayer(layerId, layer => addFields(layer, [definition])),

    renameField: (layerId, column, name) =>
      editLayer(layerId, layer => renameField(layer, column, name)),
    deleteField: (layerId, column) => editLayer(layerId, layer => deleteField(layer, column)),
  };
});
