import { useCallback, useRef } from 'react';

import { useRequireAiAccess } from '../../hooks/useAiAccess';

/**
 * Returns a function that calls `openSheet` once AI access is granted. It resolves to undefined
 * when access is refused, or when an earlier call is still pending, as after a double tap.
 */
export function useRewriteGate() {
  const requireAiAccess = useRequireAiAccess();
  const isPendingRef = useRef(false);
  return useCallback(
    async <Result>(openSheet: () => Promise<Result>): Promise<Result | undefined> => {
      if (isPendingRef.current) return undefined;
      isPendingRef.current = true;
      const result = (await requireAiAccess('ai')) ? await openSheet() : undefined;
      isPendingRef.current = false;
      return result;
    },
    [requireAiAccess],
  );
}
