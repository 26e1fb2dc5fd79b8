import {useDeferredValue, useEffect, useState, type ReactNode} from 'react';

/** Each urgent update, such as a progress report, restarts a deferred render. */
const MAX_DELAY_MS = 250;

/**
 * Mounts its children just after their parent. React renders them in slices, between which touches
 * are handled, or all at once when that has taken `MAX_DELAY_MS`.
 */
export function DeferredMount({children}: {children: ReactNode}) {
  const isRendered = useDeferredValue(true, false);
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = isRendered ? undefined : setTimeout(() => setOverdue(true), MAX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRendered]);
  return isRendered || isOverdue ? children : null;
}
