/** Field edits that keep the layer's filter and label expression valid in the same undo step. */
import type {Field} from '../feature';
import type {VectorLayer} from '../layer';
import {findFieldReferences, renameFieldReferences} from '../sql/fieldReferences';
import {setFields} from './buildChanges';
import type {Change} from './change';

/** `rewrite` returns the new expression, or null to remove it. */
function replaceFields(
  layer: VectorLayer,
  fields: Field[],
  rewrite: (expression: string) => string | null,
): Change[] {
  const filter = layer.filter && rewrite(layer.filter);
  const expression = layer.labelRule && rewrite(layer.labelRule.expression);
  const labelRule = layer.labelRule && expression ? {...layer.labelRule, expression} : null;
  return setFields(layer, fields, {filter, labelRule});
}

export function renameField(layer: VectorLayer, column: Field['column'], name: string): Change[] {
  const renamed = layer.fields.find(field => field.column === column);
  const fields = layer.fields.map(field => (field === renamed ? {...field, name} : field));
  return replaceFields(layer, fields, expression =>
    renamed ? renameFieldReferences(expression, renamed.name, name) : expression,
  );
}

/** Also removes a filter or label rule that reads the field, since it could no longer be run. */
export function deleteField(layer: VectorLayer, column: Field['column']): Change[] {
  const deleted = layer.fields.find(field => field.column === column);
  const fields = layer.fields.filter(field => field !== deleted);
  return replaceFields(layer, fields, expression =>
    deleted && findFieldReferences(expression, deleted.name).length > 0 ? null : expression,
  );
}
