export type ProjectRoutes = {
  ProjectDetail: { projectId: string };
  ClientDetail: { clientId: string };
};

export type ProjectResults = Record<never, never>;
