import { findBreakViolations, type BreakViolation } from '../breaks/findBreakViolations';
import { groupByKey } from '../maps/groupByKey';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { selectPricing } from '../revenue/selectPricing';
import { addDays, getDateRange } from '../time/days';
import { buildReport, type Report, type ReportSource } from './buildReport';
import type { DateRange } from './dateRanges';
import { listReportEntries } from './reportFilter';

/** A worker's day can start up to 26 hours before or after the same date on this device. */
const TIME_ZONE_MARGIN_DAYS = 2;

export interface MemberWorkload {
  userId: string;
  workMs: number;
  billableMs: number;
  violationCount: number;
}

export interface Analytics {
  report: Report;
  violations: BreakViolation[];
  /** Most hours first. An active member without time is included. */
  workloads: MemberWorkload[];
}

/** Covers everyone, or only `userId`. */
export function buildAnalytics(
  source: ReportSource,
  { from, to, userId }: DateRange & { userId?: string },
): Analytics {
  const entries = listReportEntries(
    source.tables,
    getDateRange(addDays(from, -TIME_ZONE_MARGIN_DAYS), addDays(to, TIME_ZONE_MARGIN_DAYS)),
    { userId },
  );
  const violations = findBreakViolations(entries, source.workspace).filter(
    ({ isoDate }) => isoDate >= from && isoDate <= to,
  );
  const entriesByUser = groupByKey(entries, (entry) => entry.user_id);
  const activeUserIds = source.tables.members
    .list()
    .filter((member) => member.status === 'active')
    .map((member) => member.user_id);

  function getWorkload(memberUserId: string): MemberWorkload {
    const { workMs, billableMs } = aggregateEntries(
      entriesByUser.get(memberUserId) ?? [],
      selectPricing(source),
      { periods: [getDateRange(from, to)] },
    ).total;
    const violationCount = violations.filter((day) => day.userId === memberUserId).length;
    return { userId: memberUserId, workMs, billableMs, violationCount };
  }

  const userIds = userId ? [userId] : [...new Set([...activeUserIds, ...entriesByUser.keys()])];
  const workloads = userIds
    .map(getWorkload)
    .filter((workload) => workload.workMs > 0 || activeUserIds.includes(workload.userId))
    .sort((first, second) => second.workMs - first.workMs);
  return { report: buildReport(source, { from, to, userId }), violations, workloads };
}
