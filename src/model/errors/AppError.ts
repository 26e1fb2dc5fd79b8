import type {ErrorCode} from './codes';

export type ErrorParameters = Record<string, string | number | string[]>;

export interface SerializedError {
  code: ErrorCode;
  message: string;
  parameters: ErrorParameters;
}

/**
 * A failure that the user can be told about. `message` is technical English; the screen
 * translates `code` and interpolates `parameters`.
 */
export class AppError extends Error implements SerializedError {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

/** Returns the message of any thrown value; proj4, for one, throws plain strings. */
export function getErrorMessage(error: unknown): string {
  // Errors of native modules are not always instances of this realm's `Error`.
  const message = (error as Partial<Error> | null | undefined)?.message;
  return typeof message === 'string' ? message : String(error);
}

/** Converts any thrown value to plain data. Other errors than `AppError` get code `unexpected`. */
export function serializeError(error: unknown): SerializedError {
  const message = getErrorMessage(error);
  return error instanceof AppError
    ? {code: error.code, message, parameters: error.parameters}
    : {code: 'unexpected', message, parameters: {detail: message}};
}

export function deserializeError({code, message, parameters}: SerializedError): AppError {
  return new AppError(code, message, parameters);
}

/** True for the rejection of a cancelled operation, which is not shown to the user. */
export function isCancellation(error: unknown): boolean {
  return error instanceof AppError && error.code === 'cancelled';
}

export function createCancellation(): AppError {
  return new AppError('cancelled', 'the operation was cancelled');
}
