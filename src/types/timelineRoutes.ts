export type TimelineRoutes = Record<never, never>;

export type TimelineResults = Record<never, never>;
