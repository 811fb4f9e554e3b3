import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryGate } from '../../components/App/HistoryGate';
import { DashboardRow } from '../../components/Dashboard/DashboardRow';
import { useDashboards } from '../../components/Dashboard/useDashboards';
import { useOpenNewDashboard } from '../../components/Dashboard/useOpenNewDashboard';
import { Button } from '../../components/UI/Button';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { Notice } from '../../components/UI/Notice';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasFeature } from '../../hooks/useFeature';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function DashboardsScreen({ navigation }: RootScreenProps<'Dashboards'>) {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const canShare = useHasFeature('dashboards');
  const dashboards = useDashboards();
  const openNewDashboard = useOpenNewDashboard();
  if (!isAdmin)
    return <EmptyPlaceholder icon="lock-closed-outline" title={t('common.forbidden')} />;

  const createAction = { label: t('dashboards.new'), onPress: () => openNewDashboard(null) };
  if (dashboards.length === 0) {
    return (
      <ScrollBody>
        <HistoryGate>
          <EmptyPlaceholder
            icon="link-outline"
            title={t('dashboards.emptyTitle')}
            message={t('dashboards.emptyMessage')}
            action={canShare ? createAction : { ...createAction, label: t('plans.seePlans') }}
          />
        </HistoryGate>
      </ScrollBody>
    );
  }

  return (
    <ScrollBody>
      {!canShare && <Notice tone="warning" message={t('dashboards.planEnded')} />}
      <Button icon="add" {...createAction} />
      <View>
        {dashboards.map((dashboard) => (
          <DashboardRow
            key={dashboard.id}
            dashboard={dashboard}
            onPress={() => navigation.navigate('DashboardLink', { token: dashboard.id })}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
