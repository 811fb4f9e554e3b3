/** The tiers in ascending order; each includes everything below it. */
export const PLANS = ['free', 'solo_plus', 'solo_pro', 'team'] as const;
export type Plan = (typeof PLANS)[number];
export type PaidPlan = Exclude<Plan, 'free'>;

const PLUS_FEATURES = [
  'unlimitedClients',
  'unlimitedProjects',
  'sync',
  'calendars',
  'analytics',
  'dashboards',
] as const;
const PRO_FEATURES = [...PLUS_FEATURES, 'ai', 'voice', 'fixedPrice', 'workspaces'] as const;
const TEAM_FEATURES = [...PRO_FEATURES, 'members', 'teamAnalytics'] as const;
export type PaidFeature = (typeof TEAM_FEATURES)[number];

/** The limits of a plan that lacks `unlimitedClients` or `unlimitedProjects`. */
export const FREE_LIMITS = { activeClientCount: 1, activeProjectCount: 10 };

export const PLAN_ENTITLEMENTS: Record<Plan, readonly PaidFeature[]> = {
  free: [],
  solo_plus: PLUS_FEATURES,
  solo_pro: PRO_FEATURES,
  team: TEAM_FEATURES,
};

export function hasFeature(plan: Plan, feature: PaidFeature): boolean {
  return PLAN_ENTITLEMENTS[plan].includes(feature);
}

/** Returns the lowest plan that includes `feature`. */
export function getRequiredPlan(feature: PaidFeature): Plan {
  return PLANS.find((plan) => hasFeature(plan, feature)) ?? 'team';
}

/** Returns whether `plan` is `tier` or a higher one. */
export function includesTier(plan: Plan, tier: Plan): boolean {
  return PLANS.indexOf(plan) >= PLANS.indexOf(tier);
}

export function getHigherPlan(first: Plan, second: Plan): Plan {
  return includesTier(first, second) ? first : second;
}
