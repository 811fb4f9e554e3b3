import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildReport } from '../../domain/reports/buildReport';
import { groupEntriesByDay, type EntryGroup } from '../../domain/reports/groupEntriesByDay';
import { listReportEntries, type ReportFilter } from '../../domain/reports/reportFilter';
import type { Totals } from '../../domain/revenue/totals';
import { getDateRange } from '../../domain/time/days';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState, type DocumentState } from '../../hooks/useDerivedState';
import { formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import { selectIsAdmin } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { EntryRow } from '../Entry/EntryRow';
import { useTotalsText } from '../Project/totalsText';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { RecyclingList } from '../UI/RecyclingList';
import { Typography } from '../UI/Typography';
import { getFilterLabel, selectHasMemberFilter } from './filterOptions';
import { formatDateRange } from './reportFormats';

interface ReportEntryListProps {
  title: string;
  filter: ReportFilter;
}

function buildList(state: DocumentState, filter: ReportFilter) {
  const range = getDateRange(filter.from, filter.to);
  const entries = listReportEntries(state.tables, range, filter);
  return {
    range,
    total: buildReport(state, filter).total,
    items: groupEntriesByDay(entries, range).flatMap((group) => [group, ...group.entries]),
  };
}

export function ReportEntryList({ title, filter }: ReportEntryListProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { range, total, items } = useDerivedState(
    useCallback((state) => buildList(state, filter), [filter]),
  );
  return (
    <RecyclingList
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : `${item.isoDate}/${item.userId}`)}
      getItemType={(item) => ('id' in item ? 'entry' : 'heading')}
      renderItem={({ item }) =>
        'id' in item ? <EntryRow entry={item} dayRange={range} /> : <GroupHeading {...item} />
      }
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.xxl }}
      ListEmptyComponent={<EmptyPlaceholder icon="time-outline" title={t('report.empty')} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography color="textSecondary">{formatDateRange(filter)}</Typography>
          <TotalLine total={total} />
        </View>
      }
    />
  );
}

function TotalLine({ total }: { total: Totals }) {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const parts = [
    useTotalsText(total),
    isAdmin && total.isProvisional && t('report.provisional'),
    total.billableMs < total.workMs &&
      t('report.billableDuration', { duration: formatHoursMinutes(total.billableMs) }),
  ];
  return (
    <Typography weight="semibold" isTabular>
      {joinDetails(parts)}
    </Typography>
  );
}

function GroupHeading({ isoDate, userId }: EntryGroup) {
  const memberName = useAppStore(
    (state) => selectHasMemberFilter(state) && getFilterLabel(state, 'userId', userId),
  );
  return (
    <Typography
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={styles.heading}
    >
      {joinDetails([formatDate(isoDate, 'weekdayDayMonthYear'), memberName])}
    </Typography>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingTop: SPACING.sm },
  heading: { paddingTop: SPACING.xl },
});
