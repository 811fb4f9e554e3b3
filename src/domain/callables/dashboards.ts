import { z } from 'zod';

import { widgetsSchema } from '../dashboards/dashboardForm';
import { shareTokenSchema } from '../dashboards/shareToken';
import { idSchema } from '../documents/fields';
import { syncFieldsShape } from './ensureWorkspace';

const dashboardSchema = z.object({
  ...syncFieldsShape,
  owner_id: idSchema,
  project_id: idSchema,
  share_token: shareTokenSchema,
  widgets: widgetsSchema,
  revoked: z.boolean(),
});

/** Creates a dashboard when `token` is null, and otherwise changes the widgets of that one. */
export const SAVE_DASHBOARD = {
  name: 'saveDashboard',
  request: z.object({
    workspaceId: idSchema,
    token: shareTokenSchema.nullable(),
    projectId: idSchema,
    widgets: widgetsSchema,
  }),
  response: dashboardSchema,
};

export const REVOKE_DASHBOARD = {
  name: 'revokeDashboard',
  request: z.object({ workspaceId: idSchema, token: shareTokenSchema }),
  response: dashboardSchema,
};
