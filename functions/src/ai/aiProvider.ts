import type { RewriteInput } from '../../../src/domain/callables/rewriteDescription';
import type { FactMismatches } from '../../../src/domain/rewrite/findFactMismatches';

export interface RewriteAttempt extends FactMismatches {
  text: string;
}

export interface RewriteRequest extends RewriteInput {
  /** Set on a retry: the proposal to correct, and the facts that it changed. */
  rejectedAttempt?: RewriteAttempt;
}

/** A language model, with one method for each operation. A method rejects with an `AiError`. */
export interface AiProvider {
  rewriteDescription(request: RewriteRequest, signal: AbortSignal): Promise<string>;
}
