import {AppError} from '../../model/errors/AppError';
import type {AttributeValue} from '../../model/feature';
import {convertScriptValue} from './scriptValues';
import type {ScriptWorkspace} from './ScriptWorkspace';

/**
 * Fast path, "single value": `feature["name"] = value` in a loop would spend most of its time on
 * JSON, so Python passes the value directly, with `None` as undefined.
 *
 * The setter returns true when it has stored the value under that very name and unconverted.
 * Otherwise it changes nothing, and Python calls `updateFeature` for the stored value or the error.
 */
export function createValueSetter(script: ScriptWorkspace) {
  return (layerId: string, featureId: number, name: string, value: AttributeValue = null) => {
    try {
      const field = script.getLayerSchema(layerId).fields.find(item => item.name === name);
      const isIntegerText = field?.type === 'int' && typeof value === 'string';
      if (!field || isIntegerText || convertScriptValue(value, field) !== value) {
        return false;
      }
      script.updateFeature(layerId, featureId, {attributes: {[name]: value}});
      return true;
    } catch (error) {
      if (error instanceof AppError) {
        return false;
      }
      throw error;
    }
  };
}
