import { MS_PER_HOUR } from '../time/units';
import { getBudgetUse } from './budget';

const TOTAL_BUDGET = { budget_hours: 10, budget_period: 'total' };

test.each([
  [8 * MS_PER_HOUR - 1, 79, 'normal'],
  [8 * MS_PER_HOUR, 80, 'warning'],
  [10 * MS_PER_HOUR - 1, 99, 'warning'],
  [10 * MS_PER_HOUR, 100, 'exhausted'],
  [15 * MS_PER_HOUR, 150, 'exhausted'],
])('getBudgetUse rates %d ms of 10 h as %d percent and %s', (lifetimeMs, percent, level) => {
  expect(getBudgetUse(TOTAL_BUDGET, { lifetimeMs, monthMs: 0 })).toMatchObject({ percent, level });
});

test('getBudgetUse counts only the month for a monthly budget', () => {
  const project = { ...TOTAL_BUDGET, budget_period: 'monthly' };

  expect(
    getBudgetUse(project, { lifetimeMs: 50 * MS_PER_HOUR, monthMs: MS_PER_HOUR }).percent,
  ).toBe(10);
});

test('getBudgetUse returns null without a budget', () => {
  expect(
    getBudgetUse({ ...TOTAL_BUDGET, budget_hours: null }, { lifetimeMs: 1, monthMs: 1 }),
  ).toBeNull();
});
