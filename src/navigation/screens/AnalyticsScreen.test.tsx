import { screen } from '@testing-library/react-native';

import { buildEntry, parseTime } from '../../../test/support/documents';
import {
  navigateTo,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { HOURLY_WORK, TEAM, openReports } from '../../../test/support/reportFixtures';
import type { TestWorkspaceOptions } from '../../../test/support/testStore';
import { navigationRef } from '../navigationRef';

const SHORT_BREAK_DAY = [
  buildEntry({ start: parseTime('08:00', '2027-01-12'), end: parseTime('12:00', '2027-01-12') }),
  buildEntry({
    start: parseTime('12:00', '2027-01-12'),
    end: parseTime('12:15', '2027-01-12'),
    is_break: true,
  }),
  buildEntry({ start: parseTime('12:15', '2027-01-12'), end: parseTime('15:15', '2027-01-12') }),
];

async function openAnalytics(options: TestWorkspaceOptions) {
  await renderApp(options);
  await navigateTo('Analytics');
}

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
