import type {FieldDefinition} from '../feature';

const ISO_DATE_PATTERN = /^(?<year>\d{4})-(?<month>\d{1,2})-(?<day>\d{1,2})$/;
const DAY_FIRST_DATE_PATTERN = /^(?<day>\d{1,2})[./](?<month>\d{1,2})[./](?<year>\d{4})$/;
const TIME_PATTERN =
  /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(Z|[+-]\d\d(?::?\d\d)?)?$/;

function parseDate(text: string): string | null {
  const groups = (ISO_DATE_PATTERN.exec(text) ?? DAY_FIRST_DATE_PATTERN.exec(text))?.groups;
  if (!groups) {
    return null;
  }
  const isoDate = `${groups.year}-${groups.month.padStart(2, '0')}-${groups.day.padStart(2, '0')}`;
  // An impossible day, such as 31 April, is either invalid or rolls over into the next month.
  const date = new Date(`${isoDate}T00:00:00Z`);
  return date.getUTCDate() === Number(groups.day) ? isoDate : null;
}

function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, hours, minutes, seconds = '00', zone = ''] = match;
  return `${hours.padStart(2, '0')}:${minutes}:${seconds}${zone}`;
}

function parseDateTime(text: string): string | null {
  const [dateText, timeText = '00:00', ...rest] = text.split(/T|\s+/);
  const date = parseDate(dateText);
  const time = parseTime(timeText);
  return date && time && rest.length === 0 ? `${date}T${time}` : null;
}

const PARSERS = {date: parseDate, time: parseTime, dateTime: parseDateTime};

/** Converts `31.12.2026`, `2026-12-31`, `14:20` or a date with a time to ISO 8601, or to null. */
export function parseDateText(
  text: string,
  dateKind: FieldDefinition['dateKind'] = 'date',
): string | null {
  return PARSERS[dateKind](text.trim());
}
