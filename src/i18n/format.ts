import {formatCoordinates} from '../model/projections/coordinateText';
import {getLanguage, i18n} from './instance';

const LOCALES = {en: 'en-GB', ru: 'ru-RU'};
const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;
const BYTES_PER_KILOBYTE = 1024;

// Constructing an Intl.NumberFormat is a slow native call on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getLocale(): string {
  return LOCALES[getLanguage()];
}

/** Formats `value` in the current language; by default with up to three fraction digits. */
export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const key = getLocale() + JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(getLocale(), options);
  numberFormats.set(key, format);
  return format.format(value);
}

function localizeDecimalMarks(text: string): string {
  return getLanguage() === 'ru' ? text.replace(/\./g, ',') : text;
}

/** Formats `value` for a text input: every digit, no grouping, the language's decimal mark. */
export function formatEditableNumber(value: number): string {
  return localizeDecimalMarks(String(value));
}

/** `formatCoordinates` with the language's decimal mark. */
export function formatPosition(...parameters: Parameters<typeof formatCoordinates>): string {
  return localizeDecimalMarks(formatCoordinates(...parameters));
}

/** Formats a fraction from 0 to 1 as a whole percentage. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatFileSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= BYTES_PER_KILOBYTE && unitIndex < SIZE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return i18n.t(SIZE_UNITS[unitIndex], {value: formatNumber(value, {maximumFractionDigits: 1})});
}

/** `timestamp` is in milliseconds since the epoch, here and below. */
export function formatDate(timestamp: number): string {
  return new Date(timestamp).toLocaleDateString(getLocale(), {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

export function formatTime(timestamp: number): string {
  return new Date(timestamp).toLocaleTimeString(getLocale(), {hour: '2-digit', minute: '2-digit'});
}

/** Returns `today, 14:20`, `yesterday`, `28 December`, or the full date for another year. */
export function formatRelativeDate(timestamp: number, now: number = Date.now()): string {
  const date = new Date(timestamp);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) {
    return i18n.t('today', {time: formatTime(timestamp)});
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return i18n.t('yesterday');
  }
  return date.getFullYear() === today.getFullYear()
    ? date.toLocaleDateString(getLocale(), {day: 'numeric', month: 'long'})
    : formatDate(timestamp);
}

// Lets a message write `{{size, fileSize}}`.
i18n.services.formatter?.add('fileSize', formatFileSize);
