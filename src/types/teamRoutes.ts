export type TeamRoutes = Record<never, never>;

export type TeamResults = Record<never, never>;
