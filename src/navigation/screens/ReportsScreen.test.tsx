import { act, screen } from '@testing-library/react-native';

import { buildEntry, buildProject, buildRate, parseTime } from '../../../test/support/documents';
import {
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { HOURLY_WORK, TEAM, openReports } from '../../../test/support/reportFixtures';

describe('Reports', () => {
  test('acceptance 9: a fixed price of 1,000 with 20 h at a cost of 30 shows rate 50 and profit 400', async () => {
    await openReports({
      plan: 'solo_pro',
      projects: [buildProject({ billing: 'fixed' })],
      rates: [buildRate('project1', null, { fixed_price: 1000 }), buildRate('user1', 30)],
      timeEntries: ['2026-12-01', '2027-01-12'].map((date) =>
        buildEntry({
          project_id: 'project1',
          start: parseTime('08:00', date),
          end: parseTime('18:00', date),
        }),
      ),
    });

    expect(screen.getByLabelText('Effective rate, €50.00/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Project profit, €400.00')).toBeOnTheScreen();
  });

  test("shows this week's hours, billable hours and revenue", async () => {
    await openReports(HOURLY_WORK);

    expect(screen.getByLabelText('Hours, 2:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Billable hours, 2:00, 80% of hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Revenue, €180.00')).toBeOnTheScreen();
  });

  test('shows the empty state for a preset without time', async () => {
    await openReports(HOURLY_WORK);

    await pressButton(/^Date range/);
    await pressControl('radio', 'Last month');

    expect(screen.getByText('No tracked time in this range')).toBeOnTheScreen();
  });

  test('takes its filter from the route parameters', async () => {
    await openReports(HOURLY_WORK, { from: '2027-01-13', to: '2027-01-13', clientId: 'client1' });

    expect(screen.getByLabelText('Hours, 2:00')).toBeOnTheScreen();
  });

  test('shows an edit that was made while another tab was selected', async () => {
    const { store } = await renderApp(HOURLY_WORK);
    await openTab('Reports');
    await openTab('Settings');

    const { id } = HOURLY_WORK.timeEntries[1];
    await act(async () =>
      store.getState().applyChanges([{ type: 'delete', collection: 'timeEntries', id }]),
    );
    await openTab('Reports');

    expect(screen.getByLabelText('Hours, 2:00')).toBeOnTheScreen();
  });

  test('a breakdown row opens only its entries', async () => {
    await openReports(HOURLY_WORK);

    await pressControl('radio', 'By client');
    await pressButton('No client, 0:30, €0.00');

    expect(screen.getByText('bookkeeping')).toBeOnTheScreen();
    expect(screen.queryByText('checkout page')).toBeNull();
  });

  test('the project filter orders numbered names as the project list does', async () => {
    await openReports({
      projects: [
        buildProject({ name: 'Phase 10' }),
        buildProject({ id: 'project2', name: 'Phase 2' }),
      ],
    });

    await pressButton('Project, All projects');

    expect(screen.getAllByText(/^Phase/)[0]).toHaveTextContent('Phase 2');
  });

  test("the chart's legend names a deleted project as the breakdown does", async () => {
    await openReports({ ...HOURLY_WORK, projects: [buildProject({ deleted_at: 5 })] });

    expect(screen.getAllByText('Deleted project', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('an admin filters by member', async () => {
    await openReports(TEAM);

    await pressButton('Member, Everyone');
    await pressControl('radio', 'user2@example.com');

    expect(screen.getByLabelText('Hours, 8:00')).toBeOnTheScreen();
  });

  test("acceptance 12: a member's report shows their own hours and no money", async () => {
    const timeEntries = [...HOURLY_WORK.timeEntries, buildEntry({ user_id: 'user2' })];
    await openReports({ ...TEAM, ...HOURLY_WORK, timeEntries, role: 'member' });

    expect(screen.getByLabelText('Hours, 2:30')).toBeOnTheScreen();
    expect(screen.queryAllByText(/€|revenue|profit|rate|cost|Everyone/i)).toEqual([]);
  });
});

describe("a member who opens a link with a colleague's userId", () => {
  const params = { userId: 'user2' };

  beforeEach(() => renderApp({ ...TEAM, role: 'member' }));

  test('sees their own hours in Reports', async () => {
    await openTab('Reports', params);

    expect(screen.getByLabelText('Hours, 1:00')).toBeOnTheScreen();
  });

  test('sees their own hours in Analytics', async () => {
    await navigateTo('Analytics', params);

    expect(screen.getByLabelText('Hours, 1:00')).toBeOnTheScreen();
  });

  test("sees none of the colleague's entries", async () => {
    await navigateTo('ReportEntries', params);

    expect(screen.queryByText('workshop')).toBeNull();
  });
});

test('the breakdown marks a project that has no rate', async () => {
  await renderApp({ ...HOURLY_WORK, rates: [] });

  await openTab('Reports');

  expect(screen.getByText('No rate · Northwind')).toBeOnTheScreen();
});

test('the breakdown does not mark time that has a value after its rate has ended', async () => {
  const hourlyRate = [
    { effective_from: null, amount: 90 },
    { effective_from: parseTime('00:00'), amount: null },
  ];
  const entry = buildEntry({
    project_id: 'project1',
    start: parseTime('09:00', '2027-01-12'),
    end: parseTime('10:00', '2027-01-12'),
  });

  await openReports({
    ...HOURLY_WORK,
    rates: [buildRate('client1', null, { hourly_rate: hourlyRate })],
    timeEntries: [entry],
  });

  expect(
    screen.getByRole('button', { name: 'Website, Northwind, 1:00, €90.00' }),
  ).toBeOnTheScreen();
});
