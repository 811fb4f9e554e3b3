import type { RewriteInput } from '../../../src/domain/callables/rewriteDescription';
import type { DraftTodo } from '../../../src/domain/callables/todosFromText';
import type { CommandInput } from '../../../src/domain/callables/voice';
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
  /** Returns actions that have not been validated. */
  parseCommand(input: CommandInput, signal: AbortSignal): Promise<unknown[]>;
  extractTodos(text: string, signal: AbortSignal): Promise<DraftTodo[]>;
}
