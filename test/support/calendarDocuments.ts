import type { ServedEvent } from '../../dev/calendars/demoAccounts';
import { buildProviderState, type ProviderState } from '../../dev/calendars/fakeProvider';
import {
  getExternalCalendarId,
  type ExternalCalendar,
} from '../../src/domain/documents/externalCalendar';
import type { ExternalEvent } from '../../src/domain/documents/externalEvent';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import { TEST_USER, WORKSPACE_ID, buildSyncFields, parseTime } from './documents';

export const WORK_CALENDAR = { id: 'work', name: 'Work', isDefault: true };

export function buildConnection(overrides: Partial<ExternalCalendar> = {}): ExternalCalendar {
  const { provider = 'google', user_id = TEST_USER.id, workspace_id = WORKSPACE_ID } = overrides;
  return {
    ...buildSyncFields(getExternalCalendarId(user_id, workspace_id, provider)),
    user_id,
    provider,
    calendar_ids: [WORK_CALENDAR.id],
    last_sync_at: null,
    status: 'ok',
    error: null,
    ...overrides,
  };
}

/** Builds an imported event from 14:00 to 15:00 on `TEST_DATE`. */
export function buildEvent(overrides: Partial<ExternalEvent> = {}): ExternalEvent {
  return {
    ...buildSyncFields('event1'),
    user_id: TEST_USER.id,
    provider: 'google',
    calendar_id: WORK_CALENDAR.id,
    provider_event_id: 'review',
    etag: '1',
    title: 'Design review',
    start: parseTime('14:00'),
    end: parseTime('15:00'),
    project_id: null,
    locked: false,
    ...overrides,
  };
}

/** Builds a provider's event of one hour from `start`. */
export function buildServedEvent(start: number, overrides: Partial<ServedEvent> = {}): ServedEvent {
  const title = overrides.title ?? 'Design review';
  return {
    id: title,
    calendarId: WORK_CALENDAR.id,
    title,
    start,
    end: start + MS_PER_HOUR,
    ...overrides,
  };
}

/** Leaves `state` with one empty calendar, and no scripted responses or recorded requests. */
export function resetProviderState(state: ProviderState): ProviderState {
  return Object.assign(state, buildProviderState('google'), {
    calendars: [WORK_CALENDAR],
    events: [],
  });
}
