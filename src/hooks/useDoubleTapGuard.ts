import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action`, except on the second tap of a double tap. Use it where the
 * first tap puts a different action under the finger, as Start does with Stop.
 */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const lastTapAtRef = useRef(-Infinity);
  return useCallback((action) => {
    if (Math.abs(Date.now() - lastTapAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAtRef.current = Date.now();
    action();
  }, []);
}
