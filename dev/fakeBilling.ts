import { z } from 'zod';

import type { VerifiedPurchase } from '../functions/src/billing/receiptVerifier';
import type { PaidPlan } from '../src/domain/plans/entitlements';
import type { Billing, Entitlement, Offer } from '../src/services/billing';
import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';
import { formatFakeReceipt, parseFakeReceipt } from './fakeReceipts';

const RECEIPT_KEY = 'fakeBilling/receipt';

const OFFERS: Offer[] = [
  { tier: 'solo_plus', price: '$4.99', period: 'month' },
  { tier: 'solo_pro', price: '$9.99', period: 'month' },
  { tier: 'team', price: '$24.99', period: 'month' },
];

const outcomeSchema = z.enum(['success', 'failure', 'cancelled', 'pending']);
type Outcome = z.infer<typeof outcomeSchema>;

interface FakeBilling extends Billing {
  /** Sets the outcome of the next `purchase`. `failure` also applies to the next `restore`. */
  setNextOutcome(outcome: Outcome): void;
  approvePendingPurchase(): Promise<void>;
  expirePurchase(): Promise<void>;
}

function buildEntitlement(purchase: VerifiedPurchase): Entitlement {
  return { tier: purchase.tier, receipt: formatFakeReceipt(purchase) };
}

function createPurchase(tier: PaidPlan): VerifiedPurchase {
  return { id: Math.random().toString(36).slice(2), tier, isActive: true };
}

/** A store that charges nothing. With `storage`, its purchase outlives a restart. */
export function createFakeBilling(storage?: KeyValueStorage): FakeBilling {
  let nextOutcome: Outcome = 'success';
  let latestPurchase: VerifiedPurchase | null = null;
  let pendingPurchase: VerifiedPurchase | null = null;

  async function readPurchase(): Promise<VerifiedPurchase | null> {
    return latestPurchase ?? parseFakeReceipt((await storage?.getItem(RECEIPT_KEY)) ?? '');
  }

  async function savePurchase(purchase: VerifiedPurchase): Promise<void> {
    latestPurchase = purchase;
    await storage?.setItem(RECEIPT_KEY, formatFakeReceipt(purchase));
  }

  async function readEntitlement(): Promise<Entitlement | null> {
    const purchase = await readPurchase();
    return purchase && buildEntitlement(purchase);
  }

  function consumeOutcome(): Exclude<Outcome, 'failure'> {
    const outcome = nextOutcome;
    nextOutcome = 'success';
    if (outcome === 'failure') throw new Error('Simulated store failure');
    return outcome;
  }

  return {
    getOffers: async () => OFFERS,
    async purchase(tier) {
      const outcome = consumeOutcome();
      const purchase = createPurchase(tier);
      if (outcome === 'pending') pendingPurchase = purchase;
      if (outcome !== 'success') return { status: outcome };
      await savePurchase(purchase);
      return { status: 'purchased', entitlement: buildEntitlement(purchase) };
    },
    async restore() {
      consumeOutcome();
      return readEntitlement();
    },
    currentEntitlement: readEntitlement,
    setNextOutcome(outcome) {
      // Parsed because developers type it into a console.
      nextOutcome = outcomeSchema.parse(outcome);
    },
    async approvePendingPurchase() {
      if (pendingPurchase) await savePurchase(pendingPurchase);
      pendingPurchase = null;
    },
    async expirePurchase() {
      const purchase = await readPurchase();
      if (purchase) await savePurchase({ ...purchase, isActive: false });
    },
  };
}
