import type { Client } from '../../domain/documents/client';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';

/** Returns the client `clientId`; undefined for a member, since a client's screens show money. */
export function useVisibleClient(clientId: string): Client | undefined {
  return useAppStore((state) =>
    selectIsAdmin(state) ? state.tables.clients.get(clientId) : undefined,
  );
}
