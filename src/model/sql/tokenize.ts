/** Splits SQL text by the lexical rules of SQLite: https://www.sqlite.org/draft/tokenreq.html */

export type TokenKind =
  | 'word'
  | 'quotedName'
  | 'string'
  | 'number'
  | 'blob'
  | 'parameter'
  | 'operator'
  /** A string or quoted name without its closing quote. */
  | 'unterminated';

/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  kind: TokenKind;
  text: string;
}

/** No-break spaces arrive with pasted text. SQLite would read them as part of a name. */
const TOKEN_PATTERNS: Array<[TokenKind | null, RegExp]> = [
  [null, /\s+|--[^\n]*|\/\*[^]*?(?:\*\/|$)/y],
  ['blob', /x'[^']*'/iy],
  ['string', /'[^']*(?:''[^']*)*'/y],
  ['quotedName', /"[^"]*(?:""[^"]*)*"|`[^`]*(?:``[^`]*)*`|\[[^\]]*\]/y],
  ['unterminated', /['"`[][^]*/y],
  ['number', /(?:0x[\da-f_]+|(?:\d[\d_]*\.?[\d_]*|\.\d[\d_]*)(?:e[+-]?\d+)?)\w*/iy],
  ['parameter', /\?\d*|[:@$](?:(?!\s)[\w\u0080-\uffff])+/y],
  ['word', /(?:(?!\s)[\w$\u0080-\uffff])+/y],
  ['operator', /->>|->|\|\||<<|>>|<=|>=|<>|!=|==|[^]/y],
];

/** Returns the tokens of `sql` without white space and comments. It accepts any text. */
export function tokenize(sql: string): Token[] {
  const tokens: Token[] = [];
  let start = 0;
  while (start < sql.length) {
    for (const [kind, pattern] of TOKEN_PATTERNS) {
      pattern.lastIndex = start;
      const text = pattern.exec(sql)?.[0];
      if (text) {
        if (kind) {
          tokens.push({kind, text, start, end: start + text.length});
        }
        start += text.length;
        break;
      }
    }
  }
  return tokens;
}
