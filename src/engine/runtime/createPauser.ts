/** Work that ends sooner makes little garbage, and is never paused. */
const FIRST_PAUSE_MS = 1000;
const PAUSE_INTERVAL_MS = 50;

/**
 * Returns a function for a long loop to await often. At intervals it lets the worker's event loop
 * run, where WebKit's timers collect garbage. Without them, WebKit lets garbage grow to as much as
 * three times the live memory.
 */
export function createPauser(): () => Promise<void> {
  let pauseTime = Date.now() + FIRST_PAUSE_MS;
  return async () => {
    if (Date.now() >= pauseTime) {
      await new Promise(resolve => setTimeout(resolve, 0));
      pauseTime = Date.now() + PAUSE_INTERVAL_MS;
    }
  };
}
