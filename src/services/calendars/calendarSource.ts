import type { CalendarResult } from '../../domain/calendars/calendarResult';
import {
  SYNC_CALENDAR,
  type OAuthAccess,
  type PhoneUpload,
  type ProviderCalendar,
  type SyncSummary,
} from '../../domain/callables/calendars';
import { MS_PER_SECOND } from '../../domain/time/units';
import type { CallFunction } from '../callFunction';
import type { Credential } from './credentialStore';
import { flattenCallResult } from './flattenCallResult';

/** Longer than a function may run, so that the next call never overlaps one that timed out. */
export const CALENDAR_CALL_OPTIONS = { timeoutMs: 65 * MS_PER_SECOND };

/** How this device reads one provider for one workspace. */
export interface CalendarSource {
  credential: Credential;
  /** Asks the user for access, and stores `credential`. */
  requestAccess(): Promise<CalendarResult>;
  listCalendars(): Promise<CalendarResult<ProviderCalendar[]>>;
  syncEvents(calendarIds: string[]): Promise<CalendarResult<SyncSummary>>;
}

export interface SourceContext {
  workspaceId: string;
  credential: Credential;
  callFunction: CallFunction;
}

export async function callSyncCalendar(
  { workspaceId, callFunction }: SourceContext,
  calendarIds: string[],
  source: OAuthAccess | PhoneUpload,
): Promise<CalendarResult<SyncSummary>> {
  const request = { workspaceId, calendarIds, source };
  return flattenCallResult(await callFunction(SYNC_CALENDAR, request, CALENDAR_CALL_OPTIONS));
}
