import {
  buildStructuredCompletion,
  startLoopbackModelServer,
} from '../../../test/support/loopbackModelServer';
import { createModelProvider } from '../ai/createModelProvider';
import { proposeTodos } from './proposeTodos';

let server;

beforeEach(async () => {
  server = await startLoopbackModelServer();
});
afterEach(() => server.close());

function requestTodos(text, todos) {
  server.respondWith(buildStructuredCompletion({ todos }));
  return proposeTodos(createModelProvider(server.environment), text, new AbortController().signal);
}

test.each([
  ['Fix the footer (2h)', 120],
  ['Fix the footer, 1h30', 90],
  ['Fix the footer. It takes half an hour.', 30],
  ['Fußzeile korrigieren, zwei Stunden', 120],
])('proposeTodos keeps the estimate that %j states', async (text, estimateMinutes) => {
  const todos = [{ title: 'Fix the footer', estimateMinutes }];

  await expect(requestTodos(text, todos)).resolves.toEqual({ todos, isTruncated: false });
});

test.each(['Fix the footer', 'Fix 30 links in the footer', 'Fix the footer (2h)'])(
  'proposeTodos removes an estimate of 30 minutes for %j',
  async (text) => {
    const { todos } = await requestTodos(text, [{ title: 'Fix the footer', estimateMinutes: 30 }]);

    expect(todos).toEqual([{ title: 'Fix the footer', estimateMinutes: null }]);
  },
);

test('proposeTodos returns the first 100 of 101 todos and reports the truncation', async () => {
  const result = await requestTodos('A long list', new Array(101).fill({ title: 'Item' }));

  expect([result.todos.length, result.isTruncated]).toEqual([100, true]);
});

test('proposeTodos rejects a wrong shape', async () => {
  await expect(requestTodos('Fix it', ['Fix it'])).rejects.toMatchObject({ code: 'invalidReply' });
});
