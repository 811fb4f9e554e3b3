import type { Totals } from '../../domain/revenue/totals';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatMoney } from '../../locales/moneyFormats';
import { translator } from '../../locales/translator';
import { selectIsAdmin } from '../../store/selectors';

export function formatHoursAndValue(totals: Totals, currency: string): string {
  return `${formatHoursMinutes(totals.workMs)} · ${formatMoney(totals.revenue, currency)}`;
}

/** Returns the hours of `totals`, with their value for an admin. Undefined until history is loaded. */
export function useTotalsText(totals: Totals): string | undefined {
  const isAdmin = useAppStore(selectIsAdmin);
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const currency = useAppStore((state) => state.workspace.currency);
  if (!isHistoryLoaded) return undefined;
  return isAdmin ? formatHoursAndValue(totals, currency) : formatHoursMinutes(totals.workMs);
}

/** Returns the line about this month on a project's or client's card. */
export function useMonthText(month: Totals): string | undefined {
  const totals = useTotalsText(month);
  if (totals === undefined) return undefined;
  if (month.workMs === 0) return translator.t('catalog.noTimeThisMonth');
  return translator.t(
    month.isProvisional ? 'catalog.monthTotalsProvisional' : 'catalog.monthTotals',
    {
      totals,
    },
  );
}
