/**
 * Returns a function that writes values one at a time and skips those that a newer one has
 * overtaken, so that every keystroke can be saved without a delay and without a queue. It resolves
 * once its value or a newer one is written.
 */
export function createLatestWriter<Value>(write: (value: Value) => Promise<void>) {
  let previousWrite: Promise<unknown> = Promise.resolve();
  let nextWrite: Promise<void> | null = null;
  let latestValue: Value;
  return (value: Value): Promise<void> => {
    latestValue = value;
    if (!nextWrite) {
      nextWrite = previousWrite.then(() => {
        nextWrite = null;
        return write(latestValue);
      });
      previousWrite = Promise.allSettled([nextWrite]);
    }
    return nextWrite;
  };
}
