import { getCollection } from '../../functions/src/platform/documents';
import { TODOS_FROM_TEXT } from '../../src/domain/callables/todosFromText';
import {
  GET_TRANSCRIBER_STATUS,
  PARSE_VOICE,
  TRANSCRIBE_AUDIO,
} from '../../src/domain/callables/voice';
import { createAccount } from '../support/emulatorClient';

const COMMAND_INPUT = {
  transcript: 'Create client Acme',
  localDate: '2027-01-13',
  localTime: '15:00',
  clientNames: [],
  projectNames: [],
};
const AUDIO_INPUT = { audio: { base64: 'AAAA', mimeType: 'audio/mp4' } };
const TEXT_INPUT = { text: '- new hero image (2h)' };

function callAs({ callFunction, workspace }, contract, input) {
  return callFunction(contract, { ...input, workspaceId: workspace.id }, { timeoutMs: 60_000 });
}

async function listStoredCommands({ user }) {
  const snapshot = await getCollection('voiceCommands').where('user_id', '==', user.id).get();
  return snapshot.docs.map((document) => document.data());
}

test('parseVoice stores the proposed command that it returns', async () => {
  const account = await createAccount('solo_pro');

  const { data } = await callAs(account, PARSE_VOICE, COMMAND_INPUT);

  expect(await listStoredCommands(account)).toMatchObject([
    {
      id: data.command.id,
      workspace_id: account.workspace.id,
      status: 'proposed',
      transcript: 'Create client Acme',
      actions: [{ type: 'createClient', clientName: 'Acme' }],
    },
  ]);
});

test('parseVoice stores nothing for unrelated speech', async () => {
  const account = await createAccount('solo_pro');

  const { data } = await callAs(account, PARSE_VOICE, {
    ...COMMAND_INPUT,
    transcript: 'Nice weather',
  });

  expect(data.command).toBeNull();
  expect(await listStoredCommands(account)).toEqual([]);
});

test('todosFromText returns drafts to a Pro user', async () => {
  const { data } = await callAs(await createAccount('solo_pro'), TODOS_FROM_TEXT, TEXT_INPUT);

  expect(data.todos).toEqual([{ title: 'New hero image', estimateMinutes: 120 }]);
});

test('getTranscriberStatus reports a server without a transcriber', async () => {
  const { callFunction } = await createAccount('solo_pro');

  const { data } = await callFunction(GET_TRANSCRIBER_STATUS, {}, { timeoutMs: 60_000 });

  expect(data).toEqual({ isConfigured: false });
});

test('transcribeAudio fails as notConfigured without a transcriber', async () => {
  const result = await callAs(await createAccount('solo_pro'), TRANSCRIBE_AUDIO, AUDIO_INPUT);

  expect(result).toEqual({ status: 'failed', reason: 'notConfigured' });
});

test.each([
  { contract: PARSE_VOICE, input: COMMAND_INPUT },
  { contract: TRANSCRIBE_AUDIO, input: AUDIO_INPUT },
  { contract: TODOS_FROM_TEXT, input: TEXT_INPUT },
])('$contract.name refuses a Plus user', async ({ contract, input }) => {
  const result = await callAs(await createAccount('solo_plus'), contract, input);

  expect(result).toEqual({ status: 'failed', reason: 'planRequired' });
});
