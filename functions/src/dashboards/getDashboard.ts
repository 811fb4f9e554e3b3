import { logger } from 'firebase-functions';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { shareTokenSchema } from '../../../src/domain/dashboards/shareToken';
import { readDashboardSource } from './readDashboardSource';
import { ERROR_PAGE, UNAVAILABLE_PAGE, renderDashboardPage } from './renderPage';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const querySchema = z.object({
  token: shareTokenSchema,
  page: z.coerce.number().int().min(1).catch(1),
});

/** Serves the dashboard of `?token=` to anyone who has the link. */
export const getDashboard = onRequest({ invoker: 'public' }, async (request, response) => {
  response.set(RESPONSE_HEADERS);
  const query = querySchema.safeParse(request.query).data;
  try {
    const source = query && (await readDashboardSource(query.token));
    if (source) response.send(renderDashboardPage(source, query, Date.now()));
    else response.status(404).send(UNAVAILABLE_PAGE);
  } catch (error) {
    logger.error('getDashboard failed to read or render a dashboard', error);
    response.status(500).send(ERROR_PAGE);
  }
});
