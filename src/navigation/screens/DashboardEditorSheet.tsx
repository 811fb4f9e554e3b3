import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { DashboardForm } from '../../components/Dashboard/DashboardForm';
import { useDashboards } from '../../components/Dashboard/useDashboards';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../types/routes';
import { navigationRef } from '../navigationRef';

export function DashboardEditorSheet({ route: { params } }: RootScreenProps<'DashboardEditor'>) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const showToast = useToast();
  const dashboards = useDashboards();

  function handleCreated(token: string) {
    closeRoute();
    // Through the container, because the user may have closed this sheet during the request.
    navigationRef.navigate('DashboardLink', { token });
  }

  function handleUpdated() {
    closeRoute();
    showToast({ message: t('dashboardEditor.saved') });
  }

  if ('projectId' in params)
    return <DashboardForm projectId={params.projectId} onSaved={handleCreated} />;

  const dashboard = dashboards.find(({ id }) => id === params.token);
  if (!dashboard) return <UnavailableSheet message={t('dashboards.unavailable')} />;
  return (
    <DashboardForm dashboard={dashboard} projectId={dashboard.project_id} onSaved={handleUpdated} />
  );
}
