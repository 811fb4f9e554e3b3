import type { Client } from '../documents/client';
import type { Project } from '../documents/project';

/** Two names repeat each other when their keys are equal: trimmed, and ignoring case. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Returns the client, archived or not, that `name` repeats. */
export function findClientByName(clients: readonly Client[], name: string): Client | undefined {
  const nameKey = getNameKey(name);
  return clients.find((client) => getNameKey(client.name) === nameKey);
}

/** Returns the project of `clientId`, archived or not, that `name` repeats. */
export function findProjectByName(
  projects: readonly Project[],
  name: string,
  clientId: string | null,
): Project | undefined {
  const nameKey = getNameKey(name);
  return projects.find(
    (project) => project.client_id === clientId && getNameKey(project.name) === nameKey,
  );
}
