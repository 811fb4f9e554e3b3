import { useShallow } from 'zustand/react/shallow';

import type { Dashboard } from '../../domain/documents/dashboard';
import { useAppStore } from '../../hooks/useAppStore';

/** Returns the dashboards that are not revoked. A member's device has none. */
export function useDashboards(): Dashboard[] {
  return useAppStore(
    useShallow(({ tables }) => tables.dashboards.list().filter(({ revoked }) => !revoked)),
  );
}
