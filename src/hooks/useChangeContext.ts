import { useCallback } from 'react';

import type { ChangeContext } from '../domain/changes/changeContext';
import { MS_PER_MINUTE } from '../domain/time/units';
import { useAppStore } from './useAppStore';
import { useClockValue } from './useClock';
import { useDerivedState } from './useDerivedState';

/** Returns what domain functions need to build and preview changes. `now` is in whole minutes. */
export function useChangeContext(): ChangeContext {
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const now = useClockValue(MS_PER_MINUTE, (timestamp) => timestamp - (timestamp % MS_PER_MINUTE));
  return useDerivedState(
    useCallback((state) => ({ ...state, isHistoryLoaded, now }), [isHistoryLoaded, now]),
  );
}
