import { act, screen } from '@testing-library/react-native';

import {
  TEST_NOW,
  buildEntry,
  buildProject,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import { pickDateTime } from '../../../test/support/pickDateTime';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { MS_PER_HOUR } from '../../domain/time/units';

const PROMPT_TITLE = 'Were you still working?';

/** Launches the app at 09:00 and taps Start. */
async function startTimer(options = {}) {
  jest.setSystemTime(parseTime('09:00'));
  const app = await renderApp(options);
  await pressButton('Start timer');
  return app;
}

/** Skips to `clockTime` as a suspended app does, and runs the timers of its last two seconds. */
async function resumeAt(clockTime) {
  jest.setSystemTime(parseTime(clockTime) - 2000);
  await advanceTime(2000);
  await advanceTime();
}

async function touchScreenAt(clockTime) {
  jest.setSystemTime(parseTime(clockTime));
  const tracker = screen.root.find((node) => node.props.onStartShouldSetResponderCapture);
  await act(async () => tracker.props.onStartShouldSetResponderCapture());
}

async function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

describe('starting and stopping', () => {
  test('Stop saves the time since Start', async () => {
    const { tables } = await startTimer();

    await resumeAt('09:05');
    await pressButton('Stop timer');

    expect(tables.timeEntries.list()).toMatchObject([
      { start: parseTime('09:00'), end: parseTime('09:05'), source: 'timer' },
    ]);
  });

  test('Stop under a minute saves 1 minute and says so', async () => {
    const { tables } = await startTimer();

    await pressButton('Stop timer');

    expect(tables.timeEntries.list()).toMatchObject([{ end: parseTime('09:01') }]);
    expect(screen.getByText(/^Saved as 1 minute/)).toBeOnTheScreen();
  });

  test('Continue after Stop starts a new timer', async () => {
    const { tables } = await renderApp({
      timeEntries: [buildEntry({ description: 'Call', end: null })],
    });

    await pressButton('Stop timer');
    await pressButton('Continue');

    expect(tables.timeEntries.listRunning()).toMatchObject([
      { description: 'Call', start: TEST_NOW },
    ]);
  });

  test('Stop after 300 hours asks for the real end and stops there', async () => {
    const { tables } = await renderApp({
      timeEntries: [buildEntry({ start: TEST_NOW - 300 * MS_PER_HOUR, end: null })],
    });

    await pressButton('Stop timer');
    await pickDateTime('End', parseTime('05:30'));
    await pressButton('Stop and save 2:30');

    expect(tables.timeEntries.list()).toMatchObject([{ end: parseTime('05:30', '2027-01-01') }]);
  });

  test('starting a timer stops the running one', async () => {
    const runningEntry = buildEntry({ start: parseTime('14:00'), end: null });
    const { tables } = await renderApp({
      timeEntries: [runningEntry, buildEntry({ description: 'Call' })],
    });

    await openTab('Agenda');
    await pressButton('Continue Call');

    expect(tables.timeEntries.get(runningEntry.id).end).toBe(TEST_NOW);
  });

  test('the clock resumes from the stored start after a restart', async () => {
    const { services } = await startTimer();

    jest.setSystemTime(parseTime('09:07:30'));
    await restartApp(services);

    expect(screen.getByRole('timer')).toHaveTextContent('0:07:30');
  });
});

describe('timer sheet', () => {
  test('the project, description and start are saved while the timer runs', async () => {
    const { tables } = await startTimer({ projects: [buildProject()] });

    await pressButton(/^Running timer, Add/);
    await pressButton('Project, No project');
    await pressControl('radio', 'Website');
    await pickDateTime('Start', parseTime('08:15'));
    await typeText('Description', 'Call');
    await advanceTime(1000);

    expect(tables.timeEntries.listRunning()).toMatchObject([
      { project_id: 'project1', description: 'Call', start: parseTime('08:15') },
    ]);
  });

  test.each(['Close', 'Stop'])('%s straight after typing saves the description', async (name) => {
    const { tables } = await startTimer();

    await navigateTo('Timer');
    await typeText('Description', 'Call');
    await pressButton(name);

    expect(tables.timeEntries.list()).toMatchObject([{ description: 'Call' }]);
  });

  test('a start in the future is refused at the field', async () => {
    await startTimer();

    await navigateTo('Timer');
    await pickDateTime('Start', parseTime('09:30'));

    expect(screen.getByRole('alert')).toHaveTextContent("A timer can't start in the future");
  });
});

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

    await pressButton('Stop timer');

    expect(services.notifications.scheduled).toEqual([]);
  });
});

describe('tracking settings', () => {
  test("picking a week start changes the workspace's week_start", async () => {
    const { store } = await renderApp();

    await openTab('Settings');
    await pressButton('Week starts on, Monday');
    await pressControl('radio', 'Sunday');

    expect(store.getState().workspace.week_start).toBe(0);
  });

  test('picking a theme stores the preference', async () => {
    const { store } = await renderApp();

    await openTab('Settings');
    await pressButton('Theme, System');
    await pressControl('radio', 'Dark');

    expect(store.getState().preferences.theme).toBe('dark');
  });
});
