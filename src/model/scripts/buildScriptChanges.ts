/**
 * Turns a script's edits into changes. Column names and layer ids end up in the app's own SQL and
 * paths, and a script can send anything, so each change is rebuilt from checked parts.
 */
import {addFields, addLayer, createStagedChange} from '../changes/buildChanges';
import type {Change, FeatureChange, RowsChange} from '../changes/change';
import {createVectorLayer} from '../createLayer';
import {AppError} from '../errors/AppError';
import type {FieldDefinition} from '../feature';
import {createBitset, type FeatureIds} from '../featureIds';
import {appendFields} from '../featureTable';
import {getVectorLayer, type Layer, type VectorLayer} from '../layer';
import type {Crs} from '../projections/crs';
import type {ScriptEdit} from './protocol';

const LAYER_ID_PATTERN = /^[a-z0-9]{1,64}$/i;
const FIELD_TYPES = ['char', 'int', 'float', 'date', 'logical'];
const DATE_KINDS = [undefined, 'date', 'time', 'dateTime'];
const GEOMETRY_KINDS = ['point', 'line', 'polygon'];

export function assertScriptData(condition: unknown, subject: string): asserts condition {
  if (!condition) {
    throw new AppError('scriptChangesRefused', `The script sent an invalid ${subject}`);
  }
}

export function checkFeatureIds(ids: FeatureIds, subject: string): FeatureIds {
  if (Array.isArray(ids)) {
    assertScriptData(
      ids.every(id => Number.isInteger(id) && id > 0),
      subject,
    );
    return ids;
  }
  assertScriptData(Array.isArray(ids?.words) && ids.words.every(Number.isInteger), subject);
  return createBitset(ids.words);
}

function checkField({name, type, width, dateKind}: FieldDefinition): FieldDefinition {
  const hasValidWidth = width === null || Number.isInteger(width);
  assertScriptData(
    typeof name === 'string' &&
      FIELD_TYPES.includes(type) &&
      hasValidWidth &&
      DATE_KINDS.includes(dateKind),
    'field',
  );
  return {name, type, width, dateKind};
}

function checkColumns(layer: VectorLayer, columns: string[]): string[] {
  const knownColumns = ['geom', ...layer.fields.map(field => field.column)];
  assertScriptData(
    Array.isArray(columns) && columns.every(column => knownColumns.includes(column)),
    'column',
  );
  return columns;
}

function checkExtent(extent: RowsChange['extent']): RowsChange['extent'] {
  if (!extent) {
    return undefined;
  }
  const {bounds, geometryKinds} = extent;
  const hasValidBounds = bounds === null || (bounds.length === 4 && bounds.every(Number.isFinite));
  assertScriptData(
    hasValidBounds && geometryKinds.every(kind => GEOMETRY_KINDS.includes(kind)),
    'extent',
  );
  return {bounds, geometryKinds};
}

/** The JSON texts are bound as parameters, so they need no check. */
function checkFeatureChange(
  layer: VectorLayer,
  change: FeatureChange,
  stagedTable: string | undefined,
): FeatureChange {
  const layerId = layer.id;
  if (change.type === 'delete') {
    const idCount = Number.isInteger(change.idCount) ? change.idCount : undefined;
    return {type: 'delete', layerId, idsJson: String(change.idsJson), idCount};
  }
  if (change.type === 'assign') {
    checkColumns(layer, Object.keys(change.values));
    return {type: 'assign', layerId, idsJson: String(change.idsJson), values: change.values};
  }
  assertScriptData(change.type === 'insert' || change.type === 'update', 'change type');
  const checked = {
    type: change.type,
    layerId,
    columns: checkColumns(layer, change.columns),
    rowsJson: String(change.rowsJson),
    extent: checkExtent(change.extent),
  };
  return stagedTable ? createStagedChange(checked, stagedTable) : checked;
}

/**
 * @param systems The systems that a new layer may have.
 * @param stagedTables For an edit whose rows the app has staged, their table.
 */
export function buildScriptChanges(
  edits: ScriptEdit[],
  initialLayers: Layer[],
  systems: Crs[],
  stagedTables = new Map<ScriptEdit, string>(),
): Change[] {
  let layers = initialLayers;
  return edits.flatMap((edit): Change[] => {
    if (edit.type === 'createLayer') {
      const {layerId: id, name} = edit;
      const crs = systems.find(system => system.id === edit.crs.id);
      const isNewId =
        typeof id === 'string' &&
        LAYER_ID_PATTERN.test(id) &&
        !layers.some(layer => layer.id === id);
      assertScriptData(crs && isNewId && typeof name === 'string' && name.trim() !== '', 'layer');
      const source = {type: 'derived', origin: 'script'} as const;
      const fields = edit.fields.map(checkField);
      const newLayer = createVectorLayer(
        {id, name, crs, source, fields, geometryKinds: []},
        layers,
      );
      layers = [newLayer, ...layers];
      return addLayer(newLayer);
    }
    const layer = getVectorLayer(layers, edit.layerId);
    if (edit.type === 'addField') {
      const fields = [checkField(edit.field)];
      layers = layers.map(other =>
        other === layer ? {...layer, ...appendFields(layer, fields)} : other,
      );
      return addFields(layer, fields);
    }
    return [checkFeatureChange(layer, edit, stagedTables.get(edit))];
  });
}
