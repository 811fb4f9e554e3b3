import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { emulators } from '../firebase.dev.json';
import type { FirebaseClients } from '../src/services/firebase/firebaseServices';

export const EMULATOR_OPTIONS = { projectId: 'demo-daystint', apiKey: 'demo-key' };

export function connectEmulators(clients: FirebaseClients, host: string): void {
  connectAuthEmulator(clients.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(clients.functions, host, emulators.functions.port);
}

export function getEmulatorDashboardUrl(host: string): string {
  const { projectId } = EMULATOR_OPTIONS;
  return `http://${host}:${emulators.functions.port}/${projectId}/us-central1/getDashboard`;
}
