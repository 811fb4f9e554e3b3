import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';

import { parseTime } from '../../../test/support/documents';
import { fakeMicrophone, resetFakeMicrophone } from '../../../test/support/fakeAudio';
import { advanceTime, pressButton } from '../../../test/support/renderApp';
import { renderWithFakeAi } from '../../../test/support/renderWithFakeAi';
import { deleteRecordingFile } from '../../services/audio/recordingFiles';

jest.mock('../../services/audio/recordingFiles', () => ({
  readRecordingFile: async () => ({ base64: 'AAAA', mimeType: 'audio/mp4' }),
  deleteRecordingFile: jest.fn(),
}));

const ACME_COMMAND = 'Create client Acme and log two hours design today';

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

test('a recording that the system pauses is reported and not sent', async () => {
  const { transcribeAudio } = await startRecording();

  fakeMicrophone.isRecording = false;
  await advanceTime(100);

  expect(screen.getByText(/^The recording was interrupted/)).toBeOnTheScreen();
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test("recording pauses other apps' audio on iOS and sets no audio mode on Android", async () => {
  await startRecording();

  expect(fakeMicrophone.audioMode).toEqual(
    Platform.select({
      ios: { allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' },
      android: null,
    }),
  );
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

  expect(screen.getByRole('button', { name: 'Confirm 2 actions' })).toBeOnTheScreen();
});

test('a denied microphone shows the settings prompt and the text box', async () => {
  fakeMicrophone.isGranted = false;
  await startRecording();

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Command')).toBeOnTheScreen();
});

test('a timeout keeps the transcript', async () => {
  const { handlers } = await startRecording();
  handlers.parseVoice = () => new Promise(() => {});
  await endRecording();

  await advanceTime(15_000);

  expect(screen.getByText("Couldn't process, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Command')).toHaveDisplayValue(ACME_COMMAND);
});
