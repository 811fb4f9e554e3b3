import { z } from 'zod';

import { isAdminRole, type Member } from '../documents/member';
import { isFinishedEntry, type FinishedEntry } from '../documents/timeEntry';
import type { AggregationQuery } from '../revenue/aggregateEntries';
import type { DocumentTables } from '../tables/documentTables';
import type { TimeRange } from '../time/ranges';
import type { DateRange } from './dateRanges';

/** Stands for "No client" or "No project" in route parameters, which cannot hold null. */
export const UNASSIGNED_ID = 'none';

const reportDateSchema = z.iso.date().refine((date) => date >= '1970' && date < '2200');

export type EntryScope = Pick<AggregationQuery, 'clientId' | 'projectId' | 'userId'>;
export type ReportFilter = DateRange & EntryScope;
type FilterParams = Partial<Record<keyof ReportFilter, string>>;

export function isReportDate(isoDate: string | undefined): isoDate is string {
  return reportDateSchema.safeParse(isoDate).success;
}

function parseId(id: string | undefined): string | null | undefined {
  return id === UNASSIGNED_ID ? null : id || undefined;
}

/** Returns the user whose time `member` sees: an admin's choice, and otherwise their own. */
export function getVisibleUserId(member: Member, requestedUserId?: string): string | undefined {
  return isAdminRole(member.role) ? requestedUserId || undefined : member.user_id;
}

/** `params` can come from a URL, so invalid dates are ignored and reversed ones are swapped. */
export function resolveReportFilter(
  params: FilterParams,
  defaultRange: DateRange,
  member: Member,
): ReportFilter {
  const dates = [params.from, params.to].filter(isReportDate).sort();
  return {
    from: dates[0] ?? defaultRange.from,
    to: dates.at(-1) ?? defaultRange.to,
    clientId: parseId(params.clientId),
    projectId: parseId(params.projectId),
    userId: getVisibleUserId(member, params.userId),
  };
}

/** Time on a deleted project stays with its client, as in `Pricing`. */
export function getProjectClientId(
  tables: DocumentTables,
  projectId: string | null,
): string | null {
  return tables.projects.getIncludingTombstone(projectId)?.client_id ?? null;
}

/** Returns the finished entries in `scope` that overlap `range`, by start. */
export function listReportEntries(
  tables: DocumentTables,
  range: TimeRange,
  { clientId, projectId, userId }: EntryScope,
): FinishedEntry[] {
  return tables.timeEntries
    .listInRange(range)
    .filter(isFinishedEntry)
    .filter(
      (entry) =>
        (userId === undefined || entry.user_id === userId) &&
        (projectId === undefined || entry.project_id === projectId) &&
        (clientId === undefined || getProjectClientId(tables, entry.project_id) === clientId),
    );
}
