import { DEFAULT_CLIENT_FIELDS, type Client } from '../../src/domain/documents/client';
import type {
  CollectionName,
  DocumentRecord,
  DocumentTypes,
} from '../../src/domain/documents/collections';
import { buildServerSyncFields } from '../../src/domain/documents/fields';
import { getMemberId, type Member } from '../../src/domain/documents/member';
import { DEFAULT_PROJECT_FIELDS, type Project } from '../../src/domain/documents/project';
import { getRateId, type Rate } from '../../src/domain/documents/rate';
import { getEntryId, type TimeEntry } from '../../src/domain/documents/timeEntry';
import type { Todo } from '../../src/domain/documents/todo';
import { DEFAULT_WORKSPACE_SETTINGS, type Workspace } from '../../src/domain/documents/workspace';
import { buildEntryFields } from '../../src/domain/entries/entryFields';

export const TEST_USER = { id: 'user1', email: 'user1@example.com' };
/** A personal workspace has its owner's id. */
export const WORKSPACE_ID = TEST_USER.id;
/** A Wednesday. */
export const TEST_DATE = '2027-01-13';
export const TEST_NOW = Date.parse(`${TEST_DATE}T15:00Z`);

export type DocumentLists = { [C in CollectionName]?: readonly DocumentTypes[C][] };

/** Returns the timestamp of `clockTime` (HH:mm) on `isoDate`, in the device's zone. */
export function parseTime(clockTime: string, isoDate = TEST_DATE): number {
  return new Date(`${isoDate}T${clockTime}`).getTime();
}

export function listRecords(documents: DocumentLists): DocumentRecord[] {
  return Object.entries(documents).flatMap(([collection, list]) =>
    list.map((document) => ({ collection, document }) as DocumentRecord),
  );
}

export function buildSyncFields(id: string) {
  return buildServerSyncFields(id, WORKSPACE_ID, 1);
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    ...buildSyncFields(WORKSPACE_ID),
    ...DEFAULT_WORKSPACE_SETTINGS,
    workspace_id: overrides.id ?? WORKSPACE_ID,
    owner_id: TEST_USER.id,
    name: 'My workspace',
    plan: 'free',
    currency: 'EUR',
    time_zone: 'UTC',
    week_start: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const userId = overrides.user_id ?? TEST_USER.id;
  return {
    ...buildSyncFields(getMemberId(overrides.workspace_id ?? WORKSPACE_ID, userId)),
    user_id: userId,
    role: 'owner',
    status: 'active',
    invite_email: `${userId}@example.com`,
    removed_by: null,
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    ...buildSyncFields('client1'),
    ...DEFAULT_CLIENT_FIELDS,
    owner_id: TEST_USER.id,
    name: 'Northwind',
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    ...buildSyncFields('project1'),
    ...DEFAULT_PROJECT_FIELDS,
    owner_id: TEST_USER.id,
    name: 'Website',
    color: '#3b82f6',
    ...overrides,
  };
}

/** Builds the rate document of `subjectId` with one hourly `amount` for all time. */
export function buildRate(
  subjectId: string,
  amount: number | null,
  overrides: Partial<Rate> = {},
): Rate {
  return {
    ...buildSyncFields(getRateId(overrides.workspace_id ?? WORKSPACE_ID, subjectId)),
    owner_id: TEST_USER.id,
    hourly_rate: amount === null ? [] : [{ effective_from: null, amount }],
    fixed_price: null,
    ...overrides,
  };
}

export function buildTodo(overrides: Partial<Todo> = {}): Todo {
  return {
    ...buildSyncFields('todo1'),
    owner_id: TEST_USER.id,
    project_id: 'project1',
    title: 'Checkout',
    status: 'open',
    estimate_min: null,
    source: 'manual',
    created_at: 1,
    ...overrides,
  };
}

let entryCount = 0;

/** Builds an entry with a new id, from 09:00 to 10:00 on `TEST_DATE`. */
export function buildEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  const userId = overrides.user_id ?? TEST_USER.id;
  entryCount += 1;
  return {
    ...buildSyncFields(getEntryId(userId, `entry${entryCount}`)),
    ...buildEntryFields({ start: overrides.start ?? parseTime('09:00'), end: parseTime('10:00') }),
    user_id: userId,
    ...overrides,
  };
}
