import { type ReactNode, useDeferredValue } from 'react';

interface DeferredMountProps {
  /** Reserves the space of `children` in the first frame. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Mounts secondary controls in a background render, so that a screen's content paints first. */
export function DeferredMount({ placeholder, children }: DeferredMountProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : placeholder;
}
