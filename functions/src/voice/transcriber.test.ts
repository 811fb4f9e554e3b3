import { startLoopbackModelServer } from '../../../test/support/loopbackModelServer';
import { createTranscriber } from './transcriber';

const SAMPLE_RATE = 8000;

/** Returns a WAV file with 0.25 s of a 440 Hz tone in 16-bit mono PCM. */
function buildToneFile() {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE / 4 },
    (_, index) => 12_000 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE),
  );
  const encodeUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const encodeUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
  const buildChunk = (id, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(id), encodeUint32(body.length), body]);
  };
  return buildChunk(
    'RIFF',
    Buffer.from('WAVE'),
    buildChunk(
      'fmt ',
      encodeUint16(1, 1),
      encodeUint32(SAMPLE_RATE, SAMPLE_RATE * 2),
      encodeUint16(2, 16),
    ),
    buildChunk('data', Buffer.from(samples.buffer)),
  );
}

const TONE_FILE = buildToneFile();

let server;

beforeEach(async () => {
  server = await startLoopbackModelServer();
  server.respondWith({ body: { text: ' Stop the timer.\n' } });
});
afterEach(() => server.close());

function transcribeTone(environment = {}, signal = new AbortController().signal) {
  const transcriber = createTranscriber({
    TRANSCRIPTION_BASE_URL: server.baseUrl,
    TRANSCRIPTION_MODEL: 'speech-model',
    ...environment,
  });
  return transcriber.transcribeAudio(
    { base64: TONE_FILE.toString('base64'), mimeType: 'audio/wav' },
    signal,
  );
}

test('transcribeAudio returns the trimmed text', async () => {
  await expect(transcribeTone()).resolves.toBe('Stop the timer.');
});

test('transcribeAudio sends the unchanged file and the model as multipart fields', async () => {
  await transcribeTone();

  const [{ path, headers, body }] = server.requests;
  const form = await new Response(body, {
    headers: { 'content-type': headers['content-type'] },
  }).formData();
  const file = form.get('file');
  expect(path).toBe('/v1/audio/transcriptions');
  expect(form.get('model')).toBe('speech-model');
  expect([file.name, file.type]).toEqual(['command.wav', 'audio/wav']);
  expect(Buffer.from(await file.arrayBuffer())).toEqual(TONE_FILE);
});

test('transcribeAudio sends the transcription key, not that of the language model', async () => {
  await transcribeTone({ TRANSCRIPTION_API_KEY: 'speech-key', LLM_API_KEY: 'other-key' });

  expect(server.requests[0].headers.authorization).toBe('Bearer speech-key');
});

test.each([
  ['status 429', { status: 429, body: {} }, 'requestFailed'],
  ['status 500', { status: 500, body: {} }, 'requestFailed'],
  ['a body that is not JSON', { body: '<html>' }, 'requestFailed'],
  ['a wrong shape', { body: { words: [] } }, 'invalidReply'],
])('transcribeAudio rejects %s', async (_title, response, code) => {
  server.respondWith(response);

  await expect(transcribeTone()).rejects.toMatchObject({ code });
});

test('transcribeAudio times out when the server hangs', async () => {
  server.respondWith({ isUnfinished: true });

  await expect(transcribeTone({}, AbortSignal.timeout(50))).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('transcribeAudio names the missing variable of incomplete settings', async () => {
  await expect(transcribeTone({ TRANSCRIPTION_MODEL: '' })).rejects.toThrow(
    'TRANSCRIPTION_MODEL must be set',
  );
});

test('createTranscriber returns null without settings', () => {
  expect(createTranscriber({})).toBeNull();
});
