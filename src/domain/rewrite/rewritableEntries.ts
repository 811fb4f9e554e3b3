import type { TimeEntry } from '../documents/timeEntry';

export function isEntryRewritable(entry: TimeEntry, userId: string): boolean {
  return entry.user_id === userId && !entry.is_break && entry.description.trim() !== '';
}

/** Returns the ids of the work entries of `userId` that have a description, by start. */
export function listRewritableEntryIds(entries: readonly TimeEntry[], userId: string): string[] {
  const entryIds = entries
    .filter((entry) => isEntryRewritable(entry, userId))
    .sort((first, second) => first.start - second.start)
    .map((entry) => entry.id);
  // A list of segments repeats an entry that crosses midnight.
  return [...new Set(entryIds)];
}
