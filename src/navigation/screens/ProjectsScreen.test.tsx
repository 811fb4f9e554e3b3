import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProjectEntry } from '../../../test/support/changeContext';
import {
  buildClient,
  buildProject,
  buildRate,
  buildWorkspace,
  listRecords,
} from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { buildProjectUpdate } from '../../domain/projects/projectChanges';
import { navigationRef } from '../navigationRef';

const CATALOG = {
  plan: 'solo_pro',
  clients: [buildClient(), buildClient({ id: 'client2', name: 'Müller' })],
  projects: [
    buildProject({ client_id: 'client1', budget_hours: 10, member_ids: ['user1'] }),
    buildProject({ id: 'project2', name: 'Brand', client_id: 'client2', billable: false }),
    buildProject({ id: 'project3', name: 'Old shop', status: 'archived' }),
  ],
  rates: [buildRate('client1', 90)],
  timeEntries: [buildProjectEntry('2026-12-01T09:00', 6), buildProjectEntry('2027-01-04T09:00', 2)],
};
const TEN_PROJECTS = Array.from({ length: 10 }, (_, index) =>
  buildProject({ id: `project${index}`, name: `Project ${index}` }),
);

async function openProjects(options = {}) {
  const app = await renderApp(options);
  await openTab('Projects');
  return app;
}

async function createProject(name: string) {
  await pressButton('New project');
  await typeText('Name', name);
  await pressButton('Create project');
}

