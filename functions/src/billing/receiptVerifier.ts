import type { PaidPlan } from '../../../src/domain/plans/entitlements';

export interface VerifiedPurchase {
  /** The store's id for the subscription, which stays the same across renewals. */
  id: string;
  tier: PaidPlan;
  /** False once the subscription has expired or was refunded. */
  isActive: boolean;
}

export interface ReceiptVerifier {
  /**
   * Resolves to the current state of the purchase of `receipt`, or to null when the store did
   * not issue `receipt`. Rejects when the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that has no store: every receipt is refused. */
export const refusingReceiptVerifier: ReceiptVerifier = { verifyReceipt: async () => null };
