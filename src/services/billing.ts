import type { Plan } from '../domain/plans/entitlements';

export interface Billing {
  getOffers(): Promise<{ tier: Plan }[]>;
}

export const unavailableBilling: Billing = { getOffers: async () => [] };
