import { MS_PER_MINUTE } from './units';

/** Formats `durationMs` as h:mm, rounded to the nearest minute. Hours can exceed 24. */
export function formatHoursMinutes(durationMs: number): string {
  const totalMinutes = Math.round(Math.abs(durationMs) / MS_PER_MINUTE);
  const sign = durationMs < 0 && totalMinutes > 0 ? '-' : '';
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${sign}${Math.floor(totalMinutes / 60)}:${minutes}`;
}
