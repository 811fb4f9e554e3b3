import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ExportButton } from '../../components/Csv/ExportButton';
import { FilterBar } from '../../components/Report/FilterBar';
import { FilterButton } from '../../components/Report/FilterButton';
import { selectHasMemberFilter } from '../../components/Report/filterOptions';
import { RangeSelector } from '../../components/Report/RangeSelector';
import { ReportSummary } from '../../components/Report/ReportSummary';
import { useReportFilter } from '../../components/Report/useReportFilter';
import { IconButton } from '../../components/UI/IconButton';
import { ListRow } from '../../components/UI/ListRow';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { TitleBar } from '../../components/UI/TitleBar';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin } from '../../store/selectors';
import type { MainTabRoutes, ReportParams } from '../../types/mainTabRoutes';

export function ReportsScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabRoutes, 'Reports'>) {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  const hasMemberFilter = useAppStore(selectHasMemberFilter);
  const params = route.params ?? {};
  const filter = useReportFilter(params);
  const isFiltered = Boolean(params.clientId || params.projectId || params.userId);

  const openAnalytics = () => rootNavigation.navigate('Analytics');
  const clearFilters = () =>
    navigation.setParams({ clientId: undefined, projectId: undefined, userId: undefined });
  const openEntries = (groupParams: ReportParams) =>
    rootNavigation.navigate('ReportEntries', {
      ...params,
      from: filter.from,
      to: filter.to,
      ...groupParams,
    });

  return (
    <ScreenLayout>
      <TitleBar title={t('tabs.Reports')}>
        <IconButton
          icon="trending-up-outline"
          label={t('analytics.title')}
          onPress={openAnalytics}
        />
        <ExportButton filter={filter} />
      </TitleBar>
      <ScrollBody>
        <RangeSelector range={filter} onChange={(range) => navigation.setParams(range)} />
        <FilterBar>
          <FilterButton
            filterName="clientId"
            params={params}
            onChange={(clientId) => navigation.setParams({ clientId, projectId: undefined })}
          />
          <FilterButton
            filterName="projectId"
            params={params}
            onChange={(projectId) => navigation.setParams({ projectId })}
          />
          {hasMemberFilter && (
            <FilterButton
              filterName="userId"
              params={params}
              onChange={(userId) => navigation.setParams({ userId })}
            />
          )}
        </FilterBar>
        <HistoryGate>
          <ReportSummary
            filter={filter}
            onClearFilters={isFiltered ? clearFilters : undefined}
            onOpenEntries={openEntries}
          />
        </HistoryGate>
        <ListRow
          icon="trending-up-outline"
          title={t('analytics.title')}
          subtitle={t(isAdmin ? 'analytics.summary' : 'analytics.memberSummary')}
          onPress={openAnalytics}
        />
      </ScrollBody>
    </ScreenLayout>
  );
}
