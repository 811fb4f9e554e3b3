import type { PaidPlan } from '../domain/plans/entitlements';

export interface Offer {
  tier: PaidPlan;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

/** A purchase as the store reports it. It grants nothing until the server verifies `receipt`. */
export interface Entitlement {
  tier: PaidPlan;
  receipt: string;
}

type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  /** Awaits approval or payment; `currentEntitlement` reports it afterwards. */
  | { status: 'pending' };

/** The app store's subscriptions. Every method rejects when the store fails. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidPlan): Promise<PurchaseResult>;
  /** Asks the store for an earlier purchase, which may show the store's own sign-in. */
  restore(): Promise<Entitlement | null>;
  /** Reads the purchase that the device knows of, without any prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** The billing of a build that has no store: nothing is offered. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: (tier) => Promise.reject(new Error(`No store offers tier ${tier}`)),
  restore: async () => null,
  currentEntitlement: async () => null,
};
