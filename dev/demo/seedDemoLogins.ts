import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection } from '../../functions/src/platform/documents';
import {
  DEMO_LOGINS,
  DEMO_PASSWORD,
  getDemoEmail,
  getDemoUserId,
  type DemoLogin,
} from './demoLogins';
import { buildLoginRecords } from './loginRecords';

async function seedLoginIfMissing(login: DemoLogin): Promise<void> {
  const uid = getDemoUserId(login.name);
  const email = getDemoEmail(login.name);
  const { users } = await getAuth().getUsers([{ uid }, { email }]);
  if (users.length > 0) return;

  const batch = getFirestore().batch();
  for (const { collection, document } of buildLoginRecords(login, Date.now())) {
    batch.set(getCollection(collection).doc(document.id), document);
  }
  await batch.commit();
  // Created last, so that an interrupted run seeds this login again.
  await getAuth().createUser({ uid, email, emailVerified: true, password: DEMO_PASSWORD });
}

/** Creates the test logins that the emulators in `emulatorEnvironment` do not have yet. */
export async function seedDemoLogins(emulatorEnvironment: Record<string, string>): Promise<void> {
  // firebase-admin takes emulator addresses only from the environment.
  Object.assign(process.env, emulatorEnvironment);
  const app = initializeApp();
  try {
    await Promise.all(DEMO_LOGINS.map(seedLoginIfMissing));
  } finally {
    await deleteApp(app);
  }
}
