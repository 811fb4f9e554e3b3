export type SyncRoutes = Record<never, never>;

export type SyncResults = Record<never, never>;
