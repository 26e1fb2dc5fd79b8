import type {ReactNode} from 'react';
import {useDeferredFlag} from './useDeferredFlag';

/** Mounts its children just after their parent, in a render that does not hold up touches. */
export function DeferredMount({children}: {children: ReactNode}) {
  return useDeferredFlag(true) ? children : null;
}
