import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Services } from '../services';
import { createFirebaseAuthentication } from './firebaseAuthentication';
import { createFirebaseCallFunction } from './firebaseCallFunction';
import { createFirestoreDatabase } from './firestoreDatabase';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<Services, 'auth' | 'callFunction' | 'database'> {
  return {
    auth: createFirebaseAuthentication(clients.auth),
    callFunction: createFirebaseCallFunction(clients.functions),
    database: createFirestoreDatabase(clients.firestore),
  };
}
