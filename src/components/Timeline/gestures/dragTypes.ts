import type { SharedValue } from 'react-native-reanimated';

import type { DragContext, DragMode } from '../../../domain/drag/draggedRange';
import type { DragProgress } from '../../../domain/drag/dragState';
import type { ColumnMetrics, GridPoint } from '../../../domain/drag/geometry';
import type { DraggableBlock } from '../../../domain/drag/hitTesting';
import type { TimeRange } from '../../../domain/time/ranges';
import type { BlockAppearance } from '../blockText';

export type SceneBlock = DraggableBlock & BlockAppearance;

/** The UI thread's copy of the open day, for hit-testing. */
export interface DragScene {
  day: TimeRange;
  blocks: readonly SceneBlock[];
  selectedId: string | null;
}

/** `absoluteY` is in the window, so it stays valid while the content scrolls. */
export interface PointerPosition extends GridPoint {
  absoluteY: number;
}

/** A snapshot from the start of a drag. Later changes to the scene do not affect it. */
export interface DragSession {
  context: DragContext;
  block: SceneBlock | null;
  metrics: ColumnMetrics;
  origin: PointerPosition;
  originScrollOffset: number;
  isLongPress: boolean;
}

export interface DragValues {
  scene: SharedValue<DragScene | null>;
  session: SharedValue<DragSession | null>;
  /** Changes once for each snap. */
  progress: SharedValue<DragProgress | null>;
  /** Where the current touch began. */
  touchOrigin: SharedValue<PointerPosition>;
  /** The pointer's position in the viewport; changes with every move. */
  pointerY: SharedValue<number>;
}

export interface DragResult extends DragProgress {
  mode: DragMode;
  /** Null for `create`. */
  entryId: string | null;
  isLongPress: boolean;
}
