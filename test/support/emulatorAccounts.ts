import { randomUUID } from 'node:crypto';

import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { EMULATOR_OPTIONS, connectEmulators } from '../../dev/emulators';
import { getCollection } from '../../functions/src/platform/documents';
import { ENSURE_WORKSPACE } from '../../src/domain/callables/ensureWorkspace';
import type { CollectionName } from '../../src/domain/documents/collections';
import type { Member } from '../../src/domain/documents/member';
import type { Workspace } from '../../src/domain/documents/workspace';
import type { Plan } from '../../src/domain/plans/entitlements';
import { createFirebaseServices } from '../../src/services/firebase/firebaseServices';
import { buildMember, listRecords, type DocumentLists } from './documents';

export const TEST_PASSWORD = 'correct horse';
export const WORKSPACE_DEFAULTS = {
  name: 'My workspace',
  currency: 'EUR',
  time_zone: 'UTC',
  week_start: 1,
};

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error(
    'FIRESTORE_EMULATOR_HOST is not set; use the npm script, which starts the emulators',
  );
}
initializeAdminApp({ projectId: EMULATOR_OPTIONS.projectId });

export async function disconnectFromEmulators() {
  await Promise.all(getApps().map(deleteApp));
  await getAdminFirestore().terminate();
}

/** Returns the app's real Firebase services, signed out and connected to the emulators. */
export function createEmulatorClient() {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const clients = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(clients, '127.0.0.1');
  return { ...createFirebaseServices(clients), clients };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Writes documents as the server does, past the security rules. */
export async function seedDocuments(documents: DocumentLists) {
  await Promise.all(
    listRecords(documents).map(({ collection, document }) =>
      getCollection(collection).doc(document.id).set(document),
    ),
  );
}

/** Reads the server's version of a document, past the security rules. */
export async function readDocument(collection: CollectionName, { id }: { id: string }) {
  return (await getCollection(collection).doc(id).get()).data();
}

/** Signs up a new user whose personal workspace is on `plan`. */
export async function createAccount(plan: Plan = 'free') {
  const client = createEmulatorClient();
  const email = createEmail();
  await client.auth.signUp(email, TEST_PASSWORD);
  // The first call also starts the emulator's runtime.
  const result = await client.callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS, {
    timeoutMs: 60_000,
  });
  if (result.status === 'failed')
    throw new Error(`ensureWorkspace failed with reason ${result.reason}`);
  const { data } = result;
  const workspace = { ...data.workspace, plan };
  await seedDocuments({ workspaces: [workspace] });
  return { ...client, user: { id: workspace.owner_id, email }, workspace, member: data.member };
}

/** Signs up a new user and adds them to `workspace`. */
export async function createTeammate(workspace: Workspace, memberFields: Partial<Member>) {
  const account = await createAccount();
  const member = buildMember({
    workspace_id: workspace.id,
    user_id: account.user.id,
    invite_email: account.user.email,
    ...memberFields,
  });
  await seedDocuments({ members: [member] });
  return { ...account, workspace, member };
}
