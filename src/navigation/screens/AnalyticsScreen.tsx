import { useTranslation } from 'react-i18next';

import { AnalyticsSummary } from '../../components/Analytics/AnalyticsSummary';
import { HistoryGate } from '../../components/App/HistoryGate';
import { FilterBar } from '../../components/Report/FilterBar';
import { FilterButton } from '../../components/Report/FilterButton';
import { selectHasMemberFilter } from '../../components/Report/filterOptions';
import { RangeSelector } from '../../components/Report/RangeSelector';
import { useReportFilter } from '../../components/Report/useReportFilter';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { Notice } from '../../components/UI/Notice';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasFeature, useRequireFeature } from '../../hooks/useFeature';
import type { RootScreenProps } from '../../types/routes';

export function AnalyticsScreen({ route, navigation }: RootScreenProps<'Analytics'>) {
  const { t } = useTranslation();
  const requireFeature = useRequireFeature();
  const hasAnalytics = useHasFeature('analytics');
  const hasTeamAnalytics = useHasFeature('teamAnalytics');
  const isTeamAdmin = useAppStore(selectHasMemberFilter);
  const ownUserId = useAppStore((state) => state.user.id);
  const { from, to, userId } = route.params ?? {};
  const filter = useReportFilter(
    { from, to, userId: hasTeamAnalytics ? userId : ownUserId },
    'last12Weeks',
  );

  if (!hasAnalytics) {
    return (
      <ScrollBody>
        <EmptyPlaceholder
          icon="trending-up-outline"
          title={t('analytics.lockedTitle')}
          message={t('analytics.lockedMessage')}
          action={{ label: t('analytics.seePlans'), onPress: () => requireFeature('analytics') }}
        />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody>
      <RangeSelector range={filter} onChange={(range) => navigation.setParams(range)} />
      {isTeamAdmin && hasTeamAnalytics && (
        <FilterBar>
          <FilterButton
            filterName="userId"
            params={{ userId }}
            onChange={(id) => navigation.setParams({ userId: id })}
          />
        </FilterBar>
      )}
      {isTeamAdmin && !hasTeamAnalytics && (
        <Notice
          message={t('analytics.teamLocked')}
          action={{
            label: t('analytics.seePlans'),
            onPress: () => requireFeature('teamAnalytics'),
          }}
        />
      )}
      <HistoryGate>
        <AnalyticsSummary
          filter={filter}
          isTeamView={isTeamAdmin && filter.userId === undefined}
          onSelectMember={(id) => navigation.push('Analytics', { from, to, userId: id })}
        />
      </HistoryGate>
    </ScrollBody>
  );
}
