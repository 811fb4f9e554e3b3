import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatIsoDate } from '../domain/time/days';
import { MS_PER_MINUTE } from '../domain/time/units';

/** Calls `listener` at each multiple of `intervalMs`, and when the app changes state. */
function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      intervalMs - (Date.now() % intervalMs),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Evaluates `select` with the current time every `intervalMs`, and renders only when its result
 * changes. The result must be coarser than the clock, such as a formatted total. A null
 * `intervalMs` starts no timer, for a result that does not depend on the time.
 */
export function useClockValue<T extends string | number | boolean | null>(
  intervalMs: number | null,
  select: (now: number) => T,
): T {
  const subscribe = useCallback(
    (listener: () => void) =>
      intervalMs === null ? () => {} : subscribeToTicks(intervalMs, listener),
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(Date.now()));
}

/** Returns today's date as YYYY-MM-DD, and rolls over at midnight. */
export function useToday(): string {
  return useClockValue(MS_PER_MINUTE, formatIsoDate);
}
