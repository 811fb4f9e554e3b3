import type { TimeEntry } from '../../domain/documents/timeEntry';
import { findOverlappingEntry } from '../../domain/entries/findOverlappingEntry';
import { useAppStore } from '../../hooks/useAppStore';

export function useOverlappingEntry(
  entry: Pick<TimeEntry, 'id' | 'user_id' | 'start' | 'end'>,
): TimeEntry | undefined {
  return useAppStore((state) => findOverlappingEntry(state.tables.timeEntries, entry, Date.now()));
}
