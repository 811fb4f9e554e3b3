import fc from 'fast-check';

import { TEST_DATE, parseTime } from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { MAX_ENTRY_DURATION_MS, MIN_ENTRY_DURATION_MS } from '../documents/limits';
import { findRangeError } from '../entries/findRangeError';
import { getDayRange } from '../time/days';
import { intersectRanges } from '../time/ranges';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { getDraggedRange, getPressedRange } from './draggedRange';
import { formatDragLabel } from './dragLabel';
import { HOUR_MS, MAX_DURATION_MS, MINUTE_MS, MIN_DURATION_MS } from './snapping';

const DAY = getDayRange(TEST_DATE);

function dragByMinutes(mode, original, minuteCount, overrides = {}) {
  const context = {
    mode,
    original,
    isRunning: false,
    day: DAY,
    edges: [],
    edgeToleranceMs: 4 * MS_PER_MINUTE,
  };
  return getDraggedRange({ ...context, ...overrides }, minuteCount * MS_PER_MINUTE);
}

test("the worklets' units and limits equal the domain's", () => {
  expect([MINUTE_MS, HOUR_MS, MIN_DURATION_MS, MAX_DURATION_MS]).toEqual([
    MS_PER_MINUTE,
    MS_PER_HOUR,
    MIN_ENTRY_DURATION_MS,
    MAX_ENTRY_DURATION_MS,
  ]);
});

describe('getDraggedRange', () => {
  test('a create dragged upwards ends at the pressed time', () => {
    expect(dragByMinutes('create', parseRange('10:01', '10:01'), -45)).toEqual(
      parseRange('09:15', '10:00'),
    );
  });

  test("a move clears the start's seconds and keeps the exact duration", () => {
    expect(dragByMinutes('move', parseRange('09:01:20', '09:31:50'), 60)).toEqual(
      parseRange('10:00', '10:30:30'),
    );
  });

  test("a move snaps the entry's end to a neighbour's start", () => {
    const edges = [parseTime('11:07')];

    expect(dragByMinutes('move', parseRange('09:00', '10:00'), 65, { edges })).toEqual(
      parseRange('10:07', '11:07'),
    );
  });

  test('a move stops at the start of the day', () => {
    expect(dragByMinutes('move', parseRange('01:00', '02:00'), -300)).toEqual(
      parseRange('00:00', '01:00'),
    );
  });

  test('an end dragged above the start stops one step after it', () => {
    expect(dragByMinutes('resizeEnd', parseRange('09:00', '10:00'), -120)).toEqual(
      parseRange('09:00', '09:05'),
    );
  });

  test('a start dragged below the end stops one step before it', () => {
    expect(dragByMinutes('resizeStart', parseRange('09:00', '10:00'), 120)).toEqual(
      parseRange('09:55', '10:00'),
    );
  });

  test('the end of an entry from the previous day stops at 24 hours', () => {
    const original = { start: parseTime('08:00', '2027-01-12'), end: parseTime('06:00') };

    expect(dragByMinutes('resizeEnd', original, 300).end).toBe(parseTime('08:00'));
  });
});

describe('getPressedRange', () => {
  test('a gap of exactly 2 hours is filled', () => {
    const neighbours = [parseRange('08:00', '09:00:30'), parseRange('11:00:30', '12:00')];

    expect(getPressedRange(parseTime('10:00'), neighbours, DAY)).toEqual(
      parseRange('09:00:30', '11:00:30'),
    );
  });

  test('a longer gap gets 30 minutes', () => {
    const neighbours = [parseRange('08:00', '09:00'), parseRange('11:05', '12:00')];

    expect(getPressedRange(parseTime('10:01'), neighbours, DAY)).toEqual(
      parseRange('10:00', '10:30'),
    );
  });

  test('30 minutes just before an entry end where it starts', () => {
    expect(getPressedRange(parseTime('08:50'), [parseRange('09:00', '10:00')], DAY)).toEqual(
      parseRange('08:30', '09:00'),
    );
  });

  test('30 minutes just before midnight stay in the day', () => {
    expect(getPressedRange(parseTime('23:50'), [], DAY)).toEqual({
      start: parseTime('23:30'),
      end: DAY.end,
    });
  });
});

test.each([
  [true, '00:05 – 12:30 · 12:25'],
  [false, '12:05 AM – 12:30 PM · 12:25'],
])('formatDragLabel with is24HourClock %s returns %s', (is24HourClock, expectedLabel) => {
  expect(formatDragLabel(parseRange('00:05', '12:30'), is24HourClock)).toBe(expectedLabel);
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 20270113, numRuns: 5000 };
  const dayArbitrary = fc
    .constantFrom(23, 24, 25)
    .map((hourCount) => ({ start: 0, end: hourCount * MS_PER_HOUR }));
  const timeArbitrary = fc.integer({ min: -MS_PER_DAY, max: 26 * MS_PER_HOUR });
  const deltaArbitrary = fc.integer({ min: -2 * MS_PER_DAY, max: 2 * MS_PER_DAY });
  const rangeArbitrary = fc
    .tuple(timeArbitrary, fc.integer({ min: MIN_ENTRY_DURATION_MS, max: MAX_ENTRY_DURATION_MS }))
    .map(([start, durationMs]) => ({ start, end: start + durationMs }));

  /** Only drags that the grid offers: the entry is on the day, and so is a dragged edge. */
  const contextArbitrary = fc
    .record({
      mode: fc.constantFrom('create', 'move', 'resizeStart', 'resizeEnd'),
      original: rangeArbitrary,
      isRunning: fc.constant(false),
      day: dayArbitrary,
      edges: fc.array(timeArbitrary, { maxLength: 100, size: 'max' }),
      edgeToleranceMs: fc.integer({ min: 0, max: 10 * MS_PER_MINUTE }),
    })
    .filter(({ original, day }) => intersectRanges(original, day) !== null)
    .filter(({ mode, original, day }) => mode !== 'resizeStart' || original.start >= day.start)
    .filter(({ mode, original, day }) => mode !== 'resizeEnd' || original.end <= day.end);

  test('no drag yields an invalid entry', () => {
    fc.assert(
      fc.property(
        contextArbitrary,
        deltaArbitrary,
        (context, deltaMs) => findRangeError(getDraggedRange(context, deltaMs)) === null,
      ),
      RUN_OPTIONS,
    );
  });

  test('no drag takes an entry off its day', () => {
    fc.assert(
      fc.property(
        contextArbitrary,
        deltaArbitrary,
        (context, deltaMs) =>
          intersectRanges(getDraggedRange(context, deltaMs), context.day) !== null,
      ),
      RUN_OPTIONS,
    );
  });

  test('no long press yields an invalid entry', () => {
    fc.assert(
      fc.property(
        timeArbitrary,
        fc.array(rangeArbitrary),
        dayArbitrary,
        (time, neighbours, day) => findRangeError(getPressedRange(time, neighbours, day)) === null,
      ),
      RUN_OPTIONS,
    );
  });
});
