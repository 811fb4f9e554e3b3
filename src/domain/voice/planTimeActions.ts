import dayjs from 'dayjs';

import type { Change } from '../changes/change';
import { listAfterEdits } from '../changes/listAfterEdits';
import { MAX_ENTRY_DURATION_MS } from '../documents/limits';
import { DEFAULT_PROJECT_FIELDS } from '../documents/project';
import { getEntryId, type TimeEntry } from '../documents/timeEntry';
import { buildEntryFields, getProjectAssignmentFields } from '../entries/entryFields';
import { addDays, formatIsoDate, getDateRange, getDayRange } from '../time/days';
import { intersectRanges, type TimeRange } from '../time/ranges';
import { MS_PER_MINUTE } from '../time/units';
import { buildStartChange, buildStopChange, clampTimerEnd } from '../timer/timerChanges';
import type { PlanScope } from './catalog';
import { findFreeRange } from './findFreeRange';
import type { Proposal, ProposalEffect } from './proposal';
import { resolveTarget } from './resolveTarget';
import type { ActionOfType, VoiceAction } from './voiceAction';

function listOwnEntries(entries: readonly TimeEntry[], { edits, member }: PlanScope): TimeEntry[] {
  return listAfterEdits('timeEntries', entries, edits).filter(
    (entry) => entry.user_id === member.user_id,
  );
}

/** Returns the times of `action` if it logs time at a clock time. */
function getSpokenRange(action: VoiceAction): TimeRange | null {
  if (action.type !== 'logTime' || action.startTime === null) return null;
  const { date, startTime, endTime, durationMinutes } = action;
  const start = dayjs(`${date}T${startTime}`).valueOf();
  if (endTime === null) return { start, end: start + durationMinutes * MS_PER_MINUTE };
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return { start, end: dayjs(`${endDate}T${endTime}`).valueOf() };
}

/** Covers the next day too, for an entry that crosses midnight. A timer occupies the rest of today. */
function listBusyRanges(isoDate: string, scope: PlanScope): TimeRange[] {
  const entries = scope.tables.timeEntries.listInRange(getDateRange(isoDate, addDays(isoDate, 1)));
  const endOfToday = getDayRange(formatIsoDate(scope.now)).end;
  return listOwnEntries(entries, scope).map(({ start, end }) => ({
    start,
    end: end ?? endOfToday,
  }));
}

function resolveEntry(
  proposal: Proposal,
  action: ActionOfType<'logTime' | 'startTimer'>,
  scope: PlanScope,
) {
  const { projectId, effect } = resolveTarget(
    proposal,
    action,
    { canCreate: true, project: 'optional' },
    scope,
  );
  const { billable } = scope.projects.find(({ id }) => id === projectId) ?? DEFAULT_PROJECT_FIELDS;
  const fields = {
    ...getProjectAssignmentFields(projectId === null ? null : { id: projectId, billable }),
    description: action.description,
    source: 'voice',
  } as const;
  return { id: getEntryId(scope.member.user_id, proposal.id), fields, effect };
}

function findRangeNote(
  range: TimeRange,
  busyRanges: readonly TimeRange[],
  now: number,
): ProposalEffect['note'] {
  if (busyRanges.some((busy) => intersectRanges(busy, range))) return 'overlaps';
  return range.end > now ? 'endsInFuture' : undefined;
}

/** A duration without a clock time also avoids the clock times of `laterProposals`. */
export function planLogTime(
  proposal: Proposal,
  action: ActionOfType<'logTime'>,
  scope: PlanScope,
  laterProposals: readonly Proposal[],
): ProposalEffect {
  const { id, fields, effect } = resolveEntry(proposal, action, scope);
  const busyRanges = [
    ...listBusyRanges(action.date, scope),
    ...laterProposals.flatMap((later) => getSpokenRange(later.action) ?? []),
  ];
  const times =
    getSpokenRange(action) ??
    findFreeRange(action.date, action.durationMinutes * MS_PER_MINUTE, busyRanges, scope.now);
  if (!scope.isHistoryLoaded)
    return {
      ...effect,
      times,
      error: { status: 'invalid', reason: 'historyLoading', field: null },
    };

  const creation: Change = {
    type: 'create',
    collection: 'timeEntries',
    id,
    fields: buildEntryFields({ ...fields, ...times }),
  };
  const note = findRangeNote(times, busyRanges, scope.now);
  return { ...effect, changes: [...effect.changes, creation], times, note };
}

export function planStopTimer(scope: PlanScope): ProposalEffect {
  const timer = listOwnEntries(scope.tables.timeEntries.listRunning(), scope).find(
    (entry) => entry.end === null,
  );
  if (!timer) return { changes: [], questions: [], error: { status: 'noRunningTimer' } };
  // `scope.now` is when the command was sent, and another device can start a timer during review.
  if (timer.start > scope.now)
    return { changes: [], questions: [], error: { status: 'timerStartedLater' } };
  if (scope.now - timer.start > MAX_ENTRY_DURATION_MS)
    return { changes: [], questions: [], error: { status: 'timerTooLong' } };
  return {
    changes: [buildStopChange(timer, scope.now)],
    questions: [],
    times: { start: timer.start, end: clampTimerEnd(timer.start, scope.now) },
    names: { project: scope.projects.find(({ id }) => id === timer.project_id)?.name },
  };
}

export function planStartTimer(
  proposal: Proposal,
  action: ActionOfType<'startTimer'>,
  scope: PlanScope,
): ProposalEffect {
  const { id, fields, effect } = resolveEntry(proposal, action, scope);
  const stop = planStopTimer(scope);
  if (stop.error && stop.error.status !== 'noRunningTimer') return { ...effect, error: stop.error };
  return {
    ...effect,
    changes: [...effect.changes, ...stop.changes, buildStartChange(id, scope.now, fields)],
    times: { start: scope.now, end: null },
    note: stop.changes.length > 0 ? 'stopsRunningTimer' : undefined,
  };
}
