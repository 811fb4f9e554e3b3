import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';

/** Below the distance at which the native scroll view claims a touch: 8 on Android, 10 on iOS. */
export const DIRECT_DRAG_DISTANCE = 5;
export const MAX_PRESS_DISTANCE = 10;
export const SWIPE_DISTANCE = 16;
export const LONG_PRESS_DURATION_MS = 300;

interface GridGestures {
  pinch: GestureType;
  /** The direct drag, then the long-press drag. The week view has neither. */
  drags: readonly GestureType[];
  swipe: GestureType;
  tap: GestureType;
}

/**
 * Composes every gesture of the grid. The first to activate cancels the others and the scroll
 * view, and a scroll that starts first cancels them all. The thresholds give this priority:
 *
 * 1. Pinch: a second finger.
 * 2. Direct drag: 5 dp vertically from a grip, a handle or the selected block.
 * 3. Native scroll: 8 or 10 dp vertically from anywhere else.
 * 4. Swipe: 16 dp horizontally.
 * 5. Long-press drag: 300 ms without moving.
 * 6. Tap: a release before any of those.
 */
export function composeGridGestures({ pinch, drags, swipe, tap }: GridGestures): ComposedGesture {
  // A browser delivers a touch in this order. A gesture that the pinch had already cancelled
  // would take the second finger for a new touch.
  return Gesture.Race(...drags, swipe, tap, pinch);
}
