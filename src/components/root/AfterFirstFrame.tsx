import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a second, low-priority render, so that they do not delay the first screen. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
