import {AppError} from '../../model/errors/AppError';

export interface Token {
  text: string;
  /** Starts at 1. */
  line: number;
}

type TokenErrorCode =
  | 'projectionUnexpectedToken'
  | 'projectionIncomplete'
  | 'projectionUnsupported'
  | 'projectionUnknownDatum'
  | 'projectionInvalidValue';

const MAX_REPORTED_TOKEN_LENGTH = 40;
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Splits `text` into the matches of `pattern`, which must have the global flag. */
export function splitTokens(text: string, pattern: RegExp): Token[] {
  return text
    .split('\n')
    .flatMap((lineText, index) =>
      (lineText.match(pattern) ?? []).map(match => ({text: match, line: index + 1})),
    );
}

export function createTokenError(code: TokenErrorCode, {text, line}: Token): AppError {
  const token = text.slice(0, MAX_REPORTED_TOKEN_LENGTH);
  return new AppError(code, `${code} at line ${line}, token ${token}`, {line, token});
}

export function isNumberText(text: string): boolean {
  return DECIMAL_NUMBER.test(text) && Number.isFinite(Number(text));
}

/** Reads `text`, which is `token` or a part of it, as a finite number. */
export function parseNumber(token: Token, text = token.text): number {
  if (!isNumberText(text)) {
    throw createTokenError('projectionUnexpectedToken', token);
  }
  return Number(text);
}

export function parsePositiveNumber(token: Token, text = token.text): number {
  const value = parseNumber(token, text);
  if (value <= 0) {
    throw createTokenError('projectionInvalidValue', token);
  }
  return value;
}

/** Throws when `value` is out of range for the projection parameter `name`. */
export function checkParameter(name: string, value: number, token: Token): number {
  const isInvalid =
    (name.startsWith('lat_') && Math.abs(value) > 90 + 1e-9) ||
    (name.startsWith('lon') && Math.abs(value) > 360) ||
    (name === 'k' && value <= 0);
  if (isInvalid) {
    throw createTokenError('projectionInvalidValue', token);
  }
  return value;
}

/** Reduces a name to lowercase letters and digits, the form in which names are compared. */
export function normalizeName(name: string): string {
  return name
    .replace(/^(D|GCS)_/, '')
    .replace(/\+/g, 'plus')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export class TokenCursor {
  private index = 0;

  constructor(private readonly tokens: Token[]) {}

  peek(): Token | undefined {
    return this.tokens[this.index];
  }

  next(): Token {
    const token = this.peek();
    if (!token) {
      throw createTokenError('projectionIncomplete', this.tokens.at(-1) ?? {text: '', line: 1});
    }
    this.index++;
    return token;
  }

  nextNumber(): number {
    return parseNumber(this.next());
  }

  /** Consumes the next token if it is `keyword` in any letter case. */
  accept(keyword: string): boolean {
    const isMatch = this.peek()?.text.toLowerCase() === keyword;
    if (isMatch) {
      this.index++;
    }
    return isMatch;
  }

  expect(keyword: string): void {
    if (!this.accept(keyword)) {
      throw createTokenError('projectionUnexpectedToken', this.next());
    }
  }

  expectEnd(): void {
    if (this.peek()) {
      throw createTokenError('projectionUnexpectedToken', this.next());
    }
  }
}
