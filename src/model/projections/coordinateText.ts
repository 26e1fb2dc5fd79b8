import type {Position} from '../geometry';
import type {Crs} from './crs';

export type CoordinateFormat = 'dd' | 'dms';
export type Axis = 'x' | 'y';

/** Each is about a centimeter on the ground. */
const DEGREE_DECIMALS = 7;
const SECOND_DECIMALS = 3;
const CENTIMETERS_PER_METER = 100;

const NO_BREAK_SPACE = '\u00a0';
const UNKNOWN_COORDINATE = '—';
const HEMISPHERES = {x: ['E', 'W'], y: ['N', 'S']};

const RUSSIAN_HEMISPHERES: [RegExp, string][] = [
  [/с\.?\s*ш\.?/i, 'N'],
  [/ю\.?\s*ш\.?/i, 'S'],
  [/в\.?\s*д\.?/i, 'E'],
  [/з\.?\s*д\.?/i, 'W'],
];

/** Formats one coordinate without an axis label: `413 309.67`, `-37.6175000` or `37°37′03.000″ W`. */
export function formatCoordinate(
  value: number,
  axis: Axis,
  crs: Crs,
  format: CoordinateFormat,
): string {
  if (!Number.isFinite(value)) {
    return UNKNOWN_COORDINATE;
  }
  if (crs.kind !== 'geographic') {
    const decimals = Math.max(0, Math.ceil(Math.log10(crs.metersPerUnit * CENTIMETERS_PER_METER)));
    // Rounding first drops the sign of a value that rounds to zero.
    const [whole, fraction] = Number(value.toFixed(decimals)).toFixed(decimals).split('.');
    return [whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE), fraction].filter(Boolean).join('.');
  }
  return format === 'dd'
    ? value.toFixed(DEGREE_DECIMALS)
    : `${formatDms(value)} ${getHemisphere(value, axis)}`;
}

/** Formats a position with its axes labeled: `E 413 309.67  N 6 181 917.78`, or latitude first. */
export function formatCoordinates([x, y]: Position, crs: Crs, format: CoordinateFormat): string {
  if (!Number.isFinite(x + y)) {
    return UNKNOWN_COORDINATE;
  }
  if (crs.kind !== 'geographic') {
    return `E ${formatCoordinate(x, 'x', crs, format)}  N ${formatCoordinate(y, 'y', crs, format)}`;
  }
  const formatAngle = (value: number, axis: Axis) =>
    format === 'dd'
      ? `${Math.abs(value).toFixed(DEGREE_DECIMALS)}° ${getHemisphere(value, axis)}`
      : formatCoordinate(value, axis, crs, format);
  return `${formatAngle(y, 'y')}  ${formatAngle(x, 'x')}`;
}

function getHemisphere(degrees: number, axis: Axis): string {
  return HEMISPHERES[axis][degrees < 0 ? 1 : 0];
}

function formatDms(degrees: number): string {
  // Rounding comes first, so that 59.9996″ carries into the minutes.
  const totalSeconds = Number((Math.abs(degrees) * 3600).toFixed(SECOND_DECIMALS));
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = (totalSeconds % 60).toFixed(SECOND_DECIMALS).padStart(SECOND_DECIMALS + 3, '0');
  return `${Math.floor(totalSeconds / 3600)}°${minutes}′${seconds}″`;
}

function normalizeText(text: string): string {
  return RUSSIAN_HEMISPHERES.reduce(
    (result, [pattern, letter]) => result.replace(pattern, letter),
    text,
  )
    .replace(/−/g, '-')
    .trim()
    .toUpperCase();
}

/**
 * Parses one typed coordinate, or returns null. It takes a decimal comma, digit groups, and for a
 * geographic system degrees, minutes and seconds with a sign or a hemisphere.
 */
export function parseCoordinate(text: string, axis: Axis, crs: Crs): number | null {
  const [positive, negative] = HEMISPHERES[axis];
  const normalized = normalizeText(text).replace(/,/g, '.');
  const label = /^[NSEW]|[NSEW]$/.exec(normalized)?.[0];
  const number = normalized.replace(label ?? '', '').trim();
  if (crs.kind !== 'geographic') {
    const isNumber = /^[+-]?(\d+|\d{1,3}(\s\d{3})+)(\.\d*)?$/.test(number);
    return isNumber && (label ?? positive) === positive ? Number(number.replace(/\s/g, '')) : null;
  }
  const degrees = parseAngle(number);
  if (degrees === null || Math.abs(degrees) > (axis === 'x' ? 360 : 90)) {
    return null;
  }
  if (label === undefined) {
    return degrees;
  }
  const isConsistent = degrees >= 0 && (label === positive || label === negative);
  return isConsistent ? (label === negative ? -degrees : degrees) : null;
}

function parseAngle(text: string): number | null {
  const parts = text
    .replace(/^[+-]/, '')
    .split(/[\s°º′'’″"”:]+/)
    .filter(Boolean);
  const isValid = (part: string, index: number) =>
    (index === parts.length - 1 ? /^\d+(\.\d*)?$/ : /^\d+$/).test(part) &&
    (index === 0 || Number(part) < 60);
  if (parts.length === 0 || parts.length > 3 || !parts.every(isValid)) {
    return null;
  }
  const degrees = parts.reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return text.startsWith('-') ? -degrees : degrees;
}

/**
 * Parses a typed or pasted pair into X, Y, or returns null. Without axis letters the order is that
 * of `formatCoordinates`: latitude first, or easting first.
 */
export function parseCoordinates(text: string, crs: Crs): [x: number, y: number] | null {
  const pair = splitPair(normalizeText(text));
  if (!pair) {
    return null;
  }
  const parseInOrder = (xText: string, yText: string): [number, number] | null => {
    const [x, y] = [parseCoordinate(xText, 'x', crs), parseCoordinate(yText, 'y', crs)];
    return x === null || y === null ? null : [x, y];
  };
  const isYFirst = /[NS]/.test(pair[0]) || (crs.kind === 'geographic' && !/[EW]/.test(pair[0]));
  return isYFirst ? parseInOrder(pair[1], pair[0]) : parseInOrder(pair[0], pair[1]);
}

/** The separators are tried from the least ambiguous, since a comma may also be decimal. */
function splitPair(text: string): string[] | undefined {
  const labeled =
    /^([NSEW][^NSEW]+?)[\s,;]*([NSEW][^NSEW]+)$/.exec(text) ??
    /^([^NSEW]+[NSEW])[\s,;]*([^NSEW]+[NSEW])$/.exec(text);
  if (labeled) {
    return labeled.slice(1);
  }
  return [/\s*[;\t]\s*/, /,\s+/, /\s+/, /,/]
    .map(separator => text.split(separator))
    .find(parts => parts.length === 2);
}
