import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
  children: ReactNode;
}

/** Mounts `children`, which must be invisible at first, in a background render after its parent. */
export function DeferredMount({ children }: DeferredMountProps) {
  const isParentMounted = useDeferredValue(true, false);
  return isParentMounted ? children : null;
}
