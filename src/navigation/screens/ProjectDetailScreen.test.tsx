import { act, screen } from '@testing-library/react-native';

import { buildProjectEntry } from '../../../test/support/changeContext';
import {
  buildClient,
  buildProject,
  buildRate,
  buildTodo,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import {
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

const PROJECT = buildProject({ client_id: 'client1', budget_hours: 10, member_ids: ['user1'] });
const ENTRY = buildProjectEntry('2027-01-12T09:00', 3, {
  description: 'Wireframes',
  task_id: 'todo1',
});

async function openProject(overrides = {}) {
  const app = await renderApp({
    plan: 'team',
    clients: [buildClient(), buildClient({ id: 'client2', name: 'Acme' })],
    projects: [PROJECT, buildProject({ id: 'project2', name: 'Brand' })],
    rates: [buildRate('client1', 90), buildRate('client2', 120), buildRate('project2', 50)],
    todos: [buildTodo({ estimate_min: 120 })],
    timeEntries: [ENTRY],
    ...overrides,
  });
  await navigateTo('ProjectDetail', { projectId: 'project1' });
  return app;
}

describe('figures', () => {
  const FIXED_PRICE = {
    projects: [buildProject({ billing: 'fixed' })],
    rates: [buildRate('project1', null, { fixed_price: 1000 }), buildRate('user1', 30)],
  };

  test('acceptance 9: a price of 1,000 with 20 h at a cost of 30 shows a rate of 50 and a profit of 400', async () => {
    await openProject({ ...FIXED_PRICE, timeEntries: [buildProjectEntry('2027-01-04T02:00', 20)] });

    expect(screen.getByLabelText('Effective rate, €50.00/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profit, €400.00')).toBeOnTheScreen();
  });

  test('a fixed price without hours shows its revenue and a dash as the effective rate', async () => {
    await openProject({ ...FIXED_PRICE, timeEntries: [] });

    expect(screen.getByLabelText('Revenue, €1,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Effective rate, –')).toBeOnTheScreen();
  });

  test('a budget at 80% shows the warning and the date on which it runs out', async () => {
    await openProject({ timeEntries: [buildProjectEntry('2027-01-12T09:00', 8)] });

    expect(screen.getByText(/reached 80%. Runs out on 15 Jan 2027/)).toBeOnTheScreen();
  });

  test("tapping a bar shows that week's hours", async () => {
    await openProject();

    await pressButton('Week of 11 Jan 2027, 3:00');

    expect(screen.getByText('Week of 11 Jan 2027 · 3:00')).toBeOnTheScreen();
  });

  test('lengthening an entry past 80% of the budget shows a warning toast', async () => {
    await openProject();

    await pressButton(/^Wireframes/);
    await typeText('Duration', '8:30');
    await pressButton('Save');

    expect(screen.getByText('Website has used 85% of its budget.')).toBeOnTheScreen();
  });

  test('a member sees their own hours, and no money, budget or editing', async () => {
    await openProject({ role: 'member' });

    expect(screen.getByLabelText('Tracked by you, 3:00')).toBeOnTheScreen();
    expect(screen.queryByText(/€|Budget|Manage/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Edit project' })).toBeNull();
  });

  test('a member cannot open a project that is not assigned to them', async () => {
    await openProject({ role: 'member', projects: [buildProject()] });

    expect(screen.getByText('This project is no longer available')).toBeOnTheScreen();
  });
});

describe('a missing rate', () => {
  test('Set rate gives the tracked time a value', async () => {
    await openProject({ rates: [] });

    await pressButton('Set rate');
    await typeText('Hourly rate', '100');
    await pressButton('Save');

    expect(screen.getByLabelText('Revenue, €300.00')).toBeOnTheScreen();
  });

  test.each([
    ['an inherited rate', {}],
    ['a rate of 0', { rates: [buildRate('project1', 0)] }],
    ['a non-billable project', { rates: [], projects: [{ ...PROJECT, billable: false }] }],
    ['a fixed-price project', { rates: [], projects: [{ ...PROJECT, billing: 'fixed' }] }],
    ['a member', { rates: [], role: 'member' }],
  ])('is not reported for %s', async (_case, overrides) => {
    await openProject(overrides);

    expect(screen.queryByRole('button', { name: 'Set rate' })).toBeNull();
  });
});

describe('editing', () => {
  test('an inherited rate names its client', async () => {
    await openProject();

    expect(
      screen.getByRole('button', { name: 'Hourly rate, €90.00/h, Inherited from Northwind' }),
    ).toBeOnTheScreen();
  });

  test('a rate that replaces an inherited one starts today and keeps past revenue', async () => {
    const { tables } = await openProject();

    await pressButton('Edit project');
    await typeText('Hourly rate', '100');
    await pressButton('Save');

    expect(tables.rates.get('user1_project1').hourly_rate).toEqual([
      { effective_from: parseTime('00:00'), amount: 100 },
    ]);
    expect(screen.getByLabelText('Revenue, €270.00')).toBeOnTheScreen();
  });

  test('a rate for all time says what it does to revenue before saving', async () => {
    await openProject();

    await pressButton('Edit project');
    await typeText('Hourly rate', '100');
    await pressControl('radio', 'All time');

    expect(screen.getByText('Revenue so far changes from €270.00 to €300.00.')).toBeOnTheScreen();
  });

  test('saving keeps a field that another device changed while the form was open', async () => {
    const { store, tables } = await openProject();
    await pressButton('Edit project');
    await typeText('Name', 'Shop');

    await act(() =>
      store.getState().putDocuments(listRecords({ projects: [{ ...PROJECT, budget_hours: 50 }] })),
    );
    await pressButton('Save');

    expect(tables.projects.get('project1')).toMatchObject({ name: 'Shop', budget_hours: 50 });
  });
});

describe('archiving, moving and deleting', () => {
  async function archiveProject() {
    await pressButton('Archive project');
    await pressButton('Archive');
  }

  async function moveEntriesAndDelete() {
    await pressButton('Delete project');
    await pressButton('Move entries, then delete');
    await pressControl('radio', 'Brand');
    await pressButton('Delete');
  }

  test("an archived project's 3 h stay in its client's totals", async () => {
    await openProject();

    await archiveProject();
    await pressButton('Open client Northwind');

    expect(screen.getByLabelText('All time, 3:00, €270.00')).toBeOnTheScreen();
  });

  test("an archived project's entry stays in Agenda", async () => {
    await openProject();

    await archiveProject();
    await navigateTo('Main', { screen: 'Agenda' });

    expect(screen.getByRole('button', { name: /^Wireframes, Website.*3:00/ })).toBeOnTheScreen();
  });

  test('an archived project is absent from the project picker', async () => {
    await openProject();

    await archiveProject();
    await navigateTo('ProjectPicker', {});

    expect(screen.getByRole('radio', { name: 'Brand' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Website/ })).toBeNull();
  });

  test('moving to another client first says what it does to revenue', async () => {
    const { tables } = await openProject();

    await pressButton('Move to another client');
    await pressControl('radio', 'Acme');

    expect(screen.getByText(/Revenue so far changes from €270.00 to €360.00/)).toBeOnTheScreen();
    expect(tables.projects.get('project1').client_id).toBe('client1');
  });

  test('moving to a client with a later billed date first says that the time stops being unbilled', async () => {
    await openProject({
      clients: [
        buildClient(),
        buildClient({ id: 'client2', name: 'Acme', billed_through: '2027-01-12' }),
      ],
      rates: [buildRate('project1', 90)],
    });

    await pressButton('Move to another client');
    await pressControl('radio', 'Acme');

    expect(screen.getByText(/The unbilled part changes from €270.00 to €0.00/)).toBeOnTheScreen();
  });

  test('moving entries first says what it does to revenue', async () => {
    await openProject();

    await pressButton('Move entries to another project');
    await pressControl('radio', 'Brand');

    expect(screen.getByText(/Revenue so far changes from €270.00 to €150.00/)).toBeOnTheScreen();
  });

  test('deleting a project with entries moves its time to the chosen project', async () => {
    const { tables } = await openProject();

    await moveEntriesAndDelete();

    expect(tables.projects.get('project1')).toBeUndefined();
    expect(tables.timeEntries.list()).toMatchObject([{ project_id: 'project2', task_id: null }]);
  });

  test('Undo after a deletion restores the project with its entries and todos', async () => {
    const { tables } = await openProject();
    await moveEntriesAndDelete();

    await pressButton('Undo');

    expect(tables.projects.get('project1').name).toBe('Website');
    expect(tables.todos.list()).toHaveLength(1);
    expect(tables.timeEntries.list()).toMatchObject([{ project_id: 'project1', task_id: 'todo1' }]);
  });

  test("a project with another member's entries can only be archived", async () => {
    await openProject({
      timeEntries: [buildProjectEntry('2027-01-12T09:00', 1, { user_id: 'user2' })],
    });

    await pressButton('Delete project');

    expect(screen.getByRole('button', { name: 'Archive instead' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Move entries, then delete' })).toBeNull();
  });
});
