import { setTimeout as delay } from 'node:timers/promises';

import { deleteApp } from 'firebase/app';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';

import { emulators } from '../../firebase.dev.json';
import type { Member } from '../../src/domain/documents/member';
import type { Workspace } from '../../src/domain/documents/workspace';
import { TEST_PASSWORD, createEmulatorClient } from './emulatorAccounts';
import { createFakeConnectivity } from './fakeServices';
import { FakeStorage } from './fakeStorage';
import { startOutageProxy } from './outageProxy';
import { launchDevice } from './syncDevice';

// The SDK logs each failed connection and refused write, which these devices trigger on purpose.
setLogLevel('silent');

export async function waitUntil(isDone: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms on ${isDone}`);
    await delay(1);
  }
}

/** Signs `membership`'s user in on a new device with its own Firebase client, and waits for sync. */
export async function signInDevice(membership: { workspace: Workspace; member: Member }) {
  const client = createEmulatorClient();
  const { firestore } = client.clients;
  const proxy = await startOutageProxy(emulators.firestore.port);
  connectFirestoreEmulator(firestore, proxy.host, proxy.port);
  await client.auth.signIn(membership.member.invite_email, TEST_PASSWORD);

  const services = {
    ...client,
    storage: new FakeStorage(),
    connectivity: createFakeConnectivity(),
  };
  const device = await launchDevice(services, membership);
  await waitUntil(() => device.getSyncState().lastSyncAt);

  return {
    ...device,
    firestore,
    /** Cuts or restores the connection to Firestore, and reports that as a phone does. */
    setOnline(isOnline: boolean) {
      proxy.setBlocked(!isOnline);
      services.connectivity.setOnline(isOnline);
    },
    async shutDown() {
      device.engine.stop();
      await deleteApp(firestore.app);
      proxy.setBlocked(true);
    },
  };
}
