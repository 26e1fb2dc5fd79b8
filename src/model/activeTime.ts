/**
 * Time in which the app runs. The system suspends an app in the background while the wall clock
 * goes on, so a plain timeout would expire at the moment the user comes back.
 */

const TIMER_STEP_MS = 1000;
const MAX_CLOCK_STEP_MS = 5000;

let activeTimeMs = 0;
let lastWallTimeMs = Date.now();

/**
 * Calls `onTimeout` after `timeoutMs`, of which a suspension takes at most `TIMER_STEP_MS`.
 * Returns the function that cancels the timeout.
 */
export function startActiveTimeout(onTimeout: () => void, timeoutMs: number): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleStep(remainingMs: number): void {
    timer =
      remainingMs > TIMER_STEP_MS
        ? setTimeout(() => scheduleStep(remainingMs - TIMER_STEP_MS), TIMER_STEP_MS)
        : setTimeout(onTimeout, remainingMs);
  }
  scheduleStep(timeoutMs);
  return () => clearTimeout(timer);
}

/**
 * A monotonic clock for synchronous code that polls a deadline. Between two readings it advances
 * by at most `MAX_CLOCK_STEP_MS`.
 */
export function getActiveTimeMs(): number {
  const wallTimeMs = Date.now();
  activeTimeMs += Math.min(Math.max(wallTimeMs - lastWallTimeMs, 0), MAX_CLOCK_STEP_MS);
  lastWallTimeMs = wallTimeMs;
  return activeTimeMs;
}
