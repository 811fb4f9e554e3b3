import {
  REFRESH_PLAN,
  VERIFY_PURCHASE,
  type ReceiptStatus,
} from '../../../src/domain/callables/billing';
import { createUserCallable } from '../platform/callables';
import type { ReceiptVerifier } from './receiptVerifier';
import { getSubscriptionReference, recordPurchase } from './subscriptions';

export function createBillingFunctions(receiptVerifier: ReceiptVerifier) {
  async function applyReceipt(userId: string, receipt: string): Promise<ReceiptStatus> {
    const purchase = await receiptVerifier.verifyReceipt(receipt);
    return purchase ? recordPurchase(userId, purchase, receipt) : 'invalid';
  }

  return {
    verifyPurchase: createUserCallable(VERIFY_PURCHASE, async ({ receipt }, { caller }) => ({
      status: await applyReceipt(caller.id, receipt),
    })),
    refreshPlan: createUserCallable(REFRESH_PLAN, async ({ receipt }, { caller }) => {
      const subscription = (await getSubscriptionReference(caller.id).get()).data();
      if (subscription) await applyReceipt(caller.id, subscription.receipt);
      if (receipt && receipt !== subscription?.receipt) await applyReceipt(caller.id, receipt);
      return {};
    }),
  };
}
