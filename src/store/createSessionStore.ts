import { createStore, type StoreApi } from 'zustand/vanilla';

import { DELETE_ACCOUNT, type AccountDeletion } from '../domain/callables/accounts';
import type { CallResult } from '../domain/callables/callable';
import { LIST_WORKSPACES } from '../domain/callables/workspaces';
import type { LocalMembership } from '../domain/teams/workspaceDirectory';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { SessionUser } from '../services/authentication';
import { createSerialQueue } from '../services/serialQueue';
import type { Services } from '../services/services';
import type { ErasableStorage } from '../services/storage/erasableStorage';
import { getUserKeyPrefix } from '../services/storage/keyValueStorage';
import { createSessionCache } from '../services/storage/sessionCache';
import type { AppStore } from './appState';
import { createWorkspaceOpener, type WorkspaceDefaults } from './createWorkspaceOpener';
import { applyListing, openMembership, saveDirectoryItem } from './workspaceDirectory';

/** Deleting years of entries takes longer than an ordinary request. */
const DELETION_TIMEOUT_MS = MS_PER_MINUTE;

export type Session =
  | { status: 'launching' }
  | { status: 'signedOut'; isAccountDeleted?: boolean }
  | { status: 'opening' | 'failed'; user: SessionUser }
  | { status: 'ready'; user: SessionUser; appStore: AppStore; isAfterSwitch?: boolean };

export interface SessionState {
  session: Session;
  /** Opens the cached user and follows Authentication. Returns an unsubscribe function. */
  start(): () => void;
  retryOpening(): Promise<void>;
  /** Resolves to false, and changes nothing, while edits cannot be saved on the device. */
  switchWorkspace(membership: LocalMembership): Promise<boolean>;
  switchToPersonalWorkspace(): Promise<boolean>;
  /** Fetches the user's workspaces and invitations. After a failure the stored ones remain. */
  refreshDirectory(): Promise<void>;
  /** Resolves to false, and changes nothing, while edits cannot be saved on the device. */
  signOut(): Promise<boolean>;
  /** Erases the user's data from this device and signs out, once the server has deleted the account. */
  deleteAccount(): Promise<CallResult<AccountDeletion>>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: Services & { storage: ErasableStorage },
  getWorkspaceDefaults: () => WorkspaceDefaults,
): SessionStore {
  const cache = createSessionCache(services.storage);
  const enqueue = createSerialQueue();
  // A queue of its own, so that a slow reply delays neither a switch nor a sign-out.
  const enqueueRefresh = createSerialQueue();
  const { openPersonalWorkspace, openLastWorkspace } = createWorkspaceOpener(
    services,
    getWorkspaceDefaults,
  );

  /** Never rejects, because a keychain failure must not keep the user signed in. */
  async function removeCalendarCredentials(): Promise<void> {
    await services.calendars.credentials?.removeAllCredentials().catch(() => undefined);
  }

  return createStore<SessionState>()((set, get) => {
    async function openSession(user: SessionUser): Promise<void> {
      set({ session: { status: 'opening', user } });
      try {
        set({ session: { status: 'ready', user, appStore: await openLastWorkspace(user) } });
      } catch {
        set({ session: { status: 'failed', user } });
      }
    }

    async function flushStorage(): Promise<boolean> {
      const { session } = get();
      return session.status === 'ready' ? session.appStore.getState().flushStorage() : true;
    }

    async function replaceWorkspace(
      workspaceId: string,
      openWorkspace: (user: SessionUser) => Promise<AppStore>,
    ): Promise<boolean> {
      const { session } = get();
      if (session.status !== 'ready' || !(await flushStorage())) return false;
      if (workspaceId === session.appStore.getState().workspace.id) return true;

      const { user } = session;
      await saveDirectoryItem(session.appStore);
      const appStore = await openWorkspace(user).catch(() => null);
      if (!appStore) return false;
      await cache.writeWorkspaceId(user.id, workspaceId);
      set({ session: { status: 'ready', user, appStore, isAfterSwitch: true } });
      return true;
    }

    async function handleUserChange(user: SessionUser | null): Promise<void> {
      const { session } = get();
      if ('user' in session && session.user.id === user?.id) return;
      if (session.status === 'signedOut' && !user) return;
      await flushStorage();
      // A signed-out launch and a sign-in also remove what a keychain failure or an uninstall left.
      const isSignedInLaunch = session.status === 'launching' && user !== null;
      if (!isSignedInLaunch) await removeCalendarCredentials();
      await cache.writeUser(user);
      if (user) await openSession(user);
      else set({ session: { status: 'signedOut' } });
    }

    async function eraseAccount(user: SessionUser): Promise<void> {
      try {
        await services.storage.erasePrefix(getUserKeyPrefix(user.id));
      } finally {
        await removeCalendarCredentials();
        await cache.writeUser(null);
        await services.auth.signOut();
        set({ session: { status: 'signedOut', isAccountDeleted: true } });
      }
    }

    return {
      session: { status: 'launching' },
      start() {
        void enqueue(async () => {
          const cachedUser = await cache.readUser();
          if (cachedUser && get().session.status === 'launching') await openSession(cachedUser);
        });
        return services.auth.subscribe((user) => void enqueue(() => handleUserChange(user)));
      },
      retryOpening: () =>
        enqueue(async () => {
          const { session } = get();
          if (session.status === 'failed') await openSession(session.user);
        }),
      switchWorkspace: (membership) =>
        enqueue(() =>
          replaceWorkspace(membership.workspace.id, (user) =>
            openMembership(services, user, membership),
          ),
        ),
      switchToPersonalWorkspace: () =>
        enqueue(async () => {
          const { session } = get();
          return 'user' in session && replaceWorkspace(session.user.id, openPersonalWorkspace);
        }),
      refreshDirectory: () =>
        enqueueRefresh(async () => {
          const { session } = get();
          if (session.status !== 'ready' || !services.connectivity.isOnline()) return;
          const result = await services.callFunction(LIST_WORKSPACES, {});
          if (result.status === 'failed') return;
          await enqueue(async () => {
            // A listing from before a switch may lack the workspace that is open now.
            if (get().session === session)
              await applyListing(services, session.appStore, result.data);
          });
        }),
      async signOut() {
        if (!(await flushStorage())) return false;
        await services.auth.signOut();
        return true;
      },
      async deleteAccount() {
        const { session } = get();
        if (!('user' in session)) return { status: 'failed', reason: 'unauthenticated' };
        const result = await services.callFunction(
          DELETE_ACCOUNT,
          {},
          { timeoutMs: DELETION_TIMEOUT_MS },
        );
        if (result.status === 'ok' && result.data.status === 'deleted') {
          await enqueue(() => eraseAccount(session.user));
        }
        return result;
      },
    };
  });
}
