import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TimeEntry } from '../domain/documents/timeEntry';
import type { TimeRange } from '../domain/time/ranges';
import { selectOwnEntries } from '../store/selectors';
import { useAppStore } from './useAppStore';

/** Returns the user's entries in a range, and loads it ahead of other history. Show no total until `isLoaded`. */
export function useOwnEntries({ start, end }: TimeRange): {
  entries: TimeEntry[];
  isLoaded: boolean;
} {
  const entries = useAppStore(useShallow((state) => selectOwnEntries(state, { start, end })));
  const isLoaded = useAppStore((state) => state.isRangeLoaded({ start, end }));
  const loadRange = useAppStore((state) => state.loadRange);

  useEffect(() => {
    if (!isLoaded) void loadRange({ start, end });
  }, [isLoaded, loadRange, start, end]);

  return { entries, isLoaded };
}
