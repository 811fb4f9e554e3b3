import type { TimeEntry } from '../../domain/documents/timeEntry';
import { getEndDayOffset } from '../../domain/entries/editTimes';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { formatClockTime } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';

/** Formats the times of `entry`, as in "22:30 – 06:30 +1 day" or "09:00 – now". */
export function formatEntryTimes({ start, end }: Pick<TimeEntry, 'start' | 'end'>): string {
  if (end === null) return translator.t('entry.runningTimes', { start: formatClockTime(start) });
  const times = `${formatClockTime(start)} – ${formatClockTime(end)}`;
  const count = getEndDayOffset({ start, end });
  return count > 0 ? `${times} ${translator.t('entry.dayOffset', { count })}` : times;
}

/** Formats `durationMs` to the nearest minute with its units, as in "1 h 30 min". */
export function formatDurationWithUnits(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) return translator.t('entry.duration.minutes', parts);
  if (parts.minutes === 0) return translator.t('entry.duration.hours', parts);
  return translator.t('entry.duration.hoursMinutes', parts);
}
