import { onCall, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';

import type { CallableContract } from '../../../src/domain/callables/callable';
import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { authorizeMember, type AccessRequirement, type WorkspaceAccess } from './authorization';
import { createFailure } from './failures';

export interface Caller {
  id: string;
  email: string;
  signedInAt: number;
}

type Handler<Request extends z.ZodType, Response extends z.ZodType, Context> = (
  input: z.output<Request>,
  context: Context,
) => Promise<z.input<Response>>;

function readCaller({ auth }: CallableRequest): Caller | null {
  if (!auth) return null;
  return {
    id: auth.uid,
    email: auth.token.email ?? '',
    signedInAt: auth.token.auth_time * MS_PER_SECOND,
  };
}

/** A callable that needs no sign-in. Its input is validated against `contract.request`. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handler: Handler<Request, Response, { caller: Caller | null }>,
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
    return handler(input.data, { caller: readCaller(request) });
  });
}

/** A callable for any signed-in user. */
export function createUserCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handler: Handler<Request, Response, { caller: Caller }>,
) {
  return createPublicCallable(contract, (input, { caller }) => {
    if (!caller)
      throw createFailure('unauthenticated', `${contract.name} requires a signed-in user`);
    return handler(input, { caller });
  });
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
  return createUserCallable(contract, async (input, { caller }) =>
    handler(input, {
      caller,
      ...(await authorizeMember(caller.id, input.workspaceId, requirement)),
    }),
  );
}
