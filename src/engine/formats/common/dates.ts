import {MILLISECONDS_PER_DAY} from '../../../model/units';

function padNumber(value: number, width: number): string {
  return String(value).padStart(width, '0');
}

function getDayCount(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1] ?? 0;
}

/** Returns ISO 8601 text, or null when there is no such day. */
export function formatDate(year: number, month: number, day: number): string | null {
  const isValid = year >= 1 && year <= 9999 && day >= 1 && day <= getDayCount(year, month);
  return isValid ? `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}` : null;
}

/** Returns ISO 8601 text for milliseconds since midnight, or null outside a day. */
export function formatTime(milliseconds: number): string | null {
  if (!(milliseconds >= 0 && milliseconds < MILLISECONDS_PER_DAY)) {
    return null;
  }
  return new Date(milliseconds).toISOString().slice(11, -1).replace('.000', '');
}

export function formatDateTime(date: string | null, time: string | null): string | null {
  return date && `${date}T${time ?? '00:00:00'}`;
}

/** Parses `YYYYMMDD`. */
export function parseCompactDate(text: string): string | null {
  const match = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)/.exec(text);
  return match && formatDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

/** Parses `HHMMSSmmm`, whose milliseconds are optional. */
export function parseCompactTime(text: string): string | null {
  const match = /^(\d\d):?(\d\d):?(\d\d)\.?(\d{3})?/.exec(text);
  if (!match) {
    return null;
  }
  const [hours, minutes, seconds, milliseconds] = match.slice(1).map(part => Number(part ?? 0));
  return formatTime(((hours * 60 + minutes) * 60 + seconds) * 1000 + milliseconds);
}

/** Parses `YYYYMMDDHHMMSSmmm`. */
export function parseCompactDateTime(text: string): string | null {
  return formatDateTime(parseCompactDate(text), parseCompactTime(text.slice(8)));
}
