import { z } from 'zod';

import { DASHBOARD_WIDGETS } from '../documents/dashboard';
import { idSchema } from '../documents/fields';

/** Parses to the chosen widgets in the order of `DASHBOARD_WIDGETS`, without repeats. */
export const widgetsSchema = z
  .array(z.enum(DASHBOARD_WIDGETS))
  .min(1, 'widgetRequired')
  .max(DASHBOARD_WIDGETS.length)
  .transform((widgets) => DASHBOARD_WIDGETS.filter((widget) => widgets.includes(widget)));

export const dashboardFormSchema = z.object({
  projectId: idSchema.nullable().pipe(z.string('projectRequired')),
  widgets: widgetsSchema,
});
