import { padTwoDigits } from './padTwoDigits';
import { MS_PER_MINUTE } from './units';

/** Formats `durationMs` as h:mm, rounded to the nearest minute. Hours can exceed 24. */
export function formatHoursMinutes(durationMs: number): string {
  const totalMinutes = Math.round(Math.abs(durationMs) / MS_PER_MINUTE);
  const sign = durationMs < 0 && totalMinutes > 0 ? '-' : '';
  const minutes = padTwoDigits(totalMinutes % 60);
  return `${sign}${Math.floor(totalMinutes / 60)}:${minutes}`;
}
