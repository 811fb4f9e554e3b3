import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportEntryCsv } from '../../domain/csv/exportEntryCsv';
import type { ReportFilter } from '../../domain/reports/reportFilter';
import { ALL_TIME } from '../../domain/revenue/aggregateEntries';
import { formatIsoDate, getDateRange } from '../../domain/time/days';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { getAmountFormat } from '../../locales/moneyFormats';
import { shareCsvFile } from '../../services/files/deviceFiles';
import { runInTimeSlices } from '../../services/runInTimeSlices';
import { waitForHistory } from '../../store/waitForHistory';

function getFileName(filter?: ReportFilter): string {
  return filter
    ? `daystint-${filter.from}-to-${filter.to}.csv`
    : `daystint-all-${formatIsoDate(Date.now())}.csv`;
}

/** Exports the entries that match `filter`, or without one, all that the user can see. */
export function useCsvExport(filter?: ReportFilter) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    try {
      await waitForHistory(store);
      const { decimalSeparator } = getAmountFormat(store.getState().workspace.currency);
      const { text, rowCount } = await runInTimeSlices(
        exportEntryCsv(store.getState(), {
          ...filter,
          range: filter ? getDateRange(filter.from, filter.to) : ALL_TIME,
          hasDecimalComma: decimalSeparator === ',',
        }),
      );
      if (rowCount === 0) showToast({ message: t('csvExport.empty'), isWarning: true });
      else await shareCsvFile(getFileName(filter), text);
    } catch {
      showToast({ message: t('csvExport.failed'), isWarning: true });
    }
    setIsExporting(false);
  }

  return { exportCsv, isExporting };
}
