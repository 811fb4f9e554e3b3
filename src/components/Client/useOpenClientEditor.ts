import { usePrompt } from '../../hooks/usePrompt';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** Returns a function that edits `clientId` or creates a client, and then opens the resulting one. */
export function useOpenClientEditor(): (clientId?: string) => Promise<void> {
  const navigation = useRootNavigation();
  const openPrompt = usePrompt();
  return async (clientId) => {
    const reply = await openPrompt('ClientEditor', { clientId });
    if (reply && reply.clientId !== clientId) navigation.push('ClientDetail', reply);
  };
}
