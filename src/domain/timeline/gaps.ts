import { MIN_ENTRY_DURATION_MS } from '../documents/limits';
import type { GridItem } from '../drag/geometry';
import type { DraggableBlock } from '../drag/hitTesting';
import type { TimeRange } from '../time/ranges';

/** A label may be a little taller than its gap, because a line has space around its letters. */
const MIN_GAP_LINE_COUNT = 0.6;

/** Untracked time between two entries. Its display range is the space between their blocks. */
export interface Gap extends GridItem, TimeRange {}

/** Returns the gaps between `blocks`, which are ordered by start, that have room for a label. */
export function listGaps(blocks: readonly DraggableBlock[], lineDurationMs: number): Gap[] {
  const gaps: Gap[] = [];
  let start = -Infinity;
  let displayStart = -Infinity;
  for (const [index, block] of blocks.entries()) {
    const isLongEnough = block.start - start >= MIN_ENTRY_DURATION_MS;
    const hasRoom = block.displayStart - displayStart >= lineDurationMs * MIN_GAP_LINE_COUNT;
    if (index > 0 && isLongEnough && hasRoom) {
      const displayEnd = block.displayStart;
      gaps.push({
        start,
        end: block.start,
        displayStart,
        displayEnd,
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
