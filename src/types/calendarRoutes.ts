export type CalendarRoutes = Record<never, never>;

export type CalendarResults = Record<never, never>;
