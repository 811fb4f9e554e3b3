import { MIN_ENTRY_DURATION_MS } from '../documents/limits';
import type { GridItem } from '../drag/geometry';
import type { DraggableBlock } from '../drag/hitTesting';
import type { TimeRange } from '../time/ranges';

/** A label may be a little taller than its gap, because a line has space around its letters. */
const MIN_GAP_LINE_COUNT = 0.6;

/** Untracked time between two entries. Its display range is free space between their blocks. */
export interface Gap extends GridItem, TimeRange {}

/** Returns the longest part of `range` that none of `items`, which are ordered by start, covers. */
function getLongestFreeRange(range: TimeRange, items: readonly GridItem[]): TimeRange {
  const freeRanges: TimeRange[] = [];
  let { start } = range;
  for (const item of items.filter(({ displayStart }) => displayStart < range.end)) {
    freeRanges.push({ start, end: item.displayStart });
    start = Math.max(start, item.displayEnd);
  }
  return freeRanges.reduce(
    (longest, free) => (free.end - free.start > longest.end - longest.start ? free : longest),
    { start, end: range.end },
  );
}

/** Returns the gaps between `blocks`, which are ordered by start, that can fit a label. */
export function listGaps(
  blocks: readonly DraggableBlock[],
  lineDurationMs: number,
  eventBlocks: readonly GridItem[] = [],
): Gap[] {
  const gaps: Gap[] = [];
  let start = -Infinity;
  let displayStart = -Infinity;
  for (const [index, block] of blocks.entries()) {
    const hasMinDuration = block.start - start >= MIN_ENTRY_DURATION_MS;
    const free = getLongestFreeRange({ start: displayStart, end: block.displayStart }, eventBlocks);
    const canFitLabel = free.end - free.start >= lineDurationMs * MIN_GAP_LINE_COUNT;
    if (index > 0 && hasMinDuration && canFitLabel) {
      gaps.push({
        start,
        end: block.start,
        displayStart: free.start,
        displayEnd: free.end,
        columnIndex: 0,
        columnCount: 1,
      });
    }
    // A running timer is already filling the time after its start.
    if (block.isRunning) break;
    start = Math.max(start, block.end);
    displayStart = Math.max(displayStart, block.displayEnd);
  }
  return gaps;
}
