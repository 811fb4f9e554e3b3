import dayjs from 'dayjs';

import type { DashboardWidget } from '../documents/dashboard';
import type { Project } from '../documents/project';
import type { TimeEntry } from '../documents/timeEntry';
import type { Todo } from '../documents/todo';
import type { Workspace } from '../documents/workspace';
import { ALL_TIME, aggregateEntries, type AggregatedEntry } from '../revenue/aggregateEntries';
import { getBudgetUse, type BudgetUse } from '../revenue/budget';
import { addDays, getWeekStartDate } from '../time/days';
import type { TimeRange } from '../time/ranges';

const CHART_WEEK_COUNT = 12;
const EMAIL_PATTERN = /[^\s@<>(),;:"]{1,64}@[^\s@<>(),;:"]{1,253}\.\p{L}{2,}/gu;

export type DashboardEntry = AggregatedEntry & Pick<TimeEntry, 'description'>;

/** Converts between timestamps and YYYY-MM-DD dates in one time zone. */
export interface ZoneCalendar {
  formatIsoDate(timestamp: number): string;
  getDayStart(isoDate: string): number;
}

export interface DashboardSource {
  workspace: Workspace;
  project: Project;
  widgets: readonly DashboardWidget[];
  /** Everyone's entries of `project`, latest first. */
  entries: readonly DashboardEntry[];
  todos: readonly Pick<Todo, 'status' | 'deleted_at'>[];
}

export interface DashboardHours {
  totalMs: number;
  /** The latest weeks, ending with the current one. */
  weeks: { startDate: string; workMs: number }[];
}

export interface DashboardProgress {
  doneCount: number;
  totalCount: number;
}

export interface DashboardReportRow {
  start: number;
  durationMs: number;
  description: string;
}

/** Everything that a client may see. A widget that was not chosen is undefined. */
export interface DashboardContent {
  title: string;
  color: string;
  hours?: DashboardHours;
  progress?: DashboardProgress;
  scope?: { budget: BudgetUse | null };
  report?: DashboardReportRow[];
}

function maskEmailAddresses(text: string): string {
  return text.includes('@') ? text.replace(EMAIL_PATTERN, '•••') : text;
}

function listWorkMs({ workspace, entries }: DashboardSource, periods: TimeRange[]): number[] {
  const emptyPricing = { workspace, clients: new Map(), projects: new Map(), rates: new Map() };
  return aggregateEntries(entries, emptyPricing, { periods }).byPeriod.map(({ workMs }) => workMs);
}

function buildHours(
  source: DashboardSource,
  calendar: ZoneCalendar,
  today: string,
): DashboardHours {
  const currentWeekDate = getWeekStartDate(today, source.workspace.week_start);
  const startDates = Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    addDays(currentWeekDate, 7 * (index + 1 - CHART_WEEK_COUNT)),
  );
  const weekRanges = startDates.map((startDate) => ({
    start: calendar.getDayStart(startDate),
    end: calendar.getDayStart(addDays(startDate, 7)),
  }));
  const weeklyWorkMs = listWorkMs(source, weekRanges);
  const [totalMs = 0] = listWorkMs(source, [ALL_TIME]);
  return {
    totalMs,
    weeks: startDates.map((startDate, index) => ({ startDate, workMs: weeklyWorkMs[index] ?? 0 })),
  };
}

function buildScope(source: DashboardSource, calendar: ZoneCalendar, today: string) {
  const getMonthStart = (monthOffset: number) =>
    calendar.getDayStart(dayjs(today).add(monthOffset, 'month').format('YYYY-MM-01'));
  const [monthMs = 0] = listWorkMs(source, [{ start: getMonthStart(0), end: getMonthStart(1) }]);
  const [lifetimeMs = 0] = listWorkMs(source, [ALL_TIME]);
  return { budget: getBudgetUse(source.project, { lifetimeMs, monthMs }) };
}

function buildProgress(source: DashboardSource): DashboardProgress {
  const todos = source.todos.filter((todo) => todo.deleted_at === null);
  return {
    doneCount: todos.filter((todo) => todo.status === 'done').length,
    totalCount: todos.length,
  };
}

function listReportRows({ entries }: DashboardSource): DashboardReportRow[] {
  return entries.flatMap((entry) => {
    if (entry.end === null || entry.is_break || entry.deleted_at !== null) return [];
    const description = maskEmailAddresses(entry.description);
    return { start: entry.start, durationMs: entry.end - entry.start, description };
  });
}

/** Computes the chosen widgets, for the served page and for its preview in the app. */
export function buildDashboardContent(
  source: DashboardSource,
  calendar: ZoneCalendar,
  today: string,
): DashboardContent {
  const { project, widgets } = source;
  return {
    title: maskEmailAddresses(project.name),
    color: project.color,
    hours: widgets.includes('hours') ? buildHours(source, calendar, today) : undefined,
    progress: widgets.includes('progress') ? buildProgress(source) : undefined,
    scope: widgets.includes('scope') ? buildScope(source, calendar, today) : undefined,
    report: widgets.includes('report') ? listReportRows(source) : undefined,
  };
}
