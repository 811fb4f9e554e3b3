import type { ReactNode } from 'react';

export interface BrowserScopeProps {
  children: ReactNode;
}

/** A phone runs one instance of the app, and its system draws the keyboard focus. */
export function BrowserScope({ children }: BrowserScopeProps) {
  return children;
}
