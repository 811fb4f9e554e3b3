import { useTranslation } from 'react-i18next';

import type { Dashboard } from '../../domain/documents/dashboard';
import { useProjectLabel } from '../Entry/useProjectLabel';
import { ColorDot } from '../UI/ColorDot';
import { ListRow } from '../UI/ListRow';

interface DashboardRowProps {
  dashboard: Dashboard;
  onPress?: () => void;
}

/** The project of `dashboard` and the widgets that its link shows now. */
export function DashboardRow({ dashboard, onPress }: DashboardRowProps) {
  const { t } = useTranslation();
  const { project, label } = useProjectLabel(dashboard.project_id);
  return (
    <ListRow
      leading={<ColorDot color={project?.color} />}
      title={project ? label : t('dashboards.deletedProject')}
      subtitle={dashboard.widgets.map((widget) => t(`dashboardWidgets.${widget}.title`)).join(', ')}
      maxLineCount={2}
      onPress={onPress}
    />
  );
}
