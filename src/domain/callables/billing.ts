import { z } from 'zod';

const receiptSchema = z.string().min(1).max(100_000);

/** Verifies a store receipt and sets the plan of every workspace that the caller owns. */
export const VERIFY_PURCHASE = {
  name: 'verifyPurchase',
  request: z.strictObject({ receipt: receiptSchema }),
  response: z.object({ status: z.enum(['active', 'expired', 'invalid', 'otherAccount']) }),
};

export type ReceiptStatus = z.infer<typeof VERIFY_PURCHASE.response>['status'];

/**
 * Checks the caller's recorded purchase with the store again, and the device's `receipt` if it has
 * one. A null `receipt` alone lowers nothing: the purchase may have been made on another device.
 */
export const REFRESH_PLAN = {
  name: 'refreshPlan',
  request: z.strictObject({ receipt: receiptSchema.nullable() }),
  response: z.object({}),
};
