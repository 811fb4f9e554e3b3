import { rewriteWithRules } from '../dev/ai/rewriteWithRules';
import { DEMO_CLIENTS } from '../dev/demo/demoCatalog';
import { buildDemoRecords } from '../dev/demo/demoRecords';
import type { RewriteInput } from '../src/domain/callables/rewriteDescription';
import {
  getExternalCalendarId,
  type ExternalCalendar,
} from '../src/domain/documents/externalCalendar';
import type { ExternalEvent } from '../src/domain/documents/externalEvent';
import { buildDashboard } from '../test/support/dashboards';
import {
  TEST_USER,
  WORKSPACE_ID,
  buildEntry,
  buildMember,
  buildSyncFields,
  buildWorkspace,
  parseTime,
} from '../test/support/documents';
import { createFakeServices, type FakeServices } from '../test/support/fakeServices';
import { buildListingReply, buildStudioMembership } from '../test/support/teamFixtures';
import { openTestStore } from '../test/support/testStore';

// The ids that `buildDemoRecords` derives from the names in `DEMO_CLIENTS`.
export const CLIENT_ID = `${WORKSPACE_ID}-northwind`;
export const PROJECT_ID = `${WORKSPACE_ID}-website`;
export const TODO_ID = `${WORKSPACE_ID}-checkout-redesign`;

const CALENDAR = { id: 'work', name: 'Work', isDefault: true };

export const TEAMMATE = buildMember({ user_id: 'ada', role: 'member' });
export const DASHBOARD = buildDashboard({ project_id: PROJECT_ID, widgets: ['hours', 'progress'] });
export const EXTERNAL_EVENT: ExternalEvent = {
  ...buildSyncFields('event1'),
  user_id: TEST_USER.id,
  provider: 'google',
  calendar_id: CALENDAR.id,
  provider_event_id: 'call',
  etag: '1',
  title: 'Call with Northwind',
  start: parseTime('15:30'),
  end: parseTime('16:30'),
  project_id: null,
  locked: false,
};
export const ENTRY = buildEntry({
  description: 'fix nav bug + review PR #482 w/ dev team',
  project_id: PROJECT_ID,
  task_id: TODO_ID,
  start: parseTime('07:30'),
  end: parseTime('08:30'),
});
export const RUNNING_ENTRY = buildEntry({
  description: 'Checkout flow wireframes',
  project_id: PROJECT_ID,
  start: parseTime('14:18'),
  end: null,
});

const WORKSPACE = buildWorkspace({ name: 'Fieldwork Studio', plan: 'team' });
const CONNECTION: ExternalCalendar = {
  ...buildSyncFields(getExternalCalendarId(TEST_USER.id, WORKSPACE_ID, 'google')),
  user_id: TEST_USER.id,
  provider: 'google',
  calendar_ids: [CALENDAR.id],
  last_sync_at: parseTime('14:55'),
  status: 'ok',
  error: null,
};

function buildReply(data: unknown) {
  return { status: 'ok', data } as const;
}

const FUNCTION_HANDLERS = {
  rewriteDescription: ({ text, style }: RewriteInput) =>
    buildReply({ text: rewriteWithRules(text, style) }),
  getTranscriberStatus: () => buildReply({ isConfigured: false }),
  listCalendars: () => buildReply(buildReply([CALENDAR])),
  syncCalendar: () => buildReply(buildReply({ writtenCount: 0, missingCalendarCount: 0 })),
  listInvitations: () => buildReply({ invitations: [] }),
  listWorkspaces: () =>
    buildListingReply({
      memberships: [{ workspace: WORKSPACE, member: buildMember() }, buildStudioMembership()],
    }),
};

/** Returns the services of a Team owner's device that holds the demo data at `TEST_NOW`. */
export async function createSampleServices(): Promise<FakeServices> {
  const services = createFakeServices();
  Object.assign(services.functions.handlers, FUNCTION_HANDLERS);
  await services.calendars.credentials.getCredential(TEST_USER.id, CONNECTION.id).write('token');
  const { store } = await openTestStore({
    services,
    workspace: WORKSPACE,
    preferences: {
      aiConsent: true,
      timerActivity: { entryId: RUNNING_ENTRY.id, lastInteractionAt: parseTime('14:55') },
    },
    members: [TEAMMATE],
    timeEntries: [ENTRY, RUNNING_ENTRY],
    dashboards: [DASHBOARD],
    externalCalendars: [CONNECTION],
    externalEvents: [EXTERNAL_EVENT],
  });
  await store.getState().putDocuments(
    buildDemoRecords({
      workspaceId: WORKSPACE_ID,
      ownerId: TEST_USER.id,
      workerIds: [TEST_USER.id, TEAMMATE.user_id],
      plan: WORKSPACE.plan,
      clients: DEMO_CLIENTS,
      now: RUNNING_ENTRY.start,
    }),
  );
  return services;
}
