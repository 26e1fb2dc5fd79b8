import type {FieldDefinition} from '../../model/feature';
import type {ExportWarning} from '../../model/protocol/export';
import {cutToBytes, type TextEncoderFunction} from './encodings';
import {warnAbout} from './warnings';

/** Cuts each name to `maxBytes` and numbers those that then repeat in any letter case. */
export function fitNames(names: string[], maxBytes: number, encode: TextEncoderFunction): string[] {
  const takenNames = new Set<string>();
  return names.map(name => {
    let fitted = cutToBytes(name, maxBytes, encode);
    for (let number = 2; takenNames.has(fitted.toLowerCase()); number++) {
      const suffix = `_${number}`;
      fitted = cutToBytes(name, maxBytes - suffix.length, encode) + suffix;
    }
    takenNames.add(fitted.toLowerCase());
    return fitted;
  });
}

export function warnAboutRenames(fields: FieldDefinition[], names: string[]): ExportWarning[] {
  const renames = fields.flatMap(({name}, index) =>
    name === names[index] ? [] : `${name} → ${names[index]}`,
  );
  return warnAbout('fieldsRenamed', renames);
}
