import {
  ENTRY_ID,
  buildEntryCreate,
  buildEntryUpdate,
  createState,
} from '../../test/support/changeFixtures';
import { TEST_NOW, buildEntry, parseTime } from '../../test/support/documents';
import { createTestStore } from '../../test/support/testStore';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('the inverse of a create leaves a tombstone', async () => {
  const { applyChanges, tables } = await createState();

  applyChanges(applyChanges([buildEntryCreate()]).inverse);

  expect(tables.timeEntries.getIncludingTombstone('user1_new').deleted_at).toBe(TEST_NOW);
});

test('the inverse of a deletion restores the document', async () => {
  const { applyChanges, tables } = await createState();

  applyChanges(applyChanges([{ type: 'delete', collection: 'timeEntries', id: ENTRY_ID }]).inverse);

  expect(tables.timeEntries.get(ENTRY_ID).start).toBe(parseTime('09:00'));
});

test('the inverse of an update keeps a later edit of another field', async () => {
  const { applyChanges, tables } = await createState();
  const { inverse } = applyChanges([buildEntryUpdate({ description: 'Call' })]);
  applyChanges([buildEntryUpdate({ billable: false })]);

  applyChanges(inverse);

  expect(tables.timeEntries.get(ENTRY_ID)).toMatchObject({ description: '', billable: false });
});

test('the inverse of a stop replaces the entry with a running copy', async () => {
  const timer = buildEntry({
    id: 'user1_timer',
    start: parseTime('09:00'),
    end: null,
    description: 'Design',
  });
  const { store, tables } = await createTestStore({ timeEntries: [timer] });
  const { inverse } = store
    .getState()
    .applyChanges([
      { type: 'stop', collection: 'timeEntries', id: timer.id, end: parseTime('10:00') },
    ]);

  store.getState().applyChanges(inverse);

  expect(tables.timeEntries.list()).toMatchObject([
    { id: 'user1_timer-r', start: parseTime('09:00'), end: null, description: 'Design' },
  ]);
});
