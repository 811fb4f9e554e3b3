import { FIELD_SCHEMAS } from '../../src/domain/documents/collections';
import { TEST_NOW } from '../../test/support/documents';
import { DEMO_LOGINS } from './demoLogins';
import { buildLoginRecords } from './loginRecords';

const RECORDS = DEMO_LOGINS.flatMap((login) => buildLoginRecords(login, TEST_NOW));

function listDocuments(collection, workspaceId?) {
  return RECORDS.filter((record) => record.collection === collection)
    .map(({ document }) => document)
    .filter((document) => !workspaceId || document.workspace_id === workspaceId);
}

test.each(['workspaces', 'clients', 'projects', 'rates', 'todos', 'timeEntries'])(
  'buildLoginRecords returns %s that pass their schema',
  (collection) => {
    const schema = FIELD_SCHEMAS[collection].loose().array().nonempty();

    expect(schema.safeParse(listDocuments(collection)).error).toBeUndefined();
  },
);

test('buildLoginRecords gives every document of every login its own path', () => {
  const paths = RECORDS.map(({ collection, document }) => `${collection}/${document.id}`);

  expect(new Set(paths).size).toBe(paths.length);
});

test.each([
  ['demo-free', 1, 'clients'],
  ['demo-free-full', 1, 'clients'],
  ['demo-free-full', 10, 'projects'],
  ['demo-pro-empty', 0, 'clients'],
])('buildLoginRecords gives workspace %s %i %s', (workspaceId, expectedCount, collection) => {
  expect(listDocuments(collection, workspaceId)).toHaveLength(expectedCount);
});

test('buildLoginRecords gives the team an owner, an admin and two members', () => {
  const roles = listDocuments('members', 'demo-owner').map(({ role }) => role);

  expect(roles).toEqual(['owner', 'admin', 'member', 'member']);
});
