import type { ReactNode } from 'react';

export function InteractionTracker({ children }: { children: ReactNode }) {
  return children;
}
