import { useCallback } from 'react';

import { REWRITE_DESCRIPTION, type RewriteInput } from '../../domain/callables/rewriteDescription';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

export function useRequestRewrite() {
  const { callFunction } = useServices();
  const workspaceId = useAppStore((state) => state.workspace.id);
  return useCallback(
    (input: RewriteInput) => callFunction(REWRITE_DESCRIPTION, { ...input, workspaceId }),
    [callFunction, workspaceId],
  );
}
