'worklet';

import type { TimeRange } from '../time/ranges';
import { MINUTE_MS } from './snapping';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Avoids dayjs, which cannot run on the UI thread and is too slow for a day of many blocks. */
export function formatTimeOfDay(timestamp: number, is24HourClock: boolean): string {
  const date = new Date(timestamp);
  const hours = date.getHours();
  const minutes = padTwoDigits(date.getMinutes());
  if (is24HourClock) return `${padTwoDigits(hours)}:${minutes}`;
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** Returns the start, end and duration of `range`, such as "09:00 – 10:30 · 1:30". */
export function formatDragLabel(range: TimeRange, is24HourClock: boolean): string {
  const minuteCount = Math.round((range.end - range.start) / MINUTE_MS);
  const duration = `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`;
  const start = formatTimeOfDay(range.start, is24HourClock);
  const end = formatTimeOfDay(range.end, is24HourClock);
  return `${start} – ${end} · ${duration}`;
}
