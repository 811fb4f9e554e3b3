import { setTimeout as delay } from 'node:timers/promises';

import type { z } from 'zod';

import type { ProviderFailure } from '../../../src/domain/calendars/calendarResult';
import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { ProviderError } from './ProviderError';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = MS_PER_SECOND;
/** A longer Retry-After is left to the next sync. */
const MAX_RETRY_DELAY_MS = 10 * MS_PER_SECOND;

/** The access of one call to a provider's API. `signal` limits the time of all its requests. */
export interface ApiAccess {
  baseUrl: string;
  accessToken: string;
  signal: AbortSignal;
}

export interface ProviderApi extends ApiAccess {
  headers?: Record<string, string>;
  /** Recognises a rate limit that does not arrive as HTTP 429. */
  isRateLimitBody?(body: unknown): boolean;
}

export interface Page<Item> {
  items: Item[];
  nextUrl: string | undefined;
}

/** Sends one request. `body` is undefined unless the response is JSON. */
export async function fetchJson(url: string, options: RequestInit) {
  try {
    const response = await fetch(url, { ...options, redirect: 'error' });
    const body: unknown = await response.json().catch(() => undefined);
    return { status: response.status, headers: response.headers, body };
  } catch {
    throw new ProviderError('providerError', 'The provider was unreachable or timed out');
  }
}

async function fetchWithBackoff(api: ProviderApi, url: string) {
  const headers = { ...api.headers, Authorization: `Bearer ${api.accessToken}` };
  for (let retryCount = 0; ; retryCount += 1) {
    const response = await fetchJson(url, { method: 'GET', headers, signal: api.signal });
    if (response.status !== 429 && !api.isRateLimitBody?.(response.body)) return response;

    const retryAfterMs = Number(response.headers.get('Retry-After')) * MS_PER_SECOND;
    const delayMs = retryAfterMs || FIRST_RETRY_DELAY_MS * 2 ** retryCount;
    if (retryCount === MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS)
      throw new ProviderError('rateLimited', `Still rate limited after ${retryCount} retries`);
    await delay(delayMs);
  }
}

function getFailureReason(status: number, isFirstPage: boolean): ProviderFailure {
  if (status === 401) return 'unauthorized';
  if (status === 403) return 'accessDenied';
  // On a later page, 404 is about the page token and the calendar still exists.
  return status === 404 && isFirstPage ? 'calendarMissing' : 'providerError';
}

/** Returns the items of all pages from `firstUrl`, or rejects: a partial list would remove events. */
export async function readPages<Item>(
  api: ProviderApi,
  firstUrl: string,
  pageSchema: z.ZodType<Page<Item>>,
): Promise<Item[]> {
  const pages: Item[][] = [];
  let url: string | undefined = firstUrl;
  while (url !== undefined) {
    if (new URL(url).origin !== new URL(api.baseUrl).origin)
      throw new ProviderError('providerError', 'The link to the next page has another origin');
    const { status, body } = await fetchWithBackoff(api, url);
    if (status !== 200) {
      const reason = getFailureReason(status, pages.length === 0);
      throw new ProviderError(reason, `Page ${pages.length + 1} has HTTP status ${status}`);
    }
    const page: Page<Item> | undefined = pageSchema.safeParse(body).data;
    if (!page)
      throw new ProviderError('providerError', `Page ${pages.length + 1} has an invalid body`);
    pages.push(page.items);
    url = page.nextUrl;
  }
  return pages.flat();
}
