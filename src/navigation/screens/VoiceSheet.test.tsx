import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { buildClient, buildEntry, buildProject, parseTime } from '../../../test/support/documents';
import { fakeMicrophone, resetFakeMicrophone } from '../../../test/support/fakeAudio';
import { advanceTime, pressButton, pressControl, typeText } from '../../../test/support/renderApp';
import { renderWithFakeAi } from '../../../test/support/renderWithFakeAi';
import { deleteRecordingFile } from '../../services/audio/recordingFiles';
import { navigationRef } from '../navigationRef';

jest.mock('../../services/audio/recordingFiles', () => ({
  readRecordingFile: async () => ({ base64: 'AAAA', mimeType: 'audio/mp4' }),
  deleteRecordingFile: jest.fn(),
}));

const ACME_COMMAND = 'Create client Acme and log two hours design today';
const NORTHWIND = { clients: [buildClient()], projects: [buildProject({ client_id: 'client1' })] };

beforeEach(() => {
  resetFakeMicrophone();
  deleteRecordingFile.mockClear();
});

async function startRecording(options = {}) {
  const app = await renderWithFakeAi(options);
  const transcribeAudio = jest.fn(() => ({ status: 'ok', data: { transcript: ACME_COMMAND } }));
  app.handlers.transcribeAudio = transcribeAudio;
  await pressButton('Voice command');
  await advanceTime(400);
  return { ...app, transcribeAudio };
}

async function endRecording(buttonName = 'Finish recording') {
  await pressButton(buttonName);
  await advanceTime(100);
}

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

function listCardTitles() {
  return screen
    .queryAllByRole('heading', { name: /^(Create|Log) / })
    .map((heading) => heading.props.children);
}

describe('recording', () => {
  test('acceptance 5: a spoken command proposes 2 actions, which create Acme and a 2 h entry', async () => {
    const { tables } = await startRecording();
    await endRecording();
    expect(screen.getAllByRole('button', { name: /^Remove: / })).toHaveLength(2);
    expect(screen.getByRole('radio', { name: 'New project “Acme”' })).toBeChecked();
    expect(tables.clients.list()).toEqual([]);

    await pressButton('Confirm 2 actions');

    const [client] = tables.clients.list();
    const [project] = tables.projects.list();
    expect(client.name).toBe('Acme');
    expect(project.client_id).toBe(client.id);
    expect(tables.timeEntries.list()).toMatchObject([
      { start: parseTime('13:00'), end: parseTime('15:00'), project_id: project.id },
    ]);
  });

  test('the newest bar follows the input level', async () => {
    await startRecording();

    fakeMicrophone.decibels = 0;
    await advanceTime(100);

    expect(screen.getAllByTestId('level-bar').at(-1)).toHaveStyle({ height: 40 });
  });

  test.each(['Finish recording', 'Type instead', 'Close'])(
    '%s releases the microphone and deletes the file',
    async (buttonName) => {
      await startRecording();
      expect(fakeMicrophone.isRecording).toBe(true);

      await endRecording(buttonName);

      expect(fakeMicrophone).toMatchObject({ isRecording: false, isSessionActive: false });
      expect(deleteRecordingFile.mock.calls).toEqual([['file:///cache/recording.m4a']]);
    },
  );

  test('leaving the app discards the recording', async () => {
    const { transcribeAudio } = await startRecording();

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => handleAppStateChange('background'));
    await advanceTime(100);

    expect(fakeMicrophone.isRecording).toBe(false);
    expect(transcribeAudio).not.toHaveBeenCalled();
  });

  test('a recording ends after 60 seconds and names the limit', async () => {
    await startRecording();

    await advanceTime(60_000);

    expect(screen.getByText(/^A recording lasts up to 60 seconds/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Command')).toHaveDisplayValue(ACME_COMMAND);
  });

  test('a silent recording is not sent', async () => {
    fakeMicrophone.decibels = -160;
    const { transcribeAudio } = await startRecording();

    await endRecording();

    expect(screen.getByText(/^Didn't hear anything/)).toBeOnTheScreen();
    expect(transcribeAudio).not.toHaveBeenCalled();
  });

  test('Try again resends the recording after a failed transcription', async () => {
    const { transcribeAudio } = await startRecording();
    transcribeAudio.mockReturnValueOnce({ status: 'failed', reason: 'unavailable' });
    await endRecording();

    await pressButton('Try again');

    expect(listCardTitles()).toEqual(['Create client', 'Log time']);
  });

  test('a denied microphone shows the settings prompt and the text box', async () => {
    fakeMicrophone.isGranted = false;
    await startRecording();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByLabelText('Command')).toBeOnTheScreen();
  });

  test('a server without a transcriber shows the text box and records nothing', async () => {
    await openTextBox();

    expect(screen.getByLabelText('Command')).toBeOnTheScreen();
    expect(fakeMicrophone.isSessionActive).toBe(false);
  });
});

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

  test('going offline disables Continue', async () => {
    const { services } = await openTextBox();
    await typeText('Command', ACME_COMMAND);

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a timeout keeps the transcript', async () => {
    const { handlers } = await startRecording();
    handlers.parseVoice = () => new Promise(() => {});
    await endRecording();

    await advanceTime(15_000);

    expect(screen.getByText("Couldn't process, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Command')).toHaveDisplayValue(ACME_COMMAND);
  });

  test('unrelated speech yields no action and says so', async () => {
    await reviewCommand('What is the weather like?');

    expect(screen.getByText(/^No action found/)).toBeOnTheScreen();
  });

  test('a 30-hour entry is left out with the limit named', async () => {
    await reviewCommand('Create client Acme and log 30 hours');

    expect(listCardTitles()).toEqual(['Create client']);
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
