import { act, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildWorkspace,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import {
  listRouteNames,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { restartApp, resumeAt, startTimer, touchScreenAt } from '../../../test/support/timerSteps';

const PROMPT_TITLE = 'Were you still working?';

describe('inactivity', () => {
  test('acceptance 4: Discard leaves out 3 idle minutes at a threshold of 1 minute', async () => {
    const { tables } = await startTimer();
    await touchScreenAt('09:05');
    await openTab('Settings');
    await pressButton('Idle threshold, 10 minutes');
    await pressControl('radio', '1 minute');

    await resumeAt('09:08');
    await pressButton('Discard');

    expect(tables.timeEntries.list()).toMatchObject([
      { start: parseTime('09:00'), end: parseTime('09:05') },
    ]);
  });

  test('Discard at 10:00 when idle from 09:40:00.123 leaves one entry of 0:40 and no timer', async () => {
    const { tables } = await startTimer({ workspace: { idle_threshold_min: 15 } });
    await touchScreenAt('09:14');
    await touchScreenAt('09:28');
    await touchScreenAt('09:40:00.123');

    await resumeAt('10:00');
    await pressButton('Discard');

    expect(tables.timeEntries.list()).toMatchObject([{ end: parseTime('09:40:00.123') }]);
  });

  test('"Discard and keep running" starts a new timer with the same fields', async () => {
    const { tables } = await startTimer();
    await navigateTo('Timer');
    await typeText('Description', 'Call');
    await pressButton('Close');
    await touchScreenAt('09:05');

    await resumeAt('10:00');
    await pressButton('Discard and keep running');

    expect(tables.timeEntries.list()).toMatchObject([
      { description: 'Call', end: parseTime('09:05') },
      { description: 'Call', start: parseTime('10:00'), end: null },
    ]);
  });

  test('"Discard and keep running" offers no Continue', async () => {
    await startTimer();

    await resumeAt('10:00');
    await pressButton('Discard and keep running');

    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test.each([
    ['Search entries', 'Main', { screen: 'Agenda' }],
    ['Duration', 'EntryEditor', { start: parseTime('07:00'), end: parseTime('08:00') }],
  ])('typing in %s postpones the prompt', async (label, routeName, params) => {
    await startTimer();
    await navigateTo(routeName, params);
    await resumeAt('09:08');
    await typeText(label, '45');

    await resumeAt('09:12');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  describe('a sheet that closes itself under the prompt', () => {
    beforeEach(async () => {
      const { store } = await startTimer();
      await navigateTo('Paywall', { feature: 'sync' });
      await resumeAt('10:00');
      const records = listRecords({ workspaces: [buildWorkspace({ plan: 'solo_plus' })] });
      await act(() => store.getState().putDocuments(records));
    });

    test('stays while the prompt is open', () => {
      expect(listRouteNames()).toEqual(['Main', 'Paywall', 'Inactivity']);
    });

    test('closes after the answer', async () => {
      await pressButton('Keep');

      expect(listRouteNames()).toEqual(['Main']);
    });
  });

  test.each(['Keep', 'Close'])('%s leaves the timer running from its start', async (name) => {
    const { tables } = await startTimer();

    await resumeAt('10:00');
    await pressButton(name);

    expect(tables.timeEntries.list()).toMatchObject([{ start: parseTime('09:00'), end: null }]);
  });

  test('the next prompt after Keep starts at that answer', async () => {
    await startTimer();
    await resumeAt('09:40');
    await pressButton('Keep');

    await resumeAt('10:25');

    expect(screen.getByText('09:40 to 10:25, 45 min')).toBeOnTheScreen();
  });

  test('a prompt shown at 13:00 asks again from 11:00 after a restart', async () => {
    const { services } = await startTimer();
    await resumeAt('11:00');
    await pressButton('Keep');
    await resumeAt('13:00');
    await touchScreenAt('13:05');

    await restartApp(services);

    expect(screen.getByText('11:00 to 13:05, 2 h 5 min')).toBeOnTheScreen();
  });

  test('the prompt closes and changes nothing when another device stops the timer', async () => {
    const { store, tables } = await startTimer();
    await resumeAt('10:00');
    const prompt = screen.getByText(PROMPT_TITLE);
    const stoppedEntry = { ...tables.timeEntries.list()[0], end: parseTime('09:45') };

    await act(() => store.getState().putDocuments(listRecords({ timeEntries: [stoppedEntry] })));

    expect(prompt).not.toBeOnTheScreen();
    expect(tables.timeEntries.list()).toEqual([stoppedEntry]);
  });

  test('a timer that another device started never prompts', async () => {
    await renderApp({ timeEntries: [buildEntry({ end: null })] });
    await touchScreenAt('15:01');

    await resumeAt('17:00');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test("a member's Off overrides the workspace's threshold", async () => {
    await startTimer({ plan: 'team', role: 'member' });
    await openTab('Settings');
    await pressButton(/^Idle threshold/);
    await pressControl('radio', 'Off');

    await resumeAt('12:00');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const WITH_REMINDERS = { preferences: { timerReminders: true } };

  async function openExplanation() {
    await navigateTo('Timer');
    await pressButton('Set up');
  }

  test('accepting the explanation schedules the 8-hour and idle reminders', async () => {
    const { services } = await startTimer();

    await openExplanation();
    await pressButton('Turn on reminders');

    expect(services.notifications.scheduled).toMatchObject([
      { title: 'Your timer has run for 8 hours', dueAt: parseTime('17:00') },
      { title: 'Still working?', dueAt: parseTime('09:10') },
    ]);
  });

  test('declining the explanation requests no permission', async () => {
    const { services } = await startTimer();

    await openExplanation();
    await pressButton('Not now');

    expect(services.notifications.permission).toBe('undetermined');
  });

  test('a denied permission shows where to allow notifications', async () => {
    const { services } = await startTimer();
    services.notifications.permission = 'denied';

    await openExplanation();
    await pressButton('Turn on reminders');

    expect(screen.getByText(/^Notifications are turned off/)).toBeOnTheScreen();
  });

  test('an interaction postpones the idle reminder', async () => {
    const { services } = await startTimer(WITH_REMINDERS);

    await touchScreenAt('09:05');

    expect(services.notifications.scheduled[1].dueAt).toBe(parseTime('09:15'));
  });

  test('Stop cancels the reminders', async () => {
    const { services } = await startTimer(WITH_REMINDERS);

    await resumeAt('09:05');
    await pressButton('Stop timer');

    expect(services.notifications.scheduled).toEqual([]);
  });

  test('sign-out cancels the reminders', async () => {
    const { services, sessionStore } = await startTimer(WITH_REMINDERS);

    await act(() => sessionStore.getState().signOut());

    expect(services.notifications.scheduled).toEqual([]);
  });

  test("the reminders stay scheduled when the app's views unmount", async () => {
    const { services } = await startTimer(WITH_REMINDERS);

    screen.unmount();

    expect(services.notifications.scheduled).toHaveLength(2);
  });
});
