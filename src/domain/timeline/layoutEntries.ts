import type { TimeRange } from '../time/ranges';

export interface LayoutSegment extends TimeRange {
  id: string;
}

export interface ColumnPosition {
  id: string;
  columnIndex: number;
  columnCount: number;
}

/** Earlier first, then longer first, then by id, so that the input's order never matters. */
function compareSegments(first: LayoutSegment, second: LayoutSegment): number {
  return first.start - second.start || second.end - first.end || (first.id < second.id ? -1 : 1);
}

/** Groups `segments` that overlap directly or through others. Segments that only touch do not. */
export function groupOverlapping<Segment extends LayoutSegment>(
  segments: readonly Segment[],
): Segment[][] {
  const groups: Segment[][] = [];
  let groupEnd = -Infinity;
  for (const segment of [...segments].sort(compareSegments)) {
    if (segment.start >= groupEnd) groups.push([]);
    groups.at(-1)?.push(segment);
    groupEnd = Math.max(groupEnd, segment.end);
  }
  return groups;
}

function layoutGroup(group: readonly LayoutSegment[]): ColumnPosition[] {
  const columnEnds: number[] = [];
  const positions = group.map(({ id, start, end }) => {
    const freeIndex = columnEnds.findIndex((columnEnd) => columnEnd <= start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = end;
    return { id, columnIndex };
  });
  return positions.map((position) => ({ ...position, columnCount: columnEnds.length }));
}

/** Assigns each of `segments` the first free column of its group. The result is ordered by start. */
export function layoutEntries(segments: readonly LayoutSegment[]): ColumnPosition[] {
  return groupOverlapping(segments).flatMap(layoutGroup);
}
