import { findFactMismatches } from '../../src/domain/rewrite/findFactMismatches';
import { EVALUATION_NOTES } from './evaluationNotes';
import { rewriteWithRules } from './rewriteWithRules';

test.each([
  [
    'write api docs, debug auth + mtg w/ Sam',
    'Wrote API documentation, debugged authentication and attended a meeting with Sam.',
  ],
  ['- paint hall\n- replace tap', 'Painted hall and replaced tap.'],
  ['getUser cleanup', 'getUser cleanup.'],
  ['angebot geprüft + rechnung', 'Angebot geprüft, rechnung.'],
  ['Prepared the report.', 'Prepared the report.'],
])('rewriteWithRules makes %j client-ready', (note, expectedText) => {
  expect(rewriteWithRules(note, 'client_ready')).toBe(expectedText);
});

test('rewriteWithRules joins concise clauses with semicolons', () => {
  expect(rewriteWithRules('fix nav bug + call', 'concise')).toBe('Fix navigation bug; call');
});

test.each(EVALUATION_NOTES)('rewriteWithRules keeps the facts of %j', (note) => {
  expect(findFactMismatches(note, rewriteWithRules(note, 'client_ready'))).toEqual({
    missingFacts: [],
    addedFacts: [],
  });
});
