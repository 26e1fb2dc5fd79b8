import {setTimeout} from 'node:timers/promises';

export const DEFAULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it neither throws nor returns false; rethrows at the timeout. */
export async function waitUntil(
  assertion: () => unknown,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      if ((await assertion()) === false) {
        throw new Error(`Condition still false after ${timeoutMs} ms: ${assertion}`);
      }
      return;
    } catch (error) {
      if (Date.now() >= deadline) {
        throw error;
      }
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
