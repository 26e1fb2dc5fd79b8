/** Turns SQLite's messages into errors that name the field or token and its place in the text. */
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {SqlErrorCode} from '../../model/errors/sql';
import {unquoteToken} from '../../model/sql/names';
import type {Token} from '../../model/sql/tokenize';
import {findInfixOperatorError} from './syntax/infixOperators';
import type {Statement} from './syntax/statement';
import {createSqlError, createSyntaxError, getName, isOperator, listTokens} from './syntax/tree';

const CODES_BY_MESSAGE: Array<[RegExp, SqlErrorCode]> = [
  [/no such column: "?(.+?)"?( - should this be.*)?$/s, 'sqlUnknownField'],
  [/ambiguous column name: (.+)/s, 'sqlAmbiguousField'],
  [/no such table: (.+)/s, 'sqlUnknownTable'],
  [/no such function: (.+)/s, 'sqlUnknownFunction'],
  [/wrong number of arguments to function (.+)\(\)/s, 'sqlArgumentCount'],
  [/misuse of (?:aggregate:?|window)(?: function)? (.+)\(\)/s, 'sqlAggregateMisuse'],
];
/** What the sqlite-wasm package puts before SQLite's message. */
const MESSAGE_PREFIX = /^(SQLITE_\w+: )?(sqlite3 result code \d+: )?/;

/** @param errorToken The token at which SQLite reports the error, if it does. */
export function convertSqliteError(
  error: unknown,
  statement: Statement,
  errorToken: Token | null,
): AppError {
  const message = getErrorMessage(error).replace(MESSAGE_PREFIX, '');
  const tokens = listTokens(statement.nodes);
  if (/syntax error|unrecognized token|incomplete input/.test(message)) {
    const lastToken = tokens[tokens.length - 1];
    const isIncomplete = message.includes('incomplete input') || !errorToken;
    return (
      findInfixOperatorError(statement) ??
      (isIncomplete
        ? createSqlError('sqlIncomplete', message, lastToken, {token: lastToken.text})
        : createSyntaxError(errorToken))
    );
  }
  for (const [pattern, code] of CODES_BY_MESSAGE) {
    const reportedName = pattern.exec(message)?.[1];
    if (reportedName !== undefined) {
      const token = findNameToken(tokens, reportedName.toLowerCase(), errorToken);
      return token
        ? createSqlError(code, message, token, {name: unquoteToken(token)})
        : new AppError(code, message, {name: reportedName});
    }
  }
  return errorToken
    ? createSqlError('sqlFailed', message, errorToken, {detail: message})
    : new AppError('sqlFailed', message, {detail: message});
}

/** Returns the first token from `errorToken` on that spells the last part of `name`. */
function findNameToken(tokens: Token[], name: string, errorToken: Token | null): Token | undefined {
  const matches = tokens.filter((token, index) => {
    const tokenName = getName(token);
    const isQualified = isOperator(tokens[index - 1], '.');
    return name === (isQualified ? `${getName(tokens[index - 2])}.${tokenName}` : tokenName);
  });
  return matches.find(token => token.start >= (errorToken?.start ?? 0)) ?? matches[0];
}
