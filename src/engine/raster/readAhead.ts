/** Yields each value with its result, in order, while the next `aheadCount` are being read. */
export async function* readAhead<Value, Result>(
  values: Value[],
  readValue: (value: Value) => Promise<Result>,
  aheadCount: number,
): AsyncGenerator<[Value, Result]> {
  const pendingResults: Promise<Result>[] = [];

  function startReading(value: Value): void {
    const result = readValue(value);
    // A failure is thrown when its turn comes, and is not an unhandled rejection till then.
    Promise.allSettled([result]);
    pendingResults.push(result);
  }

  values.slice(0, aheadCount).forEach(startReading);
  for (const [index, value] of values.entries()) {
    const result = await pendingResults.splice(0, 1)[0];
    if (index + aheadCount < values.length) {
      startReading(values[index + aheadCount]);
    }
    yield [value, result];
  }
}
