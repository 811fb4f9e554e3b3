import { useShallow } from 'zustand/react/shallow';

import { listUntrackedEvents } from '../../domain/calendars/eventChanges';
import type { ExternalEvent } from '../../domain/documents/externalEvent';
import type { TimeRange } from '../../domain/time/ranges';
import { useAppStore } from '../../hooks/useAppStore';

export function useUntrackedEvents(range: TimeRange): ExternalEvent[] {
  return useAppStore(useShallow((state) => listUntrackedEvents(state.tables, range)));
}
