import { markDifferences } from './markDifferences';

test('markDifferences marks changed words and ignores a change of case', () => {
  const { proposalSpans } = markDifferences('login nav bug', 'Login page navigation bug');

  expect(proposalSpans).toEqual([
    { text: 'Login ', mark: 'unchanged' },
    { text: 'page navigation', mark: 'changed' },
    { text: ' bug', mark: 'unchanged' },
  ]);
});

test('markDifferences marks the whole of a changed ticket id as a mismatch', () => {
  const { originalSpans } = markDifferences('fix PROJ-12', 'fix PROJ-21');

  expect(originalSpans).toEqual([
    { text: 'fix ', mark: 'unchanged' },
    { text: 'PROJ-12', mark: 'mismatch' },
  ]);
});

test('markDifferences compares Japanese text by character', () => {
  const { proposalSpans } = markDifferences('バグ修正', 'バグを修正');

  expect(proposalSpans).toEqual([
    { text: 'バグ', mark: 'unchanged' },
    { text: 'を', mark: 'changed' },
    { text: '修正', mark: 'unchanged' },
  ]);
});

test('markDifferences marks the whole text when 2,000 characters all differ', () => {
  const { proposalSpans } = markDifferences('あ'.repeat(2000), 'い'.repeat(2000));

  expect(proposalSpans).toEqual([{ text: 'い'.repeat(2000), mark: 'changed' }]);
});

test('markDifferences leaves the spaces beside a mismatched fact unmarked', () => {
  const { originalSpans } = markDifferences('fix NW-214 nav', 'Repaired navigation');

  expect(originalSpans.filter((span) => span.mark === 'changed')).toEqual([
    { text: 'fix', mark: 'changed' },
    { text: 'nav', mark: 'changed' },
  ]);
});
