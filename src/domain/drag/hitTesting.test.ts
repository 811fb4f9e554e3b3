import { MS_PER_MINUTE } from '../time/units';
import { GRID_TOP_INSET } from './geometry';
import { findDirectTarget, findItemNear, findLongPressTarget } from './hitTesting';

/** One pixel for each minute, with y = 0 at time 0. */
const METRICS = {
  startTime: GRID_TOP_INSET * MS_PER_MINUTE,
  pixelsPerHour: 60,
  left: 0,
  width: 400,
};

function buildBlock(id, top, bottom, overrides = {}) {
  const start = top * MS_PER_MINUTE;
  const end = bottom * MS_PER_MINUTE;
  const flags = { isRunning: false, hasStartEdge: true, hasEndEdge: true, hasGrips: true };
  return {
    id,
    start,
    end,
    displayStart: start,
    displayEnd: end,
    columnIndex: 0,
    columnCount: 1,
    ...flags,
    ...overrides,
  };
}

test.each([
  [{ x: 278.5, y: 62.5 }, 'resizeStart'],
  [{ x: 321.5, y: 105.5 }, 'resizeStart'],
  [{ x: 78.5, y: 112.5 }, 'resizeEnd'],
  [{ x: 121.5, y: 155.5 }, 'resizeEnd'],
])('the 44 dp handles of the shortest block reach the corner %j', (point, expectedMode) => {
  const blocks = [buildBlock('short', 100, 118)];

  expect(findDirectTarget(blocks, 'short', point, METRICS).mode).toBe(expectedMode);
});

test('where two blocks touch, the grip belongs to the block under the finger', () => {
  const blocks = [buildBlock('upper', 100, 160), buildBlock('lower', 160, 220)];

  expect(findDirectTarget(blocks, null, { x: 200, y: 163 }, METRICS)).toMatchObject({
    block: { id: 'lower' },
    mode: 'resizeStart',
  });
});

test('an edge that continues on another day has no grip', () => {
  const blocks = [buildBlock('night', 100, 160, { hasStartEdge: false })];

  expect(findDirectTarget(blocks, null, { x: 200, y: 102 }, METRICS)).toBeNull();
});

test('a long press in a narrow gap creates an entry, although a grip reaches there', () => {
  const blocks = [buildBlock('upper', 100, 160), buildBlock('lower', 175, 220)];

  expect(findLongPressTarget(blocks, null, { x: 200, y: 167 }, METRICS).mode).toBe('create');
});

test("a long press on the running timer's body drags its start", () => {
  const blocks = [buildBlock('timer', 100, 160, { isRunning: true, hasEndEdge: false })];

  expect(findLongPressTarget(blocks, null, { x: 50, y: 130 }, METRICS).mode).toBe('resizeStart');
});

test('findItemNear gives a short block a 44 dp target', () => {
  const blocks = [buildBlock('short', 100, 118)];

  expect(findItemNear(blocks, { x: 50, y: 130 }, METRICS).id).toBe('short');
});
