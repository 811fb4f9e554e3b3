import type { IncomingHttpHeaders } from 'node:http';

import { Router, type Request, type Response } from 'express';

import type { OAuthProvider } from '../../src/domain/callables/calendars';
import { ACCESS_TOKEN_PREFIX } from './calendarServerSettings';
import { buildDemoAccount, type ProviderAccount } from './demoAccounts';
import { WIRE_FORMATS } from './wireFormats';

interface ScriptedResponse {
  status: number;
  /** The error's reason or code, in the provider's format. */
  reason?: string;
  /** Replaces the error body. */
  body?: object;
  headers?: Record<string, string>;
}

/** What a fake provider serves. A test changes it between requests. */
export interface ProviderState extends ProviderAccount {
  pageSize: number;
  hasEmptyFirstPage: boolean;
  /** Each request takes the next one. Null, or an empty list, gives the ordinary response. */
  scriptedResponses: (ScriptedResponse | null)[];
  requests: { method: string; url: string; headers: IncomingHttpHeaders }[];
}

export function buildProviderState(provider: OAuthProvider): ProviderState {
  return {
    ...buildDemoAccount(provider),
    // Small, so that the demo meetings need several pages.
    pageSize: 5,
    hasEmptyFirstPage: false,
    scriptedResponses: [],
    requests: [],
  };
}

/** Serves `state` in the wire format of `provider`. */
export function createProviderRouter(provider: OAuthProvider, state: ProviderState): Router {
  const format = WIRE_FORMATS[provider];
  const { parameterNames } = format;

  function sendScripted(response: Response, { status, reason, body, headers }: ScriptedResponse) {
    response.status(status).set(headers ?? {});
    response.json(body ?? format.formatError(status, reason ?? 'error'));
  }

  function sendPage(request: Request, response: Response, items: object[]) {
    const pages: object[][] = state.hasEmptyFirstPage ? [[]] : [];
    for (let offset = 0; offset < items.length; offset += state.pageSize) {
      pages.push(items.slice(offset, offset + state.pageSize));
    }
    const pageIndex = Number(request.query[parameterNames.page] ?? 0);
    const token = String(pageIndex + 1);
    const url = new URL(request.originalUrl, `http://${request.host}`);
    url.searchParams.set(parameterNames.page, token);
    const nextPage = pageIndex + 1 < pages.length ? { token, url: url.href } : undefined;
    response.json(format.formatPage(pages[pageIndex] ?? [], nextPage));
  }

  return Router()
    .use(({ method, url, headers }, response, next) => {
      state.requests.push({ method, url, headers });
      const scriptedResponse = state.scriptedResponses.shift();
      if (scriptedResponse) sendScripted(response, scriptedResponse);
      else if (headers.authorization?.startsWith(`Bearer ${ACCESS_TOKEN_PREFIX}`)) next();
      else sendScripted(response, { status: 401 });
    })
    .get(format.calendarsPath, (request, response) => {
      sendPage(request, response, state.calendars.map(format.formatCalendar));
    })
    .get(format.eventsPath, (request, response) => {
      const { calendarId } = request.params;
      if (!state.calendars.some(({ id }) => id === calendarId))
        return sendScripted(response, { status: 404 });
      const start = Date.parse(String(request.query[parameterNames.start]));
      const end = Date.parse(String(request.query[parameterNames.end]));
      const events = state.events.filter(
        (event) => event.calendarId === calendarId && event.end > start && event.start < end,
      );
      sendPage(request, response, events.map(format.formatEvent));
    });
}
