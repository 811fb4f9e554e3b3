import { REWRITE_DESCRIPTION } from '../../../src/domain/callables/rewriteDescription';
import type { AiProvider } from '../ai/aiProvider';
import { createAiCallable } from '../ai/createAiCallable';
import { proposeRewrite } from './proposeRewrite';

export function createRewriteDescription(getAiProvider: () => AiProvider) {
  return createAiCallable(
    REWRITE_DESCRIPTION,
    'ai',
    async ({ workspaceId: _workspaceId, ...input }, { signal }) => {
      const { text } = await proposeRewrite(getAiProvider(), input, signal);
      return { text };
    },
  );
}
