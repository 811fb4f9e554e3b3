import type { CollectionName, DocumentKey } from '../documents/collections';
import { isAdminRole, type Member } from '../documents/member';
import type { DocumentTables } from '../tables/documentTables';

/** The documents of one collection in one workspace. A null `userId` selects those of all users. */
export interface SyncQuery {
  collection: CollectionName;
  workspaceId: string;
  userId: string | null;
}

type ReadScope = 'all' | 'own' | 'none';

/**
 * What a device mirrors for each role, besides the workspace and its user's member document.
 * It must not exceed what `firestore.rules` lets that role read.
 */
const READ_SCOPES: { collection: CollectionName; admin: ReadScope; member: ReadScope }[] = [
  { collection: 'members', admin: 'all', member: 'none' },
  { collection: 'clients', admin: 'all', member: 'all' },
  { collection: 'projects', admin: 'all', member: 'all' },
  { collection: 'rates', admin: 'all', member: 'none' },
  { collection: 'todos', admin: 'all', member: 'all' },
  { collection: 'timeEntries', admin: 'all', member: 'own' },
  { collection: 'dashboards', admin: 'all', member: 'none' },
  { collection: 'externalCalendars', admin: 'own', member: 'own' },
  { collection: 'externalEvents', admin: 'own', member: 'own' },
  { collection: 'voiceCommands', admin: 'own', member: 'own' },
];

export function getAccessLevel(member: Member): 'admin' | 'member' | 'none' {
  if (member.status !== 'active') return 'none';
  return isAdminRole(member.role) ? 'admin' : 'member';
}

export function listSyncQueries(member: Member): SyncQuery[] {
  const accessLevel = getAccessLevel(member);
  if (accessLevel === 'none') return [];
  return READ_SCOPES.filter((scopes) => scopes[accessLevel] !== 'none').map((scopes) => ({
    collection: scopes.collection,
    workspaceId: member.workspace_id,
    userId: scopes[accessLevel] === 'own' ? member.user_id : null,
  }));
}

/** Returns the documents in `tables` that only an admin may hold, unless `member` is one. */
export function listForbiddenKeys(member: Member, tables: DocumentTables): DocumentKey[] {
  if (getAccessLevel(member) === 'admin') return [];
  return READ_SCOPES.filter((scopes) => scopes.admin !== scopes.member).flatMap(({ collection }) =>
    tables[collection]
      .listIncludingTombstones()
      .filter((document) => !('user_id' in document && document.user_id === member.user_id))
      .map(({ id }) => ({ collection, id })),
  );
}
