import {serializeError, type SerializedError} from '../model/errors/AppError';
import {i18n} from './instance';
import type {ErrorText} from './types';

function isSerializedError(error: unknown): error is SerializedError {
  return typeof error === 'object' && error !== null && 'code' in error && 'parameters' in error;
}

/**
 * Translates any thrown value or `SerializedError` into the user's words. A list parameter is
 * joined with commas.
 */
export function describeError(error: unknown): ErrorText {
  const {code, parameters} = isSerializedError(error) ? error : serializeError(error);
  const replace = Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(', ') : value,
    ]),
  );
  const key: string = code;
  return {
    title: i18n.t(`${key}.title`, {ns: 'errors', replace}),
    body: i18n.t(`${key}.body`, {ns: 'errors', replace}),
  };
}
