import { AiError } from '../../functions/src/ai/AiError';
import type { AiProvider } from '../../functions/src/ai/aiProvider';
import { MODEL_TIMEOUT_MS } from '../../functions/src/ai/modelServer';
import { proposeRewrite, type RewriteProposal } from '../../functions/src/rewrite/proposeRewrite';
import type { RewriteStyle } from '../../src/domain/documents/client';
import { countMismatches } from '../../src/domain/rewrite/findFactMismatches';

export type NoteResult =
  | { status: 'ok'; note: string; proposal: RewriteProposal; latencyMs: number }
  | { status: 'failed'; note: string; message: string };

/** Rewrites `note` as `rewriteDescription` does, with the same retry and timeout. */
export async function evaluateNote(
  provider: AiProvider,
  note: string,
  style: RewriteStyle,
): Promise<NoteResult> {
  const input = { text: note, style, projectName: null, taskName: null };
  const start = performance.now();
  try {
    const proposal = await proposeRewrite(provider, input, AbortSignal.timeout(MODEL_TIMEOUT_MS));
    return { status: 'ok', note, proposal, latencyMs: performance.now() - start };
  } catch (error) {
    if (!(error instanceof AiError)) throw error;
    return { status: 'failed', note, message: error.message };
  }
}

export function formatNoteResult(result: NoteResult): string {
  const note = JSON.stringify(result.note);
  if (result.status === 'failed') return `${note}\n  FAILED ${result.message}`;
  const { text, missingFacts, addedFacts } = result.proposal;
  return [
    note,
    `-> ${JSON.stringify(text)}`,
    ...missingFacts.map((fact) => `MISSING ${fact}`),
    ...addedFacts.map((fact) => `ADDED ${fact}`),
  ].join('\n  ');
}

function formatShare(count: number, totalCount: number): string {
  return totalCount === 0
    ? '-'
    : `${Math.round((count / totalCount) * 100)}% (${count}/${totalCount})`;
}

/** Formats the nearest-rank median and the maximum of `values`. */
function formatDistribution(values: readonly number[], fractionDigits: number): string {
  if (values.length === 0) return '-';
  const figures = [...values]
    .sort((first, second) => first - second)
    .map((value) => value.toFixed(fractionDigits));
  return `median ${figures[Math.ceil(figures.length / 2) - 1]}, maximum ${figures.at(-1)}`;
}

/** All figures but the failure rate cover only the notes that received a proposal. */
export function formatSummary(results: readonly NoteResult[]): string[] {
  const successes = results.filter((result) => result.status === 'ok');
  const firstAttemptCount = successes.filter(({ proposal }) => !proposal.wasRetried).length;
  const finalCount = successes.filter(({ proposal }) => countMismatches(proposal) === 0).length;
  const lengthRatios = successes.map(({ note, proposal }) => proposal.text.length / note.length);
  const latenciesMs = successes.map(({ latencyMs }) => latencyMs);
  return [
    `Fact retention, first attempt: ${formatShare(firstAttemptCount, successes.length)}`,
    `Fact retention, after a retry: ${formatShare(finalCount, successes.length)}`,
    `Length ratio: ${formatDistribution(lengthRatios, 2)}`,
    `Failure rate: ${formatShare(results.length - successes.length, results.length)}`,
    `Latency in ms: ${formatDistribution(latenciesMs, 0)}`,
  ];
}
