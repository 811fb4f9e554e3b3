import { buildEntry, parseTime } from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { MS_PER_HOUR } from '../time/units';
import { findNearestTrackedClockTimeMs } from './openingPosition';

describe('findNearestTrackedClockTimeMs', () => {
  const entries = [
    buildEntry(parseRange('09:00', '10:00')),
    buildEntry(parseRange('13:00', '17:00')),
  ];

  test('returns the last end when now is after every entry', () => {
    expect(findNearestTrackedClockTimeMs(entries, parseTime('22:00'))).toBe(17 * MS_PER_HOUR);
  });

  test('returns the first start when now is before every entry', () => {
    expect(findNearestTrackedClockTimeMs(entries, parseTime('01:00'))).toBe(9 * MS_PER_HOUR);
  });

  test('returns now while a timer runs', () => {
    const runningEntry = buildEntry({ start: parseTime('08:00'), end: null });

    expect(findNearestTrackedClockTimeMs([runningEntry], parseTime('22:00'))).toBe(
      22 * MS_PER_HOUR,
    );
  });

  test('returns null without entries', () => {
    expect(findNearestTrackedClockTimeMs([], parseTime('22:00'))).toBeNull();
  });
});
