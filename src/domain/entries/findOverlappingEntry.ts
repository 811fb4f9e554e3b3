import type { TimeEntry } from '../documents/timeEntry';
import type { TimedDocumentTable } from '../tables/TimedDocumentTable';
import { getEntryRange, getSegment } from './segments';

/** Returns the first other entry of the same user that shares time with `entry`. */
export function findOverlappingEntry(
  table: TimedDocumentTable<TimeEntry>,
  entry: Pick<TimeEntry, 'id' | 'user_id' | 'start' | 'end'>,
  now: number,
): TimeEntry | undefined {
  const range = getEntryRange(entry, now);
  return table
    .listInRange(range)
    .find(
      (other) =>
        other.id !== entry.id && other.user_id === entry.user_id && getSegment(other, range, now),
    );
}
