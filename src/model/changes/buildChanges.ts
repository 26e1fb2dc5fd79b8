import {AppError} from '../errors/AppError';
import type {AttributeValue, Feature, Field, FieldDefinition} from '../feature';
import {countIds, type FeatureIds} from '../featureIds';
import {appendFields} from '../featureTable';
import {createEmptyExtent, extendExtent, type GeometryExtent} from '../geometryParts';
import type {VectorLayer} from '../layer';
import {BYTES_PER_MEGABYTE} from '../limits';
import {encodeWkb} from '../wkb/encodeWkb';
import {encodeHex} from '../wkb/hex';
import type {
  AssignChange,
  Change,
  ChangedIds,
  DeleteChange,
  RestoreChange,
  RowsChange,
  UndoableProperties,
} from './change';

/** A change takes no more rows past this length, since the app thread parses it in one go. */
export const MAX_ROWS_JSON_LENGTH = BYTES_PER_MEGABYTE;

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

/** Rows that write the same columns, as JSON texts. */
interface RowRun {
  columns: string[];
  rows: string[];
  length: number;
  extent: GeometryExtent;
}

/** Returns one change for each run of patches that write the same columns, up to the size limit. */
function buildRowsChanges(
  type: RowsChange['type'],
  layer: VectorLayer,
  patches: Iterable<IdentifiedPatch>,
): RowsChange[] {
  const changes: RowsChange[] = [];
  let run: RowRun | null = null;
  const finishRun = ({columns, rows, extent}: RowRun) =>
    changes.push({type, layerId: layer.id, columns, rowsJson: `[${rows.join()}]`, extent});
  for (const patch of patches) {
    const values = encodePatch(layer, patch);
    const columns = Object.keys(values);
    if (type === 'update' && columns.length === 0) {
      continue;
    }
    if (run && (run.length >= MAX_ROWS_JSON_LENGTH || run.columns.join() !== columns.join())) {
      finishRun(run);
      run = null;
    }
    run ??= {columns, rows: [], length: 0, extent: createEmptyExtent()};
    const row = JSON.stringify([patch.id, ...Object.values(values)]);
    run.rows.push(row);
    run.length += row.length;
    if (patch.geometry) {
      extendExtent(run.extent, patch.geometry);
    }
  }
  if (run) {
    finishRun(run);
  }
  return changes;
}

function* assignNewIds(
  layer: VectorLayer,
  features: Iterable<FeaturePatch>,
): Generator<IdentifiedPatch> {
  let id = layer.lastFeatureId;
  for (const feature of features) {
    yield {...feature, id: ++id};
  }
}

/** The new features get the ids from `layer.lastFeatureId + 1` on. */
export function insertFeatures(layer: VectorLayer, features: Iterable<FeaturePatch>): RowsChange[] {
  return buildRowsChanges('insert', layer, assignNewIds(layer, features));
}

export function updateFeatures(
  layer: VectorLayer,
  patches: Iterable<IdentifiedPatch>,
): RowsChange[] {
  return buildRowsChanges('update', layer, patches);
}

/** Returns the same change with its rows taken from `table`, where the app has staged them. */
export function createStagedChange(
  {type, layerId, columns, extent}: RowsChange,
  table: string,
): RestoreChange {
  return {type: 'restore', operation: type, layerId, columns, extent, backupTable: table};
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
