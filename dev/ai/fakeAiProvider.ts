import type { AiProvider } from '../../functions/src/ai/aiProvider';
import { MAX_DESCRIPTION_LENGTH } from '../../src/domain/documents/limits';
import { extractTodosWithRules } from './extractTodosWithRules';
import { parseCommandWithRules } from './parseCommandWithRules';
import { rewriteWithRules } from './rewriteWithRules';

/** A rule-based stand-in for a language model. */
export const fakeAiProvider: AiProvider = {
  async rewriteDescription({ text, style }) {
    const proposal = rewriteWithRules(text, style);
    // Expanded abbreviations can push a long note past the limit.
    return proposal.length > MAX_DESCRIPTION_LENGTH ? text : proposal;
  },
  parseCommand: async (input) => parseCommandWithRules(input),
  extractTodos: async (text) => extractTodosWithRules(text),
};
