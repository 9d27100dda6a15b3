import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its content after the screen's first frame. For the lower part of a long screen. */
export function DeferredContent({ children }: { readonly children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
