import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';

/** Each captures hours first and minutes second. The first match applies. */
const DURATION_PATTERNS = [
  /^(\d*):([0-5]\d)$/,
  new RegExp(`^${NUMBER} ?${HOUR_UNIT}(?: ?(\\d+) ?${MINUTE_UNIT}?)?$`),
  new RegExp(`^()${NUMBER} ?${MINUTE_UNIT}$`),
  // A bare whole number is minutes from 10; any other bare number is hours.
  /^()0*([1-9]\d+)$/,
  new RegExp(`^${NUMBER}$`),
];

/**
 * Parses `text` such as 1:30, 1h30, 90 min or 1,5 to whole seconds, or returns null.
 * The limits of an entry are not applied here.
 */
export function parseDurationMs(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replace(',', '.').replace(/\s+/g, ' ');
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return null;
  const totalMinutes = Number(match[1]) * 60 + Number(match[2] ?? 0);
  const durationMs = Math.round((totalMinutes * MS_PER_MINUTE) / MS_PER_SECOND) * MS_PER_SECOND;
  return Number.isSafeInteger(durationMs) ? durationMs : null;
}
