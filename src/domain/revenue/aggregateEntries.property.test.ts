import fc from 'fast-check';

import { buildPricing } from '../../../test/support/changeContext';
import { buildProject, buildRate } from '../../../test/support/documents';
import { MS_PER_DAY } from '../time/units';
import { ALL_TIME, aggregateEntries } from './aggregateEntries';
import { getHourlyValue } from './pricing';
import { sumTotals } from './totals';

const RUN_OPTIONS = { seed: 20_270_113, numRuns: 300 };
const RATE_CHANGE = 5 * MS_PER_DAY;

const timestamps = fc.integer({ min: 0, max: 10 * MS_PER_DAY });
const amounts = fc.integer({ min: 0, max: 2_000_000_000 }).map((cents) => cents / 100);
const boundaries = fc
  .uniqueArray(timestamps, { minLength: 3, maxLength: 3 })
  .map((values) => values.sort((first, second) => first - second));

const entries = fc
  .record({
    start: timestamps,
    durationMs: fc.integer({ min: 60_000, max: MS_PER_DAY }),
    project_id: fc.constantFrom('hourly', 'inheriting', 'fixed', null),
    user_id: fc.constantFrom('user1', 'user2'),
    billable: fc.boolean(),
    is_break: fc.constantFrom(false, false, false, true),
  })
  .map(({ durationMs, ...entry }) => ({
    ...entry,
    end: entry.start + durationMs,
    deleted_at: null,
  }));
const entryLists = fc.array(entries, { maxLength: 30 });

const histories = fc.tuple(amounts, amounts).map(([earlier, later]) => [
  { effective_from: null, amount: earlier },
  { effective_from: RATE_CHANGE, amount: later },
]);
const pricings = fc
  .record({ project: histories, client: histories, cost: histories, price: amounts })
  .map(({ project, client, cost, price }) =>
    buildPricing({
      projects: [
        buildProject({ id: 'hourly', client_id: 'client1' }),
        buildProject({ id: 'inheriting', client_id: 'client1' }),
        buildProject({ id: 'fixed', billing: 'fixed' }),
      ],
      rates: [
        buildRate('hourly', null, { hourly_rate: project }),
        buildRate('client1', null, { hourly_rate: client }),
        buildRate('user1', null, { hourly_rate: cost }),
        buildRate('fixed', null, { fixed_price: price }),
      ],
    }),
  );

function sumRange(entryList, pricing, start, end) {
  return aggregateEntries(entryList, pricing, { periods: [{ start, end }] }).total;
}

test('splitting an entry never changes the unrounded totals', () => {
  // The second half of an entry that spans a rate change starts at the new rate, by design.
  const splits = entries
    .filter(({ start, end }) => end <= RATE_CHANGE || start >= RATE_CHANGE)
    .chain((entry) =>
      fc.tuple(fc.constant(entry), fc.integer({ min: entry.start + 1, max: entry.end - 1 })),
    );

  fc.assert(
    fc.property(
      splits,
      entryLists,
      pricings,
      boundaries,
      ([entry, splitAt], others, pricing, [start, , end]) => {
        const halves = [
          { ...entry, end: splitAt },
          { ...entry, start: splitAt },
        ];

        expect(sumRange([...halves, ...others], pricing, start, end)).toEqual(
          sumRange([entry, ...others], pricing, start, end),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('splitting a range into two queries never changes the unrounded totals', () => {
  fc.assert(
    fc.property(entryLists, pricings, boundaries, (entryList, pricing, [start, splitAt, end]) => {
      const halves = [
        sumRange(entryList, pricing, start, splitAt),
        sumRange(entryList, pricing, splitAt, end),
      ];

      expect(sumTotals(halves)).toEqual(sumRange(entryList, pricing, start, end));
    }),
    RUN_OPTIONS,
  );
});

test('splitting a range into two periods never changes the unrounded totals', () => {
  fc.assert(
    fc.property(entryLists, pricings, boundaries, (entryList, pricing, [start, splitAt, end]) => {
      const periods = [
        { start, end: splitAt },
        { start: splitAt, end },
      ];

      expect(aggregateEntries(entryList, pricing, { periods }).total).toEqual(
        sumRange(entryList, pricing, start, end),
      );
    }),
    RUN_OPTIONS,
  );
});

test('aggregateEntries and getHourlyValue agree on every entry without a fixed price', () => {
  const hourlyEntries = entries.filter((entry) => entry.project_id !== 'fixed');

  fc.assert(
    fc.property(hourlyEntries, pricings, (entry, pricing) => {
      const { total } = aggregateEntries([entry], pricing, { periods: [ALL_TIME] });

      expect(total.revenue).toBe(getHourlyValue(pricing, entry, entry.end - entry.start));
    }),
    RUN_OPTIONS,
  );
});
