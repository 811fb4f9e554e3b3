import type { SyncFields } from '../documents/fields';
import { getOrCreate } from '../maps/getOrCreate';
import type { TimeRange } from '../time/ranges';
import { getUtcWeekIndex } from '../time/utcWeeks';
import { DocumentMap } from './DocumentMap';
import { DocumentTable } from './DocumentTable';

type TimedDocument = SyncFields & { start: number; end: number | null };

export function compareByStart(first: TimedDocument, second: TimedDocument): number {
  return first.start - second.start || (first.id < second.id ? -1 : 1);
}

/** A table of entries or events, indexed by the UTC week of `start`. */
export class TimedDocumentTable<T extends TimedDocument> extends DocumentTable<T> {
  private readonly finishedByWeek = new Map<number, DocumentMap<T>>();
  private readonly running = new DocumentMap<T>();
  private maxDurationMs = 0;

  /** Returns the documents that overlap `range`, by start. A running timer has no upper bound. */
  listInRange(range: TimeRange): T[] {
    const matches = this.running.list().filter((document) => document.start < range.end);
    const firstWeekIndex = getUtcWeekIndex(range.start - this.maxDurationMs);
    const lastWeekIndex = getUtcWeekIndex(range.end);
    for (const weekIndex of this.listWeekIndexes(firstWeekIndex, lastWeekIndex)) {
      for (const document of this.finishedByWeek.get(weekIndex)?.list() ?? []) {
        if (document.start < range.end && (document.end ?? Infinity) > range.start)
          matches.push(document);
      }
    }
    return matches.sort(compareByStart);
  }

  listRunning(): readonly T[] {
    return this.running.list();
  }

  /**
   * Returns the finished documents in one unsorted array for each UTC week, oldest week first.
   * An array keeps its identity until that week changes, so it can key a cache of aggregates.
   */
  listWeeks(): (readonly T[])[] {
    return [...this.finishedByWeek]
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .map(([, week]) => week.list())
      .filter((documents) => documents.length > 0);
  }

  override put(document: T): void {
    this.removeFromIndex(document.id);
    super.put(document);
    if (document.deleted_at !== null) return;
    this.getBucket(document).put(document);
    this.maxDurationMs = Math.max(
      this.maxDurationMs,
      (document.end ?? document.start) - document.start,
    );
  }

  override remove(id: string): void {
    this.removeFromIndex(id);
    super.remove(id);
  }

  /**
   * Returns the weeks to read from `firstIndex` to `lastIndex`, inclusive. It enumerates the span or
   * the stored weeks, whichever are fewer, since the span can be one day or unbounded.
   */
  private listWeekIndexes(firstIndex: number, lastIndex: number): number[] {
    const weekCount = lastIndex - firstIndex + 1;
    return weekCount < this.finishedByWeek.size
      ? Array.from({ length: weekCount }, (_, offset) => firstIndex + offset)
      : [...this.finishedByWeek.keys()].filter(
          (index) => index >= firstIndex && index <= lastIndex,
        );
  }

  private removeFromIndex(id: string): void {
    const document = this.get(id);
    if (document) this.getBucket(document).remove(id);
  }

  private getBucket(document: T): DocumentMap<T> {
    if (document.end === null) return this.running;
    const weekIndex = getUtcWeekIndex(document.start);
    return getOrCreate(this.finishedByWeek, weekIndex, () => new DocumentMap<T>());
  }
}
