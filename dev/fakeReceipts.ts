import { z } from 'zod';

import type { ReceiptVerifier, VerifiedPurchase } from '../functions/src/billing/receiptVerifier';
import { PLANS } from '../src/domain/plans/entitlements';

const receiptPartsSchema = z.tuple([
  z.literal('fake-receipt'),
  z.string().min(1),
  z.enum(PLANS).exclude(['free']),
  z.enum(['active', 'expired']),
]);

export function formatFakeReceipt({ id, tier, isActive }: VerifiedPurchase): string {
  return ['fake-receipt', id, tier, isActive ? 'active' : 'expired'].join(':');
}

export function parseFakeReceipt(receipt: string): VerifiedPurchase | null {
  const parts = receiptPartsSchema.safeParse(receipt.split(':'));
  if (!parts.success) return null;
  const [, id, tier, status] = parts.data;
  return { id, tier, isActive: status === 'active' };
}

/** Believes whatever a receipt from fakeBilling.ts states. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => parseFakeReceipt(receipt),
};
