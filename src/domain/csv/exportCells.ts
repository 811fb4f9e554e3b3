import { padTwoDigits } from '../time/padTwoDigits';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

/** Formats `timestamp` as ISO 8601 with an offset, and with milliseconds only where it has some. */
export function formatTimestampCell(timestamp: number, utcOffsetMinutes: number): string {
  const omittedSuffix = timestamp % MS_PER_SECOND === 0 ? '.000Z' : 'Z';
  const wallClock = new Date(timestamp + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, -omittedSuffix.length);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const minutes = Math.abs(utcOffsetMinutes);
  return `${wallClock}${sign}${padTwoDigits(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

/** Formats `durationMs` as h:mm:ss, which spreadsheets read as a duration. */
export function formatDurationCell(durationMs: number): string {
  const seconds = Math.round(durationMs / MS_PER_SECOND);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}
