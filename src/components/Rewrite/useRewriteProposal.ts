import { useEffect, useState } from 'react';

import type { CallResult } from '../../domain/callables/callable';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { buildRewriteInput, saveRewriteStyle } from '../../store/rewriteInput';
import type { RewriteSource } from '../../types/rewriteRoutes';
import { useRequestRewrite } from './useRequestRewrite';

/** Requests a proposal on mount. `result` is null while the latest request is pending. */
export function useRewriteProposal({ text, projectId, taskId }: RewriteSource) {
  const store = useAppStoreApi();
  const requestRewrite = useRequestRewrite();
  const [input, setInput] = useState(() =>
    buildRewriteInput(store.getState(), text, projectId, taskId),
  );
  const [result, setResult] = useState<CallResult<{ text: string }> | null>(null);

  useEffect(() => {
    let isLatestRequest = true;
    void requestRewrite(input).then((reply) => {
      if (isLatestRequest) setResult(reply);
    });
    return () => {
      isLatestRequest = false;
    };
  }, [input, requestRewrite]);

  function requestProposal(style = input.style) {
    if (style !== input.style) saveRewriteStyle(store.getState(), projectId, style);
    setResult(null);
    setInput({ ...input, style });
  }

  return { style: input.style, result, requestProposal };
}
