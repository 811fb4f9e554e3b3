import type { DashboardWidget } from '../domain/documents/dashboard';

// The routes that take a `token` are sheets, so that it never enters the browser's history.
export type DashboardRoutes = {
  Dashboards: undefined;
  /** Edits the dashboard `token`, or creates one for `projectId`. */
  DashboardEditor: { token: string } | { projectId: string | null };
  DashboardLink: { token: string };
  DashboardPreview: { projectId: string; widgets: DashboardWidget[] };
};

export type DashboardResults = Record<never, never>;
