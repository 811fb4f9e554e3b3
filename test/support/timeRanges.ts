import type { TimeRange } from '../../src/domain/time/ranges';
import { parseTime } from './documents';

/** Returns the range between two clock times (HH:mm) on `isoDate`, by default `TEST_DATE`. */
export function parseRange(start: string, end: string, isoDate?: string): TimeRange {
  return { start: parseTime(start, isoDate), end: parseTime(end, isoDate) };
}