describe('the project list', () => {
  test("a row shows this month's hours and value, and the budget use", async () => {
    await openProjects(CATALOG);

    expect(
      screen.getByRole('button', { name: 'Website, 2:00 · €180.00 this month, 80% of 10:00' }),
    ).toBeOnTheScreen();
  });

  test("search finds a project by its client's name without accents", async () => {
    await openProjects(CATALOG);

    await typeText('Search projects', 'MULLER');

    expect(screen.getByText('Brand')).toBeOnTheScreen();
    expect(screen.queryByText('Website')).toBeNull();
  });

  test('the Archived filter shows only archived projects', async () => {
    await openProjects(CATALOG);

    await pressButton('Status, Active');
    await pressControl('radio', 'Archived');

    expect(screen.getByText('Old shop')).toBeOnTheScreen();
    expect(screen.queryByText('Website')).toBeNull();
  });

  test("one tap starts a timer with the project's billable default", async () => {
    const { tables } = await openProjects(CATALOG);

    await pressButton('Start timer for Brand');

    expect(tables.timeEntries.listRunning()).toMatchObject([
      { project_id: 'project2', billable: false },
    ]);
  });

  test('a double tap on the timer button leaves the timer running', async () => {
    const { tables } = await openProjects(CATALOG);

    await pressButton('Start timer for Brand');
    await pressButton('Stop timer for Brand');

    expect(tables.timeEntries.listRunning()).toHaveLength(1);
  });

  describe('under another screen', () => {
    async function renameCoveredProject() {
      const { store } = await openProjects(CATALOG);
      await navigateTo('CsvImport');
      await act(async () =>
        store.getState().applyChanges([buildProjectUpdate('project2', { name: 'Logo' })]),
      );
    }

    test('an edit does not render the list', async () => {
      await renameCoveredProject();

      expect(screen.getByText('Brand', { includeHiddenElements: true })).toBeOnTheScreen();
    });

    test('an edit shows after going back', async () => {
      await renameCoveredProject();

      await act(async () => navigationRef.goBack());

      expect(screen.getByText('Logo')).toBeOnTheScreen();
    });
  });

  test('a member sees assigned projects with hours only', async () => {
    await openProjects({ ...CATALOG, plan: 'team', role: 'member' });

    expect(screen.getByRole('button', { name: 'Website, 2:00 this month' })).toBeOnTheScreen();
    expect(screen.queryByText(/Brand|Clients|€/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
  });
});

describe('a new project', () => {
  test('acceptance 3: an 11th project on Free opens the Paywall and is not created', async () => {
    const { tables } = await openProjects({ projects: TEN_PROJECTS });

    await createProject('Eleventh');

    expect(
      screen.getByText('Free includes 10 projects. Another one needs Solo Plus.'),
    ).toBeOnTheScreen();
    expect(tables.projects.list()).toHaveLength(10);
  });

  test('the 11th project is created once the plan is upgraded', async () => {
    const { store, tables } = await openProjects({ projects: TEN_PROJECTS });
    await createProject('Eleventh');

    const records = listRecords({ workspaces: [buildWorkspace({ plan: 'solo_plus' })] });
    await act(() => store.getState().putDocuments(records));
    await advanceTime();

    expect(tables.projects.list()).toHaveLength(11);
  });

  test('a first rate is saved for all time as parsed', async () => {
    const { tables } = await openProjects();
    await pressButton('New project');
    await typeText('Name', 'Website');

    await typeText('Hourly rate', '85,50');
    await pressButton('Create project');

    expect(tables.rates.list()).toMatchObject([
      { hourly_rate: [{ effective_from: null, amount: 85.5 }] },
    ]);
  });

  test.each([
    ['1.000,50', '€1,000.50 an hour'],
    ['-5', "An amount can't be negative"],
    ['lots', 'Enter a number, such as 85'],
  ])('the rate "%s" shows "%s" at the field', async (text, expectedMessage) => {
    await openProjects();
    await pressButton('New project');

    await typeText('Hourly rate', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a double tap on Create makes one project', async () => {
    const { tables } = await openProjects();
    await pressButton('New project');
    await typeText('Name', 'Website');

    fireEvent.press(screen.getByRole('button', { name: 'Create project' }));
    await pressButton('Create project');

    expect(tables.projects.list()).toHaveLength(1);
  });

  test('a repeated name offers the existing project instead', async () => {
    const { tables } = await openProjects({ projects: [buildProject()] });

    await createProject(' website ');
    await pressButton('Open the existing project');

    expect(screen.getByRole('heading', { name: 'Website' })).toBeOnTheScreen();
    expect(tables.projects.list()).toHaveLength(1);
  });

  test('a client created from the form becomes its client', async () => {
    await openProjects();
    await pressButton('New project');

    await pressButton('Client, No client');
    await pressControl('radio', 'New client…');
    await typeText('Name', 'Acme');
    await pressButton('Create client');

    expect(screen.getByRole('button', { name: 'Client, Acme' })).toBeOnTheScreen();
  });
});

test("the client list shows this month's figures, the unbilled value and budget warnings", async () => {
  await openProjects(CATALOG);

  await pressControl('radio', 'Clients');

  const name = 'Northwind, 2:00 · €180.00 this month, €720.00 unbilled, 80% of budget: Website';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the client list adds up the unbilled time of its clients', async () => {
  await openProjects({
    ...CATALOG,
    rates: [buildRate('client1', 90), buildRate('client2', 50)],
    timeEntries: [
      ...CATALOG.timeEntries,
      buildProjectEntry('2027-01-05T09:00', 1, { project_id: 'project2' }),
    ],
  });

  await pressControl('radio', 'Clients');

  expect(screen.getByLabelText('Unbilled, 9:00 · €770.00')).toBeOnTheScreen();
});

test('the client list shows unbilled hours for a client without a rate', async () => {
  await openProjects({ ...CATALOG, rates: [] });

  await pressControl('radio', 'Clients');

  expect(screen.getByText('8:00 unbilled')).toBeOnTheScreen();
});

describe('the money settings', () => {
  async function pickCurrency(currency: string) {
    const app = await renderApp(CATALOG);
    await openTab('Settings');
    await pressButton('Currency, EUR');
    fireEvent(screen.getByLabelText('Workspace currency'), 'valueChange', currency);
    await pressButton('Save');
    return app;
  }

  test('a new currency first says that amounts are not converted', async () => {
    const { store } = await pickCurrency('GBP');

    expect(
      screen.getByText(/relabelled, not converted: €100.00 becomes £100.00/),
    ).toBeOnTheScreen();
    expect(store.getState().workspace.currency).toBe('EUR');
  });

  test('a confirmed currency relabels the amounts', async () => {
    await pickCurrency('GBP');

    await pressButton('Change currency');
    await openTab('Projects');

    expect(screen.getByText('2:00 · £180.00 this month')).toBeOnTheScreen();
  });

  test("the user's first hourly cost applies to all time", async () => {
    const { tables } = await renderApp(CATALOG);
    await openTab('Settings');

    await pressButton('Your hourly cost, Not set');
    await typeText('Hourly cost', '30');
    await pressButton('Save');

    expect(tables.rates.get('user1_user1').hourly_rate).toEqual([
      { effective_from: null, amount: 30 },
    ]);
  });
});
