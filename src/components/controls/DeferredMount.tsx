import {useDeferredValue, type ReactNode} from 'react';

/**
 * Mounts its children just after their parent. React renders them in slices, between which touches
 * are handled, so a large tree does not block the app thread.
 */
export function DeferredMount({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) ? children : null;
}
