import fc from 'fast-check';

import { TEST_DATE, buildEntry, parseTime } from '../../../test/support/documents';
import { createTestStore } from '../../../test/support/testStore';
import { parseRange } from '../../../test/support/timeRanges';
import { setTimeZone } from '../../../test/support/timeZone';
import { sumSegments } from '../entries/segments';
import { addDays, getDayRange } from '../time/days';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { listWeekDates } from './calendarDates';
import { listGaps } from './gaps';
import { getLayoutTime, layoutClockBlocks, layoutDayBlocks } from './layoutBlocks';
import { layoutEntries } from './layoutEntries';

const DAY = getDayRange(TEST_DATE);
const OPTIONS = { now: parseTime('15:00'), lineDurationMs: 15 * MS_PER_MINUTE };

function layoutRanges(...ranges) {
  return layoutDayBlocks(
    ranges.map((range) => buildEntry(range)),
    DAY,
    OPTIONS,
  );
}

test.each([
  ['09:20', false],
  ['09:25', true],
])('layoutDayBlocks sets hasGrips for an entry from 09:00 to %s to %s', (end, hasGrips) => {
  expect(layoutRanges(parseRange('09:00', end))).toMatchObject([{ hasGrips }]);
});

describe('layoutEntries', () => {
  test('three segments that overlap get three columns', () => {
    const segments = [
      { id: 'c', ...parseRange('09:30', '10:30') },
      { id: 'b', ...parseRange('09:00', '10:00') },
      { id: 'a', ...parseRange('09:00', '11:00') },
    ];

    expect(layoutEntries(segments)).toEqual([
      { id: 'a', columnIndex: 0, columnCount: 3 },
      { id: 'b', columnIndex: 1, columnCount: 3 },
      { id: 'c', columnIndex: 2, columnCount: 3 },
    ]);
  });

  test('segments that only touch keep the full width', () => {
    const segments = [
      { id: 'a', start: 0, end: 10 },
      { id: 'b', start: 10, end: 20 },
    ];

    expect(layoutEntries(segments)).toMatchObject([{ columnCount: 1 }, { columnCount: 1 }]);
  });

  test('a column is used again once it is free', () => {
    const segments = [
      { id: 'a', start: 0, end: 30 },
      { id: 'b', start: 0, end: 10 },
      { id: 'c', start: 10, end: 20 },
    ];

    expect(layoutEntries(segments)).toContainEqual({ id: 'c', columnIndex: 1, columnCount: 2 });
  });
});

describe('layoutDayBlocks', () => {
  test('three 2-minute entries in a row get separate columns and are not flagged', () => {
    const blocks = layoutRanges(
      parseRange('09:00', '09:02'),
      parseRange('09:02', '09:04'),
      parseRange('09:04', '09:06'),
    );

    expect(blocks).toMatchObject([
      { columnIndex: 0, isOverlapping: false },
      { columnIndex: 1, isOverlapping: false },
      { columnIndex: 2, isOverlapping: false },
    ]);
  });

  test('a short block before midnight extends upwards', () => {
    expect(layoutRanges(parseRange('23:57', '23:59'))).toMatchObject([
      { displayStart: parseTime('23:45'), displayEnd: DAY.end },
    ]);
  });

  test('a timer that has just started has a block', () => {
    expect(layoutRanges({ start: OPTIONS.now, end: null })).toHaveLength(1);
  });

  test('a running timer has no block on the next day', () => {
    expect(
      layoutDayBlocks([buildEntry({ end: null })], getDayRange('2027-01-14'), OPTIONS),
    ).toEqual([]);
  });

  test('each of 600 entries in two weeks has a block on its day', async () => {
    const days = Array.from({ length: 14 }, (_, index) =>
      getDayRange(addDays('2027-01-04', index)),
    );
    const timeEntries = Array.from({ length: 600 }, (_, index) => {
      const start = days[index % 14].start + Math.floor(index / 14) * 30 * MS_PER_MINUTE;
      return buildEntry({ start, end: start + 20 * MS_PER_MINUTE });
    });
    const { tables } = await createTestStore({ timeEntries });

    const blockCounts = days.map(
      (day) => layoutDayBlocks(tables.timeEntries.listInRange(day), day, OPTIONS).length,
    );

    expect(blockCounts).toEqual([43, 43, 43, 43, 43, 43, 43, 43, 43, 43, 43, 43, 42, 42]);
  });
});

