import { noteSchema, type RewriteInput } from '../../../src/domain/callables/rewriteDescription';
import {
  countMismatches,
  findFactMismatches,
} from '../../../src/domain/rewrite/findFactMismatches';
import { AiError } from '../ai/AiError';
import type { AiProvider, RewriteAttempt, RewriteRequest } from '../ai/aiProvider';

export interface RewriteProposal extends RewriteAttempt {
  wasRetried: boolean;
}

async function requestAttempt(
  provider: AiProvider,
  request: RewriteRequest,
  signal: AbortSignal,
): Promise<RewriteAttempt> {
  const text = (await provider.rewriteDescription(request, signal)).trim();
  if (!noteSchema.safeParse(text).success) {
    throw new AiError('invalidReply', `The proposal is empty or too long, length ${text.length}`);
  }
  return { text, ...findFactMismatches(request.text, text) };
}

/** Asks `provider` for a rewrite, retries once if a fact changed, and returns the more faithful attempt. */
export async function proposeRewrite(
  provider: AiProvider,
  input: RewriteInput,
  signal: AbortSignal,
): Promise<RewriteProposal> {
  const firstAttempt = await requestAttempt(provider, input, signal);
  if (countMismatches(firstAttempt) === 0) return { ...firstAttempt, wasRetried: false };

  try {
    const retry = await requestAttempt(
      provider,
      { ...input, rejectedAttempt: firstAttempt },
      signal,
    );
    const isRetryWorse = countMismatches(retry) > countMismatches(firstAttempt);
    return { ...(isRetryWorse ? firstAttempt : retry), wasRetried: true };
  } catch (error) {
    if (!(error instanceof AiError)) throw error;
    // The user can still correct the first attempt, whose mismatches the app highlights.
    return { ...firstAttempt, wasRetried: true };
  }
}
