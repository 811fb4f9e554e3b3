import type { DecodedIdToken } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';
import type { z } from 'zod';

import type { CallableContract } from '../../../src/domain/callables/callable';
import { authorizeCaller, type AccessRequirement, type WorkspaceAccess } from './authorization';
import { requireCaller, requireIdToken, type Caller } from './callers';
import { createFailure } from './failures';

type Handler<Request extends z.ZodType, Response extends z.ZodType, Context> = (
  input: z.output<Request>,
  context: Context,
) => Promise<z.input<Response>>;

/** A callable that needs no sign-in. Its input is validated against `contract.request`. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handler: Handler<Request, Response, { idToken: DecodedIdToken | undefined }>,
) {
  return onCall((request) => {
    const input = contract.request.safeParse(request.data);
    if (!input.success) {
      const paths = input.error.issues.slice(0, 5).map((issue) => issue.path.join('.'));
      throw createFailure(
        'invalid',
        `${contract.name} received invalid fields: ${paths.join(', ')}`,
      );
    }
    return handler(input.data, { idToken: request.auth?.token });
  });
}

/** A callable for any signed-in user whose token has not been revoked. */
export function createUserCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handler: Handler<Request, Response, { caller: Caller }>,
) {
  return createPublicCallable(contract, async (input, { idToken }) =>
    handler(input, { caller: await requireCaller(idToken) }),
  );
}

/** A callable for active members of the input's `workspaceId` who meet `requirement`. */
export function createWorkspaceCallable<
  Request extends z.ZodType<{ workspaceId: string }>,
  Response extends z.ZodType,
>(
  contract: CallableContract<Request, Response>,
  requirement: AccessRequirement,
  handler: Handler<Request, Response, WorkspaceAccess & { caller: Caller }>,
) {
  return createPublicCallable(contract, async (input, { idToken }) =>
    handler(input, await authorizeCaller(requireIdToken(idToken), input.workspaceId, requirement)),
  );
}
