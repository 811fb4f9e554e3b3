import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore';

import {
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  buildRate,
  buildSyncFields,
  buildTodo,
  buildWorkspace,
} from '../support/documents';

// Each actor's name is also their user id.
const MEMBERSHIPS = {
  invited: { role: 'admin', status: 'invited' },
  removed: { role: 'admin', status: 'removed' },
  member: { role: 'member', status: 'active' },
  admin: { role: 'admin', status: 'active' },
  owner: { role: 'owner', status: 'active' },
};
const ACTORS = ['signedOut', 'nonMember', ...Object.keys(MEMBERSHIPS)];

export const WORKSPACE = 'agency';

const inWorkspace = { workspace_id: WORKSPACE };

/** For each collection, builds a valid document that `userId` owns. */
export const DOCUMENT_BUILDERS = {
  workspaces: () => buildWorkspace({ id: WORKSPACE, owner_id: 'owner', plan: 'team' }),
  members: (userId) => buildMember({ ...inWorkspace, user_id: userId, ...MEMBERSHIPS[userId] }),
  clients: (userId) => buildClient({ ...inWorkspace, id: `client-${userId}`, owner_id: userId }),
  projects: (userId) => buildProject({ ...inWorkspace, id: `project-${userId}`, owner_id: userId }),
  rates: (userId) => buildRate(`project-${userId}`, 90, { ...inWorkspace, owner_id: userId }),
  todos: (userId) =>
    buildTodo({ ...inWorkspace, id: `todo-${userId}`, owner_id: userId, project_id: 'assigned' }),
  timeEntries: (userId) => buildEntry({ ...inWorkspace, id: `${userId}_entry`, user_id: userId }),
  dashboards: (userId) => ({
    ...buildSyncFields(`token-${userId}`),
    ...inWorkspace,
    owner_id: userId,
    project_id: 'assigned',
    share_token: `token-${userId}`,
    widgets: ['hours'],
    revoked: false,
  }),
  externalCalendars: (userId) => ({
    ...buildSyncFields(`${userId}_${WORKSPACE}_google`),
    ...inWorkspace,
    user_id: userId,
    provider: 'google',
    calendar_ids: ['primary'],
    last_sync_at: null,
    status: 'ok',
    error: null,
  }),
  externalEvents: (userId) => ({
    ...buildSyncFields(`${userId}_event`),
    ...inWorkspace,
    user_id: userId,
    provider: 'google',
    calendar_id: 'primary',
    provider_event_id: 'event1',
    etag: 'etag1',
    title: 'Standup',
    start: 0,
    end: 900_000,
    project_id: null,
    locked: true,
  }),
  voiceCommands: (userId) => ({
    ...buildSyncFields(`${userId}_command`),
    ...inWorkspace,
    user_id: userId,
    created_at: 1,
    transcript: 'Stop the timer',
    actions: [],
    status: 'proposed',
  }),
};

let environment;
const databases = {};

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-daystint-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  for (const actor of ACTORS) {
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor);
    databases[actor] = context.firestore();
  }
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedRecords([
    ['workspaces', DOCUMENT_BUILDERS.workspaces()],
    ...Object.keys(MEMBERSHIPS).map((userId) => ['members', DOCUMENT_BUILDERS.members(userId)]),
    ['projects', buildProject({ ...inWorkspace, id: 'assigned', member_ids: ACTORS })],
    ['projects', buildProject({ ...inWorkspace, id: 'unassigned' })],
    // The non-member owns a Team workspace of their own.
    ['workspaces', buildWorkspace({ id: 'other', owner_id: 'nonMember', plan: 'team' })],
    ['members', buildMember({ workspace_id: 'other', user_id: 'nonMember' })],
  ]);
});

afterAll(() => environment.cleanup());

function buildStoredData({ sync_error: _syncError, ...fields }) {
  return { ...fields, synced_at: serverTimestamp() };
}

function seedRecords(records) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    for (const [collectionName, document] of records) {
      batch.set(doc(database, collectionName, document.id), buildStoredData(document));
    }
    return batch.commit();
  });
}

export function seedDocument(collectionName, document) {
  return seedRecords([[collectionName, document]]);
}

/** Stores one document of `collectionName` for each actor. */
export function seedOwnDocuments(collectionName) {
  return seedRecords(
    ACTORS.map((actor) => [collectionName, DOCUMENT_BUILDERS[collectionName](actor)]),
  );
}

export function setPlan(plan) {
  return seedDocument('workspaces', { ...DOCUMENT_BUILDERS.workspaces(), plan });
}

async function getAccessResult(operation) {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}

export function tryGet(actor, collectionName, id) {
  return getAccessResult(getDoc(doc(databases[actor], collectionName, id)));
}

export function tryList(actor, collectionName, filters) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getAccessResult(
    getDocs(query(collection(databases[actor], collectionName), ...constraints)),
  );
}

export function tryDelete(actor, collectionName, id) {
  return getAccessResult(deleteDoc(doc(databases[actor], collectionName, id)));
}

export function tryWrite(actor, collectionName, document, overrides = {}) {
  const data = { ...buildStoredData(document), ...overrides };
  return getAccessResult(setDoc(doc(databases[actor], collectionName, data.id), data));
}

/** Writes the valid document that `actor` owns, with `overrides`. */
export function tryOwnWrite(actor, collectionName, overrides = {}) {
  return tryWrite(actor, collectionName, DOCUMENT_BUILDERS[collectionName](actor), overrides);
}

/** Returns the actors for whom `tryOperation` is allowed, from the least to the most privileged. */
export async function listAllowedActors(tryOperation) {
  const results = await Promise.all(ACTORS.map((actor) => tryOperation(actor)));
  return ACTORS.filter((_, index) => results[index] === 'allowed');
}
