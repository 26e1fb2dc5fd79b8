import {useDeferredValue, useEffect, useState, type ReactNode} from 'react';

/** The timeout is counted in intervals, so that one long task of other code does not use it up. */
const INTERVAL_MS = 30;
const MAX_INTERVAL_COUNT = 10;

/**
 * Mounts its children just after their parent. React renders them in slices, between which touches
 * are handled. Each urgent update, such as a progress report, restarts that render, so after a
 * timeout they are rendered at once.
 */
export function DeferredMount({children}: {children: ReactNode}) {
  const isRendered = useDeferredValue(true, false);
  const [isOverdue, setOverdue] = useState(false);
  const isMounted = isRendered || isOverdue;
  useEffect(() => {
    if (isMounted) {
      return undefined;
    }
    let intervalCount = 0;
    const timer = setInterval(() => {
      if (++intervalCount === MAX_INTERVAL_COUNT) {
        setOverdue(true);
      }
    }, INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMounted]);
  return isMounted ? children : null;
}
