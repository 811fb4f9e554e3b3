import type { DimensionValue } from 'react-native';

import type { ColumnMetrics, GridItem } from '../../domain/drag/geometry';
import type { TimeRange } from '../../domain/time/ranges';
import { MAIN_ACTION_SIZE, SPACING } from '../../theme/tokens';

export const GUTTER_WIDTH = 52;
export const GRID_RIGHT_INSET = SPACING.sm;
export const FLOATING_BUTTON_GAP = 10;
/** Lets the last minutes of a day scroll clear of the two floating buttons. */
export const GRID_BOTTOM_INSET = 2 * MAIN_ACTION_SIZE + FLOATING_BUTTON_GAP + 2 * SPACING.xl;

/** The selection's toolbar replaces the week strip at the same height, so the grid never shifts. */
export const WEEK_SELECTOR_HEIGHT = 78;

export const BLOCK_RADIUS = 10;
/** Keeps a block's text clear of its grips. */
export const BLOCK_VERTICAL_PADDING = 7;
/** The padding and borders on both sides of a block's text. */
const BLOCK_HORIZONTAL_INSET = 21;
/** An upper bound for the average character in a block's times. */
const BLOCK_CHARACTER_WIDTH = 6.3;
/** One line of a block's text with its share of the padding; also the height of the shortest block. */
export const BLOCK_LINE_HEIGHT = 18;
/** Text on the grid is bounded by the time that it labels. Zoom gives it more space. */
export const MAX_GRID_FONT_SCALE = 1.5;
export const MAX_COMPACT_FONT_SCALE = 1.15;

/** Returns the metrics of the whole area beside the hour labels. */
export function getColumnMetrics(
  startTime: number,
  pixelsPerHour: number,
  gridWidth: number,
): ColumnMetrics {
  'worklet';
  const width = gridWidth - GUTTER_WIDTH - GRID_RIGHT_INSET;
  return { startTime, pixelsPerHour, left: GUTTER_WIDTH, width };
}

/** Returns how many characters of a block's times fit in one of `columnCount` columns. */
export function getWidthInCharacters(
  columnCount: number,
  gridWidth: number,
  fontScale: number,
): number {
  const blockWidth = (gridWidth - GUTTER_WIDTH - GRID_RIGHT_INSET) / columnCount;
  const characterWidth = BLOCK_CHARACTER_WIDTH * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return Math.floor((blockWidth - BLOCK_HORIZONTAL_INSET) / characterWidth);
}

// Positions are percentages of a page, so that a zoom changes one height and renders nothing.

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function getAxisPosition(time: number, axis: TimeRange): DimensionValue {
  return formatPercentage((time - axis.start) / (axis.end - axis.start));
}

export function getItemPosition(item: GridItem, axis: TimeRange) {
  return {
    top: getAxisPosition(item.displayStart, axis),
    height: formatPercentage((item.displayEnd - item.displayStart) / (axis.end - axis.start)),
    left: formatPercentage(item.columnIndex / item.columnCount),
    width: formatPercentage(1 / item.columnCount),
  };
}
