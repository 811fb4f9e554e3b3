import { useCallback, useRef } from 'react';

/**
 * Returns a function that runs `action`. While an earlier action is pending, as after a double tap,
 * it skips `action` and resolves to undefined.
 */
export function useReentryGuard() {
  const isPendingRef = useRef(false);
  return useCallback(async <Result>(action: () => Promise<Result>): Promise<Result | undefined> => {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    return action().finally(() => {
      isPendingRef.current = false;
    });
  }, []);
}
