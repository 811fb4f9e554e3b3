import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setGestureState } from 'react-native-reanimated';

import { getColumnMetrics } from '../../src/components/Timeline/gridDimensions';
import { getYAfter, type GridPoint } from '../../src/domain/drag/geometry';
import { DEFAULT_PIXELS_PER_HOUR } from '../../src/domain/drag/viewportMotion';
import type { DocumentTables } from '../../src/domain/tables/documentTables';
import { formatClockTime } from '../../src/locales/dateFormats';
import { TEST_DATE, buildEntry, parseTime } from './documents';
import { advanceTime, renderApp } from './renderApp';

const TOUCHES_DOWN = 1;
const FRAME_DURATION_MS = 20;
/** A viewport in which no time is near the bottom edge, so that a drag never auto-scrolls. */
const WHOLE_DAY_HEIGHT = 10_000;

/** Renders one entry from 09:00 to 10:00, unless `overrides` give other times. */
export async function renderEntry(overrides = {}) {
  const entry = buildEntry({ description: 'Design', ...overrides });
  return { entry, ...(await renderApp({ timeEntries: [entry] })) };
}

interface PointOptions {
  /** From 0 at the left of the area beside the hour labels to 1 at its right. */
  position?: number;
  date?: string;
  pixelsPerHour?: number;
}

/** Returns the point of `clockTime` in the grid's content; by default clear of grips and handles. */
export function getGridPoint(clockTime: string, options: PointOptions = {}): GridPoint {
  const { position = 0.1, date = TEST_DATE, pixelsPerHour = DEFAULT_PIXELS_PER_HOUR } = options;
  const { left, width } = getColumnMetrics(0, pixelsPerHour, Dimensions.get('window').width);
  const elapsedMs = parseTime(clockTime, date) - parseTime('00:00', date);
  return { x: left + width * position, y: getYAfter(elapsedMs, pixelsPerHour) };
}

/** Sends one native event. `fireGestureHandler` cannot send touches or leave a gesture active. */
function emitGestureEvent(testId: string, event: object): void {
  const { handlerTag } = getByGestureTestId(testId);
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, ...event }));
}

export function setViewportHeight(height: number): void {
  fireEvent(screen.getByTestId('timeline-scroll-view'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

export async function scrollGridTo(y: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('timeline-scroll-view'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  await advanceTime(FRAME_DURATION_MS);
}

async function activateDrag(testId: string, origin: GridPoint) {
  setViewportHeight(WHOLE_DAY_HEIGHT);
  let pointer = origin;
  async function emitState(state: number, oldState?: number) {
    emitGestureEvent(testId, { ...pointer, absoluteY: pointer.y, state, oldState });
    await advanceTime(FRAME_DURATION_MS);
  }
  await emitState(State.BEGAN, State.UNDETERMINED);
  await emitState(State.ACTIVE, State.BEGAN);
  return {
    moveTo(point: GridPoint) {
      pointer = point;
      return emitState(State.ACTIVE);
    },
    addFinger: () => emitGestureEvent(testId, { eventType: TOUCHES_DOWN, numberOfTouches: 2 }),
    release: () => emitState(State.END, State.ACTIVE),
    cancel: () => emitState(State.CANCELLED, State.ACTIVE),
  };
}

export function startLongPress(point: GridPoint) {
  return activateDrag('timeline-long-press-drag', point);
}

export async function longPressAt(point: GridPoint) {
  await (await startLongPress(point)).release();
}

export async function dragAfterLongPress(origin: GridPoint, destination: GridPoint) {
  const drag = await startLongPress(origin);
  await drag.moveTo(destination);
  await drag.release();
}

/** Sends a first touch to the gesture `testId`. Returns false when that makes the gesture fail. */
export function sendTouchDown(
  testId: string,
  point: GridPoint,
  pointerType = PointerType.TOUCH,
): boolean {
  const stateChanges = jest.mocked(setGestureState).mockClear().mock.calls;
  emitGestureEvent(testId, { eventType: TOUCHES_DOWN, changedTouches: [point], pointerType });
  return stateChanges.every(([, state]) => state !== State.FAILED);
}

/** Drags without a long press. Resolves to false when the grid leaves the touch to the scroll view. */
export async function dragDirectly(
  origin: GridPoint,
  destination: GridPoint,
  pointerType = PointerType.TOUCH,
): Promise<boolean> {
  const testId = 'timeline-direct-drag';
  if (!sendTouchDown(testId, origin, pointerType)) return false;

  const drag = await activateDrag(testId, origin);
  await drag.moveTo(destination);
  await drag.release();
  return true;
}

async function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(FRAME_DURATION_MS);
}

export function tapGrid(point: GridPoint) {
  return fireGesture('timeline-tap', [point]);
}

export function swipeGrid(translationX: number) {
  return fireGesture('timeline-swipe', [{}, { translationX }, { translationX, velocityX: 0 }]);
}

export function swipeWeekStrip(translationX: number) {
  return fireGesture('week-strip-swipe', [{ translationX, velocityX: 0 }]);
}

export function startPinch({ x, y }: GridPoint) {
  const emitPinchEvent = (event: object) => emitGestureEvent('timeline-pinch', event);
  const allTouches = [
    { x, y: y - 50 },
    { x, y: y + 50 },
  ];
  emitPinchEvent({ eventType: TOUCHES_DOWN, allTouches, state: State.BEGAN });
  emitPinchEvent({ state: State.ACTIVE, oldState: State.BEGAN, scale: 1 });
  return {
    scaleTo: (scale: number) => emitPinchEvent({ state: State.ACTIVE, scale }),
    replaceFinger: () =>
      emitPinchEvent({ eventType: TOUCHES_DOWN, allTouches, state: State.ACTIVE }),
    release: () => emitPinchEvent({ state: State.END, oldState: State.ACTIVE }),
  };
}

export async function pinchGrid(point: GridPoint, scale: number) {
  const pinch = startPinch(point);
  pinch.scaleTo(scale);
  pinch.release();
  await advanceTime(FRAME_DURATION_MS);
}

export async function performAccessibilityAction(name: RegExp | string, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

/** Returns "HH:mm-HH:mm" for each entry in `tables`, by start. */
export function listEntryTimes(tables: DocumentTables): string[] {
  return [...tables.timeEntries.list()]
    .sort((first, second) => first.start - second.start)
    .map(({ start, end }) => `${formatClockTime(start)}-${end ? formatClockTime(end) : 'now'}`);
}
