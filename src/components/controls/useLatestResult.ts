import {useEffect, useState} from 'react';

export interface LatestResult<Value> {
  /** The previous value stays while the next one loads. Undefined at first and after a failure. */
  value: Value | undefined;
  error: unknown;
  /** False until the present `load` has settled. */
  isCurrent: boolean;
  retry(): void;
}

interface Outcome<Value> {
  load: unknown;
  value?: Value;
  error?: unknown;
}

/** Calls `load`, which must be memoized, whenever it changes, and ignores outdated answers. */
export function useLatestResult<Value>(
  load: () => Promise<Value>,
  delayMs = 0,
): LatestResult<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({load: null});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isLatest = true;
    const storeOutcome = (result: Omit<Outcome<Value>, 'load'>) =>
      isLatest && setOutcome({load, ...result});
    const timer = setTimeout(
      () =>
        load().then(
          value => storeOutcome({value}),
          error => storeOutcome({error}),
        ),
      delayMs,
    );
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [load, delayMs, attempt]);

  return {
    value: outcome.value,
    error: outcome.error,
    isCurrent: outcome.load === load,
    retry: () => setAttempt(count => count + 1),
  };
}
