import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { z } from 'zod';

import {
  ACCESS_TOKEN_PREFIX,
  CALENDAR_SERVER_HOST,
  CALENDAR_SERVER_PORT,
} from './calendarServerSettings';
import { buildProviderState, createProviderRouter } from './fakeProvider';

const renameSchema = z.object({ title: z.string(), newTitle: z.string() });

/** Starts a server on loopback that stands in for Google Calendar and Microsoft Graph. */
export async function startCalendarServer(port = CALENDAR_SERVER_PORT) {
  const google = buildProviderState('google');
  const microsoft = buildProviderState('microsoft');
  const tokenRequests: Record<string, string>[] = [];

  const server = express()
    .use('/google', createProviderRouter('google', google))
    .use('/microsoft', createProviderRouter('microsoft', microsoft))
    .post('/token', express.urlencoded(), ({ body }, response) => {
      tokenRequests.push(body);
      if (body.refresh_token === 'revoked') response.status(400).json({ error: 'invalid_grant' });
      else response.json({ access_token: ACCESS_TOKEN_PREFIX, token_type: 'Bearer' });
    })
    .post('/rename', express.json(), ({ body }, response) => {
      const { title, newTitle } = renameSchema.parse(body);
      const events = [...google.events, ...microsoft.events].filter(
        (event) => event.title === title,
      );
      for (const event of events) event.title = newTitle;
      response.json({ renamedCount: events.length });
    })
    .listen(port, CALENDAR_SERVER_HOST);
  await once(server, 'listening');

  return {
    url: `http://${CALENDAR_SERVER_HOST}:${(server.address() as AddressInfo).port}`,
    providers: { google, microsoft },
    tokenRequests,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
