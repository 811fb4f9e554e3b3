import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildClient, buildEntry, buildProject, parseTime } from '../../../test/support/documents';
import { advanceTime, pressButton, pressControl, typeText } from '../../../test/support/renderApp';
import { renderWithFakeAi } from '../../../test/support/renderWithFakeAi';
import { navigationRef } from '../navigationRef';

const ACME_COMMAND = 'Create client Acme and log two hours design today';
const NORTHWIND = { clients: [buildClient()], projects: [buildProject({ client_id: 'client1' })] };

async function openTextBox(options = {}) {
  const app = await renderWithFakeAi({ hasTranscriber: false, ...options });
  await pressButton('Voice command');
  return app;
}

async function submitCommand(transcript) {
  await typeText('Command', transcript);
  await pressButton('Continue');
}

async function reviewCommand(transcript, options = {}) {
  const app = await openTextBox(options);
  await submitCommand(transcript);
  return app;
}

describe('access and failures', () => {
  test('the microphone opens the Paywall below Pro', async () => {
    await openTextBox({ plan: 'solo_plus' });

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  test('the microphone asks for consent before the first command', async () => {
    await openTextBox({ preferences: {} });

    expect(navigationRef.getCurrentRoute().name).toBe('AiConsent');
  });

  test('the microphone explains that it needs a connection when offline', async () => {
    const { services } = await renderWithFakeAi();
    await act(async () => services.connectivity.setOnline(false));

    await pressButton('Voice command');

    expect(screen.getByText("You're offline. AI features need a connection.")).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('Timeline');
  });

  test('a server without a transcriber shows the text box', async () => {
    await openTextBox();

    expect(screen.getByLabelText('Command')).toBeOnTheScreen();
  });

  test('going offline disables Continue', async () => {
    const { services } = await openTextBox();
    await typeText('Command', ACME_COMMAND);

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('unrelated speech yields no action and says so', async () => {
    await reviewCommand('What is the weather like?');

    expect(screen.getByText(/^No action found/)).toBeOnTheScreen();
  });

  test('a 30-hour entry is left out with the limit named', async () => {
    await reviewCommand('Create client Acme and log 30 hours');

    expect(screen.queryByRole('heading', { name: 'Log time' })).toBeNull();
    expect(
      screen.getByText('An action was left out. An entry lasts at most 24 hours.'),
    ).toBeOnTheScreen();
  });

  test('a member cannot confirm a command that creates a client', async () => {
    await reviewCommand('Create client Acme', { plan: 'team', role: 'member' });

    expect(screen.getByText("Your role in this workspace doesn't allow that.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('reviewing', () => {
  test('a suggested client is used only after the user picks it', async () => {
    const { tables } = await reviewCommand('Log 1h on Website for Southwind', NORTHWIND);
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

    await pressControl('radio', 'Northwind');
    await pressButton('Confirm');

    expect(tables.timeEntries.list()).toMatchObject([{ project_id: 'project1' }]);
  });

  test('an edited duration changes the times on the card', async () => {
    await reviewCommand(ACME_COMMAND);
    await pressButton('Edit: Log time');

    await typeText('Duration', '45m');
    await pressButton('Done');

    expect(screen.getByText('Wed, 13 Jan · 13:00 – 13:45')).toBeOnTheScreen();
  });

  test('returning to the command asks before discarding an edited card', async () => {
    await reviewCommand(ACME_COMMAND);
    await pressButton('Edit: Log time');
    await typeText('Duration', '45m');
    await pressButton('Done');

    await pressButton(`Edit command: ${ACME_COMMAND}`);

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('the editor refuses a duration of 30 hours', async () => {
    await reviewCommand(ACME_COMMAND);
    await pressButton('Edit: Log time');

    await typeText('Duration', '30h');
    await pressButton('Done');

    expect(screen.getByText('An entry lasts at most 24 hours')).toBeOnTheScreen();
  });

  test('a removed card is not applied', async () => {
    const { tables } = await reviewCommand(ACME_COMMAND);

    await pressButton('Remove: Log time');
    await pressButton('Confirm');

    expect([tables.clients.list().length, tables.timeEntries.list().length]).toEqual([1, 0]);
  });

  test('discarding the proposals records the command as rejected', async () => {
    const { tables } = await reviewCommand(ACME_COMMAND);

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(tables.voiceCommands.list()).toMatchObject([{ status: 'rejected' }]);
  });
});

describe('confirming', () => {
  test('a double tap applies the command once', async () => {
    const { tables } = await reviewCommand('Log 2h');
    const button = screen.getByRole('button', { name: 'Confirm' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(tables.timeEntries.list()).toMatchObject([{ start: parseTime('13:00') }]);
    expect(tables.voiceCommands.list()).toMatchObject([{ status: 'applied' }]);
  });

  test('one Undo reverts every action', async () => {
    const timer = buildEntry({ start: parseTime('14:00'), end: null });
    const { tables } = await reviewCommand(`${ACME_COMMAND}, then start the timer`, {
      timeEntries: [timer],
    });
    await pressButton('Confirm 3 actions');

    await pressButton('Undo');

    expect([...tables.clients.list(), ...tables.projects.list()]).toEqual([]);
    expect(tables.timeEntries.list()).toMatchObject([{ start: parseTime('14:00'), end: null }]);
  });

  test('a report opens on the Reports tab with its filters', async () => {
    await reviewCommand("Show last month's report for Northwind", NORTHWIND);

    await pressButton('Confirm');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Reports',
      params: { from: '2026-12-01', to: '2026-12-31', clientId: 'client1' },
    });
  });
});
