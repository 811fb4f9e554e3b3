import { buildProject } from '../support/documents';
import {
  DOCUMENT_BUILDERS,
  seedDocument,
  seedOwnDocuments,
  setPlan,
  tryOwnWrite,
} from './rulesFixture';

describe('field validation', () => {
  test.each([
    ['timeEntries', 'a running timer', { end: null }],
    ['timeEntries', 'exactly 1 minute', { start: 0, end: 60_000 }],
    ['timeEntries', 'exactly 24 hours', { start: 0, end: 86_400_000 }],
    ['timeEntries', '2,000 accented characters', { description: 'ü'.repeat(2000) }],
    ['timeEntries', '2,000 emoji', { description: '😀'.repeat(2000) }],
    ['timeEntries', 'a task id of 256 characters', { task_id: 'a'.repeat(256) }],
    ['timeEntries', 'a tombstone', { deleted_at: 5 }],
    ['clients', 'a name of 80 characters', { name: 'a'.repeat(80) }],
    ['clients', 'a billed date', { billed_through: '2027-01-31' }],
    ['projects', 'a fractional budget', { budget_hours: 7.5 }],
    ['rates', 'a rate of zero', { hourly_rate: [{ effective_from: null, amount: 0 }] }],
    ['rates', 'an empty history', { hourly_rate: [] }],
  ])('%s accepts %s', async (collectionName, _description, fields) => {
    expect(await tryOwnWrite('owner', collectionName, fields)).toBe('allowed');
  });

  test.each([
    ['timeEntries', 'less than 1 minute', { start: 0, end: 59_999 }],
    ['timeEntries', 'more than 24 hours', { start: 0, end: 86_400_001 }],
    ['timeEntries', '2,001 characters', { description: 'a'.repeat(2001) }],
    ['timeEntries', "another user's id prefix", { id: 'member_entry' }],
    ['timeEntries', 'a task id of 257 characters', { task_id: 'a'.repeat(257) }],
    ['timeEntries', 'an unknown source', { source: 'robot' }],
    ['timeEntries', 'a synced_at from the device', { synced_at: new Date(0) }],
    ['timeEntries', 'the local sync_error field', { sync_error: null }],
    ['clients', 'an empty name', { name: '' }],
    ['clients', 'a name of 81 characters', { name: 'a'.repeat(81) }],
    ['clients', 'a rate, which members could read', { default_rate: 90 }],
    ['projects', 'a colour that is not hex', { color: 'red' }],
    ['projects', 'a budget of zero', { budget_hours: 0 }],
    ['projects', 'an unknown status', { status: 'paused' }],
    ['rates', 'a negative rate', { hourly_rate: [{ effective_from: null, amount: -1 }] }],
    ['rates', 'a negative price', { fixed_price: -1 }],
    ['rates', "another workspace's id prefix", { id: 'other_project1' }],
    ['todos', 'a title of 201 characters', { title: 'a'.repeat(201) }],
    ['externalCalendars', 'a token', { refresh_token: 'secret' }],
    ['externalCalendars', "another user's id", { id: 'member_agency_google' }],
    ['workspaces', 'a currency that is not a code', { currency: 'euro' }],
    ['workspaces', 'a new owner', { owner_id: 'admin' }],
    ['workspaces', 'a tombstone', { deleted_at: 5 }],
  ])('%s refuses %s', async (collectionName, _description, fields) => {
    expect(await tryOwnWrite('owner', collectionName, fields)).toBe('denied');
  });

  test.each([
    ['timeEntries', 'a replay with the stored updated_at', { updated_at: 1 }, 'allowed'],
    ['timeEntries', 'an earlier updated_at', { updated_at: 0 }, 'denied'],
    ['externalEvents', 'a new title', { title: 'Planning' }, 'allowed'],
    ['externalEvents', 'an unlocked result', { locked: false }, 'denied'],
    ['externalEvents', 'a new etag', { etag: 'etag2' }, 'denied'],
    ['voiceCommands', 'a new status', { status: 'applied' }, 'allowed'],
    ['voiceCommands', 'a new transcript', { transcript: 'Start the timer' }, 'denied'],
  ])('updating %s with %s (%j) is %s', async (collectionName, _description, fields, expected) => {
    await seedOwnDocuments(collectionName);

    expect(await tryOwnWrite('owner', collectionName, fields)).toBe(expected);
  });

  test('an earlier lock replaces a later unlocked event', async () => {
    await seedDocument('externalEvents', {
      ...DOCUMENT_BUILDERS.externalEvents('owner'),
      locked: false,
      updated_at: 9,
    });

    expect(await tryOwnWrite('owner', 'externalEvents', { locked: true, updated_at: 2 })).toBe(
      'allowed',
    );
  });
});

describe.each([
  ['projects', { billing: 'fixed' }],
  ['rates', { fixed_price: 1000 }],
])('a fixed price in %s', (collectionName, fields) => {
  test.each([
    ['solo_plus', 'denied'],
    ['solo_pro', 'allowed'],
  ])('setting it on %s is %s', async (plan, expected) => {
    await setPlan(plan);

    expect(await tryOwnWrite('owner', collectionName, fields)).toBe(expected);
  });

  test('does not block other edits after a downgrade to Plus', async () => {
    await setPlan('solo_plus');
    await seedDocument(collectionName, {
      ...DOCUMENT_BUILDERS[collectionName]('owner'),
      ...fields,
    });

    expect(await tryOwnWrite('owner', collectionName, { ...fields, updated_at: 2 })).toBe(
      'allowed',
    );
  });
});

describe.each(['timeEntries', 'todos'])('the project of %s', (collectionName) => {
  test.each([
    ['member', 'assigned', 'allowed'],
    ['member', 'unassigned', 'denied'],
    ['member', 'missing', 'denied'],
    ['admin', 'unassigned', 'allowed'],
  ])('the %s using the %s project is %s', async (actor, projectId, expected) => {
    expect(await tryOwnWrite(actor, collectionName, { project_id: projectId })).toBe(expected);
  });

  test('an assignment in another workspace does not count', async () => {
    await seedDocument(
      'projects',
      buildProject({ id: 'foreign', workspace_id: 'other', member_ids: ['member'] }),
    );

    expect(await tryOwnWrite('member', collectionName, { project_id: 'foreign' })).toBe('denied');
  });
});

test('a member still edits their entry after losing its project assignment', async () => {
  await seedDocument('timeEntries', {
    ...DOCUMENT_BUILDERS.timeEntries('member'),
    project_id: 'unassigned',
  });

  expect(
    await tryOwnWrite('member', 'timeEntries', { project_id: 'unassigned', description: 'Review' }),
  ).toBe('allowed');
});
