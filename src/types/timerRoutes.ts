export type TimerRoutes = Record<never, never>;

export type TimerResults = Record<never, never>;
