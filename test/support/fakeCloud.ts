import type { Role } from '../../src/domain/documents/member';
import type { Plan } from '../../src/domain/plans/entitlements';
import {
  TEST_NOW,
  buildMember,
  buildWorkspace,
  listRecords,
  type DocumentLists,
} from './documents';
import { FakeServer, createFakeDatabase } from './fakeDatabase';
import { createFakeServices, type FakeServices } from './fakeServices';
import { launchDevice } from './syncDevice';

/** Enough rounds for a flush, the edit that its snapshot causes on another device, and so on. */
const SETTLE_ROUND_COUNT = 5;

/** `setImmediate` stays real, because awaiting it is the fastest way to drain all promises. */
export function installFakeClock(): void {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ['setImmediate', 'nextTick'] });
}

/** Advances the fake clock by `durationMs`, and runs the work that is then due. */
export async function settleSync(durationMs = 0): Promise<void> {
  jest.advanceTimersByTime(durationMs);
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    jest.advanceTimersByTime(1);
    await new Promise((resolve) => setImmediate(resolve));
  }
}

interface CloudOptions extends DocumentLists {
  plan?: Plan;
  role?: Role;
}

/** Creates the workspace of `TEST_USER` on a fake server, to which devices can be added. */
export function createFakeCloud(options: CloudOptions = {}) {
  const { plan = 'solo_plus', role = 'owner', ...documents } = options;
  const membership = { workspace: buildWorkspace({ plan }), member: buildMember({ role }) };
  const server = new FakeServer();
  const pushDocuments = (lists: DocumentLists) => server.commit(listRecords(lists));
  pushDocuments({ workspaces: [membership.workspace], members: [membership.member] });
  pushDocuments(documents);

  const createServices = () => ({ ...createFakeServices(), database: createFakeDatabase(server) });

  async function addDevice(services: FakeServices = createServices()) {
    const device = await launchDevice(services, membership);
    await settleSync();
    return {
      ...device,
      async setOnline(isOnline: boolean) {
        services.database.setReachable(isOnline);
        services.connectivity.setOnline(isOnline);
        await settleSync();
      },
    };
  }

  function restartDevice(device: Awaited<ReturnType<typeof addDevice>>) {
    device.engine.stop();
    return addDevice(device.services);
  }

  return { server, pushDocuments, createServices, addDevice, restartDevice };
}

export async function createSyncedDevice(options?: CloudOptions) {
  const cloud = createFakeCloud(options);
  const device = await cloud.addDevice();
  return { cloud, device, server: cloud.server, database: device.services.database };
}
