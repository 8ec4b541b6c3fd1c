import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that they do not delay the first paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
