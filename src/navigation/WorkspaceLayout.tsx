import type { ReactNode } from 'react';

export interface WorkspaceLayoutProps {
  children: ReactNode;
}

/** On a phone the navigator fills the window. */
export function WorkspaceLayout({ children }: WorkspaceLayoutProps) {
  return children;
}
