import {AppError} from '../errors/AppError';
import type {AttributeValue, Feature, Field, FieldDefinition} from '../feature';
import {countIds, type FeatureIds} from '../featureIds';
import {appendFields} from '../featureTable';
import {createEmptyExtent, extendExtent, type GeometryExtent} from '../geometryParts';
import type {VectorLayer} from '../layer';
import {encodeWkb} from '../wkb/encodeWkb';
import {encodeHex} from '../wkb/hex';
import type {
  AssignChange,
  Change,
  ChangedIds,
  DeleteChange,
  RowsChange,
  UndoableProperties,
} from './change';

/** The parts of a feature to write. Absent parts and attributes are left as they are. */
export type FeaturePatch = Partial<Omit<Feature, 'id'>>;

type IdentifiedPatch = FeaturePatch & {id: number};

export function getField(layer: VectorLayer, fieldName: string): Field {
  const field = layer.fields.find(({name}) => name === fieldName);
  if (!field) {
    throw new AppError('fieldNotFound', `no field: layer=${layer.name}, field=${fieldName}`, {
      layerName: layer.name,
      fieldName,
    });
  }
  return field;
}

function encodePatch(layer: VectorLayer, patch: FeaturePatch): Record<string, AttributeValue> {
  const {geometry, styleId, labelOverride, textObject, attributes = {}} = patch;
  const values: Record<string, AttributeValue> = {};
  if (geometry !== undefined) {
    values.geom = geometry && encodeHex(encodeWkb(geometry));
  }
  if (styleId !== undefined) {
    values.style_id = styleId;
  }
  if (labelOverride !== undefined) {
    values.label_override = labelOverride && JSON.stringify(labelOverride);
  }
  if (textObject !== undefined) {
    values.text_object = textObject && JSON.stringify(textObject);
  }
  for (const [fieldName, value] of Object.entries(attributes)) {
    values[getField(layer, fieldName).column] = value;
  }
  return values;
}

/** Returns one change for each run of patches that write the same columns. */
function buildRowsChanges(
  type: RowsChange['type'],
  layer: VectorLayer,
  patches: IdentifiedPatch[],
): RowsChange[] {
  const runs: {columns: string[]; rows: AttributeValue[][]; extent: GeometryExtent}[] = [];
  for (const patch of patches) {
    const values = encodePatch(layer, patch);
    const columns = Object.keys(values);
    if (type === 'update' && columns.length === 0) {
      continue;
    }
    if (runs[runs.length - 1]?.columns.join() !== columns.join()) {
      runs.push({columns, rows: [], extent: createEmptyExtent()});
    }
    const run = runs[runs.length - 1];
    run.rows.push([patch.id, ...Object.values(values)]);
    if (patch.geometry) {
      extendExtent(run.extent, patch.geometry);
    }
  }
  return runs.map(({columns, rows, extent}) => ({
    type,
    layerId: layer.id,
    columns,
    rowsJson: JSON.stringify(rows),
    extent,
  }));
}

/** The new features get the ids from `layer.lastFeatureId + 1` on. */
export function insertFeatures(layer: VectorLayer, features: FeaturePatch[]): RowsChange[] {
  const patches = features.map((feature, index) => ({
    ...feature,
    id: layer.lastFeatureId + index + 1,
  }));
  return buildRowsChanges('insert', layer, patches);
}

export function updateFeatures(layer: VectorLayer, patches: IdentifiedPatch[]): RowsChange[] {
  return buildRowsChanges('update', layer, patches);
}

function encodeIds(featureIds: FeatureIds): ChangedIds {
  return {idsJson: JSON.stringify(featureIds), idCount: countIds(featureIds)};
}

/** Writes the same attributes, style or label override to all the features. */
export function assignFeatures(
  layer: VectorLayer,
  featureIds: FeatureIds,
  patch: Omit<FeaturePatch, 'geometry'>,
): AssignChange[] {
  const values = encodePatch(layer, patch);
  return [{type: 'assign', layerId: layer.id, ...encodeIds(featureIds), values}];
}

export function deleteFeatures(layer: VectorLayer, featureIds: FeatureIds): DeleteChange[] {
  return [{type: 'delete', layerId: layer.id, ...encodeIds(featureIds)}];
}

export function addFields(layer: VectorLayer, definitions: FieldDefinition[]): Change[] {
  return [{type: 'setProperties', layerId: layer.id, properties: appendFields(layer, definitions)}];
}

/** Each field must keep its `column` and `type`. `properties` change in the same step. */
export function setFields(
  layer: VectorLayer,
  fields: Field[],
  properties: UndoableProperties = {},
): Change[] {
  return [{type: 'setProperties', layerId: layer.id, properties: {...properties, fields}}];
}

/** Adds an empty layer made by `createVectorLayer`. */
export function addLayer(layer: VectorLayer): Change[] {
  return [{type: 'addLayer', layerId: layer.id, layer}];
}
