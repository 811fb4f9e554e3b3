import {
  buildClient,
  buildEntry,
  buildMember,
  buildRate,
  buildWorkspace,
  listRecords,
} from '../../test/support/documents';
import { createFakeServices } from '../../test/support/fakeServices';
import { buildListingReply, buildStudioMembership } from '../../test/support/teamFixtures';
import { createErasableStorage } from '../services/storage/erasableStorage';
import { getSyncPreference } from '../services/storage/syncPreference';
import { createSessionStore } from './createSessionStore';
import { selectPreference } from './preferences';
import { DIRECTORY_PREFERENCE } from './workspaceDirectory';

const PERSONAL = { workspace: buildWorkspace(), member: buildMember() };
const STUDIO_ADMIN = buildStudioMembership({ role: 'admin' });

function drainPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function launchSession(teamMembership = null) {
  const services = createFakeServices();
  const { handlers } = services.functions;
  handlers.ensureWorkspace = () => ({ status: 'ok', data: { ...PERSONAL, teamMembership } });
  const sessionStore = createSessionStore(
    { ...services, storage: createErasableStorage(services.storage) },
    () => ({ name: 'My workspace', currency: 'EUR', time_zone: 'UTC', week_start: 1 }),
  );
  const session = sessionStore.getState();
  session.start();
  await drainPromises();

  const getAppState = () => sessionStore.getState().session.appStore.getState();
  return {
    ...session,
    services,
    getAppState,
    getDirectory: () => selectPreference(getAppState(), DIRECTORY_PREFERENCE),
    readStorage: () => [...services.storage.values.values()].join(),
    receiveListing(memberships) {
      handlers.listWorkspaces = () => buildListingReply({ memberships });
      return session.refreshDirectory();
    },
  };
}

/** Stores an admin's documents in the studio, and returns to the personal workspace. */
async function launchWithClosedStudio() {
  const app = await launchSession(STUDIO_ADMIN);
  await app.getAppState().putDocuments(
    listRecords({
      rates: [buildRate('ada', 90, { workspace_id: 'studio' })],
      timeEntries: [
        buildEntry({ workspace_id: 'studio', user_id: 'ada', description: 'Payroll' }),
        buildEntry({ workspace_id: 'studio', description: 'Own work' }),
      ],
    }),
  );
  await app.getAppState().setPreference(getSyncPreference('studio'), { lastSyncAt: 1 });
  await app.switchToPersonalWorkspace();
  return app;
}

describe('a first sign-in with a team', () => {
  test('opens the team', async () => {
    const app = await launchSession(STUDIO_ADMIN);

    expect(app.getAppState().workspace.name).toBe('Studio');
  });

  test('lists the personal workspace', async () => {
    const app = await launchSession(STUDIO_ADMIN);

    expect(app.getDirectory().items).toMatchObject([{ workspace: { name: 'My workspace' } }]);
  });
});

describe('switchWorkspace', () => {
  test('shows no document of the previous workspace', async () => {
    const app = await launchSession();
    await app.getAppState().putDocuments(listRecords({ clients: [buildClient()] }));

    await app.switchWorkspace(STUDIO_ADMIN);

    expect(app.getAppState().tables.clients.list()).toEqual([]);
  });

  test('replaces a stored removal with a later membership', async () => {
    const app = await launchSession(buildStudioMembership({ status: 'removed' }));
    await app.switchToPersonalWorkspace();

    await app.switchWorkspace(buildStudioMembership({ updated_at: 2 }));

    expect(app.getAppState().member.status).toBe('active');
  });
});

describe('refreshDirectory', () => {
  test('keeps a name that has not uploaded', async () => {
    const app = await launchSession();
    app
      .getAppState()
      .applyChanges([
        { type: 'update', collection: 'workspaces', id: 'user1', fields: { name: 'Solo' } },
      ]);
    await app.switchWorkspace(STUDIO_ADMIN);

    await app.receiveListing([PERSONAL]);

    expect(app.getDirectory().items).toMatchObject([{ workspace: { name: 'Solo' } }]);
  });

  test('ignores a reply that was requested before a switch', async () => {
    const app = await launchSession();
    let sendReply;
    app.services.functions.handlers.listWorkspaces = () =>
      new Promise((resolve) => {
        sendReply = resolve;
      });
    const refresh = app.refreshDirectory();
    await app.switchWorkspace(STUDIO_ADMIN);

    sendReply(buildListingReply());
    await refresh;

    expect(app.readStorage()).not.toContain('"status":"removed"');
  });

  test.each([
    ['removal', []],
    ['demotion', [buildStudioMembership({ updated_at: 2 })]],
  ])("erases a closed workspace's rates and colleagues' entries after a %s", async (_, others) => {
    const app = await launchWithClosedStudio();

    await app.receiveListing([PERSONAL, ...others]);

    expect(app.readStorage()).not.toMatch(/hourly_rate|Payroll/);
  });

  test("keeps the user's own entries after a removal", async () => {
    const app = await launchWithClosedStudio();

    await app.receiveListing([PERSONAL]);

    expect(app.readStorage()).toContain('Own work');
  });

  test('resets the sync state of an erased workspace', async () => {
    const app = await launchWithClosedStudio();

    await app.receiveListing([PERSONAL]);

    expect(selectPreference(app.getAppState(), getSyncPreference('studio'))).toEqual({});
  });

  test('erases nothing while the user is still an admin', async () => {
    const app = await launchWithClosedStudio();

    await app.receiveListing([PERSONAL, STUDIO_ADMIN]);

    expect(app.readStorage()).toContain('Payroll');
  });
});
