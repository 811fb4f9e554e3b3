export type AccountRoutes = Record<never, never>;

export type AccountResults = Record<never, never>;
