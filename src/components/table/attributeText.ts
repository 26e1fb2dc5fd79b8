import {i18n} from '../../i18n';
import type {FieldDefinition} from '../../model/feature';

/** Returns `Text (40)`, `Integer` and so on. */
export function describeFieldType({type, width, dateKind}: FieldDefinition): string {
  const name = i18n.t(`fieldTypes.${type === 'date' ? dateKind ?? 'date' : type}`, {ns: 'table'});
  return type === 'char' && width !== null ? `${name} (${width})` : name;
}
