import { createRewriteBatch } from './createRewriteBatch';

const SUCCESS = { status: 'ok', data: { text: 'Rewritten.' } };

function startBatch(notes, requestRewrite) {
  const sources = notes.map((text, index) => ({
    entryId: `entry${index}`,
    start: index,
    input: { text, style: 'client_ready', projectName: null, taskName: null },
  }));
  const batch = createRewriteBatch(sources, requestRewrite);
  void batch.getState().startRequests();
  return batch;
}

function listStatuses(batch) {
  return batch.getState().items.map(({ outcome }) => outcome.status);
}

function generateNotes(noteCount) {
  return Array.from({ length: noteCount }, (_, index) => `note ${index}`);
}

let requestRewrite;

beforeEach(() => {
  jest.useFakeTimers();
  requestRewrite = jest.fn().mockResolvedValue(SUCCESS);
});

test.each([
  [25, 59_999],
  [50, 60_000],
])('a batch of 70 notes has sent %i requests after %i ms', async (requestCount, elapsedMs) => {
  startBatch(generateNotes(70), requestRewrite);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(requestRewrite).toHaveBeenCalledTimes(requestCount);
});

test('a batch retries a note after the server reports the rate limit', async () => {
  requestRewrite.mockResolvedValueOnce({ status: 'failed', reason: 'rateLimited' });
  const batch = startBatch(['call'], requestRewrite);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(listStatuses(batch)).toEqual(['proposed']);
});

test('a batch continues after one note times out', async () => {
  requestRewrite.mockResolvedValueOnce({ status: 'failed', reason: 'timeout' });
  const batch = startBatch(['call', 'review'], requestRewrite);

  await jest.runAllTimersAsync();

  expect(listStatuses(batch)).toEqual(['failed', 'proposed']);
});

test('a batch stops at the daily limit and keeps its proposals', async () => {
  requestRewrite
    .mockResolvedValueOnce(SUCCESS)
    .mockResolvedValueOnce({ status: 'failed', reason: 'dailyLimitReached' });
  const batch = startBatch(['call', 'review', 'design'], requestRewrite);

  await jest.runAllTimersAsync();

  expect(listStatuses(batch)).toEqual(['proposed', 'failed', 'cancelled']);
});

test('a batch sends one request for a note that repeats', async () => {
  startBatch(['call', 'call'], requestRewrite);

  await jest.runAllTimersAsync();

  expect(requestRewrite).toHaveBeenCalledTimes(1);
});

test('cancelRequests drops the reply to the current request', async () => {
  const batch = startBatch(['call', 'review'], requestRewrite);

  batch.getState().cancelRequests();
  await jest.runAllTimersAsync();

  expect(listStatuses(batch)).toEqual(['cancelled', 'cancelled']);
});

test('cancelRequests during a pause sends nothing more', async () => {
  const batch = startBatch(generateNotes(30), requestRewrite);
  await jest.advanceTimersByTimeAsync(1000);

  batch.getState().cancelRequests();
  await jest.runAllTimersAsync();

  expect(requestRewrite).toHaveBeenCalledTimes(25);
});
