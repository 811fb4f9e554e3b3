import { useCallback } from 'react';

import { usePrompt } from './usePrompt';
import { useServices } from './useServices';

/**
 * Returns a function that asks for an e-mailed code unless the user's address is verified, and
 * resolves to whether it is then verified.
 */
export function useVerifyEmail(): () => Promise<boolean> {
  const { auth } = useServices();
  const openPrompt = usePrompt();
  return useCallback(
    async () => (await auth.isEmailVerified()) || (await openPrompt('VerifyEmail', {})) === true,
    [auth, openPrompt],
  );
}
