/** Dates are YYYY-MM-DD, and `to` is inclusive. */
export interface ReportParams {
  from?: string;
  to?: string;
  clientId?: string;
  projectId?: string;
  userId?: string;
}

export type MainTabRoutes = {
  /** Without `date` the timeline follows today. */
  Timeline: { date?: string; view?: 'day' | 'week' } | undefined;
  Agenda: undefined;
  Projects: undefined;
  Reports: ReportParams | undefined;
  Settings: undefined;
};
