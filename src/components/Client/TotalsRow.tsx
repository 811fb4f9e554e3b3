import { StyleSheet, View } from 'react-native';

import type { Totals } from '../../domain/revenue/totals';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatMoney } from '../../locales/moneyFormats';
import { Icon } from '../UI/Icon';
import { ListRow, type ListRowProps } from '../UI/ListRow';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface TotalsRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  totals: Totals;
  onPress: () => void;
}

export function TotalsRow({ totals, onPress, ...rowProps }: TotalsRowProps) {
  const currency = useAppStore((state) => state.workspace.currency);
  const hours = formatHoursMinutes(totals.workMs);
  const amount = formatMoney(totals.revenue, currency);
  const label = [rowProps.title, hours, amount, rowProps.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        maxLineCount={2}
        trailing={
          <>
            <View style={styles.figures}>
              <Typography weight="medium" isTabular>
                {amount}
              </Typography>
              <Typography variant="caption" color="textSecondary" isTabular>
                {hours}
              </Typography>
            </View>
            <Icon name="chevron-forward" size={18} color="textTertiary" />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
});
