import {
  ENTRY_ID,
  buildEntryCreate,
  buildEntryUpdate,
  buildProjectCreate,
  createState,
} from '../../test/support/changeFixtures';
import { TEST_NOW, buildEntry, parseTime } from '../../test/support/documents';
import { setTimeZone } from '../../test/support/timeZone';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a new document is pending and belongs to the user and the workspace', async () => {
  const { applyChanges, tables } = await createState();

  applyChanges([buildEntryCreate()]);

  expect(tables.timeEntries.get('user1_new')).toMatchObject({
    user_id: 'user1',
    workspace_id: 'user1',
    updated_at: TEST_NOW,
    synced_at: null,
  });
});

test('updated_at never regresses on a slow clock', async () => {
  const { applyChanges, tables } = await createState({
    timeEntries: [buildEntry({ id: ENTRY_ID, updated_at: TEST_NOW + 5000 })],
  });

  applyChanges([buildEntryUpdate({ description: 'Call' })]);

  expect(tables.timeEntries.get(ENTRY_ID).updated_at).toBe(TEST_NOW + 5001);
});

test('an update that changes nothing leaves the document synced', async () => {
  const { applyChanges, tables } = await createState();

  applyChanges([buildEntryUpdate({ description: '' })]);

  expect(tables.timeEntries.get(ENTRY_ID).synced_at).toBe(1);
});

test("a new start takes the device's UTC offset on that date", async () => {
  const { applyChanges, tables } = await createState();
  setTimeZone('Europe/Berlin');

  applyChanges([
    buildEntryUpdate({
      start: parseTime('09:00', '2027-07-01'),
      end: parseTime('10:00', '2027-07-01'),
    }),
  ]);

  expect(tables.timeEntries.get(ENTRY_ID).utc_offset_min).toBe(120);
});

test('a name is trimmed', async () => {
  const { applyChanges, tables } = await createState();

  applyChanges([buildProjectCreate({ name: '  Launch ' })]);

  expect(tables.projects.get('new').name).toBe('Launch');
});

test.each([
  ['a create', buildEntryCreate({ projectName: 'Website' })],
  ['an update', buildEntryUpdate({ description: 'Call', projectName: 'Website' })],
])('applyChanges drops an unknown field of %s', async (_name, change) => {
  const { applyChanges, tables } = await createState();

  applyChanges([change]);

  expect(tables.timeEntries.get(change.id)).not.toHaveProperty('projectName');
});
