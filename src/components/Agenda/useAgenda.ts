import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildAgenda } from '../../domain/agenda/buildAgenda';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useDerivedState, type DocumentState } from '../../hooks/useDerivedState';

const FIRST_PAGE_ENTRY_COUNT = 60;

/** Returns the newest days that match `query`, and a function that extends them backwards. */
export function useAgenda(query: string) {
  const today = useToday();
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const [page, setPage] = useState({ query, minEntryCount: FIRST_PAGE_ENTRY_COUNT });
  const minEntryCount = page.query === query ? page.minEntryCount : FIRST_PAGE_ENTRY_COUNT;

  const { days, hasOlderDays } = useDerivedState(
    useCallback(
      ({ tables, user }: DocumentState) =>
        buildAgenda(tables, { userId: user.id, query, today, minEntryCount }),
      [query, today, minEntryCount],
    ),
  );
  // A day that is only partly loaded would show a wrong total.
  const loadedDays = useAppStore(
    useShallow((state) =>
      state.isHistoryLoaded ? days : days.filter((day) => state.isRangeLoaded(day.range)),
    ),
  );

  const showOlderDays = useCallback(() => {
    // Doubling keeps the total cost of scrolling through all history linear.
    if (hasOlderDays) setPage({ query, minEntryCount: minEntryCount * 2 });
  }, [hasOlderDays, query, minEntryCount]);

  return { days: loadedDays, isHistoryLoaded, showOlderDays };
}
