export type RewriteRoutes = Record<never, never>;

export type RewriteResults = Record<never, never>;
