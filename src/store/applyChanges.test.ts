import {
  TEST_NOW,
  buildClient,
  buildEntry,
  buildProject,
  parseTime,
} from '../../test/support/documents';
import { createTestStore, openTestStore } from '../../test/support/testStore';
import { setTimeZone } from '../../test/support/timeZone';
import { DEFAULT_CLIENT_FIELDS } from '../domain/documents/client';
import { DEFAULT_PROJECT_FIELDS } from '../domain/documents/project';
import { buildEntryFields } from '../domain/entries/entryFields';

const ENTRY_ID = 'user1_entry';

function buildEntryCreate(fields = {}) {
  return {
    type: 'create',
    collection: 'timeEntries',
    id: 'user1_new',
    fields: buildEntryFields({ start: parseTime('11:00'), end: parseTime('12:00'), ...fields }),
  };
}

function buildEntryUpdate(fields) {
  return { type: 'update', collection: 'timeEntries', id: ENTRY_ID, fields };
}

function buildProjectCreate(fields = {}) {
  return {
    type: 'create',
    collection: 'projects',
    id: 'new',
    fields: { ...DEFAULT_PROJECT_FIELDS, name: 'Launch', color: '#3b82f6', ...fields },
  };
}

function buildTenProjects() {
  return Array.from({ length: 10 }, (_, index) => buildProject({ id: `project${index}` }));
}

