import type { DateRange } from '../domain/reports/dateRanges';
import type { ReportParams } from './mainTabRoutes';
import type { PromptParams } from './prompt';

export type FilterName = 'clientId' | 'projectId' | 'userId';

export type ReportRoutes = {
  ReportEntries: ReportParams | undefined;
  Analytics: Pick<ReportParams, 'from' | 'to' | 'userId'> | undefined;
  ReportRange: PromptParams<DateRange>;
  /** `clientId` limits the list of projects. */
  ReportFilter: PromptParams<{ filterName: FilterName; selectedId?: string; clientId?: string }>;
  BreakRule: undefined;
};

export type ReportResults = {
  ReportRange: DateRange;
  /** An undefined `id` removes the filter. */
  ReportFilter: { id: string | undefined };
};
