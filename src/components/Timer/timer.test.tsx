import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { TEST_NOW, buildEntry, buildProject, parseTime } from '../../../test/support/documents';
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
import { restartApp, resumeAt, startTimer } from '../../../test/support/timerSteps';
import { MS_PER_HOUR } from '../../domain/time/units';
import * as typographyModule from '../UI/Typography';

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

    await resumeAt('09:00:20');
    await pressButton('Stop timer');

    expect(tables.timeEntries.list()).toMatchObject([{ end: parseTime('09:01') }]);
    expect(screen.getByText(/^Saved as 1 minute/)).toBeOnTheScreen();
  });

  test('a double tap on Start leaves the timer running', async () => {
    const { tables } = await startTimer();

    await advanceTime(200);
    await pressButton('Stop timer');

    expect(tables.timeEntries.list()).toMatchObject([{ end: null }]);
  });

  test('a double tap on Stop starts no timer', async () => {
    const { tables } = await renderApp({ timeEntries: [buildEntry({ end: null })] });

    await pressButton('Stop timer');
    await advanceTime(200);
    await pressButton('Start timer');

    expect(tables.timeEntries.list()).toMatchObject([{ end: TEST_NOW }]);
  });

  test("a double tap on Agenda's Continue does not stop the row that moves under it", async () => {
    const { tables } = await renderApp({ timeEntries: [buildEntry({ description: 'Call' })] });
    await openTab('Agenda');

    await pressButton('Continue Call');
    await pressButton('Stop timer');

    expect(tables.timeEntries.listRunning()).toHaveLength(1);
  });

  test('a tick renders no text but the clock', async () => {
    const renderText = jest.spyOn(typographyModule, 'Typography');
    await startTimer();
    await resumeAt('09:05:10');
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['0:05:11']);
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

  test('leaving the app straight after typing saves the description', async () => {
    const { tables } = await startTimer();
    AppState.addEventListener.mockClear();
    await navigateTo('Timer');
    await typeText('Description', 'Call');

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(tables.timeEntries.list()).toMatchObject([{ description: 'Call' }]);
  });

  test('a start in the future is refused at the field', async () => {
    await startTimer();

    await navigateTo('Timer');
    await pickDateTime('Start', parseTime('09:30'));

    expect(screen.getByRole('alert')).toHaveTextContent("A timer can't start in the future");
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
