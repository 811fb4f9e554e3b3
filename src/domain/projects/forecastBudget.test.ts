import { buildProjectEntry } from '../../../test/support/changeContext';
import { MS_PER_HOUR } from '../time/units';
import { forecastBudget } from './forecastBudget';

const TODAY = '2027-01-13';
const OLD_ENTRY = buildProjectEntry('2026-10-01T09:00', 1);
const RECENT_ENTRY = buildProjectEntry('2027-01-12T06:00', 14);

function buildBudget(remainingHours: number, period = 'total') {
  return { period, level: 'normal', remainingMs: remainingHours * MS_PER_HOUR };
}

test('forecastBudget averages the last four weeks of an older project', () => {
  expect(forecastBudget(buildBudget(5), [OLD_ENTRY, RECENT_ENTRY], TODAY)).toEqual({
    status: 'runsOut',
    isoDate: '2027-01-23',
    weeklyPaceMs: 3.5 * MS_PER_HOUR,
  });
});

test('forecastBudget averages a project that began yesterday over one week', () => {
  expect(forecastBudget(buildBudget(6), [RECENT_ENTRY], TODAY).isoDate).toBe('2027-01-16');
});

test('forecastBudget gives no date without recent work', () => {
  expect(forecastBudget(buildBudget(5), [OLD_ENTRY], TODAY)).toEqual({ status: 'noRecentWork' });
});

test('forecastBudget gives no date when a monthly budget resets first', () => {
  expect(forecastBudget(buildBudget(38, 'monthly'), [RECENT_ENTRY], TODAY).status).toBe('lasts');
});

test('forecastBudget gives no date beyond two years', () => {
  expect(forecastBudget(buildBudget(1_000_000), [RECENT_ENTRY], TODAY).status).toBe('lasts');
});
