import { useTranslation } from 'react-i18next';

import { HistoryGate } from '../../components/App/HistoryGate';
import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { WidgetPreviews } from '../../components/Dashboard/WidgetPreviews';
import { useProjectEntries } from '../../components/Project/useProjectEntries';
import { useVisibleProject } from '../../components/Project/useVisibleProject';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { buildDashboardContent, type ZoneCalendar } from '../../domain/dashboards/dashboardContent';
import { formatIsoDate, getDayRange } from '../../domain/time/days';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { RootScreenProps } from '../../types/routes';

const DEVICE_CALENDAR: ZoneCalendar = {
  formatIsoDate,
  getDayStart: (isoDate) => getDayRange(isoDate).start,
};

export function DashboardPreviewSheet({ route }: RootScreenProps<'DashboardPreview'>) {
  const { t } = useTranslation();
  const { projectId, widgets } = route.params;
  const closeRoute = useCloseRoute();
  const today = useToday();
  const workspace = useAppStore((state) => state.workspace);
  const workspaceTodos = useAppStore((state) => state.tables.todos.list());
  const project = useVisibleProject(projectId);
  const entries = useProjectEntries(projectId);
  if (!project) return <UnavailableSheet message={t('project.unavailable')} />;

  const todos = workspaceTodos.filter((todo) => todo.project_id === projectId);
  const source = { workspace, project, widgets, entries, todos };
  const content = buildDashboardContent(source, DEVICE_CALENDAR, today);
  return (
    <Sheet title={t('dashboardEditor.preview')} onClose={closeRoute}>
      <Typography variant="subtitle">{content.title}</Typography>
      <HistoryGate>
        <WidgetPreviews content={content} />
      </HistoryGate>
    </Sheet>
  );
}
