import { useMemo } from 'react';

import { getDayRange } from '../../domain/time/days';
import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { getLayoutTime, type layoutDayBlocks } from '../../domain/timeline/layoutBlocks';
import { useAppStore } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClock';
import { useOwnEntries } from '../../hooks/useOwnEntries';
import { useLineDurationMs } from './zoomPreference';

/**
 * Returns the user's blocks on `date` under `layoutBlocks`, and what drawing them needs. A running
 * timer is laid out again when it reaches one of `events`.
 */
export function useDayBlocks(
  date: string,
  layoutBlocks: typeof layoutDayBlocks,
  events: readonly TimeRange[] = [],
) {
  const day = useMemo(() => getDayRange(date), [date]);
  const { entries } = useOwnEntries(day);
  const projects = useAppStore((state) => state.tables.projects.toMap());
  const lineDurationMs = useLineDurationMs();
  const now = useClockValue(MS_PER_MINUTE, (time) =>
    getLayoutTime([...entries, ...events], day, time),
  );
  const blocks = useMemo(
    () => layoutBlocks(entries, day, { now, lineDurationMs }),
    [layoutBlocks, entries, day, now, lineDurationMs],
  );
  return { day, blocks, projects, lineDurationMs };
}
