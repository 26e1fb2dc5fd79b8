import type {SerializedError} from '../errors/AppError';
import type {TextRange} from './tokenize';

/** Returns the part of the SQL text that `error` is about, if it names one. */
export function getErrorRange({parameters: {start, end}}: SerializedError): TextRange | null {
  return typeof start === 'number' && typeof end === 'number' ? {start, end} : null;
}
