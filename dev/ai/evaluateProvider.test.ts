import { formatSummary } from './evaluateProvider';

const FAILURE = { status: 'failed', note: 'fix', message: 'Timeout' };

function buildSuccess(text, latencyMs, overrides = {}) {
  const proposal = { text, missingFacts: [], addedFacts: [], wasRetried: false, ...overrides };
  return { status: 'ok', note: 'note', latencyMs, proposal };
}

test('formatSummary counts a failed note only in the failure rate', () => {
  const results = [
    buildSuccess('Note', 100),
    buildSuccess('Noted.', 900, { wasRetried: true }),
    buildSuccess('3 notes.', 200, { wasRetried: true, addedFacts: ['3'] }),
    FAILURE,
  ];

  expect(formatSummary(results)).toEqual([
    'Fact retention, first attempt: 33% (1/3)',
    'Fact retention, after a retry: 67% (2/3)',
    'Length ratio: median 1.50, maximum 2.00',
    'Failure rate: 25% (1/4)',
    'Latency in ms: median 200, maximum 900',
  ]);
});

test('formatSummary reports no fact retention when every note failed', () => {
  expect(formatSummary([FAILURE])[0]).toBe('Fact retention, first attempt: -');
});
