import {AppError, type SerializedError} from '../errors/AppError';
import type {ErrorCode} from '../errors/codes';

/** How a layer's problem is shown: its server is out of reach, gave a part, or failed. */
export type ProblemKind = 'offline' | 'partial' | 'error';

const OFFLINE_CODES: ErrorCode[] = ['deviceOffline', 'serverUnreachable', 'serverTimeout'];
const PARTIAL_CODES: ErrorCode[] = ['featuresTruncated', 'rowsTruncated', 'tilesNotFound'];
const TRANSIENT_CODES: ErrorCode[] = [
  ...OFFLINE_CODES,
  'serverBusy',
  'serverError',
  'replyCutOff',
  'webPageReply',
];

export const DEVICE_OFFLINE: SerializedError = {
  code: 'deviceOffline',
  message: 'the device has no network connection',
  parameters: {},
};

export function getProblemKind({code}: SerializedError): ProblemKind {
  if (OFFLINE_CODES.includes(code)) {
    return 'offline';
  }
  return PARTIAL_CODES.includes(code) ? 'partial' : 'error';
}

/** True when the same request may succeed later. */
export function isTransientProblem({code}: SerializedError): boolean {
  return TRANSIENT_CODES.includes(code);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Names only the host, so that a key in the address stays out of messages. */
export function createServerError(
  code: ErrorCode,
  host: string,
  parameters: Record<string, string | number> = {},
): AppError {
  const details = Object.entries({host, ...parameters}).map(([name, value]) => `${name}=${value}`);
  return new AppError(code, `request failed: ${code}, ${details.join(', ')}`, {
    host,
    ...parameters,
  });
}
