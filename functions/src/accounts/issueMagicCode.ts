import { SIGN_IN_CODE_LIMITS } from '../../../src/domain/accounts/credentials';
import { ISSUE_MAGIC_CODE } from '../../../src/domain/callables/accounts';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/time/units';
import type { Mailer, MailMessage } from '../mail/mailer';
import { createPublicCallable } from '../platform/callables';
import { hashDocumentId } from '../platform/hashDocumentId';
import { consumeQuota } from '../platform/rateLimits';
import { createCode } from './signInCodes';

const RATE_LIMITS = [
  { status: 'dailyLimit', requestCount: SIGN_IN_CODE_LIMITS.codesPerDay, windowMs: MS_PER_DAY },
  { status: 'hourlyLimit', requestCount: SIGN_IN_CODE_LIMITS.codesPerHour, windowMs: MS_PER_HOUR },
] as const;

function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Daystint code`,
    text: [
      `Your Daystint code is ${code}.`,
      `Enter it in the app within ${SIGN_IN_CODE_LIMITS.lifetimeMinutes} minutes. It works once. Never share it with anyone.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** It never looks the account up, so neither its response nor its timing reveals whether one exists. */
export function createIssueMagicCode(mailer: Mailer) {
  return createPublicCallable(ISSUE_MAGIC_CODE, async ({ email }) => {
    const reachedLimit = await consumeQuota(`signInCodes_${hashDocumentId(email)}`, RATE_LIMITS);
    if (reachedLimit) return { status: reachedLimit.status };
    await mailer.sendMail(buildCodeMessage(email, await createCode(email)));
    return { status: 'sent' as const };
  });
}
