import type { TimeEntry } from '../documents/timeEntry';

/** Returns the ids of the work entries of `userId` that have a description, by start. */
export function listRewritableEntryIds(entries: readonly TimeEntry[], userId: string): string[] {
  const entryIds = entries
    .filter(
      (entry) => entry.user_id === userId && !entry.is_break && entry.description.trim() !== '',
    )
    .sort((first, second) => first.start - second.start)
    .map((entry) => entry.id);
  // A list of segments repeats an entry that crosses midnight.
  return [...new Set(entryIds)];
}
