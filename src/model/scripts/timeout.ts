import {AppError} from '../errors/AppError';

export function createScriptTimeoutError(timeoutMs: number): AppError {
  return new AppError('scriptTimeout', `The script exceeded timeoutMs=${timeoutMs}`, {
    seconds: timeoutMs / 1000,
  });
}
