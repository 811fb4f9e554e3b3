import {
  DOCUMENT_BUILDERS,
  WORKSPACE,
  listAllowedActors,
  seedDocument,
  seedOwnDocuments,
  setPlan,
  tryDelete,
  tryGet,
  tryList,
  tryOwnWrite,
  tryWrite,
} from './rulesFixture';

// Each test tries one operation as a signed-out user, a non-member, an invited, a removed and an
// ordinary member, an admin and the owner, and lists those who succeed.

const MEMBERS = ['member', 'admin', 'owner'];
const ADMINS = ['admin', 'owner'];
const COLLECTIONS = Object.keys(DOCUMENT_BUILDERS);
const SERVER_ONLY_COLLECTIONS = [
  'invitations',
  'signInCodes',
  'usageCounters',
  'revocations',
  'subscriptions',
  'purchaseOwners',
];

describe('reading', () => {
  test.each([
    ['workspaces', MEMBERS],
    ['members', MEMBERS],
    ['clients', MEMBERS],
    ['projects', MEMBERS],
    ['rates', ADMINS],
    ['todos', MEMBERS],
    ['timeEntries', MEMBERS],
    ['dashboards', ADMINS],
    ['externalCalendars', ['member']],
    ['externalEvents', ['member']],
    ['voiceCommands', ['member']],
  ])("the member's document in %s is readable by %j", async (collectionName, expected) => {
    const document = DOCUMENT_BUILDERS[collectionName]('member');
    await seedDocument(collectionName, document);

    expect(await listAllowedActors((actor) => tryGet(actor, collectionName, document.id))).toEqual(
      expected,
    );
  });

  test.each(['members', 'timeEntries'])(
    "the admin's document in %s is readable by admins only",
    async (collectionName) => {
      const document = DOCUMENT_BUILDERS[collectionName]('admin');
      await seedDocument(collectionName, document);

      expect(
        await listAllowedActors((actor) => tryGet(actor, collectionName, document.id)),
      ).toEqual(ADMINS);
    },
  );

  test.each([
    ['workspaces', []],
    ['members', ADMINS],
    ['clients', MEMBERS],
    ['projects', MEMBERS],
    ['rates', ADMINS],
    ['todos', MEMBERS],
    ['timeEntries', ADMINS],
    ['dashboards', ADMINS],
    ['externalCalendars', []],
    ['externalEvents', []],
    ['voiceCommands', []],
  ])("all of a workspace's %s can be listed by %j", async (collectionName, expected) => {
    expect(
      await listAllowedActors((actor) =>
        tryList(actor, collectionName, { workspace_id: WORKSPACE }),
      ),
    ).toEqual(expected);
  });

  test.each([
    ['timeEntries', MEMBERS],
    ['externalCalendars', ['member']],
    ['externalEvents', ['member']],
    ['voiceCommands', ['member']],
  ])("the member's %s can be listed by %j", async (collectionName, expected) => {
    const filters = { workspace_id: WORKSPACE, user_id: 'member' };

    expect(await listAllowedActors((actor) => tryList(actor, collectionName, filters))).toEqual(
      expected,
    );
  });

  test('a user lists their memberships of all workspaces', async () => {
    expect(
      await listAllowedActors((actor) => tryList(actor, 'members', { user_id: 'member' })),
    ).toEqual(['member']);
  });

  test('a removed member reads their membership, to detect the removal', async () => {
    expect(await tryGet('removed', 'members', 'agency_removed')).toBe('allowed');
  });

  test('a removed member cannot list their entries', async () => {
    expect(
      await tryList('removed', 'timeEntries', { workspace_id: WORKSPACE, user_id: 'removed' }),
    ).toBe('denied');
  });

  test.each(COLLECTIONS)('nobody lists %s without a filter', async (collectionName) => {
    expect(await listAllowedActors((actor) => tryList(actor, collectionName, {}))).toEqual([]);
  });

  test.each([
    ['clients', MEMBERS],
    ['projects', MEMBERS],
    ['rates', ADMINS],
    ['todos', MEMBERS],
    ['timeEntries', ADMINS],
    ['dashboards', ADMINS],
  ])('%s stay readable by %j after a downgrade to Free', async (collectionName, expected) => {
    await setPlan('free');

    expect(
      await listAllowedActors((actor) =>
        tryList(actor, collectionName, { workspace_id: WORKSPACE }),
      ),
    ).toEqual(expected);
  });

  test.each(['clients', 'projects', 'rates', 'todos', 'timeEntries', 'externalCalendars'])(
    'a transaction can read a missing document of %s',
    async (collectionName) => {
      expect(await tryGet('owner', collectionName, 'missing')).toBe('allowed');
    },
  );
});

