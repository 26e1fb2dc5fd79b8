import {startActiveTimeout} from '../../model/activeTime';
import {AppError} from '../../model/errors/AppError';
import {SQL_TIMEOUT_MS} from '../../model/limits';

/**
 * Aborts `controller` after `SQL_TIMEOUT_MS` and then rejects with `sqlTimeout`. The engine has its
 * own timeout, but one long geometry operation never checks it.
 */
export async function runWithTimeout<Result>(
  controller: AbortController,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  let isTimedOut = false;
  const cancelTimeout = startActiveTimeout(() => {
    isTimedOut = true;
    controller.abort();
  }, SQL_TIMEOUT_MS);
  try {
    return await run(controller.signal);
  } catch (error) {
    throw isTimedOut
      ? new AppError('sqlTimeout', `Statement exceeded timeoutMs=${SQL_TIMEOUT_MS}`, {
          seconds: SQL_TIMEOUT_MS / 1000,
        })
      : error;
  } finally {
    cancelTimeout();
  }
}
