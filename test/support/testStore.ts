import type { Role } from '../../src/domain/documents/member';
import type { Workspace } from '../../src/domain/documents/workspace';
import type { Plan } from '../../src/domain/plans/entitlements';
import { createAppStore } from '../../src/store/createAppStore';
import {
  TEST_USER,
  WORKSPACE_ID,
  buildMember,
  buildWorkspace,
  listRecords,
  type DocumentLists,
} from './documents';
import { createFakeServices, type FakeServices } from './fakeServices';

export interface TestWorkspaceOptions extends DocumentLists {
  /** Pass the services of an earlier store to restart on the same device. */
  services?: FakeServices;
  plan?: Plan;
  role?: Role;
  workspace?: Partial<Workspace>;
  preferences?: Record<string, unknown>;
}

/** Opens the store of `TEST_USER` as a launch does, with history not yet loaded. */
export async function openTestStore(options: TestWorkspaceOptions = {}) {
  const {
    services = createFakeServices(),
    plan = 'free',
    role = 'owner',
    workspace,
    preferences = {},
    ...documents
  } = options;
  const store = await createAppStore(services, {
    user: TEST_USER,
    workspaceId: WORKSPACE_ID,
    fetchMembership: async () => ({
      workspace: buildWorkspace({ plan, ...workspace }),
      member: buildMember({ role }),
    }),
  });
  await store.getState().putDocuments(listRecords(documents));
  for (const [key, value] of Object.entries(preferences)) {
    await store.getState().setPreference({ key, defaultValue: value }, value);
  }
  return { store, services };
}

/** Opens the store of `TEST_USER` with all history loaded. */
export async function createTestStore(options: TestWorkspaceOptions = {}) {
  const { store, services } = await openTestStore(options);
  await store.getState().loadHistory();
  return { store, services, tables: store.getState().tables };
}
