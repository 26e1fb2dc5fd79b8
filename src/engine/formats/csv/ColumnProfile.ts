import {AppError} from '../../../model/errors/AppError';
import type {AttributeValue} from '../../../model/feature';
import {convertValue, getTextKind, widenKind, type ValueKind} from '../common/FieldCollector';
import {isLargeInteger, parseNumericText} from '../common/fields';
import {parseSpelledDate} from './spelledDates';
import {
  isCode,
  isMissingValue,
  parseAccountingNegative,
  parseSpelledNumber,
  type Separator,
  type SpelledNumber,
} from './spelledNumbers';

const TRUE_PATTERN = /^(?:true|истина)$/i;
const LOGICAL_PATTERN = /^(?:true|false|истина|ложь)$/i;

/** How the separators of numbers are known to be used. */
export interface SeparatorUsage {
  decimal: Set<Separator>;
  group: Set<Separator>;
}

/** The type of a column and the spelling of its cells, as JSON. */
export type ColumnFormat =
  | {kind: 'int' | 'float'; groupSeparators: Separator[]}
  | {kind: 'date' | 'dateTime'; reading: 'dayFirst' | 'monthFirst'}
  | {kind: 'logical' | 'time' | 'char'};

/** @param cell Trimmed and not empty. */
export function readCell(cell: string, format: ColumnFormat): AttributeValue {
  switch (format.kind) {
    case 'int':
    case 'float': {
      const number = parseSpelledNumber(cell) ?? parseAccountingNegative(cell);
      const isGrouped =
        number?.ambiguousSeparator && format.groupSeparators.includes(number.ambiguousSeparator);
      return (
        number &&
        parseNumericText(isGrouped ? number.text.replace('.', '') : number.text, format.kind)
      );
    }
    case 'date':
    case 'dateTime':
      return convertValue(parseSpelledDate(cell)?.[format.reading], format.kind);
    case 'logical':
      return LOGICAL_PATTERN.test(cell) ? TRUE_PATTERN.test(cell) : null;
    case 'time':
      return getTextKind(cell) === 'time' ? cell : null;
    case 'char':
      return cell.normalize('NFC');
  }
}

interface AmbiguousCell {
  value: string;
  lineNumber: number;
}

export function createCellError(
  code: 'ambiguousDate' | 'ambiguousNumber' | 'invalidCoordinate',
  location: {fileName: string; columnName: string; lineNumber: number; value: string},
): AppError {
  const {fileName, columnName, lineNumber} = location;
  const value = location.value.slice(0, 60);
  return new AppError(
    code,
    `${fileName}, line ${lineNumber}, column ${columnName}: ${code} "${value}"`,
    {...location, value},
  );
}

/**
 * Infers the type and spelling of a column from all of its cells. An ambiguous column stays text.
 */
export class ColumnProfile {
  readonly usage: SeparatorUsage = {decimal: new Set(), group: new Set()};
  private readonly location: {fileName: string; columnName: string};
  private kind: ValueKind | null = null;
  private readonly ambiguousNumbers = new Map<Separator, AmbiguousCell>();
  private ambiguousDate: AmbiguousCell | null = null;
  private isDayFirstPossible = true;
  private isMonthFirstPossible = true;

  constructor(fileName: string, columnName: string) {
    this.location = {fileName, columnName};
  }

  get isEmpty(): boolean {
    return this.kind === null;
  }

  get isNumeric(): boolean {
    return this.kind === 'int' || this.kind === 'float';
  }

  /** @param cell Trimmed. */
  addCell(cell: string, lineNumber: number): void {
    if (cell === '' || this.kind === 'char') {
      return;
    }
    const number = isCode(cell) ? null : parseSpelledNumber(cell) ?? parseAccountingNegative(cell);
    const kind = number
      ? this.addNumber(number, {value: cell, lineNumber})
      : this.addOther(cell, lineNumber);
    const mixesLogical = kind && this.kind && (kind === 'logical') !== (this.kind === 'logical');
    this.kind = mixesLogical ? 'char' : widenKind(this.kind, kind);
  }

  /** @param fileUsage What the file's numeric columns and its delimiter show. */
  getFormat(fileUsage: SeparatorUsage): ColumnFormat {
    const {kind} = this;
    if (this.isNumeric) {
      return this.getNumberFormat(fileUsage);
    }
    const isDate = kind === 'date' || kind === 'dateTime';
    if (isDate && (this.isDayFirstPossible || this.isMonthFirstPossible)) {
      return this.getDateFormat(kind);
    }
    return {kind: kind === 'logical' || kind === 'time' ? kind : 'char'};
  }

  private addNumber(number: SpelledNumber, cell: AmbiguousCell): ValueKind {
    if (number.decimalSeparator) {
      this.usage.decimal.add(number.decimalSeparator);
    }
    if (number.groupSeparator) {
      this.usage.group.add(number.groupSeparator);
    }
    if (number.ambiguousSeparator) {
      this.ambiguousNumbers.set(
        number.ambiguousSeparator,
        this.ambiguousNumbers.get(number.ambiguousSeparator) ?? cell,
      );
      return 'int';
    }
    if (Number.isSafeInteger(Number(number.text)) && !number.decimalSeparator) {
      return 'int';
    }
    if (/^[+-]?\d+$/.test(number.text)) {
      // Account numbers of 20 digits fit no numeric type.
      return isLargeInteger(number.text) ? 'int' : 'char';
    }
    return 'float';
  }

  private addOther(cell: string, lineNumber: number): ValueKind | null {
    if (isMissingValue(cell)) {
      return null;
    }
    if (LOGICAL_PATTERN.test(cell)) {
      return 'logical';
    }
    const date = parseSpelledDate(cell);
    if (!date) {
      return getTextKind(cell) === 'time' ? 'time' : 'char';
    }
    this.isDayFirstPossible &&= date.dayFirst !== null;
    this.isMonthFirstPossible &&= date.monthFirst !== null;
    if (date.dayFirst !== date.monthFirst) {
      this.ambiguousDate ??= {value: cell, lineNumber};
    }
    return date.kind;
  }

  private getDateFormat(kind: 'date' | 'dateTime'): ColumnFormat {
    if (this.ambiguousDate && this.isDayFirstPossible && this.isMonthFirstPossible) {
      throw createCellError('ambiguousDate', {...this.location, ...this.ambiguousDate});
    }
    return {kind, reading: this.isDayFirstPossible ? 'dayFirst' : 'monthFirst'};
  }

  private getNumberFormat(fileUsage: SeparatorUsage): ColumnFormat {
    const groupSeparators = [...this.ambiguousNumbers].flatMap(([separator, cell]) => {
      const usage = [this.usage, fileUsage].find(
        ({decimal, group}) => decimal.has(separator) !== group.has(separator),
      );
      if (!usage) {
        throw createCellError('ambiguousNumber', {...this.location, ...cell});
      }
      return usage.group.has(separator) ? [separator] : [];
    });
    const isInteger = this.kind === 'int' && groupSeparators.length === this.ambiguousNumbers.size;
    return {kind: isInteger ? 'int' : 'float', groupSeparators};
  }
}
