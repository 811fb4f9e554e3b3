import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { TEST_NOW, buildEntry, buildProject, parseTime } from '../../../test/support/documents';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  launchApp,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { buildCreateChange } from '../../../test/support/syncDevice';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time/units';
import { buildStartChange } from '../../domain/timer/timerChanges';

const ENTRY = buildEntry({ description: 'Draft' });

function buildOldEntries(entryCount) {
  return Array.from({ length: entryCount }, () => buildEntry({ start: 0, end: MS_PER_HOUR }));
}

async function runAndSettle(action) {
  act(() => void action());
  await advanceTime();
}

function createEntries({ store }, entries) {
  const changes = entries.map((entry) => buildCreateChange('timeEntries', entry));
  return runAndSettle(() => store.getState().applyChanges(changes));
}

describe('the timeline header', () => {
  test('shows Offline without a network', async () => {
    const { services } = await renderApp({ plan: 'solo_plus' });

    await runAndSettle(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('shows the progress of a large upload', async () => {
    const app = await renderApp({ plan: 'solo_plus' });
    app.services.database.delayReplies(MS_PER_SECOND);
    await createEntries(app, buildOldEntries(20));

    await advanceTime(MS_PER_SECOND);

    expect(screen.getByText('Uploading 50%')).toBeOnTheScreen();
  });
});

describe('an incomplete first download', () => {
  test('says that totals are incomplete and shows its progress', async () => {
    const services = createFakeServices();
    services.database.pushDocuments({ timeEntries: buildOldEntries(2500) });
    services.database.delayReplies(MS_PER_SECOND);
    await renderApp({ services });

    await advanceTime(3 * MS_PER_SECOND);

    expect(screen.getByText(/Totals are incomplete until it finishes/)).toBeOnTheScreen();
    expect(screen.getByText('Downloading 80%')).toBeOnTheScreen();
  });

  test('warns about totals and exports while the server is unreachable', async () => {
    const services = createFakeServices();
    services.database.setReachable(false);

    await renderApp({ services });

    expect(screen.getByText(/totals and exports may be incomplete/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function showRefusedEntry() {
    const projects = [buildProject({ member_ids: ['user1'] })];
    const app = await renderApp({ plan: 'team', role: 'member', projects });
    const { database } = app.services;
    const { workspace, member } = app.store.getState();
    database.server.shouldRefuseWrite = () => true;
    await runAndSettle(() => {
      app.store
        .getState()
        .applyChanges([buildCreateChange('timeEntries', { ...ENTRY, project_id: 'project1' })]);
      database.pushDocuments({
        workspaces: [workspace],
        members: [member],
        projects: [buildProject()],
      });
    });
    await pressButton('Details');
    return database.server;
  }

  test('says that sync is off on the Free plan', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByRole('button', { name: /Cloud sync is off/ })).toBeOnTheScreen();
  });

  test('shows the last sync and the pending count while offline', async () => {
    const app = await renderApp({ plan: 'solo_plus' });
    await runAndSettle(() => app.services.connectivity.setOnline(false));
    await advanceTime(MS_PER_MINUTE);
    await createEntries(app, buildOldEntries(2));

    await openTab('Settings');

    expect(screen.getByText('Today, 15:00')).toBeOnTheScreen();
    expect(screen.getByText('2 changes')).toBeOnTheScreen();
  });

  test('lists a refused write with its reason', async () => {
    await showRefusedEntry();

    const name =
      "Entry on Wed, 13 Jan, 09:00, Not synced, and kept on this device. You aren't assigned to its project.";
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('uploads a refused write on request', async () => {
    const server = await showRefusedEntry();
    server.shouldRefuseWrite = () => false;

    await pressButton('Try these again');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

test('returning to the foreground retries a failed upload at once', async () => {
  AppState.addEventListener.mockClear();
  const app = await renderApp({ plan: 'solo_plus' });
  const { database } = app.services;
  database.transmit = () => false;
  await createEntries(app, [ENTRY]);
  database.transmit = () => true;

  await runAndSettle(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(database.server.listDocuments('timeEntries')).toHaveLength(1);
});

test('saving the entry editor keeps both the typed text and a remote change to another field', async () => {
  const { services, tables } = await renderApp({ plan: 'solo_plus', timeEntries: [ENTRY] });
  await navigateTo('EntryEditor', { entryId: ENTRY.id });
  await typeText('Description', 'Typed here');
  const remoteEntry = { ...ENTRY, description: 'Remote', end: parseTime('11:00'), updated_at: 2 };
  await runAndSettle(() => services.database.pushDocuments({ timeEntries: [remoteEntry] }));

  await pressButton('Save');

  expect(tables.timeEntries.get(ENTRY.id)).toMatchObject({
    description: 'Typed here',
    end: parseTime('11:00'),
  });
});

test('a timer that sync stops at 24 hours is reported, and its entry can be opened', async () => {
  const forgottenTimer = buildEntry({
    start: TEST_NOW - 30 * MS_PER_HOUR,
    end: null,
    description: 'Forgotten',
  });
  const { services } = await renderApp({
    plan: 'solo_plus',
    timeEntries: [buildEntry({ start: TEST_NOW, end: null })],
  });
  await runAndSettle(() => services.database.pushDocuments({ timeEntries: [forgottenTimer] }));

  await pressButton('Check entry');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Forgotten');
});

describe('a launch with the inactivity prompt due, after another device stopped the timer,', () => {
  const STOP_TIME = TEST_NOW + 30 * MS_PER_MINUTE;

  async function relaunchBeforeSnapshot() {
    const { services, store, tables } = await renderApp({ plan: 'solo_plus' });
    await runAndSettle(() => store.getState().applyChanges([buildStartChange(ENTRY.id, TEST_NOW)]));
    await advanceTime(MS_PER_SECOND);
    screen.unmount();
    await advanceTime(MS_PER_HOUR);
    services.database.pushDocuments({
      timeEntries: [{ ...tables.timeEntries.get(ENTRY.id), end: STOP_TIME }],
    });
    services.database.setSnapshotsPaused(true);
    const sessionStore = await launchApp(services);
    await advanceTime(MS_PER_SECOND);
    return { services, tables: sessionStore.getState().session.appStore.getState().tables };
  }

  test('does not prompt while sync is connecting', async () => {
    await relaunchBeforeSnapshot();

    expect(screen.queryByText('Were you still working?')).toBeNull();
  });

  test('keeps that end without a prompt once the Stop arrives', async () => {
    const { services, tables } = await relaunchBeforeSnapshot();

    await runAndSettle(() => services.database.setSnapshotsPaused(false));

    expect(screen.queryByText('Were you still working?')).toBeNull();
    expect(tables.timeEntries.get(ENTRY.id).end).toBe(STOP_TIME);
  });

  test('prompts when the device turns out to be offline', async () => {
    const { services } = await relaunchBeforeSnapshot();

    await runAndSettle(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Were you still working?')).toBeOnTheScreen();
  });
});
