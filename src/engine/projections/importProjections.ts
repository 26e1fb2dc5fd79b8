import {AppError, serializeError} from '../../model/errors/AppError';
import {getNameKey, parseFileLine} from '../../model/projections/projectionsFile';
import type {ProjectionEntry, ProjectionLine} from '../../model/projections/projectionsFile';
import type {ProjectionImport} from '../../model/protocol/projections';
import {parseUsableDefinition} from './resolveEntry';
import {createTokenError} from './tokens';

/** Reads the projections of a `MAPINFOW.PRJ` whose names are not in `takenNameKeys`. */
export function importProjections(text: string, takenNameKeys: Iterable<string>): ProjectionImport {
  const nameKeys = new Set(takenNameKeys);
  const result: ProjectionImport = {entries: [], skippedLines: []};
  text.split(/\r\n?|\n/).forEach((lineText, index) => {
    const line = parseFileLine(lineText);
    if (line.type === 'comment' || line.type === 'category') {
      return;
    }
    try {
      if (line.type === 'invalid' || line.name === '') {
        throw createTokenError('projectionUnexpectedToken', {text: lineText.trim(), line: 1});
      }
      result.entries.push(readEntry(line, nameKeys));
      nameKeys.add(getNameKey(line.name));
    } catch (error) {
      const {code, message, parameters} = serializeError(error);
      result.skippedLines.push({
        line: index + 1,
        name: line.type === 'projection' ? line.name : null,
        error: {code, message, parameters: {...parameters, line: index + 1}},
      });
    }
  });
  return result;
}

function readEntry(
  {name, epsg, definition}: ProjectionLine,
  nameKeys: Set<string>,
): ProjectionEntry {
  if (nameKeys.has(getNameKey(name))) {
    throw new AppError('projectionNameTaken', `A projection is already named ${name}`, {name});
  }
  parseUsableDefinition(definition);
  return {name, epsg, definition, isUserDefined: true};
}
