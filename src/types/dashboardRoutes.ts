export type DashboardRoutes = Record<never, never>;

export type DashboardResults = Record<never, never>;
