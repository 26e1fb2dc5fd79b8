/** Finds the places where an expression over one layer names a field. */
import {
  foldName,
  formatName,
  GEOMETRY_COLUMN,
  isReservedWord,
  MAPINFO_GEOMETRY_COLUMN,
  unquoteToken,
} from './names';
import {tokenize, type Token} from './tokenize';

/** The unit in `Area(obj, "m")` is text, whatever the fields are named. */
function isUnitArgument(tokens: Token[], index: number): boolean {
  const geometryName = foldName(tokens[index - 2]?.text ?? '');
  return (
    tokens[index].text.startsWith('"') &&
    tokens[index - 1]?.text === ',' &&
    [GEOMETRY_COLUMN, MAPINFO_GEOMETRY_COLUMN].includes(geometryName)
  );
}

/** False for keywords and for the names of functions, tables, types and collations. */
function isColumnName(tokens: Token[], index: number): boolean {
  const {kind, text} = tokens[index];
  return (
    (kind === 'quotedName' || (kind === 'word' && !isReservedWord(text))) &&
    !['(', '.'].includes(tokens[index + 1]?.text) &&
    !['AS', 'COLLATE', 'FROM', 'JOIN'].includes(tokens[index - 1]?.text.toUpperCase()) &&
    !isUnitArgument(tokens, index)
  );
}

export function findFieldReferences(expression: string, fieldName: string): Token[] {
  return tokenize(expression).filter(
    (token, index, tokens) =>
      foldName(unquoteToken(token)) === foldName(fieldName) && isColumnName(tokens, index),
  );
}

export function renameFieldReferences(
  expression: string,
  oldName: string,
  newName: string,
): string {
  return findFieldReferences(expression, oldName).reduceRight(
    (text, {start, end}) => text.slice(0, start) + formatName(newName) + text.slice(end),
    expression,
  );
}
