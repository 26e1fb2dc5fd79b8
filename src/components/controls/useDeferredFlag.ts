import {useDeferredValue, useEffect, useState} from 'react';

/** The timeout is counted in intervals, so that one long task of other code does not use it up. */
const INTERVAL_MS = 30;
const MAX_INTERVAL_COUNT = 10;

/**
 * Follows `isOn`, but turns on in a later render, which React does in slices between which touches
 * are handled. Each urgent update, such as a progress report, restarts that render, so after a
 * timeout the flag turns on at once.
 */
export function useDeferredFlag(isOn: boolean): boolean {
  const isRendered = useDeferredValue(isOn, false);
  const [isOverdue, setOverdue] = useState(false);
  const isPending = isOn && !isRendered;
  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    let intervalCount = 0;
    const timer = setInterval(() => {
      if (++intervalCount === MAX_INTERVAL_COUNT) {
        setOverdue(true);
      }
    }, INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setOverdue(false);
    };
  }, [isPending]);
  return isOn && (isRendered || isOverdue);
}
