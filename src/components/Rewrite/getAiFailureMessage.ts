import { AI_REQUESTS_PER_DAY, AI_REQUESTS_PER_MINUTE } from '../../domain/ai/requestLimits';
import type { ServerFailureReason } from '../../domain/callables/callable';
import { translator } from '../../locales/translator';

/** Returns the user's text for a failed AI request. It names the cause when a retry cannot help. */
export function getAiFailureMessage(reason: ServerFailureReason | 'timeout'): string {
  switch (reason) {
    case 'rateLimited':
      return translator.t('ai.minuteLimit', { requestCount: AI_REQUESTS_PER_MINUTE });
    case 'dailyLimitReached':
      return translator.t('ai.dayLimit', { requestCount: AI_REQUESTS_PER_DAY });
    case 'notConfigured':
      return translator.t('ai.notConfigured');
    case 'unauthenticated':
    case 'forbidden':
    case 'planRequired':
      return translator.t(`callFailure.${reason}`);
    default:
      return translator.t('ai.failed');
  }
}
