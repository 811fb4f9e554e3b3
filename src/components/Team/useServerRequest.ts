import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { CallableContract, ServerFailureReason } from '../../domain/callables/callable';
import { useServices } from '../../hooks/useServices';

export type RequestResult<Data> =
  { status: 'ok'; data: Data } | { status: 'failed'; message: string };

type SendRequest = <Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
  /** Replaces the general message for these reasons. */
  failureMessages?: Partial<Record<ServerFailureReason | 'timeout', string>>,
) => Promise<RequestResult<z.output<Response>>>;

/** Returns a `callFunction` whose failure is a message for the user, at once when offline. */
export function useServerRequest(): SendRequest {
  const { t } = useTranslation();
  const { callFunction, connectivity } = useServices();
  return useCallback<SendRequest>(
    async (contract, request, failureMessages = {}) => {
      if (!connectivity.isOnline()) return { status: 'failed', message: t('callFailure.offline') };
      const result = await callFunction(contract, request);
      if (result.status === 'ok') return result;
      const message = failureMessages[result.reason] ?? t(`callFailure.${result.reason}`);
      return { status: 'failed', message };
    },
    [callFunction, connectivity, t],
  );
}
