import {
  buildCompletion,
  buildStructuredCompletion,
  startLoopbackModelServer,
} from '../../../test/support/loopbackModelServer';
import { createModelProvider } from '../ai/createModelProvider';
import { proposeActions } from './proposeActions';

const INPUT = {
  transcript: 'log "two" hours',
  localDate: '2027-01-13',
  localTime: '15:00',
  clientNames: ['Northwind'],
  projectNames: ['Website'],
};
const LOG_TIME = { type: 'logTime', description: '', date: '2027-01-13', durationMinutes: 120 };
const STOP_TIMER = { type: 'stopTimer' };

let server;

beforeEach(async () => {
  server = await startLoopbackModelServer();
});
afterEach(() => server.close());

function requestActions(response) {
  server.respondWith(response);
  return proposeActions(
    createModelProvider(server.environment),
    INPUT,
    new AbortController().signal,
  );
}

test('proposeActions sends the transcript, local time and names as JSON data', async () => {
  await requestActions(buildStructuredCompletion({ actions: [] }));

  const { messages } = JSON.parse(server.requests[0].body);
  expect(JSON.parse(messages.at(-1).content)).toEqual({ ...INPUT, weekday: 'Wednesday' });
});

test('proposeActions sends the action schema without limits', async () => {
  await requestActions(buildStructuredCompletion({ actions: [] }));

  const format = JSON.stringify(JSON.parse(server.requests[0].body).response_format);
  expect(format).toContain('setProjectStatus');
  expect(format).not.toMatch(/maxLength|maximum|pattern/);
});

test('proposeActions completes omitted optional fields with null', async () => {
  await expect(requestActions(buildStructuredCompletion({ actions: [LOG_TIME] }))).resolves.toEqual(
    {
      actions: [
        { ...LOG_TIME, projectName: null, clientName: null, startTime: null, endTime: null },
      ],
      discardReasons: [],
    },
  );
});

test.each([
  ['a 30-hour entry', { ...LOG_TIME, durationMinutes: 1800 }, 'entryTooLong'],
  ['an entry without a duration', { ...LOG_TIME, durationMinutes: 0 }, 'entryTooShort'],
  ['an impossible date', { ...LOG_TIME, date: '2027-02-30' }, 'invalid'],
  ['an impossible time', { ...LOG_TIME, startTime: '25:00' }, 'invalid'],
  ['an unknown action', { type: 'deleteClient', clientName: 'Northwind' }, 'invalid'],
  ['a name of 81 characters', { type: 'createClient', clientName: 'a'.repeat(81) }, 'nameTooLong'],
])('proposeActions discards %s and keeps the other action', async (_title, action, reason) => {
  const response = buildStructuredCompletion({ actions: [action, STOP_TIMER] });

  await expect(requestActions(response)).resolves.toEqual({
    actions: [STOP_TIMER],
    discardReasons: [reason],
  });
});

test.each([
  ['text that is not JSON', buildCompletion({ content: 'Sure!' })],
  ['a wrong shape', buildStructuredCompletion(STOP_TIMER)],
  ['51 actions', buildStructuredCompletion({ actions: new Array(51).fill(STOP_TIMER) })],
])('proposeActions rejects %s', async (_title, response) => {
  await expect(requestActions(response)).rejects.toMatchObject({ code: 'invalidReply' });
});
