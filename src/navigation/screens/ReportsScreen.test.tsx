import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readCsvColumn } from '../../../test/support/csv';
import {
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  buildRate,
  parseTime,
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
import type { TestWorkspaceOptions } from '../../../test/support/testStore';
import { navigationRef } from '../navigationRef';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOURLY_WORK = {
  clients: [buildClient()],
  projects: [buildProject({ client_id: 'client1', member_ids: ['user1'] })],
  rates: [buildRate('client1', 90)],
  timeEntries: [
    buildEntry({ project_id: 'project1', description: 'checkout page', end: parseTime('11:00') }),
    buildEntry({
      description: 'bookkeeping',
      billable: false,
      start: parseTime('12:00'),
      end: parseTime('12:30'),
    }),
  ],
};

const SHORT_BREAK_DAY = [
  buildEntry({ start: parseTime('08:00', '2027-01-12'), end: parseTime('12:00', '2027-01-12') }),
  buildEntry({
    start: parseTime('12:00', '2027-01-12'),
    end: parseTime('12:15', '2027-01-12'),
    is_break: true,
  }),
  buildEntry({ start: parseTime('12:15', '2027-01-12'), end: parseTime('15:15', '2027-01-12') }),
];

const TEAM: TestWorkspaceOptions = {
  plan: 'team',
  members: [buildMember({ user_id: 'user2', role: 'member' })],
  timeEntries: [
    buildEntry(),
    buildEntry({
      user_id: 'user2',
      description: 'workshop',
      start: parseTime('06:00'),
      end: parseTime('14:00'),
    }),
  ],
};

async function openReports(options: TestWorkspaceOptions, params?) {
  await renderApp(options);
  await openTab('Reports', params);
}

async function openAnalytics(options: TestWorkspaceOptions) {
  await renderApp(options);
  await navigateTo('Analytics');
}

function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
}

async function exportCsv(buttonName: string | RegExp = 'Export CSV'): Promise<string> {
  await pressButton(buttonName);
  return readSharedFile();
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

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

describe('export', () => {
  test('shares a file of the filtered entries', async () => {
    await openReports(HOURLY_WORK, { projectId: 'project1' });

    expect(readCsvColumn(await exportCsv(), 'Description')).toEqual(['checkout page']);
  });

  test("acceptance 12: a member's CSV has no rate or amount", async () => {
    await openReports({ ...TEAM, ...HOURLY_WORK, role: 'member' });

    expect(await exportCsv()).not.toMatch(/rate|amount|cost|EUR/i);
  });

  test('Settings exports entries of any date', async () => {
    const entry = buildEntry({
      start: parseTime('09:00', '2020-05-04'),
      end: parseTime('10:00', '2020-05-04'),
    });
    await renderApp({ timeEntries: [entry] });
    await openTab('Settings');

    expect(readCsvColumn(await exportCsv(/^Export all/), 'Date')).toEqual(['2020-05-04']);
  });

  test('an export during a first download includes an entry that arrives later', async () => {
    const { putDocuments, setHistoryDownloading } = (await renderApp(HOURLY_WORK)).store.getState();
    act(() => setHistoryDownloading(true));
    await openTab('Reports');
    await pressButton('Export CSV');

    const document = buildEntry({ description: 'downloaded' });
    await act(() => putDocuments([{ collection: 'timeEntries', document }]));
    act(() => setHistoryDownloading(false));
    await advanceTime();

    expect(readCsvColumn(await readSharedFile(), 'Description')).toContain('downloaded');
  });

  test('a failure to share is shown', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Simulated share failure'));
    await openReports(HOURLY_WORK);

    await pressButton('Export CSV');

    expect(screen.getByText(/^Couldn't export the file/)).toBeOnTheScreen();
  });
});

describe('Analytics', () => {
  test('acceptance 10: a day of 7 h with a 15-minute break is flagged', async () => {
    await openReports({ plan: 'solo_plus', timeEntries: SHORT_BREAK_DAY });

    await pressButton(/^Analytics, /);

    expect(screen.getByLabelText('Tue, 12 Jan 2027, 7:00 worked, 15 min break')).toBeOnTheScreen();
  });

  test('a flagged day opens on the timeline', async () => {
    await openAnalytics({ plan: 'solo_plus', timeEntries: SHORT_BREAK_DAY });

    await pressButton(/7:00 worked/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Timeline',
      params: { date: '2027-01-12' },
    });
  });

  test('Free offers the plans in place of the figures', async () => {
    await openAnalytics({ timeEntries: SHORT_BREAK_DAY });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    expect(screen.queryByText('Break compliance')).toBeNull();
  });

  test("an admin sees each member's workload and flagged days", async () => {
    await openAnalytics(TEAM);

    expect(
      screen.getByLabelText('user2@example.com, 8:00 billable · 1 flagged day, 8:00'),
    ).toBeOnTheScreen();
  });

  test("a colleague's flagged day opens their entries", async () => {
    await openAnalytics(TEAM);

    await pressButton(/8:00 worked, no break/);

    expect(screen.getByText('workshop')).toBeOnTheScreen();
  });

  test('an admin without the Team plan sees only their own time', async () => {
    await openAnalytics({ ...TEAM, plan: 'solo_pro' });

    expect(screen.getByLabelText('Hours, 1:00')).toBeOnTheScreen();
  });

  test('a member sees no revenue trend', async () => {
    await openAnalytics({ ...TEAM, ...HOURLY_WORK, role: 'member' });

    expect(screen.getByLabelText('Hours, 2:30')).toBeOnTheScreen();
    expect(screen.queryAllByText(/€|revenue/i)).toEqual([]);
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

describe('break rule', () => {
  test('saving a shorter minimum break clears the flagged day', async () => {
    await openAnalytics({ plan: 'solo_plus', timeEntries: SHORT_BREAK_DAY });

    await pressButton(/^Break rule/);
    await typeText('Minimum break in minutes', '15');
    await pressButton('Save');

    expect(screen.getByText('Every day in this range meets the break rule.')).toBeOnTheScreen();
  });

  test('Settings refuses more than 24 hours beside the field', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Break rule/);
    await typeText('Hours worked in a day', '25');
    await pressButton('Save');

    expect(screen.getByText('Enter hours from 0 to 24')).toBeOnTheScreen();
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
