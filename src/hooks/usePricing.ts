import { useShallow } from 'zustand/react/shallow';

import type { Pricing } from '../domain/revenue/pricing';
import { selectPricing } from '../domain/revenue/selectPricing';
import { useAppStore } from './useAppStore';

/** Returns the same object until the workspace, a client, a project or a rate changes. */
export function usePricing(): Pricing {
  return useAppStore(useShallow(selectPricing));
}
