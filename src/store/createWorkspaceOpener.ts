import type { z } from 'zod';

import { ENSURE_WORKSPACE, type Membership } from '../domain/callables/ensureWorkspace';
import type { SessionUser } from '../services/authentication';
import type { Services } from '../services/services';
import { createSessionCache } from '../services/storage/sessionCache';
import type { AppStore } from './appState';
import { createAppStore } from './createAppStore';
import { openMembership, saveDirectoryItem } from './workspaceDirectory';

export type WorkspaceDefaults = z.input<typeof ENSURE_WORKSPACE.request>;

/** Opens the workspaces for which the caller passes no membership. */
export function createWorkspaceOpener(
  services: Services,
  getWorkspaceDefaults: () => WorkspaceDefaults,
) {
  const cache = createSessionCache(services.storage);

  async function fetchPersonalMembership() {
    const result = await services.callFunction(ENSURE_WORKSPACE, getWorkspaceDefaults());
    if (result.status === 'failed')
      throw new Error(`ensureWorkspace failed with reason ${result.reason}`);
    return result.data;
  }

  function openPersonalWorkspace(
    user: SessionUser,
    fetchMembership: () => Promise<Membership> = fetchPersonalMembership,
  ): Promise<AppStore> {
    return createAppStore(services, { user, workspaceId: user.id, fetchMembership });
  }

  /** Opens the personal workspace, or on a new device the team that the server names. */
  async function openDefaultWorkspace(user: SessionUser): Promise<AppStore> {
    let teamMembership: Membership | null | undefined;
    const personalStore = await openPersonalWorkspace(user, async () => {
      const response = await fetchPersonalMembership();
      teamMembership = response.teamMembership;
      return response;
    });
    if (!teamMembership) return personalStore;

    await saveDirectoryItem(personalStore);
    await cache.writeWorkspaceId(user.id, teamMembership.workspace.id);
    return openMembership(services, user, teamMembership);
  }

  /** Opens the last used workspace, or the personal one when the device no longer stores that. */
  async function openLastWorkspace(user: SessionUser): Promise<AppStore> {
    const workspaceId = (await cache.readWorkspaceId(user.id)) ?? user.id;
    if (workspaceId === user.id) return openDefaultWorkspace(user);

    const fetchMembership = () =>
      Promise.reject(new Error(`Workspace ${workspaceId} is not stored`));
    return createAppStore(services, { user, workspaceId, fetchMembership }).catch(() =>
      openPersonalWorkspace(user),
    );
  }

  return { openPersonalWorkspace, openLastWorkspace };
}
