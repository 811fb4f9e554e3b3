import type { UnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import type { Totals } from '../../domain/revenue/totals';
import { translator } from '../../locales/translator';
import { formatHoursAndValue } from '../Project/totalsText';
import { formatDateRange } from '../Report/reportFormats';

/** Returns the plain text that "Share" sends. */
export function formatUnbilledSummary(
  client: Client,
  unbilled: UnbilledTime,
  currency: string,
): string {
  const { t } = translator;
  const formatLine = (name: string, totals: Totals) =>
    t('unbilled.summaryLine', { name, totals: formatHoursAndValue(totals, currency) });

  return [
    t('unbilled.summaryTitle', { name: client.name }),
    unbilled.dates && formatDateRange(unbilled.dates),
    '',
    ...unbilled.projects.map(({ project, totals }) => formatLine(project.name, totals)),
    '',
    formatLine(t('unbilled.total'), unbilled.total),
  ].join('\n');
}
