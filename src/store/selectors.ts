import { isAdminRole } from '../domain/documents/member';
import type { TimeEntry } from '../domain/documents/timeEntry';
import type { TimeRange } from '../domain/time/ranges';
import type { AppState } from './appState';

export function selectIsAdmin(state: AppState): boolean {
  return isAdminRole(state.member.role);
}

export function selectIsOwner(state: AppState): boolean {
  return state.member.role === 'owner';
}

/** Returns the user's own running timer. An admin's store also holds other members' timers. */
export function selectRunningEntry(state: AppState): TimeEntry | undefined {
  return state.tables.timeEntries.listRunning().find((entry) => entry.user_id === state.user.id);
}

/** Returns a new array of the user's own entries that overlap `range`, by start. */
export function selectOwnEntries(state: AppState, range: TimeRange): TimeEntry[] {
  return state.tables.timeEntries
    .listInRange(range)
    .filter((entry) => entry.user_id === state.user.id);
}
