import { useShallow } from 'zustand/react/shallow';

import { getPresetRange, type RangePreset } from '../../domain/reports/dateRanges';
import { resolveReportFilter, type ReportFilter } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import type { ReportParams } from '../../types/mainTabRoutes';

/** Returns the filter that `params` describe; the same object until a value in it changes. */
export function useReportFilter(
  params: ReportParams,
  defaultPreset: RangePreset = 'thisWeek',
): ReportFilter {
  const today = useToday();
  return useAppStore(
    useShallow(({ workspace, member }) =>
      resolveReportFilter(
        params,
        getPresetRange(defaultPreset, today, workspace.week_start),
        member,
      ),
    ),
  );
}