async function createState(options = {}) {
  const { store } = await createTestStore({
    timeEntries: [buildEntry({ id: ENTRY_ID })],
    ...options,
  });
  return store.getState();
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe('stamping', () => {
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
});

describe('validation', () => {
  test.each([
    ['endBeforeStart', { start: 60_000, end: 0 }],
    ['entryTooShort', { start: 0, end: 59_999 }],
    ['entryTooLong', { start: 0, end: 86_400_001 }],
    ['descriptionTooLong', { description: 'a'.repeat(2001) }],
    ['projectMissing', { project_id: 'missing' }],
  ])('an entry is refused with %s', async (reason, fields) => {
    const { applyChanges } = await createState();

    expect(applyChanges([buildEntryCreate(fields)])).toMatchObject({ status: 'invalid', reason });
  });

  test('one invalid change refuses the whole list', async () => {
    const { applyChanges, tables } = await createState();

    applyChanges([buildProjectCreate(), buildEntryCreate({ end: 0 })]);

    expect(tables.projects.list()).toEqual([]);
  });

  test('an entry can use a project that the same list creates', async () => {
    const { applyChanges } = await createState();

    expect(
      applyChanges([buildProjectCreate(), buildEntryCreate({ project_id: 'new' })]).status,
    ).toBe('applied');
  });

  test('a second running timer is refused', async () => {
    const { applyChanges } = await createState({ timeEntries: [buildEntry({ end: null })] });

    expect(applyChanges([buildEntryCreate({ end: null })]).reason).toBe('timerAlreadyRunning');
  });

  test('deleting a project that has entries is refused', async () => {
    const { applyChanges } = await createState({
      projects: [buildProject()],
      timeEntries: [buildEntry({ project_id: 'project1' })],
    });

    expect(applyChanges([{ type: 'delete', collection: 'projects', id: 'project1' }]).reason).toBe(
      'projectHasEntries',
    );
  });

  test('deleting a project is refused until history is loaded', async () => {
    const { store } = await openTestStore({ projects: [buildProject()] });

    expect(
      store.getState().applyChanges([{ type: 'delete', collection: 'projects', id: 'project1' }])
        .reason,
    ).toBe('historyLoading');
  });

  test('deleting a client that has projects is refused', async () => {
    const { applyChanges } = await createState({
      clients: [buildClient()],
      projects: [buildProject({ client_id: 'client1' })],
    });

    expect(applyChanges([{ type: 'delete', collection: 'clients', id: 'client1' }]).reason).toBe(
      'clientHasProjects',
    );
  });
});

describe('roles', () => {
  test('a member cannot create a project', async () => {
    const { applyChanges } = await createState({ plan: 'team', role: 'member' });

    expect(applyChanges([buildProjectCreate()]).status).toBe('forbidden');
  });

  test.each([
    [['user1'], 'applied'],
    [[], 'forbidden'],
  ])("a member's entry on a project assigned to %j is %s", async (memberIds, expected) => {
    const { applyChanges } = await createState({
      plan: 'team',
      role: 'member',
      projects: [buildProject({ member_ids: memberIds })],
    });

    expect(applyChanges([buildEntryCreate({ project_id: 'project1' })]).status).toBe(expected);
  });

  test("the owner cannot edit another person's entry", async () => {
    const { applyChanges } = await createState({
      plan: 'team',
      timeEntries: [buildEntry({ id: ENTRY_ID, user_id: 'user2' })],
    });

    expect(applyChanges([buildEntryUpdate({ description: 'Call' })]).status).toBe('forbidden');
  });
});

describe('plans', () => {
  const PROJECT_LIMIT_REFUSAL = { status: 'planRequired', feature: 'unlimitedProjects' };

  test('Free refuses a second active client', async () => {
    const { applyChanges } = await createState({ clients: [buildClient()] });

    const result = applyChanges([
      {
        type: 'create',
        collection: 'clients',
        id: 'new',
        fields: { ...DEFAULT_CLIENT_FIELDS, name: 'Acme' },
      },
    ]);

    expect(result).toEqual({ status: 'planRequired', feature: 'unlimitedClients' });
  });

  test('Free refuses an eleventh project', async () => {
    const { applyChanges } = await createState({ projects: buildTenProjects() });

    expect(applyChanges([buildProjectCreate()])).toEqual(PROJECT_LIMIT_REFUSAL);
  });

  test('restoring an archived project cannot pass the Free limit', async () => {
    const { applyChanges } = await createState({
      projects: [...buildTenProjects(), buildProject({ id: 'old', status: 'archived' })],
    });

    expect(
      applyChanges([
        { type: 'update', collection: 'projects', id: 'old', fields: { status: 'active' } },
      ]),
    ).toEqual(PROJECT_LIMIT_REFUSAL);
  });

  test('undoing a deletion cannot pass the Free limit', async () => {
    const { applyChanges } = await createState({ projects: buildTenProjects() });
    const { inverse } = applyChanges([{ type: 'delete', collection: 'projects', id: 'project1' }]);
    applyChanges([buildProjectCreate()]);

    expect(applyChanges(inverse)).toEqual(PROJECT_LIMIT_REFUSAL);
  });

  test('a fixed-price project over the limit can be renamed after a downgrade', async () => {
    const { applyChanges } = await createState({
      projects: [...buildTenProjects(), buildProject({ id: 'old', billing: 'fixed' })],
    });

    expect(
      applyChanges([
        { type: 'update', collection: 'projects', id: 'old', fields: { name: 'Rebrand' } },
      ]).status,
    ).toBe('applied');
  });

  test('Plus refuses fixed billing', async () => {
    const { applyChanges } = await createState({ plan: 'solo_plus' });

    expect(applyChanges([buildProjectCreate({ billing: 'fixed' })])).toEqual({
      status: 'planRequired',
      feature: 'fixedPrice',
    });
  });
});

test.each([
  ['a create', buildEntryCreate({ projectName: 'Website' })],
  ['an update', buildEntryUpdate({ description: 'Call', projectName: 'Website' })],
])('applyChanges drops an unknown field of %s', async (_name, change) => {
  const { applyChanges, tables } = await createState();

  applyChanges([change]);

  expect(tables.timeEntries.get(change.id)).not.toHaveProperty('projectName');
});

describe('undo', () => {
  test('the inverse of a create leaves a tombstone', async () => {
    const { applyChanges, tables } = await createState();

    applyChanges(applyChanges([buildEntryCreate()]).inverse);

    expect(tables.timeEntries.getIncludingTombstone('user1_new').deleted_at).toBe(TEST_NOW);
  });

  test('the inverse of a deletion restores the document', async () => {
    const { applyChanges, tables } = await createState();

    applyChanges(
      applyChanges([{ type: 'delete', collection: 'timeEntries', id: ENTRY_ID }]).inverse,
    );

    expect(tables.timeEntries.get(ENTRY_ID).start).toBe(parseTime('09:00'));
  });

  test('the inverse of an update keeps a later edit of another field', async () => {
    const { applyChanges, tables } = await createState();
    const { inverse } = applyChanges([buildEntryUpdate({ description: 'Call' })]);
    applyChanges([buildEntryUpdate({ billable: false })]);

    applyChanges(inverse);

    expect(tables.timeEntries.get(ENTRY_ID)).toMatchObject({ description: '', billable: false });
  });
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
