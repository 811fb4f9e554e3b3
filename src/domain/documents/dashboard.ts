import type { SyncFields } from './fields';

export const DASHBOARD_WIDGETS = ['hours', 'progress', 'scope', 'report'] as const;
export type DashboardWidget = (typeof DASHBOARD_WIDGETS)[number];

/** Written only by the server. Its `id` equals its `share_token`. */
export interface Dashboard extends SyncFields {
  owner_id: string;
  project_id: string;
  share_token: string;
  widgets: DashboardWidget[];
  revoked: boolean;
}
