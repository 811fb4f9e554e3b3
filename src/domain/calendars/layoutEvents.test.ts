import { buildEvent } from '../../../test/support/calendarDocuments';
import { TEST_DATE, TEST_NOW, buildEntry, parseTime } from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { getDayRange } from '../time/days';
import { MS_PER_MINUTE } from '../time/units';
import { listGaps } from '../timeline/gaps';
import { layoutDayBlocks } from '../timeline/layoutBlocks';
import { layoutEvents } from './layoutEvents';

const LINE_DURATION_MS = 15 * MS_PER_MINUTE;

function layoutDay(entryRanges, eventRanges) {
  const day = getDayRange(TEST_DATE);
  const entries = entryRanges.map((range) => buildEntry(range));
  const events = eventRanges.map((range, index) => buildEvent({ id: `event${index}`, ...range }));
  const blocks = layoutDayBlocks(entries, day, { now: TEST_NOW, lineDurationMs: LINE_DURATION_MS });
  return layoutEvents(blocks, events, day, LINE_DURATION_MS);
}

test('layoutEvents gives the full width to an event that only touches an entry', () => {
  expect(layoutDay([parseRange('09:00', '10:00')], [parseRange('10:00', '11:00')])).toMatchObject({
    blocks: [{ columnCount: 1 }],
    eventBlocks: [{ columnCount: 1 }],
  });
});

test('layoutEvents keeps the left half for an entry under two earlier events', () => {
  const eventRanges = [parseRange('08:00', '10:00'), parseRange('08:30', '10:00')];

  expect(layoutDay([parseRange('09:00', '10:00')], eventRanges)).toMatchObject({
    blocks: [{ columnIndex: 0, columnCount: 2 }],
    eventBlocks: [
      { columnIndex: 2, columnCount: 4 },
      { columnIndex: 3, columnCount: 4 },
    ],
  });
});

test('layoutEvents draws an event of two minutes one line high', () => {
  const { eventBlocks } = layoutDay([], [parseRange('10:00', '10:02')]);

  expect(eventBlocks).toMatchObject([{ displayEnd: parseTime('10:15'), lineCount: 1 }]);
});

test("layoutEvents draws only the day's part of an overnight event", () => {
  const { eventBlocks } = layoutDay(
    [],
    [{ start: parseTime('22:00', '2027-01-12'), end: parseTime('02:00') }],
  );

  expect(eventBlocks).toMatchObject([
    { displayStart: parseTime('00:00'), displayEnd: parseTime('02:00') },
  ]);
});

test('listGaps keeps the times of a gap and labels its longest part without an event', () => {
  const entryRanges = [parseRange('09:00', '10:00'), parseRange('13:00', '14:00')];
  const { blocks, eventBlocks } = layoutDay(entryRanges, [parseRange('10:30', '12:00')]);

  expect(listGaps(blocks, LINE_DURATION_MS, eventBlocks)).toMatchObject([
    {
      ...parseRange('10:00', '13:00'),
      displayStart: parseTime('12:00'),
      displayEnd: parseTime('13:00'),
    },
  ]);
});
