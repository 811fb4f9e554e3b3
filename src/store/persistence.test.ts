import { TEST_NOW, buildEntry, parseTime } from '../../test/support/documents';
import { createTestStore, openTestStore } from '../../test/support/testStore';
import { getDayRange } from '../domain/time/days';
import { buildEntryFields } from '../domain/entries/entryFields';

const ENTRY_KEY_PREFIX = 'daystint/users/user1/workspaces/user1/timeEntries/user1/';
const CURRENT_WEEK_KEY = `${ENTRY_KEY_PREFIX}week:2975`;
const OLD_WEEK_KEY = `${ENTRY_KEY_PREFIX}week:2930`;
const OLD_DATE = '2026-03-04';
const CURRENT_TIMES = { start: parseTime('09:00'), end: parseTime('10:00') };
const OLD_TIMES = { start: parseTime('09:00', OLD_DATE), end: parseTime('10:00', OLD_DATE) };

function createStoreWithTwoWeeks() {
  return createTestStore({
    timeEntries: [
      buildEntry({ id: 'current', ...CURRENT_TIMES }),
      buildEntry({ id: 'old', ...OLD_TIMES }),
    ],
  });
}

function saveChanges(store, changes) {
  store.getState().applyChanges(changes);
  return store.getState().flushStorage();
}

function buildUpdate(id, fields) {
  return { type: 'update', collection: 'timeEntries', id, fields };
}

function buildOldWeekCreate() {
  return {
    type: 'create',
    collection: 'timeEntries',
    id: 'new',
    fields: buildEntryFields(OLD_TIMES),
  };
}

async function readAfterRestart(services) {
  const { tables } = await createTestStore({ services });
  return tables.timeEntries;
}

function listIds(table) {
  return table
    .list()
    .map((entry) => entry.id)
    .sort();
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe('launch', () => {
  test('entries survive a restart', async () => {
    const { services } = await createStoreWithTwoWeeks();

    expect(listIds(await readAfterRestart(services))).toEqual(['current', 'old']);
  });

  test('only the current weeks are loaded before history', async () => {
    const { services } = await createStoreWithTwoWeeks();

    const { store } = await openTestStore({ services });

    expect(listIds(store.getState().tables.timeEntries)).toEqual(['current']);
  });

  test('a timer that started months ago is loaded before history', async () => {
    const { services } = await createTestStore({
      timeEntries: [buildEntry({ id: 'timer', start: OLD_TIMES.start, end: null })],
    });

    const { store } = await openTestStore({ services });

    expect(listIds(store.getState().tables.timeEntries)).toEqual(['timer']);
  });

  test('loadRange loads an old day ahead of history', async () => {
    const { services } = await createStoreWithTwoWeeks();
    const { store } = await openTestStore({ services });

    await store.getState().loadRange(getDayRange(OLD_DATE));

    expect(listIds(store.getState().tables.timeEntries)).toEqual(['current', 'old']);
  });
});

describe('saving', () => {
  test('an edit writes one partition', async () => {
    const { store, services } = await createStoreWithTwoWeeks();
    services.storage.writtenKeys.length = 0;

    await saveChanges(store, [buildUpdate('current', { description: 'Call' })]);

    expect(services.storage.writtenKeys).toEqual([CURRENT_WEEK_KEY]);
  });

  test('a write to a week that is not loaded keeps its entries', async () => {
    const { services } = await createStoreWithTwoWeeks();
    const { store } = await openTestStore({ services });

    await saveChanges(store, [buildOldWeekCreate()]);

    expect(listIds(await readAfterRestart(services))).toEqual(['current', 'new', 'old']);
  });

  test('an entry that changes week leaves its old partition', async () => {
    const { store, services } = await createStoreWithTwoWeeks();

    await saveChanges(store, [buildUpdate('current', OLD_TIMES)]);

    expect(services.storage.values.get(CURRENT_WEEK_KEY)).toBe('{"version":1,"data":[]}');
  });

  test('the later copy loads when a move stopped between its two writes', async () => {
    const { store, services } = await createStoreWithTwoWeeks();
    services.storage.shouldFailWrite = (key) => key === CURRENT_WEEK_KEY;

    await saveChanges(store, [buildUpdate('current', OLD_TIMES)]);

    expect((await readAfterRestart(services)).get('current')).toMatchObject(OLD_TIMES);
  });

  test.each([CURRENT_WEEK_KEY, OLD_WEEK_KEY])(
    'two entries that swap weeks both survive a failed write of %s',
    async (failingKey) => {
      const { store, services } = await createStoreWithTwoWeeks();
      services.storage.shouldFailWrite = (key) => key === failingKey;

      await saveChanges(store, [
        buildUpdate('current', OLD_TIMES),
        buildUpdate('old', CURRENT_TIMES),
      ]);

      expect(listIds(await readAfterRestart(services))).toEqual(['current', 'old']);
    },
  );

  test('a failed write is saved with the next edit', async () => {
    const { store, services } = await createStoreWithTwoWeeks();
    services.storage.shouldFailWrite = () => true;
    await saveChanges(store, [buildUpdate('old', { description: 'Call' })]);
    services.storage.shouldFailWrite = () => false;

    await saveChanges(store, [buildUpdate('current', { description: 'Review' })]);

    expect((await readAfterRestart(services)).get('old').description).toBe('Call');
  });
});

describe.each([
  ['truncated', '{"version":1,"data":[{"id":"old"'],
  ['from a later format version', '{"version":2,"data":[]}'],
  ['not a document list', '{"version":1,"data":[null]}'],
])('a partition that is %s', (_description, storedValue) => {
  async function createStoreWithUnreadableWeek() {
    const { services } = await createStoreWithTwoWeeks();
    services.storage.values.set(OLD_WEEK_KEY, storedValue);
    return createTestStore({ services });
  }

  test('is reported', async () => {
    const { store } = await createStoreWithUnreadableWeek();

    expect(store.getState().unreadablePartitionCount).toBe(1);
  });

  test('is not overwritten by a new entry in its week', async () => {
    const { store, services } = await createStoreWithUnreadableWeek();

    await saveChanges(store, [buildOldWeekCreate()]);

    expect(services.storage.values.get(OLD_WEEK_KEY)).toBe(storedValue);
  });

  test('loses neither other weeks nor a new entry in its week', async () => {
    const { store, services } = await createStoreWithUnreadableWeek();

    await saveChanges(store, [buildOldWeekCreate()]);

    expect(listIds(await readAfterRestart(services))).toEqual(['current', 'new']);
  });
});
