import { useCallback } from 'react';

import { listClientEntries } from '../../domain/clients/clientEntries';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { useDerivedState } from '../../hooks/useDerivedState';

export function useClientEntries(clientId: string): FinishedEntry[] {
  return useDerivedState(
    useCallback(({ tables }) => listClientEntries(tables, clientId), [clientId]),
  );
}
