import { buildEntry, parseTime } from '../../../test/support/documents';
import { DEFAULT_WORKSPACE_SETTINGS } from '../documents/workspace';
import { breakRuleFormSchema } from './breakRuleForm';
import { findBreakViolations } from './findBreakViolations';

function buildWork(start: string, end: string, overrides = {}) {
  return buildEntry({ start: parseTime(start), end: parseTime(end), ...overrides });
}

function buildBreak(start: string, end: string, overrides = {}) {
  return buildWork(start, end, { is_break: true, ...overrides });
}

function findDefaultViolations(entries) {
  return findBreakViolations(entries, DEFAULT_WORKSPACE_SETTINGS);
}

test('findBreakViolations flags 7 hours with a 15-minute break', () => {
  const entries = [
    buildWork('09:00', '13:00'),
    buildBreak('13:00', '13:15'),
    buildWork('13:15', '16:15'),
  ];

  expect(findDefaultViolations(entries)).toEqual([
    { userId: 'user1', isoDate: '2027-01-13', workedMs: 25_200_000, breakMs: 900_000 },
  ]);
});

test.each([
  ['exactly 6:00 of work', [buildWork('09:00', '15:00')]],
  [
    'two breaks of 15 minutes',
    [buildWork('09:00', '18:00'), buildBreak('11:00', '11:15'), buildBreak('14:00', '14:15')],
  ],
  [
    'overlapping work that covers 5 hours',
    [buildWork('09:00', '13:00'), buildWork('10:00', '14:00')],
  ],
  [
    '6:10 with a 10-minute break inside it',
    [buildWork('09:00', '15:10'), buildBreak('12:00', '12:10')],
  ],
  ['a running timer', [buildEntry({ start: parseTime('01:00'), end: null })]],
  [
    '4 hours on each side of midnight',
    [buildEntry({ start: parseTime('20:00'), end: parseTime('04:00', '2027-01-14') })],
  ],
])('findBreakViolations accepts %s', (_, entries) => {
  expect(findDefaultViolations(entries)).toEqual([]);
});

test.each([
  [
    'a gap that is not marked as a break',
    [buildWork('08:00', '12:00'), buildWork('13:00', '17:00')],
  ],
  [
    'the same 15-minute break twice',
    [buildWork('09:00', '17:00'), buildBreak('12:00', '12:15'), buildBreak('12:00', '12:15')],
  ],
  [
    "only a colleague's break",
    [buildWork('09:00', '17:00'), buildBreak('12:00', '13:00', { user_id: 'user2' })],
  ],
])('findBreakViolations flags a long day with %s', (_, entries) => {
  expect(findDefaultViolations(entries)).toMatchObject([
    { userId: 'user1', isoDate: '2027-01-13' },
  ]);
});

test("findBreakViolations uses the worker's day, not the device's", () => {
  const entry = buildEntry({
    start: parseTime('20:00'),
    end: parseTime('04:00', '2027-01-14'),
    utc_offset_min: 780,
  });

  expect(findDefaultViolations([entry])).toMatchObject([{ isoDate: '2027-01-14' }]);
});

test.each([
  ['10', 10],
  ['6,5', 6.5],
  ['6:30', 6.5],
  ['25', undefined],
  ['', undefined],
])('breakRuleFormSchema reads the hours %j as %s', (text, expected) => {
  expect(breakRuleFormSchema.shape.break_rule_after_hours.safeParse(text).data).toBe(expected);
});
