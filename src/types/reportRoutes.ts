export type ReportRoutes = Record<never, never>;

export type ReportResults = Record<never, never>;
