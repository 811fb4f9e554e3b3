import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DELETE_ACCOUNT, type AccountDeletion } from '../domain/callables/accounts';
import type { CallResult } from '../domain/callables/callable';
import { ENSURE_WORKSPACE, type Membership } from '../domain/callables/ensureWorkspace';
import { MS_PER_MINUTE } from '../domain/time/units';
import type { SessionUser } from '../services/authentication';
import { createSerialQueue } from '../services/serialQueue';
import type { Services } from '../services/services';
import type { ErasableStorage } from '../services/storage/erasableStorage';
import { getUserKeyPrefix } from '../services/storage/keyValueStorage';
import { createSessionCache } from '../services/storage/sessionCache';
import type { AppStore } from './appState';
import { createAppStore } from './createAppStore';

/** Deleting years of entries takes longer than an ordinary request. */
const DELETION_TIMEOUT_MS = MS_PER_MINUTE;

export type Session =
  | { status: 'launching' }
  | { status: 'signedOut'; isAccountDeleted?: boolean }
  | { status: 'opening' | 'failed'; user: SessionUser }
  | { status: 'ready'; user: SessionUser; appStore: AppStore };

export interface SessionState {
  session: Session;
  /** Opens the cached user and follows Authentication. Returns an unsubscribe function. */
  start(): () => void;
  retryOpening(): Promise<void>;
  /** Resolves to false, and changes nothing, while edits cannot be saved on the device. */
  switchWorkspace(membership: Membership): Promise<boolean>;
  /** Resolves to false, and changes nothing, while edits cannot be saved on the device. */
  signOut(): Promise<boolean>;
  /** Erases the user's data from this device and signs out, once the server has deleted the account. */
  deleteAccount(): Promise<CallResult<AccountDeletion>>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  services: Services & { storage: ErasableStorage },
  getWorkspaceDefaults: () => z.input<typeof ENSURE_WORKSPACE.request>,
): SessionStore {
  const cache = createSessionCache(services.storage);
  const enqueue = createSerialQueue();

  async function fetchPersonalMembership(): Promise<Membership> {
    const result = await services.callFunction(ENSURE_WORKSPACE, getWorkspaceDefaults());
    if (result.status === 'failed')
      throw new Error(`ensureWorkspace failed with reason ${result.reason}`);
    return result.data;
  }

  /** Opens the last used workspace, or the personal one when the device no longer stores that. */
  async function openLastWorkspace(user: SessionUser): Promise<AppStore> {
    const openPersonalWorkspace = () =>
      createAppStore(services, {
        user,
        workspaceId: user.id,
        fetchMembership: fetchPersonalMembership,
      });
    const workspaceId = (await cache.readWorkspaceId(user.id)) ?? user.id;
    if (workspaceId === user.id) return openPersonalWorkspace();

    const fetchMembership = () =>
      Promise.reject(new Error(`Workspace ${workspaceId} is not stored`));
    return createAppStore(services, { user, workspaceId, fetchMembership }).catch(
      openPersonalWorkspace,
    );
  }

  /** Never rejects, because a keychain failure must not keep the user signed in. */
  async function removeCalendarCredentials(user: SessionUser): Promise<void> {
    await services.calendars.credentials?.removeUserCredentials(user.id).catch(() => undefined);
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

    async function handleUserChange(user: SessionUser | null): Promise<void> {
      const { session } = get();
      if ('user' in session && session.user.id === user?.id) return;
      if (session.status === 'signedOut' && !user) return;
      await flushStorage();
      if ('user' in session) await removeCalendarCredentials(session.user);
      await cache.writeUser(user);
      if (user) await openSession(user);
      else set({ session: { status: 'signedOut' } });
    }

    async function eraseAccount(user: SessionUser): Promise<void> {
      try {
        await services.storage.erasePrefix(getUserKeyPrefix(user.id));
      } finally {
        await removeCalendarCredentials(user);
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
        enqueue(async () => {
          const { session } = get();
          if (session.status !== 'ready' || !(await flushStorage())) return false;
          const { user } = session;
          const workspaceId = membership.workspace.id;
          if (workspaceId === session.appStore.getState().workspace.id) return true;

          const appStore = await createAppStore(services, {
            user,
            workspaceId,
            fetchMembership: async () => membership,
          });
          await cache.writeWorkspaceId(user.id, workspaceId);
          set({ session: { status: 'ready', user, appStore } });
          return true;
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
