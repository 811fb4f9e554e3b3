import { warn } from 'firebase-functions/logger';

import type { ProviderFailure } from '../../../src/domain/calendars/calendarResult';

/** `message` is logged, so it holds no token, URL or text from the provider. */
export class ProviderError extends Error {
  constructor(
    readonly reason: ProviderFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the outcome of `operation` as a callable's response. Other errors are rethrown. */
export async function settleProviderCall<Data>(operation: Promise<Data>) {
  try {
    return { status: 'ok', data: await operation } as const;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    warn(`Calendar request failed: ${error.message}`, { reason: error.reason });
    return { status: 'failed', reason: error.reason } as const;
  }
}
