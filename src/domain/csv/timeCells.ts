import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

const MAX_UTC_OFFSET_MINUTES = 840;

const CLOCK_TIME_PATTERN =
  /^(\d{1,2})(?::([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?)?\s?(?:([ap])\.?m\.?)?\s?(z|utc|[+-]\d{2}(?::?[0-5]\d)?)?$/i;
const CLOCK_DURATION_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?(?: ?h)?$/i;
const MINUTES_DURATION_PATTERN = /^(\d+)(?::([0-5]\d))? ?min$/i;
const SECONDS_DURATION_PATTERN = /^(\d+) ?sec$/i;
const DECIMAL_PATTERN = /^\+?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

interface ClockTime {
  sinceMidnightMs: number;
  utcOffsetMinutes: number | null;
}

function convertToMs(decimalText: string, unitMs: number): number {
  return Math.round(Number(decimalText.replace(',', '.')) * unitMs);
}

function sumTimeParts(hours: number, minutes = '0', seconds = '0'): number {
  return (
    hours * MS_PER_HOUR + Number(minutes) * MS_PER_MINUTE + convertToMs(seconds, MS_PER_SECOND)
  );
}

function parseUtcOffsetMinutes(zone: string): number {
  const digits = zone.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return zone.startsWith('-') ? 0 - minutes : minutes;
}

/** Parses `9:00`, `09:00:30`, `12:05 AM`, `9 pm` or `09:00:00.250+01:00`; returns null otherwise. */
export function parseTimeCell(text: string): ClockTime | null {
  const [, hours, minutes, seconds, meridiem, zone] = CLOCK_TIME_PATTERN.exec(text) ?? [];
  if (!minutes && !meridiem) return null;
  if (meridiem && Number(hours) > 12) return null;

  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hours) % 12) + afternoonHours : Number(hours);
  const sinceMidnightMs = sumTimeParts(hourOfDay, minutes, seconds);
  const utcOffsetMinutes = zone ? parseUtcOffsetMinutes(zone) : null;
  const isValid =
    sinceMidnightMs <= MS_PER_DAY && Math.abs(utcOffsetMinutes ?? 0) <= MAX_UTC_OFFSET_MINUTES;
  return isValid ? { sinceMidnightMs, utcOffsetMinutes } : null;
}

/**
 * Parses `1:30`, `01:30:00`, `12:30 min` (minutes and seconds) or `45 sec`. A plain number is in
 * `unitMs`, and is refused when that is null.
 */
export function parseDurationCell(text: string, unitMs: number | null): number | null {
  const clock = CLOCK_DURATION_PATTERN.exec(text);
  if (clock) return sumTimeParts(Number(clock[1]), clock[2], clock[3]);
  const minutes = MINUTES_DURATION_PATTERN.exec(text);
  if (minutes) return sumTimeParts(0, minutes[1], minutes[2]);
  const seconds = SECONDS_DURATION_PATTERN.exec(text);
  if (seconds) return sumTimeParts(0, '0', seconds[1]);
  return unitMs !== null && DECIMAL_PATTERN.test(text) ? convertToMs(text, unitMs) : null;
}