describe.each([
  ['clients', ADMINS],
  ['projects', ADMINS],
  ['rates', ADMINS],
  ['todos', MEMBERS],
  ['timeEntries', MEMBERS],
  ['externalCalendars', MEMBERS],
])('writing %s', (collectionName, teamWriters) => {
  const writersByPlan = [
    ['free', []],
    ['solo_plus', ['owner']],
    ['solo_pro', ['owner']],
    ['team', teamWriters],
  ];

  test.each(writersByPlan)('on %s, %j can create their own', async (plan, expected) => {
    await setPlan(plan);

    expect(await listAllowedActors((actor) => tryOwnWrite(actor, collectionName))).toEqual(
      expected,
    );
  });

  test.each(writersByPlan)('on %s, %j can update their own', async (plan, expected) => {
    await setPlan(plan);
    await seedOwnDocuments(collectionName);

    expect(
      await listAllowedActors((actor) => tryOwnWrite(actor, collectionName, { updated_at: 2 })),
    ).toEqual(expected);
  });

  test("nobody creates one in someone else's name", async () => {
    const document = DOCUMENT_BUILDERS[collectionName]('colleague');

    expect(await listAllowedActors((actor) => tryWrite(actor, collectionName, document))).toEqual(
      [],
    );
  });
});

describe('ownership', () => {
  test.each(COLLECTIONS.filter((name) => name !== 'workspaces'))(
    "nobody updates someone else's document in %s",
    async (collectionName) => {
      const document = DOCUMENT_BUILDERS[collectionName]('colleague');
      await seedDocument(collectionName, document);

      expect(
        await listAllowedActors((actor) =>
          tryWrite(actor, collectionName, document, { updated_at: 2 }),
        ),
      ).toEqual([]);
    },
  );

  test.each(['clients', 'projects', 'rates', 'todos'])(
    "nobody takes over someone else's document in %s",
    async (collectionName) => {
      const document = DOCUMENT_BUILDERS[collectionName]('colleague');
      await seedDocument(collectionName, document);

      expect(
        await listAllowedActors((actor) =>
          tryWrite(actor, collectionName, document, { owner_id: actor }),
        ),
      ).toEqual([]);
    },
  );

  test('a document cannot move to another workspace of its owner', async () => {
    await seedOwnDocuments('clients');

    expect(await tryOwnWrite('nonMember', 'clients', { workspace_id: 'other' })).toBe('denied');
  });

  test.each(COLLECTIONS)('nobody deletes a document of %s', async (collectionName) => {
    const document = DOCUMENT_BUILDERS[collectionName]('owner');
    await seedDocument(collectionName, document);

    expect(
      await listAllowedActors((actor) => tryDelete(actor, collectionName, document.id)),
    ).toEqual([]);
  });
});

describe('documents that the server creates', () => {
  test.each(['dashboards', 'externalEvents', 'voiceCommands'])(
    'nobody creates %s',
    async (collectionName) => {
      expect(await listAllowedActors((actor) => tryOwnWrite(actor, collectionName))).toEqual([]);
    },
  );

  test.each([
    ['dashboards', 'team', []],
    ['externalEvents', 'team', MEMBERS],
    ['externalEvents', 'solo_plus', ['owner']],
    ['externalEvents', 'free', []],
    ['voiceCommands', 'team', MEMBERS],
  ])('own %s on %s can be updated by %j', async (collectionName, plan, expected) => {
    await setPlan(plan);
    await seedOwnDocuments(collectionName);

    expect(
      await listAllowedActors((actor) => tryOwnWrite(actor, collectionName, { updated_at: 2 })),
    ).toEqual(expected);
  });

  test.each(['free', 'team'])(
    "on %s, only the owner changes the workspace's settings",
    async (plan) => {
      await setPlan(plan);

      expect(
        await listAllowedActors((actor) =>
          tryOwnWrite(actor, 'workspaces', { plan, currency: 'USD' }),
        ),
      ).toEqual(['owner']);
    },
  );

  test('nobody writes a plan', async () => {
    await setPlan('free');

    expect(
      await listAllowedActors((actor) => tryOwnWrite(actor, 'workspaces', { plan: 'team' })),
    ).toEqual([]);
  });

  test('nobody creates a workspace', async () => {
    expect(
      await listAllowedActors((actor) =>
        tryOwnWrite(actor, 'workspaces', { id: actor, workspace_id: actor, owner_id: actor }),
      ),
    ).toEqual([]);
  });

  test('nobody writes their own role or status', async () => {
    expect(
      await listAllowedActors((actor) =>
        tryOwnWrite(actor, 'members', { role: 'owner', status: 'active' }),
      ),
    ).toEqual([]);
  });

  test.each(SERVER_ONLY_COLLECTIONS)('nobody reads %s', async (collectionName) => {
    await seedDocument(collectionName, { id: 'document1', workspace_id: WORKSPACE });

    expect(await listAllowedActors((actor) => tryGet(actor, collectionName, 'document1'))).toEqual(
      [],
    );
  });

  test.each(SERVER_ONLY_COLLECTIONS)('nobody writes %s', async (collectionName) => {
    expect(
      await listAllowedActors((actor) =>
        tryWrite(actor, collectionName, { id: actor, workspace_id: WORKSPACE }),
      ),
    ).toEqual([]);
  });
});

describe("after a revocation, the member's unverified token", () => {
  beforeEach(() => seedDocument('revocations', { id: 'member' }));

  test('cannot read the workspace', async () => {
    expect(await listAllowedActors((actor) => tryGet(actor, 'workspaces', WORKSPACE))).toEqual(
      ADMINS,
    );
  });

  test('cannot create an entry', async () => {
    expect(await listAllowedActors((actor) => tryOwnWrite(actor, 'timeEntries'))).toEqual(ADMINS);
  });
});
