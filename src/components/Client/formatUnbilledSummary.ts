import { getUnbilledRange, type UnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import type { Totals } from '../../domain/revenue/totals';
import { formatDate } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import { formatHoursAndValue } from '../Project/totalsText';

/** Returns the plain text that "Share" sends. `unbilled` has at least one entry. */
export function formatUnbilledSummary(
  client: Client,
  unbilled: UnbilledTime,
  currency: string,
): string {
  const { t } = translator;
  const { start, end } = getUnbilledRange(unbilled.entries, client.billed_through);
  const formatLine = (name: string, totals: Totals) =>
    t('unbilled.summaryLine', { name, totals: formatHoursAndValue(totals, currency) });

  return [
    t('unbilled.summaryTitle', { name: client.name }),
    t('unbilled.summaryDates', {
      firstDate: formatDate(start, 'dayMonthYear'),
      lastDate: formatDate(end - 1, 'dayMonthYear'),
    }),
    '',
    ...unbilled.projects.map(({ project, totals }) => formatLine(project.name, totals)),
    '',
    formatLine(t('unbilled.total'), unbilled.total),
  ].join('\n');
}
