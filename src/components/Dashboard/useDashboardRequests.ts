import type { z } from 'zod';

import type { CallResult } from '../../domain/callables/callable';
import { REVOKE_DASHBOARD, SAVE_DASHBOARD } from '../../domain/callables/dashboards';
import type { Dashboard } from '../../domain/documents/dashboard';
import { mergeServerRecords } from '../../domain/sync/mergeVersions';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

type SaveRequest = Omit<z.input<typeof SAVE_DASHBOARD.request>, 'workspaceId'>;

/** Nothing is queued: the device changes only when the server has confirmed a request. */
export function useDashboardRequests() {
  const { callFunction } = useServices();
  const store = useAppStoreApi();
  const workspaceId = useAppStore((state) => state.workspace.id);

  function storeResult(result: CallResult<Dashboard>): CallResult<Dashboard> {
    if (result.status === 'ok') {
      const { tables, putDocuments } = store.getState();
      void putDocuments(
        mergeServerRecords(tables, [{ collection: 'dashboards', document: result.data }]),
      );
    }
    return result;
  }

  return {
    saveDashboard: (request: SaveRequest) =>
      callFunction(SAVE_DASHBOARD, { workspaceId, ...request }).then(storeResult),
    revokeDashboard: (token: string) =>
      callFunction(REVOKE_DASHBOARD, { workspaceId, token }).then(storeResult),
  };
}
