import { buildChangeContext, buildProjectEntry } from '../../../test/support/changeContext';
import { buildClient, buildProject } from '../../../test/support/documents';
import { findBillingWarnings } from './billingWarnings';

const PROJECT = buildProject({ client_id: 'client1', budget_hours: 10 });
const RETAINER = { ...PROJECT, budget_period: 'monthly' };
const BILLED_ENTRY = buildProjectEntry('2026-12-31T23:00', 0.5);

function findWarnings({ before, after, otherEntries = [], project = PROJECT }) {
  const { tables } = buildChangeContext({
    clients: [buildClient({ billed_through: '2026-12-31' })],
    projects: [project],
    timeEntries: [...otherEntries, after],
  });
  const warnings = findBillingWarnings([{ collection: 'timeEntries', before, after }], tables);
  return { ...warnings, levels: warnings.budgetCrossings.map(({ budget }) => budget.level) };
}

test.each([
  [[], 6, 1],
  [['warning'], 7, 1],
  [[], 8, 1],
  [['exhausted'], 9, 1],
  [['exhausted'], 1, 12],
  [[], 10, 1],
])(
  'findBillingWarnings reports %j when %d h of 10 grow by %d h',
  (expected, usedHours, addedHours) => {
    const otherEntries = [buildProjectEntry('2026-11-02T08:00', usedHours)];
    const after = buildProjectEntry('2027-01-05T08:00', addedHours);

    expect(findWarnings({ after, otherEntries }).levels).toEqual(expected);
  },
);

test('findBillingWarnings reports the crossing when a timer stops', () => {
  const after = buildProjectEntry('2027-01-05T08:00', 8);

  expect(findWarnings({ before: { ...after, end: null }, after }).levels).toEqual(['warning']);
});

test('findBillingWarnings reports no crossing when an entry shrinks from 100% to 90%', () => {
  const before = buildProjectEntry('2027-01-05T08:00', 10);
  const after = buildProjectEntry('2027-01-05T08:00', 9);

  expect(findWarnings({ before, after }).levels).toEqual([]);
});

test('findBillingWarnings leaves last month out of a monthly budget', () => {
  const otherEntries = [buildProjectEntry('2026-12-01T08:00', 7)];
  const after = buildProjectEntry('2027-01-05T08:00', 1);

  expect(findWarnings({ after, otherEntries, project: RETAINER }).levels).toEqual([]);
});

test('findBillingWarnings checks the month in which an overnight entry ends', () => {
  const after = buildProjectEntry('2027-01-31T23:00', 9);

  expect(findWarnings({ after, project: RETAINER }).levels).toEqual(['warning']);
});

test.each([
  ['is added', undefined, BILLED_ENTRY],
  ['is deleted', BILLED_ENTRY, { ...BILLED_ENTRY, deleted_at: 1 }],
  ['moves to a later day', BILLED_ENTRY, buildProjectEntry('2027-01-05T08:00', 0.5)],
  ['leaves the project', BILLED_ENTRY, { ...BILLED_ENTRY, project_id: null }],
])('findBillingWarnings reports the billed period when an entry in it %s', (_, before, after) => {
  expect(findWarnings({ before, after }).billedPeriods).toEqual([
    { clientName: 'Northwind', billedThrough: '2026-12-31' },
  ]);
});

test('findBillingWarnings ignores a new description in a billed period', () => {
  const after = { ...BILLED_ENTRY, description: 'Call' };

  expect(findWarnings({ before: BILLED_ENTRY, after }).billedPeriods).toEqual([]);
});

test('findBillingWarnings ignores an entry that starts as the billed period ends', () => {
  expect(findWarnings({ after: buildProjectEntry('2027-01-01T00:00', 1) }).billedPeriods).toEqual(
    [],
  );
});
