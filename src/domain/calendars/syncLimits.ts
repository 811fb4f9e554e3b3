import type { TimeRange } from '../time/ranges';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';

export const CALENDAR_SYNC_INTERVAL_MS = 15 * MS_PER_MINUTE;
/** For one provider, across its selected calendars. */
export const MAX_EVENT_COUNT = 5000;

const WINDOW_MARGIN_MS = 30 * MS_PER_DAY;

/** Returns the time that a sync at `now` reads. */
export function getSyncWindow(now: number): TimeRange {
  return { start: now - WINDOW_MARGIN_MS, end: now + WINDOW_MARGIN_MS };
}
