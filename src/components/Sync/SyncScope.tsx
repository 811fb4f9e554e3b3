import type { ReactNode } from 'react';

export function SyncScope({ children }: { children: ReactNode }) {
  return children;
}
