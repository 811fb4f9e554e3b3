import type { ExternalEvent } from '../documents/externalEvent';
import type { GridItem } from '../drag/geometry';
import { intersectRanges, type TimeRange } from '../time/ranges';
import { getDisplayRange } from '../timeline/layoutBlocks';
import { groupOverlapping, layoutEntries } from '../timeline/layoutEntries';

export interface EventBlock extends GridItem {
  id: string;
  event: ExternalEvent;
  /** How many lines of text fit in the block. */
  lineCount: number;
}

function buildEventBlocks(
  events: readonly ExternalEvent[],
  day: TimeRange,
  lineDurationMs: number,
): EventBlock[] {
  const segments = events.flatMap((event) => {
    const segment = intersectRanges(event, day);
    if (!segment) return [];
    return [{ ...getDisplayRange(segment, day.end, lineDurationMs), id: event.id, event }];
  });
  const segmentsById = new Map(segments.map((segment) => [segment.id, segment]));
  return layoutEntries(segments).flatMap((position) => {
    const segment = segmentsById.get(position.id);
    if (!segment) return [];
    const { event, start, end } = segment;
    const lineCount = Math.floor((end - start) / lineDurationMs);
    return { ...position, event, displayStart: start, displayEnd: end, lineCount };
  });
}

/** Returns the ids in each overlapping group that has both an entry's block and an event's. */
function findSharingIds(items: readonly (GridItem & { id: string })[]): Set<string> {
  const segments = items.map((item) => ({
    id: item.id,
    start: item.displayStart,
    end: item.displayEnd,
    isEvent: 'event' in item,
  }));
  const mixedGroups = groupOverlapping(segments).filter(
    (group) => group.some(({ isEvent }) => isEvent) && !group.every(({ isEvent }) => isEvent),
  );
  return new Set(mixedGroups.flat().map(({ id }) => id));
}

/** Lays out `events` with `blocks`. Where they overlap, entries take the left half and events the right. */
export function layoutEvents<Block extends GridItem & { id: string }>(
  blocks: Block[],
  events: readonly ExternalEvent[],
  day: TimeRange,
  lineDurationMs: number,
): { blocks: Block[]; eventBlocks: EventBlock[] } {
  if (events.length === 0) return { blocks, eventBlocks: [] };
  const eventBlocks = buildEventBlocks(events, day, lineDurationMs);
  const sharingIds = findSharingIds([...blocks, ...eventBlocks]);

  function moveToHalf<Item extends GridItem & { id: string }>(item: Item, halfIndex: 0 | 1): Item {
    if (!sharingIds.has(item.id)) return item;
    const columnIndex = item.columnIndex + halfIndex * item.columnCount;
    return { ...item, columnIndex, columnCount: 2 * item.columnCount };
  }

  return {
    blocks: blocks.map((block) => moveToHalf(block, 0)),
    eventBlocks: eventBlocks.map((block) => moveToHalf(block, 1)),
  };
}
