import { useState } from 'react';

import { VERIFY_PURCHASE, type ReceiptStatus } from '../../domain/callables/billing';
import type { PaidPlan, Plan } from '../../domain/plans/entitlements';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import type { Entitlement } from '../../services/billing';

type StoreAction = 'purchase' | 'restore';

export type PurchaseOutcome =
  | ReceiptStatus
  | `${StoreAction}Failed`
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore'
  | 'unconfirmed';

/** Buys or restores a plan. It never writes the plan: that arrives through the workspace listener. */
export function usePurchase() {
  const { billing, callFunction } = useServices();
  const { activeKey: runningAction, runAction } = useExclusiveAction<StoreAction>();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [confirmedTier, setConfirmedTier] = useState<Plan>('free');

  async function verifyEntitlement({ tier, receipt }: Entitlement): Promise<PurchaseOutcome> {
    const result = await callFunction(VERIFY_PURCHASE, { receipt });
    if (result.status === 'failed') return 'unconfirmed';
    if (result.data.status === 'active') setConfirmedTier(tier);
    return result.data.status;
  }

  function runStoreAction(action: StoreAction, sendRequest: () => Promise<PurchaseOutcome>) {
    return runAction(action, async () => {
      setOutcome(null);
      setOutcome(await sendRequest().catch(() => `${action}Failed` as const));
    });
  }

  function buyTier(tier: PaidPlan) {
    return runStoreAction('purchase', async () => {
      const result = await billing.purchase(tier);
      return result.status === 'purchased' ? verifyEntitlement(result.entitlement) : result.status;
    });
  }

  function restorePurchase() {
    return runStoreAction('restore', async () => {
      const entitlement = await billing.restore();
      return entitlement ? verifyEntitlement(entitlement) : 'nothingToRestore';
    });
  }

  return { runningAction, outcome, confirmedTier, buyTier, restorePurchase };
}
