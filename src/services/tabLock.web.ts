// Each tab keeps its own copy of the partitions in memory, so two of them would overwrite each
// other's entries. A tab holds this lock until its page unloads: no write can follow the release.

const LOCK_NAME = 'daystint/activeTab';

const channel = new BroadcastChannel(LOCK_NAME);

function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

/** Resolves to whether the lock was free, and is now held by this tab. */
export function tryAcquireTabLock(): Promise<boolean> {
  return requestLock({ ifAvailable: true });
}

/** Asks the tab that holds the lock to unload, and resolves once this tab holds it. */
export async function takeOverTabLock(): Promise<void> {
  const request = requestLock({});
  channel.postMessage('takeover');
  await request;
}

/** Calls `listener` when another tab asks for the lock. Returns an unsubscribe function. */
export function subscribeToTakeovers(listener: () => void): () => void {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
