import { randomUUID } from 'node:crypto';

import { disableNetwork } from 'firebase/firestore';

import { splitIntoBatches } from '../../src/domain/sync/splitIntoBatches';
import { buildEntry, buildProject, listRecords } from '../support/documents';
import { createAccount, createTeammate, seedDocuments } from '../support/emulatorClient';

function selectIncoming(_stored, incoming) {
  return incoming;
}

test('readDocument returns the current plan while the listeners are disconnected', async () => {
  const { clients, database, workspace } = await createAccount('solo_plus');
  await disableNetwork(clients.firestore);
  await seedDocuments({ workspaces: [{ ...workspace, plan: 'free' }] });

  const result = await database.readDocument({ collection: 'workspaces', id: workspace.id });

  expect(result).toMatchObject({ status: 'ok', data: { document: { plan: 'free' } } });
});

test("the rules accept a member's largest batch of entries on distinct projects", async () => {
  const { workspace } = await createAccount('team');
  const { database, user } = await createTeammate(workspace, { role: 'member' });
  const projects = Array.from({ length: 40 }, () =>
    buildProject({ id: randomUUID(), workspace_id: workspace.id, member_ids: [user.id] }),
  );
  await seedDocuments({ projects });
  const timeEntries = projects.map(({ id }) =>
    buildEntry({ workspace_id: workspace.id, user_id: user.id, project_id: id }),
  );
  const [, largestBatch] = splitIntoBatches(listRecords({ timeEntries }), 'member');

  const result = await database.writeDocuments(largestBatch, selectIncoming);

  expect(result.status).toBe('ok');
});

test('the server accepts a full batch of entries with the longest description', async () => {
  const { database, user } = await createAccount('solo_plus');
  const timeEntries = Array.from({ length: 300 }, () =>
    buildEntry({ workspace_id: user.id, user_id: user.id, description: '😀'.repeat(2000) }),
  );

  const result = await database.writeDocuments(listRecords({ timeEntries }), selectIncoming);

  expect(result.status).toBe('ok');
});
