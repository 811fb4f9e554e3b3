export type CsvRoutes = Record<never, never>;

export type CsvResults = Record<never, never>;
