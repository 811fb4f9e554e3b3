import type { Firestore } from 'firebase/firestore';

import type { RemoteDatabase } from '../sync/remoteDatabase';

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  return { firestore };
}
