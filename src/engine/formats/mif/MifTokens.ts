import type {AppError} from '../../../model/errors/AppError';
import type {Position} from '../../../model/geometry';
import {createLineError, createTruncatedError} from '../common/errors';
import {parsePlainDecimal} from '../common/plainDecimal';
import type {LineCursor} from '../common/textLines';
import type {MifHeader} from './mifHeader';

/** A quoted string, an argument list in parentheses, or a word or number. */
const TOKEN_PATTERN = /"(?:[^"\\]|\\.|"")*"|\((?:"[^"]*"|[^"()])*\)|[^\s,(]+|\(/g;

/** The tokens of the data section of a `.mif`, in which line breaks carry no meaning. */
export class MifTokens {
  private readonly lines: LineCursor;
  private readonly header: MifHeader;
  private readonly fileName: string;
  private tokens: string[] = [];
  private index = 0;

  /** @param lines All lines of the file, the header included. */
  constructor(lines: LineCursor, header: MifHeader, fileName: string) {
    this.lines = lines;
    this.header = header;
    this.fileName = fileName;
  }

  /** Returns the next token without consuming it, or an empty string at the end of the file. */
  peekToken(): string {
    while (this.index >= this.tokens.length) {
      if (!this.lines.advanceLine()) {
        return '';
      }
      this.splitLine();
    }
    return this.tokens[this.index];
  }

  readToken(): string {
    const token = this.peekToken();
    if (!token) {
      throw createTruncatedError(this.fileName);
    }
    this.index++;
    return token;
  }

  /** Consumes the next token if it is `keyword`, given in lowercase. */
  acceptKeyword(keyword: string): boolean {
    const isMatch = this.peekToken().toLowerCase() === keyword;
    this.index += isMatch ? 1 : 0;
    return isMatch;
  }

  readNumber(): number {
    const token = this.readToken();
    const value = Number(token);
    if (!Number.isFinite(value)) {
      throw this.createError('a number', token);
    }
    return value;
  }

  /** Reads a count and then that many items. Nothing is allocated ahead of the data. */
  readList<Item>(readItem: () => Item): Item[] {
    const count = this.readNumber();
    if (!Number.isInteger(count) || count < 0) {
      throw this.createError('a count', String(count));
    }
    const items: Item[] = [];
    while (items.length < count) {
      items.push(readItem());
    }
    return items;
  }

  readPosition(): Position {
    const [scaleX, scaleY, offsetX, offsetY] = this.header.transform;
    const position = this.readPositionLine() ?? [this.readNumber(), this.readNumber()];
    position[0] = position[0] * scaleX + offsetX;
    position[1] = position[1] * scaleY + offsetY;
    return position;
  }

  readPath(): Position[] {
    return this.readList(() => this.readPosition());
  }

  /** Reads an argument list with its parentheses. */
  readArguments(): string {
    const token = this.readToken();
    if (!token.startsWith('(') || !token.endsWith(')')) {
      throw this.createError('arguments in parentheses', token);
    }
    return token;
  }

  /** Reads a quoted string; an absent one is empty. */
  readString(): string {
    const text = this.peekToken().startsWith('"') ? this.readToken().slice(1, -1) : '';
    return text.replace(/\\[n"\\]|""/g, escape => (escape === '\\n' ? '\n' : escape[1]));
  }

  createError(expected: string, token: string): AppError {
    return createLineError(
      this.fileName,
      this.lines.lineNumber,
      `expected ${expected}, found "${token.slice(0, 40)}"`,
    );
  }

  private splitLine(): void {
    const isData = this.lines.lineNumber > this.header.lineCount;
    this.tokens = (isData && this.lines.getLine().match(TOKEN_PATTERN)) || [];
    this.index = 0;
  }

  /**
   * A fast path for a line of just two numbers, which most lines are: it needs no tokens.
   * Returns null, with no token consumed, unless such a line is next.
   */
  private readPositionLine(): Position | null {
    if (this.index < this.tokens.length || !this.lines.advanceLine()) {
      return null;
    }
    const {text, start, end} = this.lines;
    let separator = end - 1;
    while (separator > start && text[separator] !== ' ') {
      separator--;
    }
    const x = parsePlainDecimal(text, start, separator);
    const y = x === null ? null : parsePlainDecimal(text, separator, end);
    if (x !== null && y !== null) {
      return [x, y];
    }
    this.splitLine();
    return null;
  }
}
