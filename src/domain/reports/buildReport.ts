import type { Project } from '../documents/project';
import type { Workspace } from '../documents/workspace';
import { getOrCreate } from '../maps/getOrCreate';
import { ALL_TIME, aggregateEntries, type Aggregation } from '../revenue/aggregateEntries';
import { getProjectFigures, type ProjectFigures } from '../revenue/projectFigures';
import { selectPricing } from '../revenue/selectPricing';
import { EMPTY_TOTALS, addTotals, createTotals, type Totals } from '../revenue/totals';
import type { DocumentTables } from '../tables/documentTables';
import { splitIntoPeriods, type ChartPeriods } from './chartPeriods';
import { getProjectClientId, type ReportFilter } from './reportFilter';

export interface ReportSource {
  workspace: Workspace;
  /** With all history loaded, since a fixed price is shared over a project's whole life. */
  tables: DocumentTables;
}

export type Report = Aggregation & ChartPeriods;
export type Grouping = 'project' | 'client';

interface ReportGroup {
  /** Null for "No project" or "No client". */
  id: string | null;
  totals: Totals;
}

interface ProjectSeries {
  projectId: string | null;
  workMsByPeriod: number[];
}

export interface FixedPriceSummary extends ProjectFigures {
  project: Project;
}

export function buildReport(source: ReportSource, { from, to, ...scope }: ReportFilter): Report {
  const { unit, periods } = splitIntoPeriods({ from, to }, source.workspace.week_start);
  const entries = source.tables.timeEntries.list();
  return {
    unit,
    periods,
    ...aggregateEntries(entries, selectPricing(source), { ...scope, periods }),
  };
}

/** Returns the projects or clients that have work in `report`, most hours first. */
export function groupReport(
  report: Report,
  grouping: Grouping,
  tables: DocumentTables,
): ReportGroup[] {
  const groups = new Map<string | null, ReportGroup>();
  report.byProject.forEach(({ total }, projectId) => {
    const id = grouping === 'project' ? projectId : getProjectClientId(tables, projectId);
    const group = getOrCreate(groups, id, () => ({ id, totals: createTotals() }));
    addTotals(group.totals, total);
  });
  return [...groups.values()]
    .filter((group) => group.totals.workMs > 0)
    .sort((first, second) => second.totals.workMs - first.totals.workMs);
}

/**
 * Returns the work in each period of the `maxProjectCount` projects with the most hours. Any other
 * work is in a last series, whose `projectId` is null.
 */
export function listProjectSeries(
  report: Report,
  tables: DocumentTables,
  maxProjectCount: number,
): ProjectSeries[] {
  const series = groupReport(report, 'project', tables)
    .filter(({ id }) => id !== null)
    .slice(0, maxProjectCount)
    .map(({ id }) => ({
      projectId: id,
      workMsByPeriod: report.byProject.get(id)?.byPeriod.map(({ workMs }) => workMs) ?? [],
    }));
  const otherMsByPeriod = report.byPeriod.map(({ workMs }, index) =>
    series.reduce((otherMs, { workMsByPeriod }) => otherMs - (workMsByPeriod[index] ?? 0), workMs),
  );
  return otherMsByPeriod.some((workMs) => workMs > 0)
    ? [...series, { projectId: null, workMsByPeriod: otherMsByPeriod }]
    : series;
}

/** Returns the whole-life figures of each fixed-price project in `report`. */
export function listFixedPriceSummaries(report: Report, source: ReportSource): FixedPriceSummary[] {
  const projects = source.tables.projects
    .listIncludingTombstones()
    .filter((project) => project.billing === 'fixed' && report.byProject.has(project.id));
  if (projects.length === 0) return [];

  const pricing = selectPricing(source);
  const lifetime = aggregateEntries(source.tables.timeEntries.list(), pricing, {
    periods: [ALL_TIME],
  });
  return projects.map((project) => ({
    project,
    ...getProjectFigures(
      pricing,
      project,
      lifetime.byProject.get(project.id)?.total ?? EMPTY_TOTALS,
    ),
  }));
}
