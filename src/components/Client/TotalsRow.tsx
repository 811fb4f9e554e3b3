import type { Totals } from '../../domain/revenue/totals';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatMoney } from '../../locales/moneyFormats';
import { ListRow, type ListRowProps } from '../UI/ListRow';
import { Typography } from '../UI/Typography';

interface TotalsRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  totals: Totals;
  onPress: () => void;
}

export function TotalsRow({ totals, ...rowProps }: TotalsRowProps) {
  const currency = useAppStore((state) => state.workspace.currency);
  const hours = formatHoursMinutes(totals.workMs);
  const amount = formatMoney(totals.revenue, currency);
  return (
    <ListRow
      {...rowProps}
      maxLineCount={2}
      value={`${hours}, ${amount}`}
      valueContent={
        <>
          <Typography weight="medium" isTabular>
            {amount}
          </Typography>
          <Typography variant="caption" color="textSecondary" isTabular>
            {hours}
          </Typography>
        </>
      }
    />
  );
}
