'worklet';

import type { TimeRange } from '../time/ranges';
import type { DragMode } from './draggedRange';
import {
  containsPoint,
  getItemFrame,
  type ColumnMetrics,
  type Frame,
  type GridItem,
  type GridPoint,
} from './geometry';

const TARGET_SIZE = 44;
const GRIP_TARGET_WIDTH = 64;
const GRIP_TARGET_REACH = 10;

/** Where each handle lies along its edge, as a fraction of the block's width. */
export const START_HANDLE_POSITION = 0.75;
export const END_HANDLE_POSITION = 0.25;

/** `start` and `end` are those of the whole entry, which may extend beyond the day. */
export interface DraggableBlock extends GridItem, TimeRange {
  id: string;
  isRunning: boolean;
  /** False where the entry continues on another day, and for the end of a running timer. */
  hasStartEdge: boolean;
  hasEndEdge: boolean;
  hasGrips: boolean;
}

export interface DragTarget<Block> {
  /** Null for `create`. */
  block: Block | null;
  mode: DragMode;
}

/** A target centred on `position` along an edge, reaching `inward` and `outward` from it. */
interface EdgeTarget {
  startPosition: number;
  endPosition: number;
  width: number;
  inward: number;
  outward: number;
}

function findEdgeMode(
  block: DraggableBlock,
  frame: Frame,
  point: GridPoint,
  { startPosition, endPosition, width, inward, outward }: EdgeTarget,
): DragMode | null {
  const height = inward + outward;
  const left = frame.left - width / 2;
  const startLeft = left + frame.width * startPosition;
  const endLeft = left + frame.width * endPosition;
  const startFrame = { left: startLeft, top: frame.top - outward, width, height };
  const endFrame = { left: endLeft, top: frame.top + frame.height - inward, width, height };
  if (block.hasEndEdge && containsPoint(endFrame, point)) return 'resizeEnd';
  if (block.hasStartEdge && containsPoint(startFrame, point)) return 'resizeStart';
  return null;
}

/** On a short block the targets shift outwards, so that they keep their size and never meet. */
function findHandleMode(block: DraggableBlock, frame: Frame, point: GridPoint): DragMode | null {
  const inward = Math.min(TARGET_SIZE / 2, frame.height / 3);
  return findEdgeMode(block, frame, point, {
    startPosition: START_HANDLE_POSITION,
    endPosition: END_HANDLE_POSITION,
    width: TARGET_SIZE,
    inward,
    outward: TARGET_SIZE - inward,
  });
}

function findGripMode(block: DraggableBlock, frame: Frame, point: GridPoint): DragMode | null {
  if (!block.hasGrips) return null;
  return findEdgeMode(block, frame, point, {
    startPosition: 0.5,
    endPosition: 0.5,
    width: Math.min(GRIP_TARGET_WIDTH, frame.width),
    inward: Math.min(GRIP_TARGET_REACH, frame.height / 4),
    outward: GRIP_TARGET_REACH,
  });
}

/** A running timer cannot move, so its body drags its start. */
function getBodyMode(block: DraggableBlock): DragMode {
  return block.isRunning ? 'resizeStart' : 'move';
}

export function findItemAt<Item extends GridItem>(
  items: readonly Item[],
  point: GridPoint,
  metrics: ColumnMetrics,
): Item | undefined {
  return items.find((item) => containsPoint(getItemFrame(item, metrics), point));
}

/** Returns the closest item whose frame contains `point` after growing to the minimum target size. */
export function findItemNear<Item extends GridItem>(
  items: readonly Item[],
  point: GridPoint,
  metrics: ColumnMetrics,
): Item | undefined {
  let closestItem: Item | undefined;
  let minDistance = Infinity;
  for (const item of items) {
    const frame = getItemFrame(item, metrics);
    const centerY = frame.top + frame.height / 2;
    const height = Math.max(frame.height, TARGET_SIZE);
    const target = { left: frame.left, top: centerY - height / 2, width: frame.width, height };
    const distance = Math.abs(point.y - centerY);
    if (containsPoint(target, point) && distance < minDistance) {
      closestItem = item;
      minDistance = distance;
    }
  }
  return closestItem;
}

/** Returns what drags from `point` without a long press: a handle, a grip or the selected block. */
export function findDirectTarget<Block extends DraggableBlock>(
  blocks: readonly Block[],
  selectedId: string | null,
  point: GridPoint,
  metrics: ColumnMetrics,
): DragTarget<Block> | null {
  const selectedBlock = blocks.find((block) => block.id === selectedId);
  if (selectedBlock) {
    const mode = findHandleMode(selectedBlock, getItemFrame(selectedBlock, metrics), point);
    if (mode) return { block: selectedBlock, mode };
  }

  // A grip reaches outside its block only over empty space.
  const pressedBlock = findItemAt(blocks, point, metrics);
  for (const block of pressedBlock ? [pressedBlock] : blocks) {
    const mode = findGripMode(block, getItemFrame(block, metrics), point);
    if (mode) return { block, mode };
  }

  return pressedBlock && pressedBlock.id === selectedId
    ? { block: pressedBlock, mode: getBodyMode(pressedBlock) }
    : null;
}

/** Returns what an activated drag from `point` changes. Empty space creates an entry. */
export function findDragTarget<Block extends DraggableBlock>(
  blocks: readonly Block[],
  selectedId: string | null,
  point: GridPoint,
  metrics: ColumnMetrics,
): DragTarget<Block> {
  const directTarget = findDirectTarget(blocks, selectedId, point, metrics);
  if (directTarget) return directTarget;
  const block = findItemAt(blocks, point, metrics);
  return block ? { block, mode: getBodyMode(block) } : { block: null, mode: 'create' };
}

/** Like `findDragTarget`, but the empty space beside an unselected block's grip creates an entry. */
export function findLongPressTarget<Block extends DraggableBlock>(
  blocks: readonly Block[],
  selectedId: string | null,
  point: GridPoint,
  metrics: ColumnMetrics,
): DragTarget<Block> {
  const reachableBlocks = blocks.filter(
    (block) => block.id === selectedId || containsPoint(getItemFrame(block, metrics), point),
  );
  return findDragTarget(reachableBlocks, selectedId, point, metrics);
}

/** Returns `block` as it is at `now`. A layout does not follow the clock, but a running block does. */
export function extendRunningBlock<Block extends DraggableBlock>(
  block: Block,
  day: TimeRange,
  now: number,
): Block {
  if (!block.isRunning) return block;
  const displayEnd = Math.max(block.displayEnd, Math.min(now, day.end));
  return { ...block, end: Math.max(block.start, now), displayEnd };
}
