import type { ReactNode } from 'react';

export interface DialogScopeProps {
  onClose: () => void;
  children: ReactNode;
}

/** On a phone the native modal route already holds the focus and handles dismissal. */
export function DialogScope({ children }: DialogScopeProps) {
  return children;
}
