export type CsvRoutes = {
  CsvImport: undefined;
};

export type CsvResults = Record<never, never>;
