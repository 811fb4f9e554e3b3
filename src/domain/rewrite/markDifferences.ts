import { diffArrays } from 'diff';

import { locateFactMismatches } from './findFactMismatches';

export interface TextSpan {
  text: string;
  mark: 'unchanged' | 'changed' | 'mismatch';
}

interface IndexRange {
  start: number;
  end: number;
}

/** A word, or one character of punctuation or of a script that has no spaces. */
const WORD_PATTERN = /[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}])+|\S/gu;
/** Bounds the quadratic diff. Texts that differ by more words are marked as wholly changed. */
const MAX_EDIT_LENGTH = 400;

function splitWords(text: string): (IndexRange & { key: string })[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    key: match[0].toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function getCoveringRange(words: readonly IndexRange[]): IndexRange {
  return { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
}

function findChangedRanges(
  original: string,
  proposal: string,
): Record<'removed' | 'added', IndexRange[]> {
  const originalWords = splitWords(original);
  const proposalWords = splitWords(proposal);
  const changes = diffArrays(originalWords, proposalWords, {
    comparator: (first, second) => first.key === second.key,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes)
    return { removed: [getCoveringRange(originalWords)], added: [getCoveringRange(proposalWords)] };
  return {
    removed: changes.filter((change) => change.removed).map(({ value }) => getCoveringRange(value)),
    added: changes.filter((change) => change.added).map(({ value }) => getCoveringRange(value)),
  };
}

function buildSpans(
  text: string,
  changes: readonly IndexRange[],
  mismatches: readonly IndexRange[],
): TextSpan[] {
  const marks = new Array<TextSpan['mark']>(text.length).fill('unchanged');
  for (const { start, end } of changes) marks.fill('changed', start, end);
  for (const { start, end } of mismatches) {
    marks.fill('mismatch', start, end);
    // A struck-through space beside a fact reads as a hyphen or a minus sign.
    if (text[start - 1] === ' ') marks[start - 1] = 'unchanged';
    if (text[end] === ' ') marks[end] = 'unchanged';
  }

  const spans: TextSpan[] = [];
  marks.forEach((mark, index) => {
    const lastSpan = spans.at(-1);
    if (lastSpan?.mark === mark) lastSpan.text += text.charAt(index);
    else spans.push({ text: text.charAt(index), mark });
  });
  return spans;
}

/** Splits both texts into spans that mark changed words and mismatched facts. Case is not a change. */
export function markDifferences(
  original: string,
  proposal: string,
): Record<'originalSpans' | 'proposalSpans', TextSpan[]> {
  const { removed, added } = findChangedRanges(original, proposal);
  const { missingFacts, addedFacts } = locateFactMismatches(original, proposal);
  return {
    originalSpans: buildSpans(original, removed, missingFacts),
    proposalSpans: buildSpans(proposal, added, addedFacts),
  };
}
