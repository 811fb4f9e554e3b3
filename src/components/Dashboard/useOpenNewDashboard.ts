import { useRequireFeature } from '../../hooks/useFeature';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** Returns a function that opens the editor for a new dashboard, after the Paywall if needed. */
export function useOpenNewDashboard(): (projectId: string | null) => Promise<void> {
  const navigation = useRootNavigation();
  const requireFeature = useRequireFeature();
  return async (projectId) => {
    if (await requireFeature('dashboards')) navigation.navigate('DashboardEditor', { projectId });
  };
}
