/** MapInfo's geographic operators are not SQL; an error shows the equivalent function call. */
import type {AppError} from '../../../model/errors/AppError';
import {isOperandEnd, skipOperand} from './operands';
import type {Statement} from './statement';
import {createSqlError, getRange, isKeyword, listSiblingLists, type SyntaxNode} from './tree';

interface InfixOperator {
  words: string[];
  formatCall(left: string, right: string): string;
}

/** Plain `Contains` and `Within` test only the centroid of the inner object. Longest first. */
const INFIX_OPERATORS: InfixOperator[] = [
  {words: ['CONTAINS', 'ENTIRE'], formatCall: (a, b) => `ST_Contains(${a}, ${b})`},
  {words: ['CONTAINS', 'PART'], formatCall: (a, b) => `ST_Intersects(${a}, ${b})`},
  {words: ['ENTIRELY', 'WITHIN'], formatCall: (a, b) => `ST_Within(${a}, ${b})`},
  {words: ['PARTLY', 'WITHIN'], formatCall: (a, b) => `ST_Intersects(${a}, ${b})`},
  {words: ['CONTAINS'], formatCall: (a, b) => `ST_Contains(${a}, ST_Centroid(${b}))`},
  {words: ['WITHIN'], formatCall: (a, b) => `ST_Within(ST_Centroid(${a}), ${b})`},
  {words: ['INTERSECTS'], formatCall: (a, b) => `ST_Intersects(${a}, ${b})`},
];

/** Returns the error for the first infix geographic operator of `statement`, if it has one. */
export function findInfixOperatorError({sql, nodes}: Statement): AppError | null {
  const getText = (part: SyntaxNode[]) => sql.slice(part[0].start, getRange(part).end);
  for (const siblings of listSiblingLists(nodes)) {
    for (let leftStart = 0; leftStart < siblings.length; leftStart += 1) {
      const leftEnd = skipOperand(siblings, leftStart);
      const operator = INFIX_OPERATORS.find(({words}) =>
        words.every((word, index) => isKeyword(siblings[leftEnd + index], word)),
      );
      if (!operator || leftEnd === leftStart || !isOperandEnd(siblings[leftEnd - 1])) {
        continue;
      }
      const rightStart = leftEnd + operator.words.length;
      const right = siblings.slice(rightStart, skipOperand(siblings, rightStart));
      if (right.length > 0) {
        const words = siblings.slice(leftEnd, rightStart);
        return createSqlError('sqlInfixOperator', 'Infix geographic operator', getRange(words), {
          operator: getText(words),
          call: operator.formatCall(getText(siblings.slice(leftStart, leftEnd)), getText(right)),
        });
      }
    }
  }
  return null;
}
