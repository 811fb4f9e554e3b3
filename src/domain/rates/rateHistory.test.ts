import { addRatePeriod, correctRatePeriod } from './rateHistory';

const NOW = 500;
const FIRST = { effective_from: null, amount: 80 };
const SECOND = { effective_from: 300, amount: 100 };

test('addRatePeriod keeps the earlier periods for a dated rate', () => {
  expect(addRatePeriod([FIRST], SECOND, NOW)).toEqual([FIRST, SECOND]);
});

test('addRatePeriod replaces the whole history with a rate for all time', () => {
  const period = { effective_from: null, amount: 90 };

  expect(addRatePeriod([FIRST, SECOND], period, NOW)).toEqual([period]);
});

test('addRatePeriod replaces the periods between a backdated rate and now', () => {
  const period = { effective_from: 200, amount: 90 };

  expect(addRatePeriod([FIRST, SECOND], period, NOW)).toEqual([FIRST, period]);
});

test('addRatePeriod keeps a scheduled period', () => {
  const scheduled = { effective_from: 900, amount: 120 };

  expect(addRatePeriod([FIRST, scheduled], SECOND, NOW)).toEqual([FIRST, SECOND, scheduled]);
});

test('addRatePeriod drops a period that is set back to the rate before it', () => {
  expect(addRatePeriod([FIRST, SECOND], { ...SECOND, amount: 80 }, NOW)).toEqual([FIRST]);
});

test('correctRatePeriod keeps the history ascending when a start moves', () => {
  const corrected = { effective_from: 400, amount: 80 };

  expect(correctRatePeriod([FIRST, SECOND], null, corrected)).toEqual([SECOND, corrected]);
});

test('correctRatePeriod returns null when another period has the corrected start', () => {
  expect(correctRatePeriod([FIRST, SECOND], 300, { effective_from: null, amount: 100 })).toBeNull();
});
