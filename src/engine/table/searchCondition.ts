import {parseDateText} from '../../model/attributes/parseDateText';
import {normalizeNumberText, parseDecimal} from '../../model/attributes/parseDecimal';
import type {Field, FieldType} from '../../model/feature';
import {createSearchPattern} from '../sql/functions/text';
import type {SqlCondition} from './scanRows';

/** Returns the text as a field of each type stores it, or null where it cannot occur. */
function getSearchTerms(text: string): Record<FieldType, string | null> {
  const numberText = parseDecimal(text) === null ? null : normalizeNumberText(text);
  const partialDate = /^[\d:-]+$/.test(text) ? text : null;
  return {
    char: text,
    int: numberText,
    float: numberText,
    date: parseDateText(text) ?? partialDate,
    logical: null,
  };
}

/** Matches the rows in which any field contains `text`, in any letter case. */
export function createSearchCondition(fields: Field[], text: string): SqlCondition {
  const terms = getSearchTerms(text);
  const tests = fields.flatMap(({type, column}) => {
    const term = terms[type];
    return term === null ? [] : [{column, pattern: createSearchPattern(term)}];
  });
  return {
    sql: tests.map(({column}) => `${column} GLOB ?`).join(' OR ') || 'FALSE',
    parameters: tests.map(({pattern}) => pattern),
  };
}
