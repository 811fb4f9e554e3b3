import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { useDashboards } from './useDashboards';
import { useOpenNewDashboard } from './useOpenNewDashboard';

interface ShareDashboardRowProps {
  projectId: string;
}

/** Opens the project's link, the editor when it has none, or the list when it has several. */
export function ShareDashboardRow({ projectId }: ShareDashboardRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openNewDashboard = useOpenNewDashboard();
  const dashboards = useDashboards().filter((dashboard) => dashboard.project_id === projectId);
  const count = dashboards.length;

  function handlePress() {
    const [dashboard] = dashboards;
    if (!dashboard) void openNewDashboard(projectId);
    else if (count === 1) navigation.navigate('DashboardLink', { token: dashboard.id });
    else navigation.navigate('Dashboards');
  }

  return (
    <ListRow
      icon="link-outline"
      title={t('dashboards.share')}
      subtitle={count > 0 ? t('dashboards.sharedHint', { count }) : t('dashboards.shareHint')}
      onPress={handlePress}
    />
  );
}
