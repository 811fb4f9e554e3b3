import type { PaidFeature } from '../domain/plans/entitlements';
import type { PromptParams } from './prompt';

export type PlanRoutes = {
  /** `feature` is the one that the user's action needs. */
  Paywall: PromptParams<{ feature?: PaidFeature }>;
};

export type PlanResults = {
  Paywall: undefined;
};
