import {formatDate, formatTime} from '../common/dates';
import {getTextKind} from '../common/FieldCollector';

/** Dates as spreadsheets and people write them. Both readings are ISO 8601, or null if invalid. */
export interface SpelledDate {
  kind: 'date' | 'dateTime';
  dayFirst: string | null;
  /** Differs from `dayFirst` only for a date such as `01/02/2024`. */
  monthFirst: string | null;
}

const MAX_DATE_LENGTH = 40;
const MONTH_PREFIXES = [
  'jan|янв',
  'feb|фев',
  'mar|мар',
  'apr|апр',
  'may|ма[йя]',
  'jun|июн',
  'jul|июл',
  'aug|авг',
  'sep|сен',
  'oct|окт',
  'nov|ноя',
  'dec|дек',
].map(prefixes => new RegExp(`^(?:${prefixes})`, 'i'));
const TIME_SUFFIX_PATTERN = /(?:,? |T)(\d\d?):([0-5]\d)(?::([0-5]\d))?(?: ?([ap])m)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})([-./])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-./])(\d\d?)\2(\d{4})(?: ?г\.?)?$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(?<day>\d\d?)[ -](?<month>\p{L}{3,9})\.?,?[ -](?<year>\d{4})(?: ?г\.?)?$/u;
const MONTH_NAME_AND_DAY_PATTERN = /^(?<month>\p{L}{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})$/u;

/** Returns the day-first and the month-first reading. */
function parseDatePart(text: string): (string | null)[] {
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [first, , second, year] = yearLast.slice(1).map(Number);
    const dayFirst = formatDate(year, second, first);
    // Nobody puts the month first between dots.
    return [dayFirst, yearLast[2] === '.' ? dayFirst : formatDate(year, first, second)];
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text)?.map(Number);
  const named = (DAY_AND_MONTH_NAME_PATTERN.exec(text) ?? MONTH_NAME_AND_DAY_PATTERN.exec(text))
    ?.groups;
  let date: string | null = null;
  if (yearFirst) {
    date = formatDate(yearFirst[1], yearFirst[3], yearFirst[4]);
  } else if (named) {
    const month = MONTH_PREFIXES.findIndex(prefix => prefix.test(named.month)) + 1;
    date = formatDate(Number(named.year), month, Number(named.day));
  }
  return [date, date];
}

function parseTimePart([, hourText, minutes, seconds, half]: RegExpExecArray): string | null {
  const hours = half
    ? (Number(hourText) % 12) + (half.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  return formatTime(((hours * 60 + Number(minutes)) * 60 + Number(seconds ?? 0)) * 1000);
}

export function parseSpelledDate(cell: string): SpelledDate | null {
  if (cell.length > MAX_DATE_LENGTH) {
    return null;
  }
  const timeMatch = TIME_SUFFIX_PATTERN.exec(cell);
  const time = timeMatch && parseTimePart(timeMatch);
  const [dayFirst, monthFirst] = parseDatePart(time ? cell.slice(0, timeMatch.index) : cell).map(
    date => date && (time ? `${date}T${time}` : date),
  );
  if (dayFirst || monthFirst) {
    return {kind: time ? 'dateTime' : 'date', dayFirst, monthFirst};
  }
  // ISO 8601 with a fraction of a second or a time zone.
  return getTextKind(cell) === 'dateTime'
    ? {kind: 'dateTime', dayFirst: cell, monthFirst: cell}
    : null;
}
