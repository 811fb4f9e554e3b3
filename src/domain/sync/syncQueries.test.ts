import { indexes } from '../../../firestore.indexes.json';
import { buildMember } from '../../../test/support/documents';
import { createDocumentTables } from '../tables/documentTables';
import { listSyncQueries } from './syncQueries';

const ADMIN_QUERIES = listSyncQueries(buildMember({ role: 'admin' }));
const QUERIES = [...ADMIN_QUERIES, ...listSyncQueries(buildMember({ role: 'member' }))];

/** The emulator needs no indexes, so only production would reveal a missing one. */
const INDEX_NAMES = indexes.map(
  ({ collectionGroup, fields }) =>
    `${collectionGroup}: ${fields.map(({ fieldPath }) => fieldPath).join(', ')}`,
);

test("an admin's queries cover every collection but the workspace itself", () => {
  const collections = ['workspaces', ...ADMIN_QUERIES.map(({ collection }) => collection)];

  expect(collections).toEqual(Object.keys(createDocumentTables()));
});

test.each(QUERIES.filter(({ userId }) => userId === null))(
  'the query of all $collection has an index',
  ({ collection }) => {
    expect(INDEX_NAMES).toContain(`${collection}: workspace_id, synced_at`);
  },
);

test.each(QUERIES.filter(({ userId }) => userId !== null))(
  "the query of one user's $collection has an index",
  ({ collection }) => {
    expect(INDEX_NAMES).toContain(`${collection}: workspace_id, user_id, synced_at`);
  },
);