test.each(['2026-10-25', '2027-03-28'])(
  'layoutClockBlocks draws 09:00 at 9 hours on %s in Berlin',
  (date) => {
    setTimeZone('Europe/Berlin');
    const entries = [buildEntry(parseRange('09:00', '10:00', date))];

    expect(layoutClockBlocks(entries, getDayRange(date), OPTIONS)).toMatchObject([
      { displayStart: 9 * MS_PER_HOUR, displayEnd: 10 * MS_PER_HOUR },
    ]);
  },
);

test.each([
  ['15:59', false],
  ['16:01', true],
])('at %s the layout time flags a timer against a 16:00 entry: %s', (clockTime, isOverlapping) => {
  const entries = [buildEntry({ end: null }), buildEntry(parseRange('16:00', '17:00'))];
  const now = getLayoutTime(entries, DAY, parseTime(clockTime));

  expect(layoutDayBlocks(entries, DAY, { ...OPTIONS, now })).toMatchObject([
    { isOverlapping },
    { isOverlapping },
  ]);
});

describe('listGaps', () => {
  test('a gap starts at the latest end of overlapping entries', () => {
    const blocks = layoutRanges(
      parseRange('09:00', '11:00'),
      parseRange('09:30', '10:00'),
      parseRange('12:00', '13:00'),
    );

    expect(listGaps(blocks, OPTIONS.lineDurationMs)).toMatchObject([parseRange('11:00', '12:00')]);
  });

  test('the time after a running timer is no gap', () => {
    const blocks = layoutRanges(
      { start: parseTime('14:00'), end: null },
      parseRange('17:00', '18:00'),
    );

    expect(listGaps(blocks, OPTIONS.lineDurationMs)).toEqual([]);
  });
});

describe.each(['2026-10-25', '2027-01-13', '2027-03-28'])(
  'properties around %s in Berlin',
  (date) => {
    const RUN_OPTIONS = { seed: 20270113, numRuns: 300 };
    const entryArbitrary = fc
      .tuple(
        fc.integer({ min: Date.parse(date) - MS_PER_DAY, max: Date.parse(date) + MS_PER_DAY }),
        fc.oneof(
          fc.integer({ min: MS_PER_MINUTE, max: MS_PER_HOUR }),
          fc.integer({ min: MS_PER_MINUTE, max: MS_PER_DAY }),
        ),
      )
      .map(([start, durationMs]) => buildEntry({ start, end: start + durationMs }));

    function isCovering(first, second): boolean {
      const startsLeftOfEnd = (block, other) =>
        block.columnIndex * other.columnCount < (other.columnIndex + 1) * block.columnCount;
      const sharesTime =
        first.displayStart < second.displayEnd && second.displayStart < first.displayEnd;
      return (
        first !== second &&
        sharesTime &&
        startsLeftOfEnd(first, second) &&
        startsLeftOfEnd(second, first)
      );
    }

    beforeEach(() => setTimeZone('Europe/Berlin'));

    test.each([
      ['day', layoutDayBlocks],
      ['week', layoutClockBlocks],
    ])('blocks never cover each other in the %s view', (_view, layoutBlocks) => {
      fc.assert(
        fc.property(fc.array(entryArbitrary, { maxLength: 40, size: 'max' }), (entries) => {
          const blocks = layoutBlocks(entries, getDayRange(date), OPTIONS);
          return blocks.every((block) => !blocks.some((other) => isCovering(block, other)));
        }),
        RUN_OPTIONS,
      );
    });

    test("an entry's segments add up to its duration", () => {
      const days = listWeekDates(addDays(date, -3)).map(getDayRange);

      fc.assert(
        fc.property(entryArbitrary, (entry) => {
          const totalMs = days.reduce((sum, day) => sum + sumSegments([entry], day, 0).workMs, 0);
          return totalMs === entry.end - entry.start;
        }),
        RUN_OPTIONS,
      );
    });
  },
);
