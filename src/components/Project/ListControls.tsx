import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientQuery } from '../../domain/clients/clientSummaries';
import type { ProjectQuery } from '../../domain/projects/projectGroups';
import type { Totals } from '../../domain/revenue/totals';
import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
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
  /** The sum of the listed items, as is `unbilled`. */
  month: Totals;
  unbilled?: Totals;
}

/** The search, status filter and order of the project or client list, with its totals. */
export function ListControls<Query extends AnyQuery>({
  searchLabel,
  statuses,
  sorts,
  query,
  onChange,
  month,
  unbilled,
}: ListControlsProps<Query>) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      </View>
      <View style={styles.totals}>
        <ListTotal
          label={t(month.isProvisional ? 'catalog.thisMonthProvisional' : 'catalog.thisMonth')}
          totals={month}
        />
        {unbilled && <ListTotal label={t('unbilled.title')} totals={unbilled} />}
      </View>
    </View>
  );
}

function ListTotal({ label, totals }: { label: string; totals: Totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const totalsText = useTotalsText(totals) ?? t('common.loadingHistory');
  return (
    <View accessible role="group" aria-label={`${label}, ${totalsText}`} style={styles.total}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="caption" weight="semibold" isTabular>
        {totalsText}
      </Typography>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  totals: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: palette.surfaceMuted,
  },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
