import { buildPricing, buildProjectEntry } from '../../../test/support/changeContext';
import { buildProject, buildRate } from '../../../test/support/documents';
import { MS_PER_HOUR } from '../time/units';
import { getUnbilledTime } from './unbilledTime';

const PRICING = buildPricing({
  projects: [buildProject(), buildProject({ id: 'fixed', billing: 'fixed' })],
  rates: [buildRate('project1', 100), buildRate('fixed', null, { fixed_price: 1000 })],
});
const OVERNIGHT_ENTRY = buildProjectEntry('2026-12-31T23:00', 3);

test('getUnbilledTime counts all time when nothing is billed', () => {
  expect(getUnbilledTime([OVERNIGHT_ENTRY], PRICING, null).total.workMs).toBe(3 * MS_PER_HOUR);
});

test('getUnbilledTime counts only the segment after the billed date', () => {
  expect(getUnbilledTime([OVERNIGHT_ENTRY], PRICING, '2026-12-31').total.workMs).toBe(
    2 * MS_PER_HOUR,
  );
});

test('getUnbilledTime starts its dates after the billed date', () => {
  expect(getUnbilledTime([OVERNIGHT_ENTRY], PRICING, '2026-12-31').dates).toEqual({
    from: '2027-01-01',
    to: '2027-01-01',
  });
});

test.each([{ project_id: 'fixed' }, { billable: false }, { is_break: true }])(
  'getUnbilledTime leaves out an entry with %j',
  (fields) => {
    expect(getUnbilledTime([{ ...OVERNIGHT_ENTRY, ...fields }], PRICING, null).projects).toEqual(
      [],
    );
  },
);
