import {
  ENTRY_ID,
  buildEntryCreate,
  buildEntryUpdate,
  buildProjectCreate,
  createState,
} from '../../test/support/changeFixtures';
import { TEST_NOW, buildClient, buildEntry, buildProject } from '../../test/support/documents';
import { openTestStore } from '../../test/support/testStore';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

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
