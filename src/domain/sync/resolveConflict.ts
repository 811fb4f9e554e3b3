import type { SyncFields } from '../documents/fields';
import { findRangeError } from '../entries/findRangeError';

type Version = SyncFields & { start?: number; end?: number | null; locked?: boolean };

function isIncomingNewer(stored: Version, incoming: Version): boolean {
  if (stored.locked !== incoming.locked) return incoming.locked === true;
  if (stored.updated_at !== incoming.updated_at) return incoming.updated_at > stored.updated_at;
  return (incoming.end ?? Infinity) < (stored.end ?? Infinity);
}

/**
 * Merges two versions of one document: last writer wins on `updated_at`, then the earlier `end`,
 * then `stored`. A locked event beats an unlocked one, and a running timer never clears an `end`.
 * The result is `stored` itself when `incoming` contributes nothing.
 */
export function resolveConflict<T extends Version>(stored: T, incoming: T): T {
  const [winner, loser] = isIncomingNewer(stored, incoming)
    ? [incoming, stored]
    : [stored, incoming];
  if (winner.end !== null || winner.start === undefined || typeof loser.end !== 'number')
    return winner;

  const isStartValid = findRangeError({ start: winner.start, end: loser.end }) === null;
  return { ...winner, start: isStartValid ? winner.start : loser.start, end: loser.end };
}
