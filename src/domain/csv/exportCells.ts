import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

function padToTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

/** Formats `timestamp` as ISO 8601 with an offset, and with milliseconds only where it has some. */
export function formatTimestampCell(timestamp: number, utcOffsetMinutes: number): string {
  const wallClock = new Date(timestamp + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .replace(/(\.000)?Z$/, '');
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const minutes = Math.abs(utcOffsetMinutes);
  return `${wallClock}${sign}${padToTwoDigits(minutes / 60)}:${padToTwoDigits(minutes % 60)}`;
}

/** Formats `durationMs` as h:mm:ss, which spreadsheets read as a duration. */
export function formatDurationCell(durationMs: number): string {
  const seconds = Math.round(durationMs / MS_PER_SECOND);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}:${padToTwoDigits(seconds % 60)}`;
}
