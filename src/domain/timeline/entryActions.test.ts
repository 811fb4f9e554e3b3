import { TEST_DATE, buildEntry, parseTime } from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { setTimeZone } from '../../../test/support/timeZone';
import { getDayRange } from '../time/days';
import {
  buildDayMoveChange,
  buildDragChange,
  buildDuplicateChange,
  findDefaultSplitTime,
  resolveSplitTime,
  suggestEntryRange,
} from './entryActions';

test('buildDragChange writes only the resized edge', () => {
  expect(buildDragChange('entry', 'resizeEnd', parseRange('09:00', '10:20')).fields).toEqual({
    end: parseTime('10:20'),
  });
});

test("buildDuplicateChange drops the original's calendar link", () => {
  const entry = buildEntry({ source: 'calendar', external_event_id: 'event1' });

  expect(buildDuplicateChange(entry, 'copy').fields).toMatchObject({
    source: 'manual',
    external_event_id: null,
  });
});

test('buildDayMoveChange keeps the clock time across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const entry = buildEntry(parseRange('09:00', '10:00', '2026-10-23'));

  expect(buildDayMoveChange(entry, '2026-10-23', '2026-10-26').fields).toEqual(
    parseRange('09:00', '10:00', '2026-10-26'),
  );
});

test.each([
  ['10:03', '09:30'],
  ['09:02', '09:01'],
])('findDefaultSplitTime splits 09:00 to %s at %s', (end, expectedTime) => {
  expect(findDefaultSplitTime(parseRange('09:00', end))).toBe(parseTime(expectedTime));
});

test('findDefaultSplitTime returns null for an entry under 2 minutes', () => {
  expect(findDefaultSplitTime(parseRange('09:00', '09:01:59'))).toBeNull();
});

test('resolveSplitTime finds a clock time after midnight in an entry that crosses it', () => {
  const range = { start: parseTime('20:00'), end: parseTime('02:00', '2027-01-14') };

  expect(resolveSplitTime(range, parseTime('01:00'))).toBe(parseTime('01:00', '2027-01-14'));
});

test('suggestEntryRange proposes the last 30 minutes on an empty today', () => {
  expect(suggestEntryRange([], getDayRange(TEST_DATE), parseTime('15:01'))).toEqual(
    parseRange('14:30', '15:00'),
  );
});

test('suggestEntryRange proposes 09:00 on another empty day', () => {
  expect(suggestEntryRange([], getDayRange('2027-01-11'), parseTime('15:00'))).toEqual(
    parseRange('09:00', '09:30', '2027-01-11'),
  );
});
