import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClientQuery } from '../../domain/clients/clientSummaries';
import type { ProjectQuery } from '../../domain/projects/projectGroups';
import type { Totals } from '../../domain/revenue/totals';
import { SPACING } from '../../theme/tokens';
import { SearchField } from '../UI/SearchField';
import { Typography } from '../UI/Typography';
import { OptionButton } from './OptionButton';
import { useTotalsText } from './totalsText';

type AnyQuery = ProjectQuery | ClientQuery;

interface ListControlsProps<Query extends AnyQuery> {
  searchLabel: string;
  statuses: readonly Query['status'][];
  sorts: readonly Query['sort'][];
  query: Query;
  onChange: (query: Query) => void;
  /** The sum of the listed items. */
  month: Totals;
}

/** The search, status filter and order of the project or client list, with its month's total. */
export function ListControls<Query extends AnyQuery>({
  searchLabel,
  statuses,
  sorts,
  query,
  onChange,
  month,
}: ListControlsProps<Query>) {
  const { t } = useTranslation();
  const totalsText = useTotalsText(month);
  return (
    <View style={styles.controls}>
      <SearchField
        label={searchLabel}
        value={query.searchText}
        onChangeText={(searchText) => onChange({ ...query, searchText })}
      />
      <View style={styles.row}>
        <OptionButton
          icon="filter-outline"
          title={t('catalog.status')}
          values={statuses}
          getLabel={(status: AnyQuery['status']) => t(`catalog.statuses.${status}`)}
          value={query.status}
          onChange={(status) => onChange({ ...query, status })}
        />
        <OptionButton
          icon="swap-vertical-outline"
          title={t('catalog.sort')}
          values={sorts}
          getLabel={(sort: AnyQuery['sort']) => t(`catalog.sorts.${sort}`)}
          value={query.sort}
          onChange={(sort) => onChange({ ...query, sort })}
        />
        <View accessible style={styles.total}>
          <Typography variant="label" color="textSecondary">
            {t(month.isProvisional ? 'catalog.thisMonthProvisional' : 'catalog.thisMonth')}
          </Typography>
          <Typography variant="caption" weight="semibold" isTabular>
            {totalsText ?? t('common.loadingHistory')}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  total: { flexGrow: 1, alignItems: 'flex-end' },
});
